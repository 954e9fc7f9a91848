import { useMemo, useState, type ReactElement } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { createEmptyPlot, usePlot } from '../../../src/hooks/usePlot';
import { useResultSelection } from '../../../src/hooks/useResultSelection';
import { useToolJob } from '../../../src/hooks/useToolJob';
import { buildPowderPlot, pickPeak } from '../../../src/utils/analysis/figures/powder-plot';
import { revealValue } from '../../../src/utils/figure/range';
import { isCrystal } from '../../../src/utils/structure/structure';
import { IconButton } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { FieldRow } from '../../common/FieldRow';
import { ICONS } from '../../common/icons';
import { SegmentedControl } from '../../common/SegmentedControl';
import { PickerField } from '../../common/SelectField';
import { Plot } from '../../plot/Plot';
import { FigureCard, ToolbarSpacer } from '../FigureCard';
import { CONVENTIONAL_CELL_HINT } from '../IndexBasisSwitch';
import { CardMessage, JobStatus } from '../JobStatus';
import { ToolLayout } from '../ToolLayout';
import { MeasuredPanel } from './MeasuredPanel';
import {
  buildPowderReport,
  describePeak,
  describeRange,
  describeSource,
  formatPeakCells,
  PEAK_COLUMNS,
} from './powder-text';
import { OptionsPanel, RadiationPanel, RangePanel } from './PowderPanels';

const STYLE_OPTIONS = [
  { value: 'sticks', label: 'Sticks' },
  { value: 'broadened', label: 'Broadened' },
] as const;
const PANELS = { radiation: RadiationPanel, range: RangePanel, options: OptionsPanel, measured: MeasuredPanel };

export function PowderTool({ session }: { session: ToolSession<'xrd'> }): ReactElement {
  const { parameters, display } = session;
  const { structure } = session.document;
  const input = useMemo(
    () => (isCrystal(structure) ? { crystal: structure, parameters } : null),
    [structure, parameters],
  );
  const job = useToolJob('computePowderPattern', input, session.savedResult?.result);
  const { result: pattern, form } = job;
  const peaks = pattern?.peaks ?? [];
  const [selectedIndex, setSelectedIndex] = useResultSelection<number>(pattern);
  const selectedPeak = selectedIndex === null ? null : peaks[selectedIndex];
  const [panelName, setPanelName] = useState<keyof typeof PANELS | null>(null);
  const OpenPanel = panelName && PANELS[panelName];

  const spec = useMemo(
    () =>
      pattern
        ? buildPowderPlot(pattern, parameters, display)
        : createEmptyPlot([parameters.twoThetaMinDegrees, parameters.twoThetaMaxDegrees]),
    [pattern, parameters, display],
  );
  const plot = usePlot(spec, selectedPeak?.twoThetaDegrees);

  function selectRow(index: number): void {
    setSelectedIndex(index);
    plot.updateRange((range, limits) => revealValue(range, peaks[index].twoThetaDegrees, limits));
  }

  function renderFigure(): ReactElement {
    if (!pattern) return <JobStatus job={job} />;
    if (peaks.length === 0)
      return (
        <CardMessage title="No peaks in this range" message="Widen the 2θ range, or choose a shorter wavelength." />
      );
    return (
      <Plot
        label="Powder pattern"
        plot={plot}
        onTouch={(angle, tolerance) => setSelectedIndex(pickPeak(peaks, angle, tolerance))}
      />
    );
  }

  const fields = (
    <FieldRow weights={[2, 1]}>
      <PickerField
        label="Wavelength"
        valueText={describeSource(parameters)}
        onPress={() => setPanelName('radiation')}
      />
      <PickerField
        label="2θ range (°)"
        valueText={describeRange(parameters)}
        error={form.getRefusal('twoThetaMaxDegrees')}
        onPress={() => setPanelName('range')}
      />
    </FieldRow>
  );
  const toolbar = (
    <>
      <IconButton label="Pattern options" icon={ICONS.settings} onPress={() => setPanelName('options')} />
      <Chip
        label="Compare"
        accessibilityLabel="Compare with a measured pattern"
        isSelected={display.overlay ? true : undefined}
        onPress={() => setPanelName('measured')}
      />
      <ToolbarSpacer />
      <SegmentedControl
        label="Plot style"
        options={STYLE_OPTIONS}
        value={display.style}
        onChange={(style) => session.changeDisplay({ style })}
      />
    </>
  );
  const usesOtherCell = pattern?.isCellConventional === false && display.indexBasis === 'conventional';
  const hint = usesOtherCell ? CONVENTIONAL_CELL_HINT : 'Tap a peak, or pinch to zoom';
  return (
    <>
      <ToolLayout
        session={session}
        fields={fields}
        figureHeight={316}
        figure={
          <FigureCard
            toolbar={toolbar}
            readout={selectedPeak && describePeak(selectedPeak, display.indexBasis)}
            hint={peaks.length === 0 ? null : hint}
          >
            {renderFigure()}
          </FigureCard>
        }
        table={{
          columns: PEAK_COLUMNS,
          rowCount: peaks.length,
          getCells: (index) => formatPeakCells(peaks[index], display.indexBasis),
          selectedIndex,
          onSelect: selectRow,
        }}
        report={pattern && peaks.length > 0 ? buildPowderReport(pattern, session, plot.buildFigure) : null}
      />
      {OpenPanel && <OpenPanel session={session} form={form} onClose={() => setPanelName(null)} />}
    </>
  );
}
