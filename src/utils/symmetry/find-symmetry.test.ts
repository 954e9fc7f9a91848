import {
  ALUMINUM,
  createCell,
  expandCrystal,
  PEROVSKITE,
  QUARTZ,
  ROCK_SALT,
  RUTILE,
  SILICON,
} from '../../../tests/support/crystals';
import { computeCellParameters, computeCellVolume } from '../geometry/cell';
import { invertMatrix, multiplyMatrices, multiplyMatrixVector, multiplyVectorMatrix } from '../geometry/matrix';
import { addVectors, computeLength } from '../geometry/vector';
import { buildSupercell } from '../structure/edits/supercell';
import { createCrystal, createLattice, createSite, getMainElement, getSite } from '../structure/structure';
import { applyConstraints, getSettingConstraints } from './crystal-system';
import { findSymmetry, labelSymmetry } from './find-symmetry';
import { getSetting, getStandardSetting, SPACE_GROUP_SETTINGS } from './space-groups';
import { buildConventionalCell, buildPrimitiveCell } from './standard-cells';

const SKEW_MATRIX = [
  [1, 2, 0],
  [0, 1, -1],
  [1, 3, 0],
];

function transformCrystal(crystal, matrix, shift = [0, 0, 0]) {
  const inverse = invertMatrix(matrix);
  return createCrystal(
    createLattice(multiplyMatrices(matrix, crystal.lattice.vectors)),
    crystal.sites.map((site) => ({
      ...site,
      position: multiplyVectorMatrix(addVectors(site.position, shift), inverse),
    })),
  );
}

function removeLabel(crystal) {
  return { ...crystal, lattice: createLattice(crystal.lattice.vectors) };
}

function displaceSites(crystal, getOffsetAngstrom) {
  const inverse = invertMatrix(crystal.lattice.vectors);
  const sites = crystal.sites.map((site) => ({
    ...site,
    position: addVectors(site.position, multiplyVectorMatrix(getOffsetAngstrom(site), inverse)),
  }));
  return { ...crystal, sites };
}

function addNoise(crystal, amplitudeAngstrom) {
  return displaceSites(crystal, ({ id }) =>
    [1, 2, 3].map((axis) => amplitudeAngstrom * Math.sin(axis * (id + 1) ** 2)),
  );
}

function createGeneralCrystal(setting) {
  const cell = applyConstraints(createCell(11.1, 12.7, 14.3, 81, 103, 96), getSettingConstraints(setting));
  return expandCrystal(setting, cell, [
    ['C', [0.081, 0.213, 0.367]],
    ['N', [0.433, 0.057, 0.179]],
    ['O', [0.291, 0.389, 0.043]],
  ]);
}

function listWyckoffLabels(crystal) {
  return findSymmetry(crystal).wyckoffSites.map(
    ({ siteId, multiplicity, letter }) => `${getMainElement(getSite(crystal, siteId))} ${multiplicity}${letter}`,
  );
}

describe('findSymmetry', () => {
  test('identifies all 530 settings in a skewed basis with a shifted origin', () => {
    const numbers = SPACE_GROUP_SETTINGS.map(
      (setting) =>
        findSymmetry(transformCrystal(createGeneralCrystal(setting), SKEW_MATRIX, [0.11, 0.27, 0.4])).spaceGroupNumber,
    );
    expect(numbers).toEqual(SPACE_GROUP_SETTINGS.map((setting) => setting.number));
  });

  test('identifies all 530 settings in their own cell', () => {
    const numbers = SPACE_GROUP_SETTINGS.map((setting) => findSymmetry(createGeneralCrystal(setting)).spaceGroupNumber);
    expect(numbers).toEqual(SPACE_GROUP_SETTINGS.map((setting) => setting.number));
  });

  test.each([
    ['rock salt', ROCK_SALT, ['Na 4a', 'Cl 4b']],
    ['perovskite', PEROVSKITE, ['Sr 1a', 'Ti 1b', 'O 3c']],
    ['rutile', RUTILE, ['Ti 2a', 'O 4f']],
    ['quartz', QUARTZ, ['Si 3a', 'O 6c']],
    ['silicon', SILICON, ['Si 8a']],
  ])('gives the Wyckoff positions of %s', (_, crystal, expectedLabels) => {
    expect(listWyckoffLabels(crystal)).toEqual(expectedLabels);
  });

  test('keeps the enantiomorph of a crystal in a left-handed basis', () => {
    const swapMatrix = [
      [0, 1, 0],
      [1, 0, 0],
      [0, 0, 1],
    ];
    expect(findSymmetry(transformCrystal(QUARTZ, swapMatrix)).spaceGroupNumber).toBe(152);
  });

  test('treats sites with different occupancies as inequivalent', () => {
    const [first, ...others] = ALUMINUM.sites;
    const sites = [{ ...first, species: [{ element: 'Al', occupancy: 0.5 }] }, ...others];
    expect(findSymmetry({ ...ALUMINUM, sites }).spaceGroupNumber).toBe(221);
  });

  test('finds more symmetry at a larger tolerance', () => {
    const polarCrystal = displaceSites(PEROVSKITE, ({ id }) => [0, 0, id === 1 ? 0.04 : 0]);
    expect([0.01, 0.1].map((tolerance) => findSymmetry(polarCrystal, tolerance).spaceGroupNumber)).toEqual([99, 221]);
  });

  test('maps the 400 reflection of a 2×2×2 supercell to 200', () => {
    const { conventionalMatrix } = findSymmetry(buildSupercell(ALUMINUM, [2, 2, 2]));
    expect(multiplyMatrixVector(conventionalMatrix, [4, 0, 0])).toEqual(
      [2, 0, 0].map((index) => expect.closeTo(index)),
    );
  });

  test('keeps the order of standard orthorhombic axes', () => {
    const crystal = expandCrystal(getStandardSetting(47), createCell(5, 3, 4), [['Cu', [0, 0, 0]]]);
    expect(findSymmetry(crystal).conventionalParameters).toMatchObject({ a: 5, b: 3, c: 4 });
  });

  test('gives every monoclinic setting a conventional cell that is not skewed', () => {
    const settings = SPACE_GROUP_SETTINGS.filter(({ crystalSystem }) => crystalSystem === 'monoclinic');
    const angles = settings.map(
      (setting) =>
        findSymmetry(transformCrystal(createGeneralCrystal(setting), SKEW_MATRIX)).conventionalParameters.beta,
    );
    expect(angles.filter((beta) => beta < 90 || beta > 140)).toEqual([]);
  });

  test('converts the I2/c cell of gypsum to the C2/c cell that spglib gives', () => {
    const setting = SPACE_GROUP_SETTINGS.find(({ hmSetting }) => hmSetting === 'I 1 2/c 1');
    const crystal = expandCrystal(setting, createCell(5.68, 15.214, 6.53, 90, 118.48), [
      ['O', [0.081, 0.213, 0.367]],
      ['S', [0.433, 0.057, 0.179]],
    ]);
    const { a, c, beta } = findSymmetry(crystal).conventionalParameters;
    expect([a, c, beta]).toEqual([6.285, 5.68, 114.1].map((value) => expect.closeTo(value, 1)));
  });

  test('refuses a cell without sites', () => {
    expect(() => findSymmetry({ ...ALUMINUM, sites: [] })).toThrow('no sites');
  });
});

describe('findSymmetry on 4,000 sites', () => {
  const supercell = buildSupercell(ALUMINUM, [10, 10, 10]);

  test.each([
    ['no defect', supercell, 225, 1],
    ['noise below the tolerance', addNoise(supercell, 0.001), 225, 1],
    ['a vacancy', { ...supercell, sites: supercell.sites.filter(({ id }) => id !== 2345) }, 221, 3999],
    ['one displaced atom', displaceSites(supercell, ({ id }) => [0, 0, id === 2345 ? 0.05 : 0]), 99, 4000],
    ['thermal disorder', addNoise(supercell, 0.1), 1, 4000],
  ])('handles %s', (_, crystal, spaceGroupNumber, primitiveSiteCount) => {
    expect(findSymmetry(crystal)).toMatchObject({ spaceGroupNumber, primitiveSiteCount });
  });

  test('keeps a modulation whose steps are below the tolerance', () => {
    const modulated = displaceSites(supercell, ({ position }) => [0, 0, 0.015 * Math.sin(2 * Math.PI * position[0])]);
    expect(findSymmetry(modulated).primitiveSiteCount).toBe(20);
  });
});

describe('standard cells', () => {
  test('gives fcc a primitive cell of one site with 60° angles', () => {
    const { lattice, sites } = buildPrimitiveCell(ALUMINUM, findSymmetry(ALUMINUM));
    expect(sites).toHaveLength(1);
    expect(computeCellParameters(lattice.vectors).alpha).toBeCloseTo(60);
    expect(computeCellVolume(lattice.vectors)).toBeCloseTo(4.05 ** 3 / 4);
  });

  test('recovers the cubic cell of silicon from its primitive cell', () => {
    const primitiveCell = buildPrimitiveCell(SILICON, findSymmetry(SILICON));
    const { lattice, sites } = buildConventionalCell(primitiveCell, findSymmetry(primitiveCell));
    expect(sites).toHaveLength(8);
    expect(lattice.vectors.map(computeLength)).toEqual(Array(3).fill(expect.closeTo(5.431)));
  });

  test('symmetrizes the sites, so that the group holds at any tolerance', () => {
    const noisyCrystal = addNoise(buildSupercell(RUTILE, [2, 1, 3]), 0.01);
    const conventionalCell = buildConventionalCell(noisyCrystal, findSymmetry(noisyCrystal, 0.1));
    expect(findSymmetry(conventionalCell, 1e-5).spaceGroupNumber).toBe(136);
  });
});

describe('labelSymmetry', () => {
  test('finds the setting of a P1 cell and leaves its sites as they are', () => {
    const setting = SPACE_GROUP_SETTINGS.find(({ hmSetting }) => hmSetting === 'P 1 21/n 1');
    const crystal = removeLabel(createGeneralCrystal(setting));
    const labeledCrystal = labelSymmetry(crystal);
    expect(getSetting(labeledCrystal.lattice.hallNumber).hmSetting).toBe('P 1 21/n 1');
    expect(labeledCrystal.sites).toBe(crystal.sites);
  });

  test('keeps P1, with the locks of the system, where the origin is not a tabulated one', () => {
    const sites = ALUMINUM.sites.map((site) => ({ ...site, position: addVectors(site.position, [0.1, 0.2, 0]) }));
    expect(labelSymmetry({ ...removeLabel(ALUMINUM), sites }).lattice).toMatchObject({
      hallNumber: 1,
      system: 'cubic',
    });
  });

  test('labels a cell whose sites coincide without failing', () => {
    const sites = [createSite(0, 'C', [0.1, 0.2, 0.3]), createSite(1, 'C', [0.1, 0.2, 0.3])];
    expect(labelSymmetry({ ...removeLabel(ALUMINUM), sites }).lattice.hallNumber).toBe(1);
  });
});
