/** The terms of the force field. They name directed edges of the bond graph (see molecule/topology/graph.ts). */

/** E = stiffness (r − restLength)² / 2 */
export interface BondTerm {
  readonly bond: number;
  readonly restLength: number;
  readonly stiffness: number;
}

/** E = c0 + c1 x + c2 x² + c3 x³ + c4 x⁴ with x = cos θ, continued along its tangent above `maxCosine`. */
export interface AngleTerm {
  readonly firstEdge: number;
  readonly secondEdge: number;
  readonly c0: number;
  readonly c1: number;
  readonly c2: number;
  readonly c3: number;
  readonly c4: number;
  readonly maxCosine: number;
  /** The curvature at the minimum, in kcal/mol/rad². */
  readonly stiffness: number;
}

/** E = barrier (1 − phaseSign cos mφ) / 2 for the chain i–j–k–l, with the edges j→i, j→k and k→l. */
export interface TorsionTerm {
  readonly firstEdge: number;
  readonly axisEdge: number;
  readonly lastEdge: number;
  readonly barrier: number;
  readonly multiplicity: 2 | 3 | 6;
  /** cos mφ₀, which is ±1. */
  readonly phaseSign: number;
}

/** E = c0 + c1 x + c2 x² with x = cos ω, the angle between `apexEdge` and the plane of the other two edges. */
export interface InversionTerm {
  readonly firstEdge: number;
  readonly secondEdge: number;
  readonly apexEdge: number;
  readonly c0: number;
  readonly c1: number;
  readonly c2: number;
}

export interface BondedTerms {
  readonly bonds: readonly BondTerm[];
  readonly angles: readonly AngleTerm[];
  readonly torsions: readonly TorsionTerm[];
  readonly inversions: readonly InversionTerm[];
}

/** Returns the energy at `coordinates` and adds its gradient to `gradient`. */
export type EnergyAccumulator = (coordinates: Float64Array, gradient: Float64Array) => number;
