/** Finds the site at a fractional position in constant time, through a spatial hash. */
import { computeCellHeights } from '../geometry/cell';
import type { TypedCell } from './typed-cell';

/** Returns the index of the nearest site of `type` within `radiusAngstrom` of (u, v, w), or −1. */
export type SiteLocator = (u: number, v: number, w: number, type: number, radiusAngstrom: number) => number;

const BIN_WIDTH_ANGSTROM = 1.5;
/** In bins. Keeps bin boundaries off the special positions, where a look-up would span eight bins. */
const BIN_OFFSET = 0.37;

export function createSiteLocator({ vectors, positions, types }: TypedCell): SiteLocator {
  const { floor, round } = Math;
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = vectors;
  const [heightA, heightB, heightC] = computeCellHeights(vectors);
  const [countA, countB, countC] = [heightA, heightB, heightC].map((height) => Math.ceil(height / BIN_WIDTH_ANGSTROM));
  const slotMask = 2 ** Math.ceil(Math.log2(2 * types.length + 1)) - 1;
  // Three large primes scatter neighboring bins over the table.
  const hashBin = (a: number, b: number, c: number): number =>
    ((a - countA * floor(a / countA)) * 73_856_093 +
      (b - countB * floor(b / countB)) * 19_349_663 +
      (c - countC * floor(c / countC)) * 83_492_791) &
    slotMask;

  // One linked list of sites per hash slot.
  const firstSites = new Int32Array(slotMask + 1).fill(-1);
  const nextSites = new Int32Array(types.length);
  for (let site = 0; site < types.length; site++) {
    const slot = hashBin(
      floor(positions[3 * site] * countA + BIN_OFFSET),
      floor(positions[3 * site + 1] * countB + BIN_OFFSET),
      floor(positions[3 * site + 2] * countC + BIN_OFFSET),
    );
    nextSites[site] = firstSites[slot];
    firstSites[slot] = site;
  }

  return (u, v, w, type, radiusAngstrom) => {
    const firstB = floor((v - radiusAngstrom / heightB) * countB + BIN_OFFSET);
    const firstC = floor((w - radiusAngstrom / heightC) * countC + BIN_OFFSET);
    const endA = (u + radiusAngstrom / heightA) * countA + BIN_OFFSET;
    const endB = (v + radiusAngstrom / heightB) * countB + BIN_OFFSET;
    const endC = (w + radiusAngstrom / heightC) * countC + BIN_OFFSET;
    let nearestSite = -1;
    let nearestSquaredDistance = radiusAngstrom * radiusAngstrom;
    for (let a = floor((u - radiusAngstrom / heightA) * countA + BIN_OFFSET); a <= endA; a++) {
      for (let b = firstB; b <= endB; b++) {
        for (let c = firstC; c <= endC; c++) {
          for (let site = firstSites[hashBin(a, b, c)]; site >= 0; site = nextSites[site]) {
            if (types[site] !== type) continue;
            let du = positions[3 * site] - u;
            let dv = positions[3 * site + 1] - v;
            let dw = positions[3 * site + 2] - w;
            du -= round(du);
            dv -= round(dv);
            dw -= round(dw);
            const x = du * ax + dv * bx + dw * cx;
            const y = du * ay + dv * by + dw * cy;
            const z = du * az + dv * bz + dw * cz;
            const squaredDistance = x * x + y * y + z * z;
            if (squaredDistance > nearestSquaredDistance) continue;
            nearestSquaredDistance = squaredDistance;
            nearestSite = site;
          }
        }
      }
    }
    return nearestSite;
  };
}
