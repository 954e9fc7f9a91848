import { applyPatch, diffStructures, isPatchEmpty } from './patch';
import { createBond, createMolecule, createSite } from './structure';

const water = createMolecule(
  [createSite(0, 'O', [0, 0, 0]), createSite(1, 'H', [0.96, 0, 0]), createSite(2, 'H', [-0.24, 0.93, 0])],
  [createBond(0, 0, 1), createBond(1, 0, 2)],
);

test('the inverse of a removal restores the site at its index', () => {
  const { structure, inverse } = applyPatch(water, { sites: { removedIds: [1] }, bonds: { removedIds: [0] } });
  expect(applyPatch(structure, inverse).structure).toEqual(water);
});

test('the inverse of an insertion and a replacement restores the structure', () => {
  const upserts = [createSite(3, 'H', [0, 0, 1]), createSite(0, 'N', [0, 0, 0])];
  const { structure, inverse } = applyPatch(water, { sites: { upserts } });
  expect(applyPatch(structure, inverse).structure).toEqual(water);
});

test('a collection that the patch does not name keeps its identity', () => {
  expect(applyPatch(water, { sites: { upserts: [createSite(0, 'S', [0, 0, 0])] } }).structure.bonds).toBe(water.bonds);
});

test('applying the difference of two structures gives the target', () => {
  const target = createMolecule([water.sites[0], createSite(5, 'D', [1, 0, 0])], [createBond(0, 0, 5)]);
  expect(applyPatch(water, diffStructures(water, target)).structure).toEqual(target);
});

test('the difference between a structure and itself is empty', () => {
  expect(isPatchEmpty(diffStructures(water, { ...water, sites: [...water.sites] }))).toBe(true);
});
