import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../../src/data/error-text';
import { useJobResult, useComputeJob } from '../../../src/hooks/useComputeJob';
import { useProjectActions } from '../../../src/hooks/useProject';
import { useWorkspaceActions } from '../../../src/hooks/useWorkspace';
import type { SymmetryResult } from '../../../src/utils/jobs/symmetry-jobs';
import { diffStructures } from '../../../src/utils/structure/patch';
import { EMPTY_SELECTION } from '../../../src/utils/structure/selection';
import { isCrystal } from '../../../src/utils/structure/structure';
import { MAX_IMPORTED_SITE_COUNT, type Crystal } from '../../../src/utils/structure/types';
import { DEFAULT_TOLERANCE_ANGSTROM } from '../../../src/utils/symmetry/operation-matcher';
import { formatSystemName } from '../../../src/utils/symmetry/space-group-text';
import { getSetting } from '../../../src/utils/symmetry/space-groups';
import type { StandardCellKind } from '../../../src/utils/symmetry/symmetry-dataset';
import { formatCount } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { FieldRow } from '../../common/FieldRow';
import { LoadingState } from '../../common/LoadingState';
import { Notice } from '../../common/Notice';
import { NumberField } from '../../common/NumberField';
import { Panel } from '../../common/Panel';
import { SpaceGroupSymbol } from '../../lattice/SpaceGroupSymbol';
import type { WorkspacePanelProps } from '../types';
import { WyckoffTable } from './WyckoffTable';

const TOLERANCE_LIMITS_ANGSTROM = { minimum: 0.0001, maximum: 0.5 };

interface ResultProps {
  readonly crystal: Crystal;
  readonly result: SymmetryResult;
}

/** Offers the group as the project's label, or says why this cell cannot carry it. */
function LabelNotice({ crystal, result: { labeledLattice, spaceGroupNumber } }: ResultProps): ReactElement | null {
  const { commitEdit } = useProjectActions();
  const setting = getSetting(labeledLattice.hallNumber);
  const currentSetting = getSetting(crystal.lattice.hallNumber);
  if (currentSetting.number === spaceGroupNumber) return null;
  if (setting.number !== spaceGroupNumber) {
    return (
      <Notice message="The operations of this group need its standard cell and origin. Convert to the conventional cell to use them." />
    );
  }
  return (
    <Notice
      message={`The project is in space group ${currentSetting.number}. No atom has to move.`}
      action={{
        label: 'Use this group',
        onPress: () => commitEdit(`Use space group ${setting.number}`, { lattice: labeledLattice }),
      }}
    />
  );
}

function CellConversion({
  crystal,
  result,
  toleranceAngstrom,
}: ResultProps & { toleranceAngstrom: number }): ReactElement {
  const { commitEdit } = useProjectActions();
  const { getStructure, setSelection } = useWorkspaceActions();
  const { state, startJob } = useComputeJob('convertCell');
  const [lastKind, setLastKind] = useState<StandardCellKind | null>(null);

  async function convertCell(kind: StandardCellKind): Promise<void> {
    setLastKind(kind);
    const cell = await startJob({ crystal, toleranceAngstrom, kind });
    if (!cell || getStructure() !== crystal) return;
    setSelection(EMPTY_SELECTION);
    commitEdit(`Convert to the ${kind} cell`, diffStructures(crystal, cell));
  }

  if (crystal.lattice.periodicity.includes(false)) {
    return <Notice message="Only a cell that is periodic along all three axes can be converted." />;
  }
  const renderButton = (kind: StandardCellKind, name: string, siteCount: number): ReactElement => (
    <View style={styles.conversion}>
      <Button
        label={name}
        variant="tonal"
        isBusy={state.status === 'running' && lastKind === kind}
        isDisabled={siteCount > MAX_IMPORTED_SITE_COUNT}
        onPress={() => void convertCell(kind)}
      />
      <AppText variant="caption" style={styles.count}>
        {formatCount(siteCount, 'site')}
      </AppText>
    </View>
  );
  return (
    <>
      <FieldRow weights={[4, 5]}>
        {renderButton('primitive', 'Primitive cell', result.primitiveSiteCount)}
        {renderButton('conventional', 'Conventional cell', result.conventionalSiteCount)}
      </FieldRow>
      {crystal.bonds.length + crystal.planes.length > 0 && (
        <Notice message="Converting removes planes and changes to bonds. Undo brings them back." />
      )}
      {state.status === 'failed' && <Notice tone="error" message={getErrorText(state.error)} />}
    </>
  );
}

export function SymmetryPanel({ document: { structure }, onClose, onCoverChange }: WorkspacePanelProps): ReactElement {
  const [toleranceAngstrom, setToleranceAngstrom] = useState(DEFAULT_TOLERANCE_ANGSTROM);
  const input = useMemo(
    () => (isCrystal(structure) ? { crystal: structure, toleranceAngstrom } : null),
    [structure, toleranceAngstrom],
  );
  const { state, retryJob, cancelJob } = useJobResult('findSymmetry', input);
  const setting = state.status === 'done' ? getSetting(state.result.hallNumber) : null;
  const retry = { label: 'Try again', onPress: retryJob };

  return (
    <Panel title="Symmetry" isModal={false} isFullHeight onClose={onClose} onCoverChange={onCoverChange}>
      <FieldRow weights={[3, 2]}>
        <View role="status" style={styles.group}>
          {setting && <SpaceGroupSymbol setting={setting} variant="sheetTitle" />}
          <AppText variant="secondary">
            {setting ? formatSystemName(setting.crystalSystem) : 'A larger tolerance accepts a less exact match.'}
          </AppText>
        </View>
        <NumberField
          label="Tolerance (Å)"
          value={toleranceAngstrom}
          {...TOLERANCE_LIMITS_ANGSTROM}
          onChange={setToleranceAngstrom}
        />
      </FieldRow>
      {state.status === 'running' && <LoadingState label="Finding symmetry…" onCancel={cancelJob} />}
      {state.status === 'cancelled' && <Notice message="The search was cancelled." action={retry} />}
      {state.status === 'failed' && <Notice tone="error" message={getErrorText(state.error)} action={retry} />}
      {state.status === 'done' && input && (
        <>
          <LabelNotice crystal={input.crystal} result={state.result} />
          <CellConversion {...input} result={state.result} />
          <WyckoffTable crystal={input.crystal} sites={state.result.wyckoffSites} />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { minHeight: 56, justifyContent: 'center' },
  conversion: { gap: 4 },
  count: { textAlign: 'center' },
});
