import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useProjectActions } from '../../../src/hooks/useProject';
import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { replaceElement, updateSites, type SiteChanges } from '../../../src/utils/structure/edits/change-sites';
import { addSpecies, areSpeciesEqual, OCCUPANCY_RESOLUTION } from '../../../src/utils/structure/edits/species';
import { getSiteName } from '../../../src/utils/structure/measurements';
import { listSelectedSiteIds } from '../../../src/utils/structure/selection';
import { getSite } from '../../../src/utils/structure/structure';
import type { Site, Structure } from '../../../src/utils/structure/types';
import { formatCount } from '../../../src/utils/text/number-text';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ElementField } from '../../common/ElementField';
import { ElementPicker } from '../../common/ElementPicker';
import { FieldRow } from '../../common/FieldRow';
import { ICONS } from '../../common/icons';
import { NumberField } from '../../common/NumberField';
import { Panel } from '../../common/Panel';
import { SwitchRow } from '../../common/SwitchRow';
import { TextField } from '../../common/TextField';
import { CoordinateFields } from '../tools/CoordinateFields';
import type { WorkspacePanelProps } from '../types';
import { SpeciesFields } from './SpeciesFields';

const MAX_CHARGE = 8;
const MAX_LABEL_LENGTH = 16;

/** Every change applies at once, to all of `sites`. A property in which they differ is not offered. */
function SiteForm({ structure, sites }: { structure: Structure; sites: readonly Site[] }): ReactElement {
  const recentElements = useWorkspaceState((state) => state.recentElements);
  const { commitTypedEdit, endTypedEdit, getStructure, runBulkTask } = useWorkspaceActions();
  const { commitEdit } = useProjectActions();
  const [picker, setPicker] = useState<'replace' | 'share' | null>(null);
  useEffect(() => endTypedEdit, [endTypedEdit]);

  const siteIds = sites.map(({ id }) => id);
  const [{ species, position, charge, label }] = sites;
  const hasSameSpecies = sites.every((site) => areSpeciesEqual(site.species, species));
  const changeSites = (name: string, changes: SiteChanges): void =>
    runBulkTask(siteIds.length, () => commitEdit(name, updateSites(getStructure(), siteIds, changes)));
  const typeChanges = (name: string, changes: SiteChanges): void =>
    runBulkTask(siteIds.length, () => commitTypedEdit(name, (original) => updateSites(original, siteIds, changes)));
  const replaceWith = (element: string): void =>
    runBulkTask(siteIds.length, () =>
      commitEdit(`Replace with ${element}`, replaceElement(getStructure(), siteIds, element)),
    );
  const shareWith = (element: string): void =>
    changeSites(`Mix in ${element}`, { species: addSpecies(species, element) });

  return (
    <>
      {!hasSameSpecies && <Button label="Replace element" variant="tonal" onPress={() => setPicker('replace')} />}
      {hasSameSpecies && species.length === 1 && (
        <FieldRow weights={[2, 1]}>
          <ElementField symbol={species[0].element} recentSymbols={recentElements} onChange={replaceWith} />
          <NumberField
            label="Occupancy"
            value={species[0].occupancy}
            minimum={OCCUPANCY_RESOLUTION}
            maximum={1}
            onChange={(occupancy) => typeChanges('Change occupancy', { species: [{ ...species[0], occupancy }] })}
            onBlur={endTypedEdit}
          />
        </FieldRow>
      )}
      {hasSameSpecies && species.length > 1 && (
        <SpeciesFields
          species={species}
          onChange={(nextSpecies) => changeSites('Change elements', { species: nextSpecies })}
          onType={(nextSpecies) => typeChanges('Change occupancy', { species: nextSpecies })}
          onBlur={endTypedEdit}
        />
      )}
      {sites.length === 1 && (
        <CoordinateFields
          position={position}
          isFractional={structure.lattice !== null}
          onChange={(nextPosition) => typeChanges('Change coordinates', { position: nextPosition })}
          onBlur={endTypedEdit}
        />
      )}
      <FieldRow weights={[2, 1]}>
        {sites.every((site) => site.label === label) && (
          <TextField
            label="Label"
            value={label ?? ''}
            placeholder={sites.length === 1 ? getSiteName(structure, siteIds[0]) : undefined}
            maxLength={MAX_LABEL_LENGTH}
            autoCapitalize="none"
            onChange={(text) => typeChanges('Change label', { label: text.trim() || null })}
            onBlur={endTypedEdit}
          />
        )}
        {sites.every((site) => site.charge === charge) && (
          <NumberField
            label="Charge"
            value={charge}
            isInteger
            minimum={-MAX_CHARGE}
            maximum={MAX_CHARGE}
            onChange={(value) => typeChanges('Change charge', { charge: value })}
            onBlur={endTypedEdit}
          />
        )}
      </FieldRow>
      <SwitchRow
        label="Fixed"
        description={
          sites.some(({ fixedAxes }) => fixedAxes)
            ? 'Now fixed along some axes. Switch on and off to release.'
            : 'Optimise leaves a fixed atom in position'
        }
        isOn={sites.every((site) => site.isFixed)}
        onChange={(isFixed) => changeSites(isFixed ? 'Fix atoms' : 'Release atoms', { isFixed, fixedAxes: undefined })}
      />
      {hasSameSpecies && structure.lattice && (
        <Button
          label="Mix in another element"
          icon={ICONS.plus}
          variant="neutral"
          isCompact
          onPress={() => setPicker('share')}
        />
      )}
      {picker && (
        <ElementPicker
          recentSymbols={recentElements}
          onSelect={picker === 'replace' ? replaceWith : shareWith}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}

/** Follows the selection, which taps on the structure above it can still change. */
export function SelectionEditor({
  document: { structure },
  onClose,
  onCoverChange,
}: WorkspacePanelProps): ReactElement {
  const selection = useWorkspaceState((state) => state.selection);
  const historyCount = useWorkspaceState((state) => state.historyStep.count);
  const sites = useMemo(
    () => listSelectedSiteIds(selection).map((id) => getSite(structure, id)),
    [structure, selection],
  );
  const title = sites.length <= 1 ? 'Edit atom' : `Edit ${formatCount(sites.length, 'atom')}`;
  return (
    <Panel title={title} isModal={false} onClose={onClose} onCoverChange={onCoverChange}>
      {sites.length === 0 ? (
        <AppText color="secondaryText">Tap an atom to edit it.</AppText>
      ) : (
        <SiteForm key={`${sites[0].id} ${sites.length} ${historyCount}`} structure={structure} sites={sites} />
      )}
    </Panel>
  );
}
