import fc from 'fast-check';

import { createPatch, editSequences, initialStructures } from '../../../../tests/support/edit-sequences';
import { fitsSetting } from '../../symmetry/setting-fit';
import { getSetting } from '../../symmetry/space-groups';
import { createTypedCell } from '../../symmetry/typed-cell';
import { applyPatch } from '../patch';

/** Calls `check` with the result of each edit of each of 150 seeded sequences. */
function checkEditSequences(check) {
  const property = fc.property(initialStructures, editSequences, (initialStructure, edits) => {
    const steps = [];
    for (const edit of edits) {
      const structure = steps.at(-1)?.structure ?? initialStructure;
      const patch = createPatch(structure, edit);
      if (patch) steps.push(applyPatch(structure, patch));
    }
    check(initialStructure, steps);
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
}

describe('any sequence of edits', () => {
  test('is undone by its inverse patches', () => {
    checkEditSequences((initialStructure, steps) => {
      const restored = steps.reduceRight(
        (structure, { inverse }) => applyPatch(structure, inverse).structure,
        steps.at(-1)?.structure ?? initialStructure,
      );
      expect(restored).toEqual(initialStructure);
    });
  });

  test('leaves no bond or plane on a missing site', () => {
    checkEditSequences((_, steps) => {
      for (const { structure } of steps) {
        const siteIds = new Set(structure.sites.map(({ id }) => id));
        const usedIds = [
          ...structure.bonds.flatMap(({ siteA, siteB }) => [siteA, siteB]),
          ...structure.planes.flatMap(({ atoms }) => atoms.map(({ siteId }) => siteId)),
        ];
        expect(usedIds.filter((id) => !siteIds.has(id))).toEqual([]);
      }
    });
  });

  test('never leaves a space group whose operations do not hold', () => {
    checkEditSequences((_, steps) => {
      for (const { lattice, sites } of steps.map(({ structure }) => structure)) {
        if (!lattice) continue;
        expect(fitsSetting(createTypedCell(lattice.vectors, sites), getSetting(lattice.hallNumber), 0.01)).toBe(true);
      }
    });
  });
});
