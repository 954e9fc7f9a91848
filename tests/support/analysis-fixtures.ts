// Trajectories and measured patterns for the tests of the Analysis tab.
import { FULL_PERIODICITY } from '../../src/utils/geometry/cell';
import { createRandomGenerator } from '../../src/utils/random';

export function createCubicCell(length) {
  const vectors = [
    [length, 0, 0],
    [0, length, 0],
    [0, 0, length],
  ];
  return { vectors, periodicity: FULL_PERIODICITY };
}

/** Every coordinate moves by ±`stepAngstrom` a frame, so the MSD grows by 3 `stepAngstrom`² a frame. */
export function createRandomWalk({ atomCount, frameCount, stepAngstrom, boxAngstrom }) {
  const getRandom = createRandomGenerator(7);
  let positions = Float64Array.from({ length: 3 * atomCount }, () => boxAngstrom * getRandom());
  return Array.from({ length: frameCount }, () => {
    const wrapped = positions.map((value) => value - boxAngstrom * Math.floor(value / boxAngstrom));
    positions = positions.map((value) => value + (getRandom() < 0.5 ? -stepAngstrom : stepAngstrom));
    return { positions: wrapped, cell: createCubicCell(boxAngstrom) };
  });
}

/** 32 Ar and 32 Kr atoms in a 16 Å box, wrapped. At 100 fs a frame, D = 0.2² / (2 · 100) Å²/fs = 2 × 10⁻⁵ cm²/s. */
export function createDiffusionText({ hasCell = true } = {}) {
  const frames = createRandomWalk({ atomCount: 64, frameCount: 60, stepAngstrom: 0.2, boxAngstrom: 16 });
  const comment = hasCell ? 'Lattice="16 0 0 0 16 0 0 0 16" Properties=species:S:1:pos:R:3' : 'argon and krypton';
  const formatAtom = (positions, atom) =>
    [atom < 32 ? 'Ar' : 'Kr', ...Array.from(positions.subarray(3 * atom, 3 * atom + 3), (x) => x.toFixed(4))].join(' ');
  return frames
    .map(({ positions }) => [64, comment, ...Array.from({ length: 64 }, (_, atom) => formatAtom(positions, atom))])
    .flat()
    .join('\n');
}

/** A scan of aluminium with a background, as a German spreadsheet saves it: 1,401 points from 20° to 90°. */
export function createMeasuredText() {
  const peaks = [
    [38.55, 9000],
    [44.8, 4100],
    [65.15, 2300],
    [78.3, 2400],
    [82.5, 700],
  ];
  const getRandom = createRandomGenerator(3);
  const rows = Array.from({ length: 1401 }, (_, index) => {
    const angle = 20 + 0.05 * index;
    const signal = peaks.reduce((sum, [center, height]) => sum + height / (1 + ((angle - center) / 0.15) ** 2), 0);
    return `${angle.toFixed(2).replace('.', ',')};${Math.round(signal + 12000 / angle + 120 * getRandom())}`;
  });
  return ['Aluminium, scan 3', '2Theta;Counts', ...rows].join('\r\n');
}
