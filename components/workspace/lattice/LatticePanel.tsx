import { useState, type ReactElement } from 'react';

import { useNonstandardGroup } from '../../../src/hooks/useNonstandardGroup';
import { useProjectActions } from '../../../src/hooks/useProject';
import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { changeSystem } from '../../../src/utils/structure/edits/change-lattice';
import { isCrystal } from '../../../src/utils/structure/structure';
import type { Crystal, Structure } from '../../../src/utils/structure/types';
import type { CrystalSystem } from '../../../src/utils/symmetry/crystal-system';
import { getSetting, type SpaceGroupSetting } from '../../../src/utils/symmetry/space-groups';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { FieldRow } from '../../common/FieldRow';
import { Notice } from '../../common/Notice';
import { Panel } from '../../common/Panel';
import { showErrorToast } from '../../common/toast';
import { describeVolumeAndDensity } from '../../lattice/CellFields';
import { SpaceGroupFields } from '../../lattice/SpaceGroupFields';
import type { WorkspacePanelProps } from '../types';
import { LiveCellFields } from './LiveCellFields';
import { SpaceGroupDialog } from './SpaceGroupDialog';
import { SupercellDialog } from './SupercellDialog';

export function FindSymmetryChip(): ReactElement {
  const { setPanel } = useWorkspaceActions();
  return <Chip label="Find symmetry" onPress={() => setPanel('symmetry')} />;
}

function describeCell(crystal: Crystal): string {
  const openAxes = ['a', 'b', 'c'].filter((_, axis) => !crystal.lattice.periodicity[axis]);
  const text = describeVolumeAndDensity(crystal);
  return openAxes.length === 0 ? text : `${text} · not periodic along ${openAxes.join(', ')}`;
}

export function LatticeForm({ crystal, basis }: { crystal: Crystal; basis: Structure | null }): ReactElement {
  const historyCount = useWorkspaceState((state) => state.historyStep.count);
  const { commitEdit } = useProjectActions();
  const { setPanel } = useWorkspaceActions();
  const [chosenSetting, setChosenSetting] = useState<SpaceGroupSetting | null>(null);
  const [isSupercellOpen, setIsSupercellOpen] = useState(false);
  const { lattice } = crystal;
  const nonstandardGroup = useNonstandardGroup(crystal, basis);

  function chooseSystem(system: CrystalSystem): void {
    try {
      commitEdit('Change crystal system', changeSystem(crystal, system));
    } catch (error) {
      showErrorToast(error);
    }
  }

  function chooseSetting(setting: SpaceGroupSetting): void {
    if (setting.number === nonstandardGroup?.number) setPanel('symmetry');
    else if (setting.hallNumber !== lattice.hallNumber) setChosenSetting(setting);
  }

  return (
    <>
      <SpaceGroupFields
        system={nonstandardGroup?.crystalSystem ?? lattice.system}
        setting={nonstandardGroup ?? getSetting(lattice.hallNumber)}
        isSettingHidden={nonstandardGroup !== null}
        onSystemChange={chooseSystem}
        onSettingChange={chooseSetting}
      />
      {nonstandardGroup && (
        <Notice
          message="Not the group’s standard cell or origin."
          action={{ label: 'Convert', onPress: () => setPanel('symmetry') }}
        />
      )}
      <LiveCellFields
        key={[historyCount, lattice.system, lattice.hallNumber, lattice.supercellMatrix].join()}
        lattice={lattice}
      />
      <AppText variant="secondary">{describeCell(crystal)}</AppText>
      <FieldRow>
        <Button label="Supercell" variant="tonal" onPress={() => setIsSupercellOpen(true)} />
        <Button label="Cut surface" variant="tonal" onPress={() => setPanel('surface')} />
      </FieldRow>
      {chosenSetting && (
        <SpaceGroupDialog crystal={crystal} setting={chosenSetting} onClose={() => setChosenSetting(null)} />
      )}
      {isSupercellOpen && <SupercellDialog crystal={crystal} basis={basis} onClose={() => setIsSupercellOpen(false)} />}
    </>
  );
}

export function LatticePanel({ document, onClose, onCoverChange }: WorkspacePanelProps): ReactElement | null {
  if (!isCrystal(document.structure)) return null;
  return (
    <Panel
      title="Lattice"
      headerAction={<FindSymmetryChip />}
      isModal={false}
      onClose={onClose}
      onCoverChange={onCoverChange}
    >
      <LatticeForm crystal={document.structure} basis={document.basis} />
    </Panel>
  );
}
