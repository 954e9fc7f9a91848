import { createCell, expandCrystal, QUARTZ, ROCK_SALT, SILICON } from '../../../tests/support/crystals';
import { computeEnergy, displaceRandomly } from '../../../tests/support/force-field-fixtures';
import { embedSmiles } from '../molecule/embedding/embed';
import { buildSupercell } from '../structure/edits/supercell';
import { createBond, createMolecule, createSite } from '../structure/structure';
import { getStandardSetting } from '../symmetry/space-groups';
import { ELEMENTS } from '../tables/elements';
import { BondVectors } from './bond-vectors';
import { accumulateBondedEnergy } from './bonded-energy';
import { buildBondedTerms, createForceField } from './force-field';
import { buildStructureSystem } from './structure-system';
import { createVanDerWaalsTerm } from './van-der-waals';

const GRAPHITE = expandCrystal(getStandardSetting(194), createCell(2.464, 2.464, 6.711, 90, 90, 120), [
  ['C', [0, 0, 0.25]],
  ['C', [1 / 3, 2 / 3, 0.25]],
]);
const NO_TERMS = { bonds: [], angles: [], torsions: [], inversions: [] };

function createTerm(structure, termName) {
  const { system, positions } = buildStructureSystem(structure, { releasesFramework: true });
  const vectors = new BondVectors(system.topology.graph, system.cell);
  vectors.update(positions);
  if (termName === 'vanDerWaals') return { positions, accumulate: createVanDerWaalsTerm(system, vectors) };
  const terms = { ...NO_TERMS, [termName]: buildBondedTerms(system, vectors)[termName] };
  return { positions, accumulate: (point, gradient) => accumulateBondedEnergy(terms, vectors, point, gradient) };
}

/** The largest difference from central finite differences, relative to the largest component. */
function measureGradientError({ positions, accumulate }) {
  const gradient = new Float64Array(positions.length);
  accumulate(positions, gradient);
  const computeEnergyAt = (index, shift) =>
    accumulate(
      positions.map((value, other) => (other === index ? value + shift : value)),
      new Float64Array(positions.length),
    );
  const errors = gradient.map(
    (value, index) => value - (computeEnergyAt(index, 1e-5) - computeEnergyAt(index, -1e-5)) / 2e-5,
  );
  return Math.max(...errors.map(Math.abs)) / Math.max(...gradient.map(Math.abs));
}

const listTypes = (structure) => buildStructureSystem(structure).system.types.map(({ name }) => name);
const listHeavyTypes = (smiles) =>
  listTypes(embedSmiles(smiles))
    .filter((name) => name !== 'H_')
    .join(' ');

describe('the analytic gradient matches finite differences', () => {
  // Every angle, torsion and inversion form occurs in this molecule.
  const molecule = displaceRandomly(embedSmiles('CC(=O)Nc1ccc(cc1)C(P(C)SSC=C=CCC#N)S(F)(F)(F)(F)F'), 0.2);
  const TERM_NAMES = ['bonds', 'angles', 'torsions', 'inversions', 'vanDerWaals'];

  test.each(TERM_NAMES)('for the %s of a molecule', (termName) => {
    expect(measureGradientError(createTerm(molecule, termName))).toBeLessThan(1e-6);
  });

  test.each(TERM_NAMES)('for the %s of a crystal whose atoms bond to their own images', (termName) => {
    expect(measureGradientError(createTerm(displaceRandomly(GRAPHITE, 0.04), termName))).toBeLessThan(1e-6);
  });

  test('for the angles at a metal with π ligands', () => {
    const ferrocene = displaceRandomly(embedSmiles('[Fe+2].[cH-]1cccc1.[cH-]1cccc1'), 0.1);
    expect(measureGradientError(createTerm(ferrocene, 'angles'))).toBeLessThan(1e-6);
  });

  test('inside the soft core of two overlapping atoms', () => {
    const pair = createMolecule([createSite(0, 'Ar', [0, 0, 0]), createSite(1, 'Ar', [0.3, 0.2, 0.1])], []);
    expect(measureGradientError(createTerm(pair, 'vanDerWaals'))).toBeLessThan(1e-6);
  });
});

// The expected types are those that RDKit assigns.
test.each([
  ['acetamide', 'CC(=O)N', 'C_3 C_R O_R N_R'],
  ['propene', 'CC=C', 'C_3 C_2 C_2'],
  ['butadiene', 'C=CC=C', 'C_R C_R C_R C_R'],
  ['anisole', 'COc1ccccc1', 'C_3 O_R C_R C_R C_R C_R C_R C_R'],
  ['thiophene', 'c1ccsc1', 'C_R C_R C_R S_R C_R'],
  ['a vinyl sulfide', 'C=CSC', 'C_2 C_2 S_3+2 C_3'],
  ['nitromethane', 'C[N+](=O)[O-]', 'C_3 N_R O_R O_R'],
  ['acetonitrile', 'CC#N', 'C_3 C_1 N_1'],
  ['a sulfoxide', 'CS(C)=O', 'C_3 S_3+4 C_3 O_2'],
  ['a sulfonamide', 'CS(N)(=O)=O', 'C_3 S_3+6 N_3 O_2 O_2'],
  ['phosphoric acid', 'OP(O)(O)=O', 'O_3 P_3+5 O_3 O_3 O_2'],
  ['the tert-butyl cation', 'C[C+](C)C', 'C_3 C_2 C_3 C_3'],
])('types the atoms of %s', (_, smiles, expectedTypes) => {
  expect(listHeavyTypes(smiles)).toBe(expectedTypes);
});

test('types graphite as aromatic carbon', () => {
  expect(listTypes(GRAPHITE)).toEqual(['C_R', 'C_R', 'C_R', 'C_R']);
});

// RDKit 2026.09, UFFOptimizeMolecule; each molecule has one conformer.
test.each([
  ['cubane', 'C12C3C4C1C5C2C3C45', 463.764],
  ['azulene', 'c1ccc2cccc2cc1', 50.724],
  ['2-pyridone', 'O=c1cccc[nH]1', 10.99],
  ['cyclopropene', 'C1C=C1', 99.492],
  ['the acetate ion', 'CC(=O)[O-]', 1.283],
  ['the tetramethylammonium ion', 'C[N+](C)(C)C', 13.695],
  ['dimethyl sulfone', 'CS(C)(=O)=O', -0.88],
  ['dimethyl disulfide', 'CSSC', 0.045],
  ['trimethylarsine', 'C[As](C)C', 0.331],
  ['adenine', 'Nc1ncnc2[nH]cnc12', 54.538],
])('%s has the minimum energy that RDKit finds', (_, smiles, expectedEnergy) => {
  expect(computeEnergy(embedSmiles(smiles))).toBeCloseTo(expectedEnergy, 1);
});

test('every element up to lawrencium has a finite energy', () => {
  for (const { symbol } of ELEMENTS.slice(0, 103)) {
    const sites = [createSite(0, symbol, [0, 0, 0]), createSite(1, 'F', [2, 0, 0]), createSite(2, 'F', [0, 2, 0])];
    const energy = computeEnergy(createMolecule(sites, [createBond(0, 0, 1), createBond(1, 0, 2)]));
    expect([symbol, Number.isFinite(energy)]).toEqual([symbol, true]);
  }
});

test('an element without parameters is refused by name', () => {
  expect(() => computeEnergy(createMolecule([createSite(0, 'Og', [0, 0, 0])], []))).toThrow('element Og');
});

test.each([
  ['silicon', SILICON],
  ['quartz', QUARTZ],
  ['graphite', GRAPHITE],
  ['rock salt', ROCK_SALT],
])('the energy per cell of displaced %s is the same in a supercell', (_, crystal) => {
  const cell = displaceRandomly(crystal, 0.02);
  const options = { releasesFramework: true };
  expect(computeEnergy(buildSupercell(cell, [2, 3, 1]), options) / 6).toBeCloseTo(computeEnergy(cell, options), 6);
});

test('the neighbor list follows atoms that move far', () => {
  const crystal = buildSupercell(SILICON, [2, 2, 2]);
  const { system, positions } = buildStructureSystem(crystal);
  const gradient = new Float64Array(positions.length);
  const movedPositions = positions.map((value, index) => value + 0.6 * Math.sin(index));
  const forceField = createForceField(system, positions);
  forceField.evaluate(positions, gradient);

  const expectedEnergy = createForceField(system, positions).evaluate(movedPositions, gradient);
  expect(forceField.evaluate(movedPositions, gradient)).toBeCloseTo(expectedEnergy, 6);
});
