import { buildCellVectors } from '../geometry/cell';
import { createLattice } from '../structure/structure';
import { computeOrbit } from './orbit';
import { listOperations, listSettings } from './space-groups';

const cubicLattice = createLattice(buildCellVectors({ a: 8, b: 8, c: 8, alpha: 90, beta: 90, gamma: 90 }));

test.each([
  ['1', 8],
  ['2', 16],
])('the origin of Fd-3m in origin choice %s has multiplicity %i', (choice, multiplicity) => {
  const setting = listSettings(227).find((candidate) => candidate.choice === choice);
  expect(computeOrbit([0, 0, 0], listOperations(setting), cubicLattice)).toHaveLength(multiplicity);
});

test('the general position of Fm-3m has multiplicity 192', () => {
  expect(computeOrbit([0.05, 0.12, 0.21], listOperations(listSettings(225)[0]), cubicLattice)).toHaveLength(192);
});
