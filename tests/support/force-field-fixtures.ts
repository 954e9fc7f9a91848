// Slabs, distortions and measurements for the tests of the force field and the embedder.
import { createForceField } from '../../src/utils/force-field/force-field';
import { displaceSites } from '../../src/utils/force-field/optimization-frame';
import { optimizeGeometry } from '../../src/utils/force-field/optimize';
import { buildStructureSystem } from '../../src/utils/force-field/structure-system';
import { buildCellVectors } from '../../src/utils/geometry/cell';
import {
  addVectors,
  computeAngleDegrees,
  computeDihedralDegrees,
  computeDistance,
  subtractVectors,
} from '../../src/utils/geometry/vector';
import { createRandomGenerator } from '../../src/utils/random';
import { buildSupercell } from '../../src/utils/structure/edits/supercell';
import {
  convertFromCartesian,
  convertToCartesian,
  createCrystal,
  createLattice,
  createSite,
} from '../../src/utils/structure/structure';
import { createCell } from './crystals';

export const getPosition = (structure, index) => convertToCartesian(structure, structure.sites[index].position);

export const measureDistance = (structure, first, second) =>
  computeDistance(getPosition(structure, first), getPosition(structure, second));

export function measureAngle(structure, first, vertex, last) {
  const [u, v] = [first, last].map((end) =>
    subtractVectors(getPosition(structure, end), getPosition(structure, vertex)),
  );
  return computeAngleDegrees(u, v);
}

export const measureDihedral = (structure, indices) =>
  computeDihedralDegrees(...indices.map((index) => getPosition(structure, index)));

export const listBondedSites = ({ bonds }, index) =>
  bonds.flatMap(({ siteA, siteB }) => (siteA === index ? [siteB] : siteB === index ? [siteA] : []));

/** Every bond angle at one atom of a molecule, in increasing order. */
export function listAnglesAt(structure, vertex) {
  const neighbors = listBondedSites(structure, vertex);
  return neighbors
    .flatMap((first, index) => neighbors.slice(0, index).map((last) => measureAngle(structure, first, vertex, last)))
    .sort((first, second) => first - second);
}

export const findMaxShift = (first, second) =>
  Math.max(...first.sites.map((_, index) => computeDistance(getPosition(first, index), getPosition(second, index))));

/** Moves every Cartesian coordinate by up to ±`amplitude` Å. */
export function displaceRandomly(structure, amplitude, seed = 7) {
  const getRandom = createRandomGenerator(seed);
  const sites = structure.sites.map((site) => {
    const shift = [0, 1, 2].map(() => amplitude * (2 * getRandom() - 1));
    return { ...site, position: addVectors(site.position, convertFromCartesian(structure, shift)) };
  });
  return { ...structure, sites };
}

/** `atoms` is a list of [element, Cartesian position]. */
export function appendAtoms(structure, atoms) {
  const sites = atoms.map(([element, position], index) =>
    createSite(structure.sites.length + index, element, convertFromCartesian(structure, position)),
  );
  return { ...structure, sites: [...structure.sites, ...sites] };
}

/** A (001) slab of a crystal with orthogonal axes, under 15 Å of vacuum. */
export function createSlab(crystal, repeats) {
  const bulk = buildSupercell(crystal, repeats);
  const [a, b, c] = bulk.lattice.vectors;
  const atoms = bulk.sites.map((site, index) => [site.species[0].element, getPosition(bulk, index)]);
  return appendAtoms(createCrystal(createLattice([a, b, [0, 0, c[2] + 15]]), []), atoms);
}

/** Three close-packed layers of 3 × 3 atoms. The top one is at z = 0, with an atom at the origin. */
export function createFcc111Slab(element, latticeConstant) {
  const spacing = latticeConstant / Math.SQRT2;
  const lattice = createLattice(buildCellVectors(createCell(3 * spacing, 3 * spacing, 22, 90, 90, 60)));
  const sites = Array.from({ length: 27 }, (_, index) => {
    const [column, row, layer] = [index % 3, Math.floor(index / 3) % 3, Math.floor(index / 9)];
    const height = (-layer * latticeConstant) / Math.sqrt(3);
    return createSite(index, element, [(column - layer / 3) / 3, (row - layer / 3) / 3, height / 22]);
  });
  return { slab: createCrystal(lattice, sites), fccHollow: [spacing / 2, spacing / Math.sqrt(12)] };
}

export function computeEnergy(structure, options) {
  const { system, positions } = buildStructureSystem(structure, options);
  return createForceField(system, positions).evaluate(positions, new Float64Array(positions.length));
}

export function relaxStructure(structure, options = {}) {
  const result = optimizeGeometry({ structure, ...options });
  return { ...result, structure: { ...structure, sites: displaceSites(structure, result.frame) } };
}
