import fc from 'fast-check';

import { matchError } from '../../../../tests/support/error-matcher';
import { decodeField, readOrbitalFixture } from '../../../../tests/support/orbital-fixtures';
import { DomainError } from '../../errors';
import { evaluateAtPoint } from '../../orbitals/evaluate';
import { collectPrimitives } from '../../orbitals/primitives';
import { readMolden } from './read-molden';

/** H₂ in a general orientation, with one s, p, d, f and g shell on each atom, and three of its orbitals. */
const SPHERICAL_TEXT = readOrbitalFixture('hydrogen-spherical.molden');
const CARTESIAN_TEXT = readOrbitalFixture('hydrogen-cartesian.molden');
const WATER_TEXT = readOrbitalFixture('water.molden');

const POINTS = [
  [0.3, 0.1, -0.2],
  [0.9, 0.8, 0.1],
  [-0.4, 0.2, 0.5],
  [0.5, -0.3, 0.9],
];
/** PySCF's `eval_gto` at POINTS, orbital by orbital. */
const SPHERICAL_VALUES = [
  0.308539, 0.127441, 0.104295, 0.089298, 0.037605, 0.04828, -0.186566, -0.082803, -0.203694, 0.089533, -0.003501,
  -0.074398,
];
const CARTESIAN_VALUES = [
  0.291675, 0.133608, 0.119984, 0.099281, -0.0084, 0.167832, -0.162181, -0.015017, -0.016211, -0.008354, 0.180465,
  0.056821,
];

function evaluateOrbitals(text) {
  const { dataset } = readMolden(text);
  return dataset.metadata.levels.flatMap((_, orbitalIndex) => {
    const { shells, coefficients } = decodeField(dataset, orbitalIndex);
    return POINTS.map((point) => evaluateAtPoint(collectPrimitives(shells, coefficients), point));
  });
}

function expectValues(text, expectedValues, digitCount = 5) {
  expect(evaluateOrbitals(text)).toEqual(expectedValues.map((value) => expect.closeTo(value, digitCount)));
}

function expectError(text, code, details = {}) {
  expect(() => readMolden(text)).toThrow(matchError(code, details));
}

function replaceCoefficients(text, formatLine) {
  const [header, orbitals] = text.split('[MO]');
  return `${header}[MO]${orbitals.replace(/^(\d+) (\S+)$/gm, (_, number, value) => formatLine(+number, +value))}`;
}

/** `factors` lists the functions of one atom. */
function scaleCoefficients(text, factors) {
  return replaceCoefficients(text, (number, value) => `${number} ${value * factors[(number - 1) % factors.length]}`);
}

function scaleContractions(text, getFactor) {
  return text.replace(/^ ([spdfg]) +\d 1\.00\n( +[\d.]+ +[\d.]+\n)+/gm, (shell, letter) =>
    shell.replace(/^ +([\d.]+) +([\d.]+)$/gm, (_, exponent, value) => {
      return ` ${exponent} ${value * getFactor('spdfg'.indexOf(letter), +exponent)}`;
    }),
  );
}

function foldPrimitiveNorms(text) {
  return scaleContractions(text, (l, exponent) => ((2 * exponent) / Math.PI) ** 0.75 * (4 * exponent) ** (l / 2));
}

/** Expands runs such as "1/3×6", six functions whose factor is √(1/3), after the unscaled s and p functions. */
function listCartesianFactors(runs) {
  return `1/1×4 ${runs}`.split(' ').flatMap((run) => {
    const [numerator, denominator, count] = run.split(/[/×]/).map(Number);
    return new Array(count).fill(Math.sqrt(numerator / denominator));
  });
}

describe('normalization conventions', () => {
  const orcaSigns = [...new Array(14).fill(1), -1, -1, 1, 1, 1, 1, 1, -1, -1, -1, -1];

  test('matches PySCF for spherical shells up to g', () => expectValues(SPHERICAL_TEXT, SPHERICAL_VALUES));

  test('matches PySCF for Cartesian shells up to g', () => expectValues(CARTESIAN_TEXT, CARTESIAN_VALUES));

  test('reads primitive norms folded into the contraction, as Psi4 before 1.0 and xtb write them', () => {
    expectValues(foldPrimitiveNorms(SPHERICAL_TEXT), SPHERICAL_VALUES);
  });

  test("reads ORCA's signs of f and g functions", () => {
    expectValues(scaleCoefficients(foldPrimitiveNorms(SPHERICAL_TEXT), orcaSigns), SPHERICAL_VALUES);
  });

  test("takes ORCA's signs from the title where a single atom cannot reveal them", () => {
    const atom = '[Atoms] AU\nNe 1 10 0 0 0\n[GTO]\n1 0\nf 1 1.0\n0.9 1.0\n[7F]\n[MO]\nEne= 0\n1 0.6\n6 0.8\n7 0\n';
    const orcaAtom = `[Title]\nMolden file created by orca_2mkl\n${atom.replace('0.8', '-0.8')}`;
    expectValues(orcaAtom, evaluateOrbitals(atom));
  });

  test.each([
    ['Turbomole', '1/3×6 1/15×10 1/105×15'],
    ['CFOUR', '1/3×3 1/1×3 1/15×3 1/3×6 1/1×1 1/105×3 1/15×6 1/9×3 1/3×3'],
    ['Psi4 1.3', '1/1×3 3/1×3 1/1×3 5/1×6 15/1×1 1/1×3 7/1×6 35/3×3 35/1×3'],
  ])('reads the Cartesian functions of %s', (_, squaredFactors) => {
    const factors = listCartesianFactors(squaredFactors);
    expectValues(scaleCoefficients(CARTESIAN_TEXT, factors), CARTESIAN_VALUES);
  });

  test('normalizes contractions that the file leaves unnormalized', () => {
    expectValues(
      scaleContractions(SPHERICAL_TEXT, () => 1.7),
      SPHERICAL_VALUES,
    );
  });

  test('keeps unnormalized contractions when the orbitals refer to them', () => {
    const doubledContractions = scaleContractions(SPHERICAL_TEXT, () => 2);
    expectValues(scaleCoefficients(doubledContractions, [0.5]), SPHERICAL_VALUES);
  });

  test('refuses orbitals that no convention makes orthonormal', () => {
    expectError(scaleCoefficients(SPHERICAL_TEXT, [1.2]), 'orbitals-not-orthonormal');
  });
});

describe('file variants', () => {
  test.each([
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['tabs', (text) => text.replace(/ +/g, '\t')],
    ['upper case', (text) => text.toUpperCase()],
    ['no blank lines', (text) => text.replace(/\n+/g, '\n')],
    ['no spherical flags', (text) => text.replace(/\[\d\w\]\n/g, '')],
    ['[5D] for 5D and 7F', (text) => text.replace('[7f]\n', '')],
    ['flags after the orbitals', (text) => `${text.replace('[5d]\n', '')}[5D]\n`],
    ['no Sym= lines', (text) => text.replace(/ Sym=.*\n/g, '')],
    ['the end line of Q-Chem', (text) => `${text}======= END OF MOLDEN-FORMATTED INPUT FILE =======\n`],
    ['free atom labels', (text) => text.replace(/^H /gm, 'HA ')],
    ['a trailing section', (text) => `${text}[SCFCONV]\nscf-first 1 THROUGH 2\n-1.1 -1.2\n`],
    [
      'D exponents',
      (text) => replaceCoefficients(text, (n, value) => `${n} ${value.toExponential().replace('e', 'D')}`),
    ],
    ['overflowed indices', (text) => replaceCoefficients(text, (n, value) => `${n > 9 ? '***' : n} ${value}`)],
  ])('reads a file with %s', (_, transform) => expectValues(transform(SPHERICAL_TEXT), SPHERICAL_VALUES));

  test('reads sparse coefficients with three decimals', () => {
    const text = replaceCoefficients(SPHERICAL_TEXT, (n, value) =>
      Math.abs(value) < 1e-3 ? '' : `${n} ${value.toFixed(3)}`,
    );
    expectValues(text, SPHERICAL_VALUES, 2);
  });

  test('reads coordinates in ångströms', () => {
    const atoms = '[Atoms] Angs\nH 1 1 0.1 -0.05 0.08\nH 2 1 0.62 0.41 0.37\n';
    expectValues(SPHERICAL_TEXT.replace(/\[Atoms\][^[]*/, atoms), SPHERICAL_VALUES);
  });

  test('reads an sp shell as an s and a p shell', () => {
    const createFile = (shells) => `[Atoms] AU\nC 1 6 0 0 0\n[GTO]\n1 0\n${shells}\n[MO]\nEne= 0\n1 0.6\n3 0.8\n`;
    const separateValues = evaluateOrbitals(createFile('s 2 1.0\n3 -0.1\n0.5 0.9\np 2 1.0\n3 0.2\n0.5 0.7'));
    expectValues(createFile('sp 2 1.0\n3 -0.1 0.2\n0.5 0.9 0.7'), separateValues);
  });

  test('reads energies in eV, occupations and spins', () => {
    const { levels } = readMolden(WATER_TEXT + WATER_TEXT.split('[MO]')[1].replaceAll('Alpha', 'Beta')).dataset
      .metadata;
    expect(levels[11]).toEqual({ energyEv: expect.closeTo(-10.646, 3), occupation: 2, spin: 'beta', symmetry: 'A' });
  });

  test('takes the element from its name when a core potential lowers the nuclear charge', () => {
    const { structure } = readMolden(WATER_TEXT.replace(/O +1 +8/, 'O 1 6'));
    expect(structure.sites[0].species[0].element).toBe('O');
  });

  test.each(['H', 'GHOST-H', 'X-H', 'Gh(H)', 'Bq'])('keeps the functions of ghost atom %s but not the atom', (name) => {
    const text = SPHERICAL_TEXT.replace(/H +2 +1/, `${name} 2 0`);
    expect(readMolden(text).structure.sites).toHaveLength(1);
    expectValues(text, SPHERICAL_VALUES);
  });

  test('reads the atoms of a file without orbitals, and says so', () => {
    const { structure, dataset, notices } = readMolden(WATER_TEXT.split('[GTO]')[0]);
    expect([structure.sites.length, dataset, notices]).toEqual([3, undefined, [{ code: 'molden-no-orbitals' }]]);
  });
});

describe('invalid files', () => {
  test.each([
    ['an unknown element', /H( +2 +1)/, 'Xx$1', 'file-unknown-element', { line: 5 }],
    ['no unit', ' (AU)', '', 'molden-unknown-unit', { line: 3 }],
    ['an unknown shell type', ' p    3', ' q    3', 'file-invalid-value', { value: 'q' }],
    ['an excessive primitive count', ' p    3', ' p 999999999', 'file-invalid-value', { value: '999999999' }],
    ['shells of an unlisted atom', '\n3 0\n', '\n4 0\n', 'file-invalid-value', { value: 'atom 4' }],
    ['a NaN coefficient', /^7 \S+$/m, '7 NaN', 'file-invalid-value', { value: 'NaN' }],
    ['more coefficients than functions', /^7 /m, '8 ', 'molden-basis-mismatch', { functionCount: 7 }],
    ['an end inside the basis', /\n2 0\n[^]*/, '\n', 'file-truncated', {}],
    ['an end inside the last orbital', /7 \S+\n$/, '', 'file-truncated', {}],
  ])('refuses a file with %s', (_, pattern, replacement, code, details) => {
    expectError(WATER_TEXT.replace(pattern, replacement), code, details);
  });

  test('gives a result or a typed error for any mutation', () => {
    const insertions = fc.constantFrom('', '0', '-', '9999', 'e300', '\n', '[', '=', ' ', '*');
    const property = fc.property(fc.nat(WATER_TEXT.length), fc.nat(40), insertions, (start, length, insertion) => {
      try {
        const { dataset } = readMolden(WATER_TEXT.slice(0, start) + insertion + WATER_TEXT.slice(start + length));
        return !dataset?.chunks[0].includes('null');
      } catch (error) {
        return error instanceof DomainError;
      }
    });
    fc.assert(property, { seed: 8, numRuns: 1000 });
  });
});
