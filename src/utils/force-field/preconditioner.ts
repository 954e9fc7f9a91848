/**
 * P = μ I + Σ k (∇q)(∇q)ᵀ over the bond lengths, angles and dihedrals q with their force constants k. Bonds are hundreds
 * of times stiffer than torsions; P removes that ratio, which cuts the number of steps several-fold.
 * Mones, Ortner and Csányi, Sci. Rep. 8 (2018), doi:10.1038/s41598-018-32105-x.
 */
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  findPerpendicular,
  readVector,
  scaleVector,
  type Vector3,
} from '../geometry/vector';
import {
  filterBonds,
  findComponents,
  getBondIndex,
  getSourceAtom,
  reverseEdge,
  type MolecularGraph,
} from '../molecule/topology/graph';
import type { BondVectors } from './bond-vectors';
import type { Preconditioner } from './minimizer';
import { SkylineMatrix } from './skyline-matrix';
import type { TypedSystem } from './typed-system';
import type { AngleTerm, BondedTerms, TorsionTerm } from './types';

/** μ, in kcal/mol/Å²: stands for the non-bonded contacts, and keeps rigid motions finite. */
const DIAGONAL_STIFFNESS = 2;
/** Beyond this the factorization takes longer than the steps that it saves. Three-dimensional networks exceed it. */
const MAX_MEAN_SQUARED_ROW_WIDTH = 150 ** 2;
/** An angle with a smaller sine counts as linear. */
const MIN_SINE = 0.2;
/** Keeps the derivatives of overlapping atoms bounded. */
const MIN_LENGTH_ANGSTROM = 0.5;
const FIXED_ROW = -1;
/** The gradient of one internal coordinate spans at most five atoms. */
const MAX_COMPONENT_COUNT = 15;

/** Returns the first of the three rows of each atom. Reverse breadth-first order keeps the rows narrow. */
function orderRows({ topology, fixedFlags }: TypedSystem): Int32Array {
  const freeGraph = filterBonds(topology.graph, ({ indexA, indexB }) => !fixedFlags[indexA] && !fixedFlags[indexB]);
  const rows = new Int32Array(fixedFlags.length).fill(FIXED_ROW);
  // A search from the last atom that a first search reached starts at one end of the molecule.
  const roots = findComponents(freeGraph).map(({ atoms }) => atoms[atoms.length - 1]);
  const freeAtoms = findComponents(freeGraph, roots)
    .flatMap(({ atoms }) => atoms)
    .filter((atom) => !fixedFlags[atom]);
  freeAtoms.reverse().forEach((atom, index) => (rows[atom] = 3 * index));
  return rows;
}

function findFirstColumns(graph: MolecularGraph, terms: BondedTerms, atomRows: Int32Array): Int32Array {
  const rowCount = 3 * atomRows.filter((row) => row !== FIXED_ROW).length;
  const firstColumns = new Int32Array(rowCount).map((_, row) => row - (row % 3));
  function coupleEdges(...edges: number[]): void {
    const ends = edges.concat(edges.map(reverseEdge));
    const rows = ends.map((edge) => atomRows[graph.targets[edge]]).filter((row) => row !== FIXED_ROW);
    const firstColumn = Math.min(...rows);
    for (const row of rows) if (firstColumn < firstColumns[row]) firstColumns.fill(firstColumn, row, row + 3);
  }
  for (const { bond } of terms.bonds) coupleEdges(2 * bond);
  for (const { firstEdge, secondEdge } of terms.angles) coupleEdges(firstEdge, secondEdge);
  for (const { firstEdge, axisEdge, lastEdge } of terms.torsions) coupleEdges(firstEdge, axisEdge, lastEdge);
  return firstColumns;
}

class BondedPreconditioner implements Preconditioner {
  private readonly orderedVector: Float64Array;
  // The sparse gradient ∇q of the current internal coordinate.
  private readonly rows = new Int32Array(MAX_COMPONENT_COUNT);
  private readonly components = new Float64Array(MAX_COMPONENT_COUNT);
  private componentCount = 0;

  constructor(
    private readonly graph: MolecularGraph,
    private readonly terms: BondedTerms,
    private readonly vectors: BondVectors,
    private readonly atomRows: Int32Array,
    private readonly matrix: SkylineMatrix,
    rowCount: number,
  ) {
    this.orderedVector = new Float64Array(rowCount);
  }

  update(positions: Float64Array): void {
    this.vectors.update(positions);
    this.matrix.resetToDiagonal(DIAGONAL_STIFFNESS);
    for (const { bond, stiffness } of this.terms.bonds) {
      this.addEdgeDerivative(2 * bond, this.getDirection(2 * bond), 1);
      this.commitCoordinate(stiffness);
    }
    for (const term of this.terms.angles) this.addAngle(term);
    for (const term of this.terms.torsions) this.addTorsion(term);
    this.matrix.factorize();
  }

  solve(gradient: Float64Array, solution: Float64Array): void {
    const { atomRows, orderedVector } = this;
    for (let atom = 0; atom < atomRows.length; atom++) {
      if (atomRows[atom] === FIXED_ROW) continue;
      for (let axis = 0; axis < 3; axis++) orderedVector[atomRows[atom] + axis] = gradient[3 * atom + axis];
    }
    this.matrix.solve(orderedVector);
    for (let atom = 0; atom < atomRows.length; atom++) {
      if (atomRows[atom] === FIXED_ROW) continue;
      for (let axis = 0; axis < 3; axis++) solution[3 * atom + axis] = orderedVector[atomRows[atom] + axis];
    }
  }

  private getDirection(edge: number): Vector3 {
    return readVector(this.vectors.directions, edge);
  }

  /** Records that q changes by `scale` × `derivative` per unit change of the vector along `edge`. */
  private addEdgeDerivative(edge: number, derivative: Vector3, scale: number): void {
    this.addAtomDerivative(this.graph.targets[edge], derivative, scale);
    this.addAtomDerivative(getSourceAtom(this.graph, edge), derivative, -scale);
  }

  private addAtomDerivative(atom: number, derivative: Vector3, scale: number): void {
    const { rows, components } = this;
    const row = this.atomRows[atom];
    if (row === FIXED_ROW) return;
    let slot = 0;
    while (slot < this.componentCount && rows[slot] !== row) slot += 3;
    const isNew = slot === this.componentCount;
    if (isNew) this.componentCount += 3;
    for (let axis = 0; axis < 3; axis++) {
      rows[slot + axis] = row + axis;
      components[slot + axis] = (isNew ? 0 : components[slot + axis]) + scale * derivative[axis];
    }
  }

  private commitCoordinate(stiffness: number): void {
    this.matrix.addOuterProduct(stiffness, this.rows, this.components, this.componentCount);
    this.componentCount = 0;
  }

  private getInverseLength(edge: number): number {
    return 1 / Math.max(this.vectors.lengths[getBondIndex(edge)], MIN_LENGTH_ANGSTROM);
  }

  private addAngle({ firstEdge, secondEdge, stiffness }: AngleTerm): void {
    const u = this.getDirection(firstEdge);
    const v = this.getDirection(secondEdge);
    const normal = computeCrossProduct(u, v);
    const sine = computeLength(normal);
    if (computeLength(u) === 0) return;
    // A linear angle bends in two planes.
    const firstAxis = sine < MIN_SINE ? findPerpendicular(u) : scaleVector(normal, 1 / sine);
    for (const axis of sine < MIN_SINE ? [firstAxis, computeCrossProduct(u, firstAxis)] : [firstAxis]) {
      this.addEdgeDerivative(firstEdge, computeCrossProduct(u, axis), this.getInverseLength(firstEdge));
      this.addEdgeDerivative(secondEdge, computeCrossProduct(axis, v), this.getInverseLength(secondEdge));
      this.commitCoordinate(Math.abs(stiffness));
    }
  }

  private addTorsion({ firstEdge, axisEdge, lastEdge, barrier, multiplicity }: TorsionTerm): void {
    const axis = this.getDirection(axisEdge);
    for (const [edge, sign] of [
      [firstEdge, -1],
      [lastEdge, 1],
    ]) {
      const direction = this.getDirection(edge);
      const normal = computeCrossProduct(axis, direction);
      const scale = sign / Math.max(computeDotProduct(normal, normal), MIN_SINE ** 2);
      this.addEdgeDerivative(edge, normal, scale * this.getInverseLength(edge));
      const axisScale = -scale * computeDotProduct(axis, direction) * this.getInverseLength(axisEdge);
      this.addEdgeDerivative(axisEdge, normal, axisScale);
    }
    // Twice the curvature of the term itself: the 1–4 repulsion adds about as much again.
    this.commitCoordinate(barrier * multiplicity * multiplicity);
  }
}

/** Returns null for a structure whose matrix is too wide to factorize in time proportional to its size. */
export function createPreconditioner(
  system: TypedSystem,
  terms: BondedTerms,
  vectors: BondVectors,
): Preconditioner | null {
  const { graph } = system.topology;
  const atomRows = orderRows(system);
  const firstColumns = findFirstColumns(graph, terms, atomRows);
  const squaredWidthSum = firstColumns.reduce((sum, firstColumn, row) => sum + (row - firstColumn) ** 2, 0);
  if (squaredWidthSum > MAX_MEAN_SQUARED_ROW_WIDTH * firstColumns.length) return null;
  return new BondedPreconditioner(
    graph,
    terms,
    vectors,
    atomRows,
    new SkylineMatrix(firstColumns),
    firstColumns.length,
  );
}
