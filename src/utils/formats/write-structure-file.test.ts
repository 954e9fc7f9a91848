import fc from 'fast-check';

import { ALUMINUM, QUARTZ, WATER } from '../../../tests/support/crystals';
import { BRASS_CIF, readText } from '../../../tests/support/file-samples';
import { buildCellVectors, computeCellParameters, computeWrappedDistance } from '../geometry/cell';
import { computeDihedralDegrees } from '../geometry/vector';
import {
  computeCartesianPositions,
  convertToCartesian,
  createBond,
  createCrystal,
  createLattice,
  createMolecule,
  createSite,
} from '../structure/structure';
import { ELEMENTS } from '../tables/elements';
import { findExportRestriction, listExportLosses, writeStructureFile } from './write-structure-file';

const OPTIONS = { seed: 7, numRuns: 150 };

const createNumber = (minimum, maximum) => fc.nat(1e6).map((value) => minimum + ((maximum - minimum) * value) / 1e6);
const element = fc.constantFrom(...ELEMENTS.map(({ symbol }) => symbol));
const title = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    'a"b\'c',
    'x\ndata_y\r\n;',
    '$$$$',
    'M  END',
    'Lattice="1 0 0 0 1 0 0 0 1"',
    '12',
    '1 2 3',
    'H 0 0 0',
    '1 0 0 V2000',
    '../..',
  ),
);

/** Positions in separate cells of a 4×4×4 grid, so that no two sites merge. */
const gridPositions = fc
  .uniqueArray(fc.tuple(fc.nat(63), createNumber(0, 0.5)), {
    minLength: 1,
    maxLength: 20,
    selector: ([index]) => index,
  })
  .map((items) =>
    items.map(([index, shift]) => [index % 4, (index >> 2) % 4, index >> 4].map((value) => (value + shift) / 4)),
  );

const siteTemplates = fc.array(
  fc.record({
    elements: fc.uniqueArray(element, { minLength: 1, maxLength: 2 }),
    occupancy: fc.constantFrom(1, 0.9, 0.625),
    charge: fc.integer({ min: -3, max: 3 }),
    isFixed: fc.boolean(),
  }),
  { minLength: 20, maxLength: 20 },
);

const length = createNumber(5, 30);
const angle = createNumber(70, 110);
const crystal = fc
  .tuple(
    fc.record({ a: length, b: length, c: length, alpha: angle, beta: angle, gamma: angle }),
    fc.tuple(fc.boolean(), fc.boolean(), fc.boolean()),
    gridPositions,
    siteTemplates,
  )
  .map(([cell, periodicity, positions, templates]) =>
    createCrystal(
      { ...createLattice(buildCellVectors(cell)), periodicity },
      positions.map((position, id) => {
        const { elements, occupancy, isFixed } = templates[id];
        const species = elements.map((symbol, index) => ({
          element: symbol,
          occupancy: index === 0 ? occupancy : 1 - occupancy,
        }));
        return {
          ...createSite(id, elements[0], position),
          species: species.filter((item) => item.occupancy > 0),
          isFixed,
        };
      }),
    ),
  );

// The IDs have gaps, as they do after deletions.
const molecule = fc
  .tuple(gridPositions, siteTemplates, fc.array(fc.constantFrom(1, 2, 3), { minLength: 20, maxLength: 20 }))
  .map(([positions, templates, orders]) =>
    createMolecule(
      positions.map((position, index) => ({
        ...createSite(
          2 * index,
          templates[index].elements[0],
          position.map((value) => 40 * value - 20),
        ),
        charge: templates[index].charge,
      })),
      positions.slice(1).map((_, index) => createBond(index, 2 * index, 2 * index + 2, orders[index])),
    ),
  );

function reimportStructure(structure, format, name = 'sample') {
  return readText(writeStructureFile(structure, format, name)).structure;
}

function expectClose(actual, expected, digitCount) {
  expect([...actual]).toEqual([...expected].map((value) => expect.closeTo(value, digitCount)));
}

/** Returns the imported site at each original position. */
function matchSites(original, imported) {
  expect(imported.sites).toHaveLength(original.sites.length);
  return original.sites.map(({ position }) =>
    imported.sites.find((site) => computeWrappedDistance(site.position, position, imported.lattice) < 1e-5),
  );
}

function checkRoundTrip(arbitrary, format, checkStructures) {
  const property = fc.property(arbitrary, title, (original, name) => {
    checkStructures(original, reimportStructure(original, format, name));
  });
  fc.assert(property, OPTIONS);
}

const listElements = (sites) => sites.map(({ species }) => species[0].element);
const listFixedFlags = (sites) => sites.map(({ isFixed }) => isFixed);

test('CIF keeps the cell, positions and occupancies', () => {
  checkRoundTrip(crystal, 'cif', (original, imported) => {
    expectClose(imported.lattice.vectors.flat(), original.lattice.vectors.flat(), 6);
    expect(matchSites(original, imported).map(({ species }) => species)).toEqual(
      original.sites.map(({ species }) =>
        species.map((item) => ({ ...item, occupancy: expect.closeTo(item.occupancy, 5) })),
      ),
    );
  });
});

test('POSCAR keeps the cell, positions and fixed flags', () => {
  checkRoundTrip(crystal, 'poscar', (original, imported) => {
    const sites = matchSites(original, imported);
    expectClose(imported.lattice.vectors.flat(), original.lattice.vectors.flat(), 9);
    expect([listElements(sites), listFixedFlags(sites)]).toEqual([
      listElements(original.sites),
      listFixedFlags(original.sites),
    ]);
  });
});

test('extXYZ keeps the cell and its periodicity', () => {
  checkRoundTrip(crystal, 'extxyz', (original, imported) => {
    expectClose(imported.lattice.vectors.flat(), original.lattice.vectors.flat(), 7);
    expect(imported.lattice.periodicity).toEqual(original.lattice.periodicity);
  });
});

test('extXYZ keeps the positions with their fixed flags', () => {
  checkRoundTrip(crystal, 'extxyz', (original, imported) => {
    expect(listFixedFlags(matchSites(original, imported))).toEqual(listFixedFlags(original.sites));
  });
});

test('XYZ keeps the elements and Cartesian positions', () => {
  checkRoundTrip(fc.oneof(crystal, molecule), 'xyz', (original, imported) => {
    expect(listElements(imported.sites)).toEqual(listElements(original.sites));
    expectClose(computeCartesianPositions(imported), computeCartesianPositions(original), 7);
  });
});

test('MOL keeps bond orders and charges', () => {
  checkRoundTrip(molecule, 'mol', (original, imported) => {
    expect(imported.bonds.map(({ siteA, siteB, order }) => [2 * siteA, 2 * siteB, order])).toEqual(
      original.bonds.map(({ siteA, siteB, order }) => [siteA, siteB, order]),
    );
    expect(imported.sites.map(({ charge }) => charge)).toEqual(original.sites.map(({ charge }) => charge));
  });
});

test('MOL keeps the positions that carry the stereochemistry', () => {
  checkRoundTrip(molecule, 'mol', (original, imported) => {
    expectClose(computeCartesianPositions(imported), computeCartesianPositions(original), 3);
  });
});

test('a molecule with more than 999 bonds is written as V3000', () => {
  const sites = Array.from({ length: 600 }, (_, id) => createSite(id, 'C', [id, 0, 1]));
  const bonds = sites
    .slice(2)
    .flatMap(({ id }) => [createBond(2 * id, id, id - 1), createBond(2 * id + 1, id, id - 2)]);
  expect(reimportStructure(createMolecule(sites, bonds), 'mol').bonds).toHaveLength(1196);
});

test('CIF keeps the chirality of a crystal on left-handed axes', () => {
  const [a, b, c] = QUARTZ.lattice.vectors;
  const positions = [
    [0.1, 0.1, 0.1],
    [0.3, 0.1, 0.1],
    [0.3, 0.4, 0.1],
    [0.3, 0.4, 0.4],
  ];
  const original = createCrystal(
    createLattice([b, a, c]),
    positions.map((position, id) => createSite(id, 'C', position)),
  );
  const measureDihedral = (structure) =>
    computeDihedralDegrees(...structure.sites.map(({ position }) => convertToCartesian(structure, position)));
  expect(measureDihedral(reimportStructure(original, 'cif'))).toBeCloseTo(measureDihedral(original), 4);
});

test('CIF of a cell in any orientation keeps its parameters', () => {
  const [a, b, c] = QUARTZ.lattice.vectors;
  const { lattice } = reimportStructure({ ...QUARTZ, lattice: createLattice([c, a, b]) }, 'cif');
  expectClose(Object.values(computeCellParameters(lattice.vectors)), [5.405, 4.916, 4.916, 120, 90, 90], 6);
});

test.each([
  [WATER, 'cif', 'crystals-only'],
  [WATER, 'poscar', 'crystals-only'],
  [ALUMINUM, 'mol', 'molecules-only'],
  [createMolecule(Array(1000).fill(WATER.sites[0]), []), 'mol', 'too-many-atoms'],
  [createMolecule([], []), 'xyz', 'no-atoms'],
])('a format that cannot hold a structure gives its reason (%#)', (structure, format, expected) => {
  expect(findExportRestriction(structure, format)).toBe(expected);
});

test('only CIF keeps the occupancies of a solid solution', () => {
  const { structure } = readText(BRASS_CIF);
  expect(['cif', 'poscar', 'xyz'].map((format) => listExportLosses(structure, format))).toEqual([
    [],
    ['occupancies'],
    ['occupancies', 'cell'],
  ]);
});
