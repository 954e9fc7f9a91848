import { QUARTZ, SILICON, WATER } from '../../../tests/support/crystals';
import {
  appendAtoms,
  displaceRandomly,
  findMaxShift,
  getPosition,
  listAnglesAt,
  measureAngle,
  measureDihedral,
  measureDistance,
  relaxStructure,
} from '../../../tests/support/force-field-fixtures';
import { embedSmiles } from '../molecule/embedding/embed';
import { buildSupercell } from '../structure/edits/supercell';
import { createMolecule, createSite } from '../structure/structure';
import { createForceField } from './force-field';
import { minimizeObjective } from './minimizer';
import { optimizeGeometry, UFF_MINIMIZER_OPTIONS } from './optimize';
import { buildStructureSystem } from './structure-system';

const ETHANE = embedSmiles('CC');
const changeSite = (structure, index, changes) => ({
  ...structure,
  sites: structure.sites.map((site, other) => (other === index ? { ...site, ...changes } : site)),
});
const movePositions = (structure, getNewPosition) => ({
  ...structure,
  sites: structure.sites.map((site, index) => ({ ...site, position: getNewPosition(site.position, index) })),
});

test('a carbon of ethane that was dragged 4 Å away returns to the UFF bond length', () => {
  const { structure } = relaxStructure(changeSite(ETHANE, 0, { position: [3, 2, 2] }));
  expect(measureDistance(structure, 0, 1)).toBeCloseTo(1.519, 2);
});

test('a run ends below the gradient tolerance and says that it converged', () => {
  const { frame, stopReason } = relaxStructure(displaceRandomly(embedSmiles('CC(=O)Oc1ccccc1C(=O)O'), 0.3));
  expect([stopReason, frame.rmsGradient < 0.01]).toEqual(['converged', true]);
});

test('a run that is out of steps says so', () => {
  const { system, positions } = buildStructureSystem(displaceRandomly(ETHANE, 0.3));
  const result = minimizeObjective(createForceField(system, positions), positions, {
    ...UFF_MINIMIZER_OPTIONS,
    maxStepCount: 2,
  });
  expect(result).toMatchObject({ stopReason: 'step-limit', stepCount: 2 });
});

test('the energy falls at every step', () => {
  const { energies } = relaxStructure(displaceRandomly(ETHANE, 0.3));
  expect(energies).toEqual([...energies].sort((first, second) => second - first));
});

test('each reported frame has the energy curve up to its step', () => {
  const lastPoints = [];
  optimizeGeometry({ structure: displaceRandomly(ETHANE, 0.3) }, ({ frame, energies }) =>
    lastPoints.push([energies.length - 1 - frame.stepCount, energies.at(-1) - frame.energy]),
  );
  expect(lastPoints.slice(0, 5)).toEqual(Array(5).fill([0, 0]));
});

test('a relaxed molecule is left as it is', () => {
  expect(relaxStructure(ETHANE).structure.sites).toEqual(ETHANE.sites);
});

test('a fixed atom keeps its exact position', () => {
  const input = changeSite(displaceRandomly(ETHANE, 0.3), 1, { isFixed: true });
  expect(relaxStructure(input).structure.sites[1]).toBe(input.sites[1]);
});

test.each([
  ['molecule', ETHANE, [true, true, false]],
  ['molecule', ETHANE, [false, true, false]],
  ['hexagonal crystal', QUARTZ, [true, false, true]],
  ['hexagonal crystal', QUARTZ, [true, false, false]],
])('an atom of a %s moves only along its free axes (%#)', (_, structure, fixedAxes) => {
  const input = changeSite(displaceRandomly(structure, structure.lattice ? 0.01 : 0.3), 1, { fixedAxes });
  const { position } = relaxStructure(input).structure.sites[1];
  expect(position.map((value, axis) => Math.abs(value - input.sites[1].position[axis]) < 1e-7)).toEqual(fixedAxes);
});

test('exactly linear water bends', () => {
  const { structure } = relaxStructure(movePositions(WATER, ([x]) => [1.3 * x, 0, 0]));
  expect(measureAngle(structure, 1, 0, 2)).toBeCloseTo(104.5, 0);
});

test('exactly flat methane becomes tetrahedral', () => {
  const square = [
    [0, 0, 0],
    [1, 0, 0],
    [0, 1, 0],
    [-1, 0, 0],
    [0, -1, 0],
  ];
  const { structure } = relaxStructure(movePositions(embedSmiles('C'), (_, index) => square[index]));
  expect(listAnglesAt(structure, 0).map(Math.round)).toEqual(Array(6).fill(109));
});

test('ethane with every atom at the origin unfolds into the staggered molecule', () => {
  const { structure } = relaxStructure(movePositions(ETHANE, () => [0, 0, 0]));
  expect(Math.abs(measureDihedral(structure, [2, 0, 1, 5])) % 120).toBeCloseTo(60, 0);
});

test('two coincident atoms separate to their van der Waals distance', () => {
  const { structure } = relaxStructure(
    createMolecule([createSite(0, 'Ar', [1, 1, 1]), createSite(1, 'Ar', [1, 1, 1])], []),
  );
  expect(Math.abs(measureDistance(structure, 0, 1) - 3.868)).toBeLessThan(0.1);
});

test('an atom added on top of another in a crystal separates from it', () => {
  const { structure } = relaxStructure(appendAtoms(SILICON, [['Si', getPosition(SILICON, 0)]]));
  expect(measureDistance(structure, 0, 8)).toBeGreaterThan(1);
});

test('displaced diamond silicon relaxes back', () => {
  const perfect = changeSite(buildSupercell(SILICON, [2, 2, 2]), 0, { isFixed: true });
  const displaced = changeSite(displaceRandomly(perfect, 0.08), 0, perfect.sites[0]);
  expect(findMaxShift(relaxStructure(displaced).structure, perfect)).toBeLessThan(0.005);
});

test('quartz stays quartz', () => {
  expect(findMaxShift(relaxStructure(QUARTZ).structure, QUARTZ)).toBeLessThan(0.15);
});

test('an empty structure has nothing to relax', () => {
  expect(relaxStructure(createMolecule([], []))).toMatchObject({
    stopReason: 'converged',
    scope: { freeAtomCount: 0 },
  });
});

test('a structure above the size limit is refused', () => {
  const sites = Array.from({ length: 20_001 }, (_, index) => createSite(index, 'He', [index, 0, 0]));
  expect(() => relaxStructure(createMolecule(sites, []))).toThrow('exceeds the optimization limit');
});

test('thousands of atoms at one point are refused', () => {
  const sites = Array.from({ length: 3_000 }, (_, index) => createSite(index, 'He', [0, 0, 0]));
  expect(() => relaxStructure(createMolecule(sites, []))).toThrow('pair count exceeds');
});
