/** Ideal ligand directions of hypervalent atoms (VSEPR) and metal centers, and the assignment of ligands to them. */
import { computeDotProduct, normalizeVector, type Vector3 } from '../../geometry/vector';
import { getBondIndex, listNeighbors, type MolecularGraph } from './graph';
import { SP3, type Topology } from './hybridization';
import { isPBlockElement } from './valence';

/** Unit vectors from the center to its ligands. */
export type Shape = readonly Vector3[];

/** The cost of putting the ligands with two indices at an angle with the given cosine. */
type LigandPairCost = (first: number, second: number, cosine: number) => number;

function createPolygon(vertexCount: number, height = 0): Vector3[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return normalizeVector([Math.cos(angle), Math.sin(angle), height]);
  });
}

const UP: Vector3 = [0, 0, 1];
const DOWN: Vector3 = [0, 0, -1];
const LINEAR = [UP, DOWN];
const TRIGONAL_PLANAR = createPolygon(3);
const TETRAHEDRAL = [UP, ...createPolygon(3, -Math.SQRT1_2 / 2)];
const SQUARE_PLANAR = createPolygon(4);
const TRIGONAL_PRISMATIC = [...createPolygon(3, Math.sqrt(0.75)), ...createPolygon(3, -Math.sqrt(0.75))];
// Lone pairs take the last vertices of these three, so that each prefix is a VSEPR shape.
const TRIGONAL_BIPYRAMIDAL = [UP, DOWN, ...TRIGONAL_PLANAR];
const OCTAHEDRAL = [UP, DOWN, SQUARE_PLANAR[0], SQUARE_PLANAR[2], SQUARE_PLANAR[1], SQUARE_PLANAR[3]];
const PENTAGONAL_BIPYRAMIDAL = [...createPolygon(5), UP, DOWN];

/** The directions of all electron domains, lone pairs last. */
const SHAPE_BY_DOMAIN_COUNT: Readonly<Partial<Record<number, Shape>>> = {
  2: LINEAR,
  3: TRIGONAL_PLANAR,
  4: TETRAHEDRAL,
  5: TRIGONAL_BIPYRAMIDAL,
  6: OCTAHEDRAL,
  7: PENTAGONAL_BIPYRAMIDAL,
};
/** The second most common shape of a metal complex, by coordination number. */
const ALTERNATIVE_METAL_SHAPES: Readonly<Record<number, Shape>> = {
  4: SQUARE_PLANAR,
  5: OCTAHEDRAL.slice(0, 5),
  6: TRIGONAL_PRISMATIC,
};
const SQUARE_PLANAR_METALS = new Set(['Rh', 'Ir', 'Pd', 'Pt', 'Au']);

/** Whether the angles at the atom come from a coordination shape, and not from its UFF type. */
export function isCoordinationCenter({ graph, covalentGraph, domainCounts }: Topology, atom: number): boolean {
  const element = graph.elements[atom];
  const hasNonCovalentBond = graph.edges[atom].length > covalentGraph.edges[atom].length;
  if (element.isMetal && (!isPBlockElement(element) || hasNonCovalentBond)) return true;
  return domainCounts[atom] > SP3 && !hasNonCovalentBond;
}

/** Four-coordinate nickel is planar with cyanide and N donors, and tetrahedral with halides, phosphines and CO. */
function prefersSquarePlanar(graph: MolecularGraph, atom: number): boolean {
  const { symbol } = graph.elements[atom];
  if (symbol !== 'Ni') return SQUARE_PLANAR_METALS.has(symbol);
  const donors = listNeighbors(graph, atom);
  const nearbyAtoms = [...donors, ...donors.flatMap((donor) => listNeighbors(graph, donor))];
  return nearbyAtoms.some((nearbyAtom) => graph.elements[nearbyAtom].symbol === 'N');
}

/** Returns the shapes that a coordination center can have, the usual one first; none if no fixed shape describes it. */
export function listCoordinationShapes(topology: Topology, atom: number): Shape[] {
  const { graph, frameworkMetalFlags, hapticFlags, domainCounts } = topology;
  const ligandCount = graph.edges[atom].length;
  if (graph.edges[atom].some((edge) => hapticFlags[getBondIndex(edge)])) return [];
  if (isPBlockElement(graph.elements[atom]) && !frameworkMetalFlags[atom]) {
    // With six ligands the lone pair has almost no effect on the shape: XeF6, TeCl6²⁻.
    const shape = SHAPE_BY_DOMAIN_COUNT[ligandCount === 6 ? 6 : domainCounts[atom]];
    return shape ? [shape.slice(0, ligandCount)] : [];
  }
  const shapes = [SHAPE_BY_DOMAIN_COUNT[ligandCount], ALTERNATIVE_METAL_SHAPES[ligandCount]].filter((shape) => !!shape);
  return ligandCount === 4 && prefersSquarePlanar(graph, atom) ? shapes.reverse() : shapes;
}

/** Returns the direction of each ligand in the lowest-cost assignment to any of `shapes`; a tie goes to the first shape. */
export function assignLigands(shapes: readonly Shape[], computePairCost: LigandPairCost): Shape {
  let bestDirections = shapes[0];
  let bestCost = Infinity;
  const directions: Vector3[] = [];

  // Branch and bound, which needs non-negative costs.
  function assignNextLigand(shape: Shape, cost: number): void {
    if (cost >= bestCost - 1e-9) return;
    const ligand = directions.length;
    if (ligand === shape.length) {
      bestDirections = [...directions];
      bestCost = cost;
      return;
    }
    for (const vertex of shape) {
      if (directions.includes(vertex)) continue;
      const nextCost = directions.reduce(
        (sum, direction, other) => sum + computePairCost(other, ligand, computeDotProduct(direction, vertex)),
        cost,
      );
      directions.push(vertex);
      assignNextLigand(shape, nextCost);
      directions.pop();
    }
  }

  for (const shape of shapes) assignNextLigand(shape, 0);
  return bestDirections;
}
