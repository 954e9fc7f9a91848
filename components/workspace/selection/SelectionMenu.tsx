import { useState, type ReactElement } from 'react';

import type { ProjectDocument } from '../../../src/data/projects/types';
import { useWorkspaceActions, useWorkspaceState } from '../../../src/hooks/useWorkspace';
import { computeComposition, sortByConvention } from '../../../src/utils/structure/composition';
import {
  EMPTY_SELECTION,
  invertBondSelection,
  invertSiteSelection,
  selectElement,
  selectFragments,
  type Selection,
} from '../../../src/utils/structure/selection';
import { getElement } from '../../../src/utils/tables/elements';
import { IconButton } from '../../common/Button';
import { ICONS } from '../../common/icons';
import { OptionDialog, type Option } from '../../common/OptionDialog';

type SelectionOption = Option<() => Selection>;

function listAtomOptions({ structure, project }: ProjectDocument, selection: Selection): SelectionOption[] {
  const elements = sortByConvention(Object.keys(computeComposition(structure.sites)));
  return [
    { label: 'Select all', value: () => invertSiteSelection(structure, EMPTY_SELECTION) },
    { label: 'Invert selection', value: () => invertSiteSelection(structure, selection) },
    {
      label: 'Connected fragment',
      description: selection.atoms.length === 0 ? 'Select one of its atoms first' : undefined,
      isDisabled: selection.atoms.length === 0,
      value: () => selectFragments(structure, selection, project.display.bondPairs),
    },
    ...elements.map((symbol) => ({
      label: `All ${getElement(symbol).name.toLowerCase()} (${symbol})`,
      value: () => selectElement(structure, symbol),
    })),
  ];
}

function listBondOptions({ structure, project }: ProjectDocument, selection: Selection): SelectionOption[] {
  const { bondPairs } = project.display;
  return [
    { label: 'Select all', value: () => invertBondSelection(structure, EMPTY_SELECTION, bondPairs) },
    { label: 'Invert selection', value: () => invertBondSelection(structure, selection, bondPairs) },
  ];
}

/** A button that opens the ways to select many atoms or bonds at once. */
export function SelectionMenu({ document }: { document: ProjectDocument }): ReactElement {
  const selection = useWorkspaceState((state) => state.selection);
  const isBondMode = useWorkspaceState((state) => state.selectionMode === 'bond');
  const { setSelection, runBulkTask } = useWorkspaceActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="More ways to select" icon={ICONS.more} variant="neutral" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionDialog
          title={isBondMode ? 'Select bonds' : 'Select atoms'}
          options={(isBondMode ? listBondOptions : listAtomOptions)(document, selection)}
          onSelect={(createSelection) =>
            runBulkTask(document.structure.sites.length, () => setSelection(createSelection()))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
