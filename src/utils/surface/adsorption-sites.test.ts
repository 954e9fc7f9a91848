import { createPresetDraft } from '../../../tests/support/presets';
import { cutTestSlab } from '../../../tests/support/slabs';
import { computeAngleDegrees, computeDotProduct, subtractVectors } from '../geometry/vector';
import { listEffectiveBonds } from '../structure/bonding/bonds';
import { applyPatch } from '../structure/patch';
import { computeCartesianPositions, convertToCartesian, createMolecule, createSite } from '../structure/structure';
import { computeBondHeight, createAtomicAdsorbate, MOLECULAR_ADSORBATES, placeAdsorbate } from './adsorbates';
import { mapSurface } from './adsorption-sites';
import { definePlane, getPlaneEquation } from './planes';

const mapTopPlane = (structure, side?) => mapSurface(structure, structure.planes[0], side);
const addPlane = (structure, atoms) =>
  applyPatch(
    structure,
    definePlane(
      structure,
      atoms.map(([siteId, ...imageOffset]) => ({ siteId, imageOffset })),
    ),
  ).structure;

function countSites({ sites }) {
  const counts = {};
  for (const { kind } of sites) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

function addAdsorbate(structure, isTarget, adsorbate, height?) {
  const { frame, sites } = mapTopPlane(structure);
  const site = sites.find(isTarget);
  return applyPatch(
    structure,
    placeAdsorbate(structure, frame, site, adsorbate, height ?? computeBondHeight(site, adsorbate.anchor)).patch,
  ).structure;
}

const aluminum111 = cutTestSlab('FCC', [1, 1, 1], { repeatA: 3, repeatB: 3 }).crystal;
const rutile110 = cutTestSlab('Rutile', [1, 1, 0], { layerCount: 2 }).crystal;
const isFcc = ({ kind }) => kind === 'fcc';
const isTitaniumTop = ({ kind, atoms }) => kind === 'top' && atoms[0].element === 'Ti';

test.each([
  ['FCC', [1, 1, 1], { top: 1, bridge: 3, fcc: 1, hcp: 1 }],
  ['FCC', [1, 0, 0], { top: 1, bridge: 2, hollow: 1 }],
  ['BCC', [1, 0, 0], { top: 1, bridge: 2, hollow: 1 }],
  ['BCC', [1, 1, 0], { top: 1, bridge: 3, hollow: 2 }],
  ['HCP', [0, 0, 1], { top: 1, bridge: 3, fcc: 1, hcp: 1 }],
  ['Graphene', [0, 0, 1], { top: 2, bridge: 3, hollow: 1 }],
  ['Graphite', [0, 0, 1], { top: 2, bridge: 3, hollow: 1 }],
])('one cell of %s %j has the sites %j', (preset, indices, counts) => {
  expect(countSites(mapTopPlane(cutTestSlab(preset, indices).crystal))).toEqual(counts);
});

test('a rumpled 3×3 slab has each site nine times', () => {
  const sites = aluminum111.sites.map((site) => ({
    ...site,
    position: site.position.map((value, axis) => value + 0.003 * Math.sin(7 * site.id + axis)),
  }));
  const structure = addPlane({ ...aluminum111, sites, planes: [] }, [
    [27, 0, 0, 0],
    [28, 0, 0, 0],
    [30, 0, 0, 0],
  ]);
  expect(countSites(mapTopPlane(structure))).toEqual({ top: 9, bridge: 27, fcc: 9, hcp: 9 });
});

test('a plane in the bulk crystal has the sites of its surface', () => {
  const structure = addPlane(createPresetDraft('FCC').structure, [
    [0, 1, 0, 0],
    [0, 0, 1, 0],
    [0, 0, 0, 1],
  ]);
  expect(countSites(mapTopPlane(structure))).toEqual({ top: 4, bridge: 12, fcc: 4, hcp: 4 });
});

test('a ring molecule has one hollow', () => {
  const ring = createMolecule(
    [0, 1, 2, 3, 4, 5].map((id) =>
      createSite(id, 'C', [1.4 * Math.cos((id * Math.PI) / 3), 1.4 * Math.sin((id * Math.PI) / 3), 0]),
    ),
    [],
  );
  expect(
    countSites(
      mapTopPlane(
        addPlane(ring, [
          [0, 0, 0, 0],
          [2, 0, 0, 0],
          [4, 0, 0, 0],
        ]),
      ),
    ),
  ).toEqual({ top: 6, bridge: 6, hollow: 1 });
});

test('an fcc hollow continues the stacking of the bulk', () => {
  const positions = computeCartesianPositions(
    addAdsorbate(cutTestSlab('FCC', [1, 1, 1]).crystal, isFcc, createAtomicAdsorbate('O'), 2),
  );
  // The second of four atoms from the bottom is three layers below the new one.
  expect([positions[12] - positions[3], positions[13] - positions[4]]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});

test('the default side is the vacuum, whichever way the normal points', () => {
  expect(
    mapTopPlane(
      addPlane({ ...aluminum111, planes: [] }, [
        [27, 0, 0, 0],
        [30, 0, 0, 0],
        [28, 0, 0, 0],
      ]),
    ).side,
  ).toBe(-1);
});

test('rutile(110) has top sites on the five-coordinate Ti and on all three surface O', () => {
  const topElements = mapTopPlane(rutile110)
    .sites.filter(({ kind }) => kind === 'top')
    .map(({ atoms }) => atoms[0].element);
  expect(topElements.sort()).toEqual(['O', 'O', 'O', 'Ti']);
});

test('the height on a sunken atom is measured from that atom', () => {
  const { frame, sites } = mapTopPlane(rutile110);
  const { nearestAtom } = placeAdsorbate(rutile110, frame, sites.find(isTitaniumTop), createAtomicAdsorbate('O'), 2);
  expect([nearestAtom.site.species[0].element, nearestAtom.distance]).toEqual(['Ti', expect.closeTo(2)]);
});

test('an atom lands at the chosen height above the plane', () => {
  const structure = addAdsorbate(aluminum111, isFcc, createAtomicAdsorbate('O'), 2);
  const { normal, offset } = getPlaneEquation(structure, structure.planes[0]);
  expect(computeDotProduct(normal, convertToCartesian(structure, structure.sites[36].position)) - offset).toBeCloseTo(
    2,
    9,
  );
});

test.each(MOLECULAR_ADSORBATES.map((adsorbate) => [adsorbate.formula, adsorbate]))(
  '%s occupies one site and changes no other',
  (_, adsorbate) => {
    const surface = mapTopPlane(addAdsorbate(aluminum111, isFcc, adsorbate));
    expect([countSites(surface), surface.sites.filter(({ isOccupied }) => isOccupied).length]).toEqual([
      { top: 9, bridge: 27, fcc: 9, hcp: 9 },
      1,
    ]);
  },
);

test.each(['O', 'H'])('%s on the sunken Ti of rutile marks that site as occupied', (element) => {
  expect(
    mapTopPlane(addAdsorbate(rutile110, isTitaniumTop, createAtomicAdsorbate(element))).sites.find(isTitaniumTop)
      .isOccupied,
  ).toBe(true);
});

test('CO on an fcc hollow stands upright with three bonds to the metal', () => {
  const structure = addAdsorbate(aluminum111, isFcc, MOLECULAR_ADSORBATES[0]);
  const [carbon, oxygen] = structure.sites.slice(36).map(({ position }) => convertToCartesian(structure, position));
  expect(listEffectiveBonds(structure).filter(({ indexB }) => indexB === 36)).toHaveLength(3);
  expect(computeAngleDegrees(subtractVectors(oxygen, carbon), [0, 0, 1])).toBeCloseTo(0);
});

test('water in a trough of rutile leaves the sites of the surface as they are', () => {
  const isTroughOxygen = ({ kind, atoms, position }) => kind === 'top' && atoms[0].element === 'O' && position[2] < -1;
  const structure = addAdsorbate(rutile110, isTroughOxygen, MOLECULAR_ADSORBATES[2]);
  expect(countSites(mapTopPlane(structure))).toEqual(countSites(mapTopPlane(rutile110)));
});

test('rutile(110), which is not close-packed, has no fcc or hcp hollow', () => {
  expect(Object.keys(countSites(mapTopPlane(rutile110)))).toEqual(['top', 'bridge', 'hollow']);
});

test('a molecule is refused when only its first atom fits under the site limit', () => {
  const { frame, sites } = mapTopPlane(aluminum111);
  const crowded = { ...aluminum111, sites: Array.from({ length: 49_999 }, (_, id) => createSite(id, 'Al', [0, 0, 0])) };
  expect(() => placeAdsorbate(crowded, frame, sites.find(isFcc), MOLECULAR_ADSORBATES[0], 2)).toThrow('50000 sites');
});
