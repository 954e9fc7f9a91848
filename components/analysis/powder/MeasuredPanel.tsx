import { useState, type ReactElement } from 'react';

import { useServices } from '../../../context/services';
import { getErrorText } from '../../../src/data/error-text';
import { useComputeJob } from '../../../src/hooks/useComputeJob';
import type { MeasuredOverlay } from '../../../src/utils/analysis/measured-overlay';
import { formatCount, formatNumber } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FieldRow } from '../../common/FieldRow';
import { ICONS } from '../../common/icons';
import { Notice } from '../../common/Notice';
import { Panel } from '../../common/Panel';
import { showErrorToast } from '../../common/toast';
import { ParameterField } from '../ParameterField';
import type { PowderPanelProps } from './PowderPanels';

const UNNAMED_FILE = 'Measured';

function describeOverlay({ fileName, pattern: { twoThetaDegrees: angles } }: MeasuredOverlay): string {
  const range = `${formatNumber(angles[0], 2)}\u00a0–\u00a0${formatNumber(angles[angles.length - 1], 2)}°`;
  return `${fileName} · ${formatCount(angles.length, 'point')} · ${range}`;
}

export function MeasuredPanel({ session, form, onClose }: PowderPanelProps): ReactElement {
  const { files } = useServices();
  const { state, startJob } = useComputeJob('readMeasuredPattern');
  const [isReading, setIsReading] = useState(false);
  const { overlay } = session.display;
  const { twoThetaMinDegrees, twoThetaMaxDegrees } = session.parameters;
  const changeOverlay = (changes: Partial<MeasuredOverlay>): void =>
    session.changeDisplay({ overlay: overlay && { ...overlay, ...changes } });

  async function chooseFile(): Promise<void> {
    setIsReading(true);
    try {
      const file = await files.pickFile();
      const pattern = file && (await startJob({ chunks: await file.readChunks() }));
      if (pattern)
        session.changeDisplay({
          overlay: { fileName: file.name || UNNAMED_FILE, pattern, measuredScale: 1, zeroShiftDegrees: 0 },
        });
    } catch (error) {
      showErrorToast(error);
    }
    setIsReading(false);
  }

  const isOutOfRange = overlay?.pattern.twoThetaDegrees.every(
    (angle) => angle < twoThetaMinDegrees || angle > twoThetaMaxDegrees,
  );
  const footer = overlay ? (
    <FieldRow>
      <Button label="Remove" variant="neutral" isCompact onPress={() => session.changeDisplay({ overlay: null })} />
      <Button label="Another file" variant="tonal" isCompact isBusy={isReading} onPress={() => void chooseFile()} />
    </FieldRow>
  ) : (
    <Button label="Choose a file" icon={ICONS.import} isBusy={isReading} onPress={() => void chooseFile()} />
  );
  return (
    <Panel title="Measured pattern" isModal={false} footer={footer} onClose={onClose}>
      {state.status === 'failed' && <Notice tone="error" message={getErrorText(state.error)} />}
      {isOutOfRange && (
        <Notice message="This scan lies outside the 2θ range of the plot. Change the range to see it." />
      )}
      <AppText variant="secondary" numberOfLines={overlay ? 2 : undefined}>
        {overlay
          ? describeOverlay(overlay)
          : 'Lay your own scan over the calculated pattern: an .xy, .xye, .csv or .txt file with columns of 2θ and intensity.'}
      </AppText>
      {overlay && (
        <FieldRow>
          <ParameterField
            label="Scale"
            name="measuredScale"
            value={overlay.measuredScale}
            form={form}
            onChange={(measuredScale) => changeOverlay({ measuredScale })}
          />
          <ParameterField
            label="Zero shift (°)"
            name="zeroShiftDegrees"
            value={overlay.zeroShiftDegrees}
            form={form}
            onChange={(zeroShiftDegrees) => changeOverlay({ zeroShiftDegrees })}
          />
        </FieldRow>
      )}
    </Panel>
  );
}
