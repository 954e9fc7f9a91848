// Random edits for property tests. Each is a function from a structure to a patch, or to null where it does not apply.
import fc from 'fast-check';

import { DomainError } from '../../src/utils/errors';
import { computeCellParameters } from '../../src/utils/geometry/cell';
import { ZERO_VECTOR } from '../../src/utils/geometry/vector';
import { addAtom, addSites, attachAtom, listSitePositions } from '../../src/utils/structure/edits/add-sites';
import { createBondReference, deleteBonds, setBondOrder } from '../../src/utils/structure/edits/change-bonds';
import { changeCell, changeSpaceGroup, changeSystem } from '../../src/utils/structure/edits/change-lattice';
import { deleteSites, moveAtoms, replaceElement, updateSites } from '../../src/utils/structure/edits/change-sites';
import { expandToSupercell } from '../../src/utils/structure/edits/supercell';
import { getNextId } from '../../src/utils/structure/structure';
import { CRYSTAL_SYSTEMS } from '../../src/utils/symmetry/crystal-system';
import { ALUMINUM, PEROVSKITE, QUARTZ, WATER } from './crystals';

const MAX_EXPANDED_SITE_COUNT = 40;

const createTriple = (arbitrary) => fc.tuple(arbitrary, arbitrary, arbitrary);
const coordinate = fc.integer({ min: -20, max: 120 }).map((percent) => percent / 100);

const editParameters = fc.record({
  siteIndices: createTriple(fc.nat()),
  imageOffset: createTriple(fc.integer({ min: -1, max: 1 })),
  vector: createTriple(coordinate),
  element: fc.constantFrom('H', 'C', 'O', 'Fe'),
  order: fc.constantFrom(1, 2, 3),
  repeats: createTriple(fc.integer({ min: 1, max: 2 })),
  hallNumber: fc.integer({ min: 1, max: 487 }),
  system: fc.constantFrom(...CRYSTAL_SYSTEMS),
});

function pickAtoms(structure, { siteIndices, imageOffset }) {
  return siteIndices.map((siteIndex, atomIndex) => ({
    siteId: structure.sites[siteIndex % structure.sites.length].id,
    imageOffset: structure.lattice && atomIndex === 0 ? imageOffset : ZERO_VECTOR,
  }));
}

const isExpandable = (structure) => structure.lattice && structure.sites.length <= MAX_EXPANDED_SITE_COUNT;

const EDITS = {
  addAtom: (structure, { element, vector }) => addAtom(structure, element, vector),
  addSites: (structure, { element, vector }) =>
    addSites(structure, element, listSitePositions(structure, vector, true)),
  attachAtom: (structure, { element }, [atom]) => attachAtom(structure, element, atom),
  deleteSites: (structure, _, [atom]) => structure.sites.length > 1 && deleteSites(structure, [atom.siteId]),
  moveAtoms: (structure, { vector }, [atom]) => moveAtoms(structure, [atom], vector),
  replaceElement: (structure, { element }, [atom]) => replaceElement(structure, [atom.siteId], element),
  updateSites: (structure, { order }, [atom]) =>
    updateSites(structure, [atom.siteId], { charge: order, label: 'X', isFixed: true }),
  setBondOrder: (structure, { order }, [first, second]) =>
    first.siteId !== second.siteId && setBondOrder(structure, [createBondReference(first, second)], order),
  deleteBonds: (structure, _, [first, second]) =>
    first.siteId !== second.siteId && deleteBonds(structure, [createBondReference(first, second)]),
  addPlane: (structure, _, atoms) => ({ planes: { upserts: [{ id: getNextId(structure.planes), atoms }] } }),
  changeCell: (structure, { vector }) =>
    structure.lattice &&
    changeCell(structure, { ...computeCellParameters(structure.lattice.vectors), c: 5 + vector[0] }),
  changeSystem: (structure, { system }) => structure.lattice && changeSystem(structure, system),
  changeSpaceGroup: (structure, { hallNumber }) => isExpandable(structure) && changeSpaceGroup(structure, hallNumber),
  expandToSupercell: (structure, { repeats }) =>
    isExpandable(structure) && expandToSupercell(structure, structure, repeats),
};

export const initialStructures = fc.constantFrom(ALUMINUM, PEROVSKITE, QUARTZ, WATER);
export const editSequences = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), editParameters), {
  minLength: 1,
  maxLength: 12,
});

/** Returns null where the edit does not apply to `structure`, or is refused. */
export function createPatch(structure, [editName, parameters]) {
  try {
    return EDITS[editName](structure, parameters, pickAtoms(structure, parameters)) || null;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}
