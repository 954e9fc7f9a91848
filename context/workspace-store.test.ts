import fc from 'fast-check';

import { addAtom } from '../src/utils/structure/edits/add-sites';
import { changeCell } from '../src/utils/structure/edits/change-lattice';
import { expandToSupercell } from '../src/utils/structure/edits/supercell';
import { listSelectedSiteIds, selectSites } from '../src/utils/structure/selection';
import { ALUMINUM, createCell, WATER } from '../tests/support/crystals';
import { createPatch, editSequences, initialStructures } from '../tests/support/edit-sequences';
import { openWorkspace } from '../tests/support/workspace-stores';

/** Stored text has no −0. */
const normalizeZeros = (structure) => JSON.parse(JSON.stringify(structure));

test('the database equals memory after each edit and each undo, and undoing all restores the structure', async () => {
  const property = fc.asyncProperty(initialStructures, editSequences, async (initialStructure, edits) => {
    const { projectStore, actions, readStoredProject } = openWorkspace(initialStructure);
    const expectStoredStructure = async () =>
      expect(normalizeZeros((await readStoredProject()).structure)).toEqual(normalizeZeros(actions.getStructure()));
    for (const edit of edits) {
      projectStore.actions.commitEdit(edit[0], createPatch(actions.getStructure(), edit) ?? {});
      await expectStoredStructure();
    }
    while (projectStore.getState().undoStack.length > 0) {
      actions.stepHistory('undo');
      await expectStoredStructure();
    }
    expect(actions.getStructure()).toEqual(initialStructure);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

describe('a typed edit', () => {
  function typeLengths(actions, lengths) {
    for (const length of lengths) {
      actions.commitTypedEdit('Change lattice', (structure) =>
        length ? changeCell(structure, createCell(length)) : {},
      );
    }
  }

  it('is one undo step', () => {
    const { actions } = openWorkspace(ALUMINUM);
    typeLengths(actions, [5, 5.4, 5.43]);
    actions.stepHistory('undo');
    expect(actions.getStructure()).toEqual(ALUMINUM);
  });

  it('is a new step after the field is left', () => {
    const { projectStore, actions } = openWorkspace(ALUMINUM);
    typeLengths(actions, [5]);
    actions.endTypedEdit();
    typeLengths(actions, [6]);
    expect(projectStore.getState().undoStack).toHaveLength(2);
  });

  it('leaves no trace when the value ends invalid', () => {
    const { projectStore, actions } = openWorkspace(ALUMINUM);
    typeLengths(actions, [2, 25, null]);
    expect(projectStore.getState()).toMatchObject({ undoStack: [], redoStack: [], document: { structure: ALUMINUM } });
  });

  it('never replaces another edit', () => {
    const { projectStore, actions } = openWorkspace(ALUMINUM);
    typeLengths(actions, [5]);
    projectStore.actions.commitEdit('Add H', addAtom(actions.getStructure(), 'H', [1, 1, 1]));
    typeLengths(actions, [6]);
    expect(actions.getStructure().sites).toHaveLength(5);
  });
});

describe('the selection', () => {
  it('loses an atom whose addition is undone', () => {
    const { projectStore, workspaceStore, actions } = openWorkspace(WATER);
    projectStore.actions.commitEdit('Add Ar', addAtom(WATER, 'Ar', [5, 0, 0]));
    actions.setSelection(selectSites([0, 3]));
    actions.stepHistory('undo');
    expect(listSelectedSiteIds(workspaceStore.getState().selection)).toEqual([0]);
  });

  it('is cleared when a supercell is undone', () => {
    const { projectStore, workspaceStore, actions } = openWorkspace(ALUMINUM);
    projectStore.actions.commitEdit('Supercell', expandToSupercell(ALUMINUM, ALUMINUM, [2, 1, 1]));
    actions.setSelection(selectSites([1]));
    actions.stepHistory('undo');
    expect(workspaceStore.getState().selection.atoms).toEqual([]);
  });

  it('is cleared when another project opens', () => {
    const { projectStore, workspaceStore, actions } = openWorkspace(ALUMINUM);
    actions.setSelection(selectSites([1]));
    projectStore.actions.createProject({ name: 'Water', source: 'library', structure: WATER });
    expect(workspaceStore.getState().selection.atoms).toEqual([]);
  });
});
