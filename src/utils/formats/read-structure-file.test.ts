import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { matchError } from '../../../tests/support/error-matcher';
import {
  readText,
  ROCK_SALT_CIF,
  SAMPLE_FILES,
  SILICON_CARBIDE_POSCAR,
  WATER_XYZ,
} from '../../../tests/support/file-samples';
import { getErrorText } from '../../data/error-text';
import { getNoticeText } from '../../data/import-notices';
import { DomainError } from '../errors';
import { MAX_FILE_SIZE_BYTES } from './file-limits';
import { readStructureFile } from './read-structure-file';

const FILES = Object.entries({
  ...SAMPLE_FILES,
  cube: readFileSync('tests/fixtures/orbitals/water-homo.cube', 'utf8'),
  molden: readFileSync('tests/fixtures/orbitals/water.molden', 'utf8'),
});

const VARIANTS = {
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  CR: (text) => text.replaceAll('\n', '\r'),
  'a byte-order mark': (text) => `\ufeff${text}`,
  tabs: (text) => text.replace(/ +/g, '\t'),
  'trailing blank lines': (text) => `${text}\n \n\n`,
  'no final line break': (text) => text.trimEnd(),
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'D exponents': (text) => text.replace(/(\.\d{3,})(?=\s)/g, '$1D+00').replace(/(\d)E([-+])/gi, '$1D$2'),
};

function describeFile({ structure, dataset, notices }) {
  return {
    ...structure,
    sites: structure.sites.map((site) => ({ ...site, label: null })),
    chunks: dataset?.chunks,
    notices,
  };
}

describe.each(FILES)('%s', (extension, text) => {
  const expected = describeFile(readText(text, `sample.${extension}`));

  test.each(Object.entries(VARIANTS))('reads the same with %s', (_, createVariant) => {
    expect(describeFile(readText(createVariant(text)))).toEqual(expected);
  });

  test('reads the same with a wrong extension', () => {
    expect(describeFile(readText(text, extension === 'pdb' ? 'sample.cif' : 'sample.pdb'))).toEqual(expected);
  });

  test('a mutated file gives a valid structure or an error that has a text', () => {
    const insertion = fc.constantFrom(
      '',
      ' ',
      '\n',
      '-',
      '0',
      '9',
      '99999999999',
      '1e308',
      'NaN',
      '.',
      '?',
      "'",
      ';',
      'X',
      'loop_',
      '$$$$',
    );
    const edit = fc.tuple(fc.nat(Math.min(text.length, 1500)), fc.oneof(fc.nat(3), fc.nat(200)), insertion);
    const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
      const mutatedText = edits.reduce(
        (result, [index, length, inserted]) => result.slice(0, index) + inserted + result.slice(index + length),
        text,
      );
      let file;
      try {
        file = readText(mutatedText, `sample.${extension}`);
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        return !/Something went wrong|undefined/.test(getErrorText(error));
      }
      const { sites, bonds } = file.structure;
      return (
        sites.length > 0 &&
        sites.every(({ position, species }) => position.every(Number.isFinite) && species[0].occupancy > 0) &&
        bonds.every(({ siteA, siteB }) => sites[siteA] && sites[siteB] && siteA !== siteB) &&
        file.notices.every(getNoticeText)
      );
    });
    fc.assert(property, { seed: 20, numRuns: 400 });
  });
});

test('a Latin-1 comment does not disturb the structure', () => {
  expect(readStructureFile(Buffer.from(WATER_XYZ, 'latin1'), '').structure).toEqual(readText(WATER_XYZ).structure);
});

test.each([
  ['an empty file', ' \n', 'file-empty', {}],
  ['binary data', 'PK\x03\x04\x00', 'file-binary', {}],
  ['prose', 'Dear colleague,\nthe structure is attached.\n', 'file-unknown-format', {}],
  ['an unknown element', ROCK_SALT_CIF.replace('Cl1', 'Xx1'), 'file-unknown-element', { line: 16, symbol: 'Xx1' }],
  ['NaN', WATER_XYZ.replace('-0.757', 'NaN'), 'file-invalid-value', { line: 5, value: 'NaN' }],
  ['a count that the file cannot hold', WATER_XYZ.replace('3', '2000000000'), 'file-count-too-large', { line: 1 }],
  ['over 50,000 atoms', `50001\n\n${'H 0.0 0.0 0.0\n'.repeat(50_001)}`, 'file-too-many-sites', { siteCount: 50_001 }],
  ['atoms that are all at the origin', `5000\n\n${'C 0.0 0.0 0.0\n'.repeat(5000)}`, 'file-overlapping-atoms', {}],
  ['a flat cell', SILICON_CARBIDE_POSCAR.replace('0.500 0.500 0.000', '0.500 0.000 0.500'), 'file-degenerate-cell', {}],
])('%s is refused with its cause', (_, text, code, details) => {
  expect(() => readText(text)).toThrow(matchError(code, details));
});

test('a file over 50 MB is refused', () => {
  expect(() => readStructureFile(new Uint8Array(MAX_FILE_SIZE_BYTES + 1), '')).toThrow(matchError('file-too-large'));
});

test.each([
  ['my salt.v2.cif', ROCK_SALT_CIF, 'my salt.v2'],
  ['9008678.cif', `${ROCK_SALT_CIF}_chemical_name_mineral Halite`, 'Halite (9008678)'],
  ['', `${ROCK_SALT_CIF}_chemical_name_mineral Halite`, 'Halite'],
  ['CONTCAR', SILICON_CARBIDE_POSCAR, 'SiC'],
])('the file "%s" names its project', (fileName, text, expected) => {
  expect(readText(text, fileName).name).toBe(expected);
});
