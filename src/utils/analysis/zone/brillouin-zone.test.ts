import { strFromU8, unzipSync } from 'fflate';

import { ALUMINUM, createCell, expandCrystal, QUARTZ, ROCK_SALT } from '../../../../tests/support/crystals';
import { fitCamera } from '../../camera/fit';
import { areBoxesOverlapping, getLabelBox } from '../../figure/label-layout';
import { readStructureText } from '../../formats/read-structure-file';
import { computeCellVolume } from '../../geometry/cell';
import { computeDotProduct, computeLength } from '../../geometry/vector';
import { buildSupercell } from '../../structure/edits/supercell';
import { getStandardSetting, listSettings } from '../../symmetry/space-groups';
import bandPaths from '../../tables/brillouin-zone-paths.json';
import { buildBandArchive } from '../export/kpoints';
import { findOpeningRotation, getZoneFitContent } from '../figures/zone-camera';
import { buildZoneFigure } from '../figures/zone-figure';
import { computeBrillouinZone } from './brillouin-zone';
import { formatPath } from './zone-labels';

const GENERAL_POSITIONS = [
  ['Fe', [0.11, 0.27, 0.37]],
  ['O', [0.41, 0.08, 0.19]],
  ['Si', [0.29, 0.36, 0.07]],
];

/** The type that the conditions of Hinuma et al. give each space group and cell. */
const LATTICES = [
  ['aP2', 2, [5, 6, 7, 80, 78, 84]],
  ['aP3', 2, [5, 6, 7, 100, 103, 97]],
  ['mP1', 14, [5, 6, 7, 90, 104, 90]],
  ['mC1', 12, [11, 5, 7, 90, 104, 90]],
  ['mC2', 12, [6, 12, 7, 90, 100, 90]],
  ['mC3', 12, [8, 8.2, 7, 90, 108, 90]],
  ['oP1', 62, [5, 6, 7]],
  ['oC1', 63, [5, 9, 7]],
  ['oC2', 63, [9, 5, 7]],
  ['oA1', 38, [5, 7, 9]],
  ['oA2', 38, [5, 9, 7]],
  ['oI1', 71, [6, 7, 9]],
  ['oI2', 46, [9, 7, 6]],
  ['oI3', 46, [6, 9, 7]],
  ['oF1', 69, [6, 12, 14]],
  ['oF2', 42, [12, 14, 6]],
  ['oF3', 69, [9, 10, 11]],
  ['tP1', 123, [9, 9, 7]],
  ['tI1', 139, [12, 12, 8]],
  ['tI2', 139, [9, 9, 14]],
  ['hP1', 147, [8, 8, 7, 90, 90, 120]],
  ['hP2', 164, [9, 9, 7, 90, 90, 120]],
  ['hR1', 148, [8, 8, 18, 90, 90, 120]],
  ['hR2', 148, [13, 13, 7, 90, 90, 120]],
  ['cP1', 200, [11]],
  ['cP2', 221, [14]],
  ['cF1', 196, [15]],
  ['cF2', 216, [18]],
  ['cI1', 197, [13]],
];
const ZONES = LATTICES.map(([type, number, cell]) => [
  type,
  computeBrillouinZone(expandCrystal(getStandardSetting(number), createCell(...cell), GENERAL_POSITIONS)),
]);
const listDistances = ({ points }) =>
  points.map(({ label, cartesian }) => [label, computeLength(cartesian).toFixed(6)]);

test('the lattices cover every extended Bravais type', () => {
  expect(ZONES.map(([, zone]) => zone.bravaisType).sort()).toEqual(Object.keys(bandPaths).sort());
});

describe.each(ZONES)('%s', (type, zone) => {
  test('is recognized', () => {
    expect(zone.bravaisType).toBe(type);
  });

  test('has a closed surface', () => {
    const edgeCount = zone.faces.reduce((count, face) => count + face.vertexIndices.length, 0) / 2;
    expect(zone.vertices.length - edgeCount + zone.faces.length).toBe(2);
  });

  test('has every point but Γ on its surface', () => {
    for (const { cartesian } of zone.points.slice(1)) {
      const heights = zone.faces.map(
        ({ normal, vertexIndices }) =>
          computeDotProduct(normal, cartesian) - computeDotProduct(normal, zone.vertices[vertexIndices[0]]),
      );
      expect(Math.max(...heights)).toBeCloseTo(0, 8);
    }
  });

  test('opens on a phone with every point of the path labeled and no labels colliding', () => {
    const size = { width: 326, height: 270 };
    const camera = fitCamera(findOpeningRotation(zone), getZoneFitContent(zone), { x: 0, y: 0, ...size });
    const boxes = buildZoneFigure(zone, camera, null, size, { series: [] }).texts.map((shape) =>
      getLabelBox(shape.text, shape, shape.fontSize),
    );
    expect(boxes).toHaveLength(new Set(zone.path.flat()).size);
    expect(
      boxes.filter((box, index) => boxes.slice(0, index).some((other) => areBoxesOverlapping(box, other))),
    ).toEqual([]);
  });
});

test('aluminum has the truncated octahedron, with X at 2π/a', () => {
  const { faces, vertices, points, path } = computeBrillouinZone(ALUMINUM);
  expect([faces.length, vertices.length, formatPath(path)]).toEqual([14, 24, 'Γ–X–U | K–Γ–L–W–X']);
  expect(computeLength(points[1].cartesian)).toBeCloseTo((2 * Math.PI) / 4.05, 8);
});

test.each([
  ['rock salt', ROCK_SALT],
  ['quartz', QUARTZ],
])('a supercell of %s gives the same zone', (_, crystal) => {
  expect(listDistances(computeBrillouinZone(buildSupercell(crystal, [2, 3, 1])))).toEqual(
    listDistances(computeBrillouinZone(crystal)),
  );
});

test.each(listSettings(14).map((setting) => [setting.hmSetting, setting]))(
  '%s gives points on the standard axes',
  (_, setting) => {
    const angles = [0, 1, 2].map((axis) => ('abc'[axis] === setting.choice[0] ? 125 : 90));
    const { primitiveCell } = computeBrillouinZone(
      expandCrystal(setting, createCell(5, 7, 11, ...angles), GENERAL_POSITIONS),
    );
    const [a, b, c] = primitiveCell.lattice.vectors;
    expect([computeDotProduct(a, b), computeDotProduct(b, c), computeDotProduct(a, c) < 0]).toEqual([
      expect.closeTo(0),
      expect.closeTo(0),
      true,
    ]);
  },
);

describe('the band archive', () => {
  const files = unzipSync(buildBandArchive(computeBrillouinZone(ROCK_SALT), 'Halite'));

  test('holds the path in line mode', () => {
    const lines = strFromU8(files.KPOINTS)
      .split('\n')
      .map((line) => line.trim().replace(/ +/g, ' '));
    expect(lines.slice(1, 7)).toEqual([
      '40',
      'Line-mode',
      'Reciprocal',
      '0.0000000000 0.0000000000 0.0000000000 ! GAMMA',
      '0.5000000000 0.0000000000 0.5000000000 ! X',
      '',
    ]);
  });

  test('holds the primitive cell', () => {
    const { lattice, sites } = readStructureText(strFromU8(files.POSCAR), 'POSCAR').structure;
    expect([sites.length, computeCellVolume(lattice.vectors)]).toEqual([2, expect.closeTo(5.64 ** 3 / 4, 6)]);
  });
});
