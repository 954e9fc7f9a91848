/** The non-bonded pairs: all but those that are one or two bonds apart and those between two fixed atoms. */
import { multiplyVectorMatrix } from '../geometry/matrix';
import { findNeighbors } from '../geometry/neighbors';
import { ZERO_VECTOR } from '../geometry/vector';
import type { MolecularGraph } from '../molecule/topology/graph';
import { packOffset } from '../structure/bonding/packed-offset';
import { assertPairCount } from './overlaps';
import type { TypedSystem } from './typed-system';

/** Pairs are stored in runs that share their first atom and their lattice translation. */
export interface PairList {
  /** Three integers a run: the first atom, its start in `translations`, and the run's start in `partners`. */
  readonly runs: Int32Array;
  readonly partners: Int32Array;
  /** Cartesian x, y, z translations of the partners. */
  readonly translations: Float64Array;
}

/** Diamond, the densest common solid, has 10 million pairs at the size limit of Optimise. */
const MAX_PAIR_COUNT = 12_000_000;

class IntegerBuffer {
  length = 0;
  private values = new Int32Array(1024);

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new Int32Array(2 * this.length);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  toArray(): Int32Array {
    return this.values.subarray(0, this.length);
  }
}

/** Returns the keys, atom + atomCount × packed offset, of the images within two bonds of `atom`. */
function listExcludedKeys({ edges, targets, packedOffsets }: MolecularGraph, atom: number): number[] {
  const keys: number[] = [];
  for (const edge of edges[atom]) {
    keys.push(targets[edge] + edges.length * packedOffsets[edge]);
    for (const nextEdge of edges[targets[edge]]) {
      keys.push(targets[nextEdge] + edges.length * (packedOffsets[edge] + packedOffsets[nextEdge]));
    }
  }
  return keys;
}

export function listAllPairs({ topology: { graph }, fixedFlags }: TypedSystem): PairList {
  const atomCount = graph.edges.length;
  const runs = new IntegerBuffer();
  const partners = new IntegerBuffer();
  const excludingAtoms = new Int32Array(atomCount).fill(-1);
  for (let first = 0; first < atomCount; first++) {
    for (const atom of listExcludedKeys(graph, first)) excludingAtoms[atom] = first;
    for (const value of [first, 0, partners.length]) runs.push(value);
    for (let second = first + 1; second < atomCount; second++) {
      if (excludingAtoms[second] !== first && !(fixedFlags[first] && fixedFlags[second])) partners.push(second);
    }
  }
  return { runs: runs.toArray(), partners: partners.toArray(), translations: new Float64Array(3) };
}

/** No excluded pair is farther apart than twice `maxBondLength`, so most pairs skip the exclusion test. */
export function listNearbyPairs(
  { topology: { graph }, cell, fixedFlags }: TypedSystem,
  positions: Float64Array,
  cutoffAngstrom: number,
  maxBondLength: number,
): PairList {
  const atomCount = graph.edges.length;
  const maxExcludedSquaredDistance = (2 * maxBondLength + 0.01) ** 2;
  const excludedKeys = new Array<number[] | undefined>(atomCount);
  const runs = new IntegerBuffer();
  const partners = new IntegerBuffer();
  const translations: number[] = [];
  const translationStarts = new Map<number, number>();
  let runAtom = -1;
  let runOffset = 0;

  findNeighbors(positions, cell, cutoffAngstrom, (first, second, squaredDistance, offsetA, offsetB, offsetC) => {
    if (fixedFlags[first] && fixedFlags[second]) return;
    const packedOffset = packOffset(offsetA, offsetB, offsetC);
    if (squaredDistance < maxExcludedSquaredDistance) {
      if ((excludedKeys[first] ??= listExcludedKeys(graph, first)).includes(second + atomCount * packedOffset)) return;
    }
    if (first !== runAtom || packedOffset !== runOffset) {
      let translationStart = translationStarts.get(packedOffset);
      if (translationStart === undefined) {
        translationStart = translations.length;
        translationStarts.set(packedOffset, translationStart);
        translations.push(...(cell ? multiplyVectorMatrix([offsetA, offsetB, offsetC], cell.vectors) : ZERO_VECTOR));
      }
      assertPairCount(partners.length, MAX_PAIR_COUNT);
      runs.push(first);
      runs.push(translationStart);
      runs.push(partners.length);
      runAtom = first;
      runOffset = packedOffset;
    }
    partners.push(second);
  });
  return { runs: runs.toArray(), partners: partners.toArray(), translations: Float64Array.from(translations) };
}
