import { computeEnergy, listAnglesAt, measureDihedral } from '../../../tests/support/force-field-fixtures';
import { computeComposition } from '../structure/composition';
import { deleteSites } from '../structure/edits/change-sites';
import { applyPatch, isPatchEmpty } from '../structure/patch';
import { createMolecule, createSite } from '../structure/structure';
import { addHydrogens } from './add-hydrogens';
import { embedSmiles } from './embedding/embed';

function removeHydrogens(molecule) {
  const hydrogenIds = molecule.sites.filter((site) => site.species[0].element === 'H').map((site) => site.id);
  return applyPatch(molecule, deleteSites(molecule, hydrogenIds)).structure;
}
const fillHydrogens = (molecule) => applyPatch(molecule, addHydrogens(molecule)).structure;

describe.each([
  ['an alkane', 'CC(C)CC'],
  ['an alkene and an alkyne', 'C=CCC#C'],
  ['an allene', 'C=C=C'],
  ['an amide', 'CC(N)=O'],
  ['aromatic rings', 'c1ccc2[nH]ccc2c1'],
  ['a zwitterion', '[NH3+]CC(=O)[O-]'],
  ['a thiol and a phosphine', 'SCCP'],
  ['a sulfone', 'CS(C)(=O)=O'],
  ['a borane', 'CB'],
  ['ferrocene', '[Fe+2].[cH-]1cccc1.[cH-]1cccc1'],
])('%s without hydrogens', (_, smiles) => {
  const original = embedSmiles(smiles);
  const restored = fillHydrogens(removeHydrogens(original));

  test('gets its formula back', () => {
    expect(computeComposition(restored.sites)).toEqual(computeComposition(original.sites));
  });

  test('is within 4 kcal/mol of its minimum', () => {
    expect(computeEnergy(restored) - computeEnergy(original)).toBeLessThan(4);
  });
});

test.each([
  ['C', Array(6).fill(109)],
  ['N', Array(3).fill(107)],
  ['O', [105]],
])('a lone %s atom becomes its hydride', (element, expectedAngles) => {
  const hydride = fillHydrogens(createMolecule([createSite(0, element, [1, 2, 3])], []));
  expect(listAnglesAt(hydride, 0).map(Math.round)).toEqual(expectedAngles);
});

test('ethane comes out staggered', () => {
  const ethane = fillHydrogens(removeHydrogens(embedSmiles('CC')));
  expect(Math.abs(measureDihedral(ethane, [2, 0, 1, 5])) % 120).toBeCloseTo(60, 0);
});

test.each(['CCO', '[Na+].[Cl-]', 'F[Xe]F', '[Fe]'])('%s lacks no hydrogen', (smiles) => {
  expect(isPatchEmpty(addHydrogens(embedSmiles(smiles)))).toBe(true);
});

test('coincident atoms give finite positions', () => {
  const propane = removeHydrogens(embedSmiles('CCC'));
  const collapsed = { ...propane, sites: propane.sites.map((site) => ({ ...site, position: [0, 0, 0] })) };
  expect(
    fillHydrogens(collapsed)
      .sites.flatMap((site) => site.position)
      .filter(Number.isFinite),
  ).toHaveLength(33);
});
