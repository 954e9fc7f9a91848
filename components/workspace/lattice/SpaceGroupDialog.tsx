import { useMemo, useState, type ReactElement } from 'react';

import { getErrorText } from '../../../src/data/error-text';
import { useJobResult } from '../../../src/hooks/useComputeJob';
import { useProjectActions } from '../../../src/hooks/useProject';
import { useWorkspaceActions } from '../../../src/hooks/useWorkspace';
import { computeCellParameters } from '../../../src/utils/geometry/cell';
import { applyPatch, type StructurePatch } from '../../../src/utils/structure/patch';
import type { Crystal } from '../../../src/utils/structure/types';
import { getSettingConstraints, satisfiesConstraints } from '../../../src/utils/symmetry/crystal-system';
import { describeSetting } from '../../../src/utils/symmetry/space-group-text';
import { listSettings, type SpaceGroupSetting } from '../../../src/utils/symmetry/space-groups';
import { formatCount } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { FieldRow } from '../../common/FieldRow';
import { Notice } from '../../common/Notice';
import { SelectField } from '../../common/SelectField';
import { SpaceGroupSymbol } from '../../lattice/SpaceGroupSymbol';

interface SpaceGroupDialogProps {
  readonly crystal: Crystal;
  readonly setting: SpaceGroupSetting;
  readonly onClose: () => void;
}

function describeSiteChange(crystal: Crystal, patch: StructurePatch): string {
  const siteCount = applyPatch(crystal, patch).structure.sites.length;
  return siteCount === crystal.sites.length
    ? `The cell keeps its ${formatCount(siteCount, 'site')}.`
    : `The cell goes from ${crystal.sites.length} to ${formatCount(siteCount, 'site')}.`;
}

/** Previews what the operations of another group do to the sites, in each of its settings, before applying them. */
export function SpaceGroupDialog({ crystal, setting: firstSetting, onClose }: SpaceGroupDialogProps): ReactElement {
  const { commitEdit } = useProjectActions();
  const { getStructure } = useWorkspaceActions();
  const [setting, setSetting] = useState(firstSetting);
  const input = useMemo(() => ({ crystal, hallNumber: setting.hallNumber }), [crystal, setting]);
  const { state } = useJobResult('applySpaceGroup', input, 'persistent');
  const settingOptions = listSettings(setting.number).map((value) => ({ value, label: describeSetting(value) }));
  const keepsCell = satisfiesConstraints(
    computeCellParameters(crystal.lattice.vectors),
    getSettingConstraints(setting),
  );

  function applyGroup(): void {
    onClose();
    if (state.status === 'done' && getStructure() === crystal) {
      commitEdit(`Apply space group ${setting.number}`, state.result);
    }
  }

  const footer = (
    <FieldRow>
      <Button label="Cancel" variant="neutral" onPress={onClose} />
      <Button
        label="Apply group"
        isBusy={state.status === 'running'}
        isDisabled={state.status === 'failed'}
        onPress={applyGroup}
      />
    </FieldRow>
  );
  return (
    <Dialog title="Change space group" onClose={onClose} footer={footer}>
      <SpaceGroupSymbol setting={setting} variant="sheetTitle" />
      {settingOptions.length > 1 && (
        <SelectField label="Setting" options={settingOptions} value={setting} onChange={setSetting} />
      )}
      {state.status === 'failed' ? (
        <Notice tone="error" message={getErrorText(state.error)} />
      ) : (
        <AppText role="status">
          {state.status === 'done' ? describeSiteChange(crystal, state.result) : 'Counting sites…'}
        </AppText>
      )}
      {!keepsCell && <Notice message="The cell changes shape to fit this group." />}
    </Dialog>
  );
}
