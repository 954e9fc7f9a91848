import fc from 'fast-check';

import { subtractVectors } from '../../geometry/vector';
import { getMainElement } from '../../structure/structure';
import { embedSmiles } from '../embedding/embed';
import { perceiveBondOrders } from './perceive-bond-orders';
import { assignPiBonds, PI_PRIORITY } from './pi-bonds';

/** Returns each atom's element, bond-order sum and charge, sorted: what all resonance forms share. */
function describeAtoms(elements, bonds, orders, charges) {
  const valences = elements.map(() => 0);
  bonds.forEach(({ first, second }, index) => {
    valences[first] += orders[index];
    valences[second] += orders[index];
  });
  return elements.map((element, index) => `${element} ${valences[index]} ${charges[index]}`).sort();
}

function expectPerceivedBonding(smiles, keepsHydrogens) {
  const molecule = embedSmiles(smiles);
  const sites = molecule.sites.filter((site) => keepsHydrogens || getMainElement(site) !== 'H');
  const bonds = molecule.bonds
    .filter(({ siteA, siteB }) => Math.max(siteA, siteB) < sites.length)
    .map(({ siteA, siteB, order }) => ({
      first: siteA,
      second: siteB,
      order,
      vector: subtractVectors(sites[siteB].position, sites[siteA].position),
    }));
  const elements = sites.map(getMainElement);
  const { orders, charges } = perceiveBondOrders(elements, bonds);
  expect(describeAtoms(elements, bonds, orders, charges)).toEqual(
    describeAtoms(
      elements,
      bonds,
      bonds.map(({ order }) => order),
      sites.map(({ charge }) => charge),
    ),
  );
}

test.each([
  ['caffeine', 'CN1C=NC2=C1C(=O)N(C(=O)N2C)C'],
  ['azulene', 'c1ccc2cccc2cc1'],
  ['porphine', 'C1=CC2=CC3=CC=C(N3)C=C4C=CC(=N4)C=C5C=CC(=CC1=N2)N5'],
  ['nitrobenzene', 'O=[N+]([O-])c1ccccc1'],
  ['pyridine N-oxide', '[O-][n+]1ccccc1'],
  ['glycine zwitterion', '[NH3+]CC(=O)[O-]'],
  ['acrylonitrile', 'C=CC#N'],
  ['allene', 'C=C=C'],
  ['carbon dioxide', 'O=C=O'],
  ['methanesulfonamide', 'CS(=O)(=O)N'],
  ['tetrafluoroborate', 'F[B-](F)(F)F'],
  ['hexafluorophosphate', 'F[P-](F)(F)(F)(F)F'],
])('the geometry of %s gives its Lewis structure', (_, smiles) => expectPerceivedBonding(smiles, true));

test.each([
  ['toluene', 'Cc1ccccc1'],
  ['cyclohexanone', 'O=C1CCCCC1'],
  ['N-methylacetamide', 'CC(=O)NC'],
  ['indole', 'c1ccc2[nH]ccc2c1'],
])('%s needs no hydrogens', (_, smiles) => expectPerceivedBonding(smiles, false));

test('the two-atom cell of graphene has one double bond', () => {
  const vectors = [
    [0, 1.42, 0],
    [1.23, -0.71, 0],
    [-1.23, -0.71, 0],
  ];
  const { orders } = perceiveBondOrders(
    ['C', 'C'],
    vectors.map((vector) => ({ first: 0, second: 1, vector })),
  );
  expect(orders.sort()).toEqual([1, 1, 2]);
});

test('the matching is as large as an exhaustive search finds, also with odd rings', () => {
  const findMaximum = ([bond, ...others]) =>
    bond
      ? Math.max(
          findMaximum(others),
          1 +
            findMaximum(
              others.filter(
                ({ first, second }) => ![first, second].some((atom) => atom === bond.first || atom === bond.second),
              ),
            ),
        )
      : 0;
  const graph = fc.uniqueArray(fc.uniqueArray(fc.nat(11), { minLength: 2, maxLength: 2 }), {
    maxLength: 18,
    size: 'max',
    selector: (pair) => [...pair].sort().join(),
  });
  const property = fc.property(graph, (pairs) => {
    const bonds = pairs.map(([first, second]) => ({ first, second }));
    const piCounts = assignPiBonds(Array(12).fill([PI_PRIORITY.carbon]), bonds);
    expect(piCounts.reduce((sum, count) => sum + count, 0)).toBe(findMaximum(bonds));
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
