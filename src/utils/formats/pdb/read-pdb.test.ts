import { matchError } from '../../../../tests/support/error-matcher';
import { GLYCINE_PDB, readComposition, readText } from '../../../../tests/support/file-samples';

/** `identity` is columns 13–26: the name, location, residue, chain and residue number. */
function createAtomLine(serial, identity, position, suffix = '') {
  const coordinates = position.map((value) => value.toFixed(3).padStart(8)).join('');
  return `HETATM${String(serial).padStart(5)} ${identity}    ${coordinates}  1.00  0.00          ${suffix}\n`;
}

function listOrders(text) {
  return readText(text).structure.bonds.map(({ order }) => order);
}

const CARBON_MONOXIDE =
  createAtomLine(1, ' C   UNL A   1', [0, 0, 0]) + createAtomLine(2, ' O   UNL A   1', [1.43, 0, 0]);

test('a real CRYST1 gives the whole cell', () => {
  expect(readComposition(GLYCINE_PDB)).toEqual({ N: 2, C: 4, O: 2 });
});

test.each(['1.000', '0.000'])('a CRYST1 with lengths of %s gives a molecule', (length) => {
  const text = GLYCINE_PDB.replace(/CRYST1.*/, `CRYST1${length.padStart(9).repeat(3)}  90.00  90.00  90.00 P 1`);
  expect(readText(text).structure.lattice).toBeNull();
});

test('SCALE records in another orientation place the atoms', () => {
  const text = `CRYST1   10.000   20.000   40.000  90.00  90.00  90.00 P 1
SCALE1      0.000000  0.100000  0.000000        0.00000
SCALE2      0.000000  0.000000  0.050000        0.00000
SCALE3      0.025000  0.000000  0.000000        0.25000
${createAtomLine(1, ' C   UNL A   1', [4, 5, 8])}`;
  expect(readText(text).structure.sites[0].position).toEqual([0.5, 0.4, 0.35].map((value) => expect.closeTo(value, 9)));
});

test.each([
  [' CA  ALA A   1', 'C'],
  ['CA   ALA A   1', 'C'],
  ['CA    CA A   1', 'Ca'],
  ['HG11 LIG A   1', 'H'],
  ['1HB  ALA A   1', 'H'],
  ['FE   HEM A   1', 'Fe'],
  [' NA  HEM A   1', 'N'],
  [' NA   NA A   1', 'Na'],
  [' SOD SOD A   1', 'Na'],
  [' CL1 LIG A   1', 'Cl'],
  [' OW  SOL A   1', 'O'],
])('without an element column, "%s" is %s', (identity, expected) => {
  expect(readComposition(createAtomLine(1, identity, [0, 0, 0]))).toEqual({ [expected]: 1 });
});

test('the element and charge columns are read', () => {
  const { sites } = readText(createAtomLine(1, ' M1  LIG A   1', [0, 0, 0], 'ZN2+')).structure;
  expect(sites).toMatchObject([{ species: [{ element: 'Zn' }], charge: 2 }]);
});

test('only the first alternative location is read', () => {
  const text = createAtomLine(1, ' OG ASER A   1', [1, 0, 0]) + createAtomLine(2, ' OG BSER A   1', [2, 0, 0]);
  expect(readText(text).structure.sites).toMatchObject([{ position: [1, 0, 0] }]);
});

test('models are the parts of a file', () => {
  const text = `MODEL        1\n${CARBON_MONOXIDE}ENDMDL\nMODEL        2\n${createAtomLine(1, ' N   UNL A   1', [0, 0, 0])}ENDMDL\nEND\n`;
  expect([readText(text).parts.titles.length, readComposition(text, { partIndex: 1 })]).toEqual([2, { N: 1 }]);
});

test('a repeated CONECT partner is a double bond, whatever its length', () => {
  expect([
    listOrders(CARBON_MONOXIDE),
    listOrders(`${CARBON_MONOXIDE}CONECT    1    2    2\nCONECT    2    1    1\n`),
  ]).toEqual([[1], [2]]);
});

test('CONECT adds a bond that distance would not give', () => {
  const text = `${CARBON_MONOXIDE}${createAtomLine(3, 'ZN    ZN A   2', [6, 0, 0])}CONECT    3    2\n`;
  expect(listOrders(text)).toEqual([1, 1]);
});

describe('a cell of more than 50,000 sites', () => {
  const atomLines = Array.from({ length: 600 }, (_, index) =>
    createAtomLine(index + 1, ' O   HOH A   1', [
      5 + 3 * (index % 10),
      41 + 3 * (Math.floor(index / 10) % 10),
      82 + 3 * Math.floor(index / 100),
    ]),
  );
  const text = `CRYST1  500.000  500.000  500.000  90.00  90.00  90.00 F 4 3 2\n${atomLines.join('')}`;

  test('is refused with the size of its asymmetric unit', () => {
    expect(() => readText(text)).toThrow(
      matchError('file-cell-too-large', { siteCount: 600 * 96, unitAtomCount: 600 }),
    );
  });

  test('opens as its asymmetric unit', () => {
    expect(readComposition(text, { isAsymmetricUnitOnly: true })).toEqual({ O: 600 });
  });
});
