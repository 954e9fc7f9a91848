import { matchError } from '../../../../tests/support/error-matcher';
import fc from 'fast-check';

import { readText } from '../../../../tests/support/file-samples';
import { decodeField, readOrbitalFixture } from '../../../../tests/support/orbital-fixtures';
import { DomainError } from '../../errors';
import { readCube } from './read-cube';

const BOHR = 0.529177211;
const CUBE_TEXT = `Title
Comment
    2   -1.0   -2.0   -3.0
    2    1.0    0.0    0.0
    1    0.5    2.0    0.0
    3    0.0    0.0    1.5
    8    8.0    0.0    0.0    0.2
    1    1.0    0.0    1.4   -0.9
  1.0E+00 -2.0E+00  3.0E+00
  4.0E+00  5.0E+00 -6.0E+00
`;
const VALUES = [1, -2, 3, 4, 5, -6];

function readValues(text, fieldIndex = 0) {
  return [...decodeField(readCube(text).dataset, fieldIndex).values];
}

function matchVector(values) {
  return values.map((value) => expect.closeTo(value, 6));
}

/** Returns a cube of `getValue(squaredRadiusBohr)` on 21³ points. */
function createRadialCube(getValue) {
  const values = Array.from({ length: 21 ** 3 }, (_, index) =>
    getValue([index / 441, (index / 21) % 21, index % 21].reduce((sum, i) => sum + (Math.floor(i) / 2 - 5) ** 2, 0)),
  );
  return `\n\n1 -5 -5 -5\n21 0.5 0 0\n21 0 0.5 0\n21 0 0 0.5\n2 2 0 0 0\n${values.join('\n')}`;
}

describe('geometry', () => {
  test('converts bohr to ångströms', () => {
    const { structure } = readCube(CUBE_TEXT);
    expect(structure.sites[1].position).toEqual(matchVector([0, 1.4 * BOHR, -0.9 * BOHR]));
  });

  test('keeps skewed axes', () => {
    const { dataset } = readCube(CUBE_TEXT);
    expect(dataset.metadata.geometry.axes[1]).toEqual(matchVector([0.5 * BOHR, 2 * BOHR, 0]));
  });

  test('reads all lengths in ångströms when a voxel count is negative', () => {
    const { structure, dataset } = readCube(CUBE_TEXT.replace('2    1.0', '-2    1.0'));
    expect(structure.sites[1].position).toEqual([0, 1.4, -0.9]);
    expect(dataset.metadata.geometry).toMatchObject({ origin: [-1, -2, -3], dimensions: [2, 1, 3] });
  });

  test.each(['\n', '\n\n'])('skips the blank lines %j before the comments', (blankLines) => {
    expect(readText(blankLines + CUBE_TEXT).dataset).toEqual(readCube(CUBE_TEXT).dataset);
  });

  test('reads atoms without the charge column', () => {
    expect(readCube(CUBE_TEXT.replace('8    8.0', '8')).structure).toEqual(readCube(CUBE_TEXT).structure);
  });

  test('leaves out ghost atoms', () => {
    expect(readCube(CUBE_TEXT.replace('1    1.0', '0    0.0')).structure.sites).toHaveLength(1);
  });
});

describe('values', () => {
  test.each([
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['tabs', (text) => text.replace(/ +/g, '\t')],
    ['blank comments', (text) => text.replace('Title\nComment', '\n')],
    ['D exponents', (text) => text.replaceAll('E+', 'D+')],
    ['columns that run together', (text) => text.replaceAll('00 -', '00-')],
    ['one value a line', (text) => text.replaceAll('E+00 ', 'E+00\n\n')],
  ])('reads a file with %s', (_, transform) => expect(readValues(transform(CUBE_TEXT))).toEqual(VALUES));

  test('separates interleaved orbitals whose header spans lines', () => {
    const text = CUBE_TEXT.replace('2   -1.0', '-2   -1.0')
      .replace('3    0.0', '1    0.0')
      .replace('-0.9\n', '-0.9\n 3 20 21\n 22\n');
    expect(readValues(text, 1)).toEqual([-2, 5]);
    expect(readCube(text).dataset.metadata.fields.map(({ orbitalNumber }) => orbitalNumber)).toEqual([20, 21, 22]);
  });

  test('separates the fields that the fifth number of line 3 declares', () => {
    expect(readValues(CUBE_TEXT.replace('-3.0', '-3.0 3').replace('3    0.0', '1    0.0'), 2)).toEqual([3, -6]);
  });

  test('restores a grid that spans several chunks', () => {
    const values = Array.from({ length: 400_000 }, (_, index) => index);
    const text = `\n\n1 0 0 0\n40 1 0 0\n100 0 1 0\n100 0 0 1\n1 1 0 0 0\n${values.join(' ')}`;
    expect(readValues(text).every((value, index) => value === index)).toBe(true);
  });

  test('says when a second cube follows the first', () => {
    expect(readCube(CUBE_TEXT + CUBE_TEXT).notices).toEqual([{ code: 'cube-first-grid-only' }]);
  });
});

describe('initial isovalue', () => {
  test('is 0.02 for a normalized orbital without an orbital header', () => {
    const [field] = readCube(readOrbitalFixture('water-homo.cube')).dataset.metadata.fields;
    expect(field).toMatchObject({ isOrbital: true, isovalues: { initial: 0.02 } });
  });

  test.each([1e-6, 1, 500])('encloses 85% of a Gaussian density of height %p', (height) => {
    const [field] = readCube(createRadialCube((r2) => height * Math.exp(-r2 / 2))).dataset.metadata.fields;
    // The 85% quantile of χ² with three degrees of freedom is 5.317.
    expect(field.isovalues.initial / height).toBeCloseTo(Math.exp(-5.317 / 2), 1.7);
  });

  test('stays positive when most of the grid is zero', () => {
    const [field] = readCube(createRadialCube((r2) => (r2 < 1 ? 3 : 0))).dataset.metadata.fields;
    expect(field.isovalues.initial).toBe(1.5);
  });
});

describe('invalid files', () => {
  test.each([
    ['a missing value', ' -6.0E+00', '', 'file-truncated'],
    ['an extra value', '-6.0E+00', '-6.0E+00 7.0', 'cube-extra-values'],
    ['NaN', '5.0E+00', 'NaN', 'file-invalid-value'],
    ['a value beyond float32', '5.0E+00', '5.0E+99', 'file-invalid-value'],
    ['a grid that the file cannot hold', '3    0.0', '2000000000 0.0', 'file-count-too-large'],
    ['too many atoms', '2   -1.0', '60000 -1.0', 'file-too-many-sites'],
    ['no atoms', '2   -1.0', '0 -1.0', 'file-no-atoms'],
    ['an unknown atomic number', '8    8.0', '200 8.0', 'file-unknown-element'],
    ['coplanar axes', '0.5    2.0', '0.5    0.0', 'cube-degenerate-axes'],
  ])('refuses a file with %s', (_, original, replacement, code) => {
    expect(() => readCube(CUBE_TEXT.replace(original, replacement))).toThrow(matchError(code));
  });

  test('gives a result or a typed error for any mutation', () => {
    const insertions = fc.constantFrom('', '0', '-', '9999', 'e300', '\n', ' ', 'x');
    const property = fc.property(fc.nat(CUBE_TEXT.length), fc.nat(12), insertions, (start, length, insertion) => {
      try {
        return readValues(CUBE_TEXT.slice(0, start) + insertion + CUBE_TEXT.slice(start + length)).every(
          Number.isFinite,
        );
      } catch (error) {
        return error instanceof DomainError;
      }
    });
    fc.assert(property, { seed: 8, numRuns: 1000 });
  });
});
