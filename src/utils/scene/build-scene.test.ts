import { createCubicCrystal, DRY_ICE, FLUORITE, SPINEL, TRIPHYLITE } from '../../../tests/support/bonding-structures';
import {
  ALUMINUM,
  createCell,
  expandCrystal,
  PEROVSKITE,
  QUARTZ,
  ROCK_SALT,
  SILICON,
  WATER,
} from '../../../tests/support/crystals';
import {
  createScene,
  listCenterElements,
  readAtoms,
  readBonds,
  readEdges,
  readFaces,
  readGuideLines,
} from '../../../tests/support/scene-instances';
import { computeCrossProduct, computeDistance, computeDotProduct } from '../geometry/vector';
import { buildSupercell } from '../structure/edits/supercell';
import { createBond, createMolecule, createSite, getAtomPosition } from '../structure/structure';
import { getStandardSetting } from '../symmetry/space-groups';
import { DISPLAY_MODES } from './display-settings';

const isAt = (position) => (atom) => computeDistance(atom.center, position) < 1e-4;

describe('periodic images', () => {
  test('FCC draws 14 spheres for its 4 sites', () => {
    const atoms = readAtoms(createScene(ALUMINUM));
    expect(atoms).toHaveLength(14);
    expect(new Set(atoms.map((atom) => atom.siteId)).size).toBe(4);
  });

  test('without images each site is drawn once', () => {
    expect(readAtoms(createScene(ALUMINUM, { showImages: false }))).toHaveLength(4);
  });

  test.each([
    [0.009, [0, 1]],
    [0.011, [0]],
    [0.995, [0, -1]],
    [1.2, [0]],
  ])('a site at x = %d is drawn at the translations %j', (x, translations) => {
    const atoms = readAtoms(createScene(createCubicCrystal(9, [['Ar', [x, 0.5, 0.5]]])));
    expect(atoms.map((atom) => atom.imageOffset[0])).toEqual(translations);
  });

  test('no image crosses an axis that is not periodic', () => {
    const slab = { ...ALUMINUM, lattice: { ...ALUMINUM.lattice, periodicity: [true, true, false] } };
    expect(readAtoms(createScene(slab))).toHaveLength(9);
  });

  test('each sphere lies where its reference points', () => {
    for (const atom of readAtoms(createScene(QUARTZ))) expect(isAt(getAtomPosition(QUARTZ, atom))(atom)).toBe(true);
  });

  test('no bond stretches across the cell', () => {
    const lengths = readBonds(createScene(SILICON)).map(({ start, end }) => computeDistance(start, end));
    expect(Math.max(...lengths)).toBeCloseTo(2.352, 2);
  });

  test('an atom of a covalent network shows the bonds that leave the cell as stubs', () => {
    const scene = createScene(SILICON);
    const ends = readBonds(scene).flatMap(({ start, end }) => [start, end]);
    const bondCounts = readAtoms(scene).map((atom) => ends.filter((end) => isAt(end)(atom)).length);
    expect(bondCounts).toEqual(Array(8).fill(4));
  });
});

describe('molecules in a crystal', () => {
  test('every molecule that reaches into the cell is whole', () => {
    const scene = createScene(DRY_ICE);
    expect([readAtoms(scene).length, readBonds(scene).length]).toEqual([14 * 3, 14 * 2]);
  });

  test('without images each molecule is drawn once, and whole', () => {
    const scene = createScene(DRY_ICE, { showImages: false });
    expect([readAtoms(scene).length, readBonds(scene).length]).toEqual([12, 8]);
  });

  test('a large molecule that is wrapped into the cell is drawn once, and whole', () => {
    const getPosition = (index) => [(0.5 + (1.5 * index) / 400) % 1, 0.5, 0.5];
    const scene = createScene(
      createCubicCrystal(
        400,
        Array.from({ length: 200 }, (_, index) => ['C', getPosition(index)]),
      ),
    );
    expect([readAtoms(scene).length, readBonds(scene).length]).toEqual([200, 199]);
  });
});

describe('polyhedra', () => {
  test.each([
    ['SrTiO3', PEROVSKITE, ['Ti']],
    ['spinel', SPINEL, ['Mg', 'Al']],
    ['LiFePO4', TRIPHYLITE, ['Li', 'Fe', 'P']],
    ['fluorite', FLUORITE, ['Ca']],
    ['aluminum', ALUMINUM, []],
    ['silicon', SILICON, []],
  ])('the default centers of %s', (_, crystal, elements) => {
    expect(listCenterElements(createScene(crystal))).toEqual(elements);
  });

  test('the faces of TiO6 face outward and enclose the volume of the octahedron', () => {
    const faces = readFaces(createScene(PEROVSKITE));
    const volume = faces.reduce(
      (sum, face) => sum + computeDotProduct(face.first, computeCrossProduct(face.second, face.third)) / 6,
      0,
    );
    expect(faces).toHaveLength(8);
    expect(volume).toBeCloseTo(3.905 ** 3 / 6, 3);
  });

  test('a cube has twelve edges and no diagonals', () => {
    expect(readEdges(createScene(FLUORITE, { showImages: false }))).toHaveLength(4 * 12);
  });

  test.each([true, false])('an atom is drawn at every corner, with showImages %s', (showImages) => {
    const scene = createScene(TRIPHYLITE, { showImages });
    const atoms = readAtoms(scene);
    const corners = readEdges(scene).flatMap(({ start, end }) => [start, end]);
    expect(corners.length).toBeGreaterThan(0);
    expect(corners.filter((corner) => !atoms.some(isAt(corner)))).toEqual([]);
  });

  test('tetrahedra that are related by inversion keep their own corners', () => {
    const scene = createScene(SPINEL, { polyhedronCenters: ['Mg'] });
    const atoms = readAtoms(scene);
    expect(readEdges(scene).every(({ start }) => atoms.some(isAt(start)))).toBe(true);
  });

  test('a chosen center may have twelve ligands', () => {
    const scene = createScene(PEROVSKITE, { polyhedronCenters: ['Sr'], showImages: false });
    expect(readEdges(scene)).toHaveLength(24);
  });

  test('a pair that the user switches on is drawn beside the polyhedra', () => {
    expect(readBonds(createScene(PEROVSKITE, { bondPairs: { 'Sr-Ti': true } }))).toHaveLength(6 + 8);
  });

  test('the Sr–O bonds of SrTiO3 appear when the polyhedra go', () => {
    expect(readBonds(createScene(PEROVSKITE))).toHaveLength(6);
    expect(readBonds(createScene(PEROVSKITE, { showPolyhedra: false }))).toHaveLength(6 + 8 * 3);
  });
});

describe('display modes', () => {
  test.each(DISPLAY_MODES)('an unbonded atom is visible in %s mode', (mode) => {
    const [atom] = readAtoms(createScene(createCubicCrystal(9, [['Ar', [0.5, 0.5, 0.5]]]), { mode }));
    expect(atom.radius).toBeGreaterThanOrEqual(0.2);
  });

  test('fused sticks are as wide as their atoms', () => {
    const scene = createScene(WATER, { mode: 'fusedStick' });
    const sizes = [...readAtoms(scene).map((atom) => atom.radius), ...readBonds(scene).map((bond) => bond.size)];
    expect(new Set(sizes).size).toBe(1);
  });

  test('a wireframe has lines and no cylinders', () => {
    const scene = createScene(WATER, { mode: 'wireframe' });
    expect([scene.bonds.length, readBonds(scene).length]).toEqual([0, 2]);
  });

  test('a space-filling molecule has van der Waals radii', () => {
    const radii = readAtoms(createScene(WATER, { mode: 'spaceFill' })).map((atom) => atom.radius);
    expect(radii).toEqual([1.5, 1.2, 1.2].map(Math.fround));
  });

  test('space-filling Na in rock salt is near its ionic radius of 1.02 Å', () => {
    expect(readAtoms(createScene(ROCK_SALT, { mode: 'spaceFill' }))[0].radius).toBeCloseTo(1.02, 1);
  });

  test('an adsorbate leaves the atoms of a metal their size', () => {
    const copper = expandCrystal(getStandardSetting(225), createCell(3.615), [['Cu', [0, 0, 0]]]);
    const supercell = buildSupercell(copper, [2, 2, 2]);
    const sites = [...supercell.sites, createSite(32, 'O', [0.25, 0.25, 0.25])];
    const radii = readAtoms(createScene({ ...supercell, sites }, { mode: 'spaceFill' })).map((atom) => atom.radius);
    expect(Math.min(...radii)).toBeGreaterThan(1.25);
  });

  test('a buried atom is darker than one on a face, and that than one at a corner', () => {
    const atoms = readAtoms(createScene(buildSupercell(ALUMINUM, [6, 6, 6]), { mode: 'spaceFill' }));
    const [buried, face, corner] = [
      [12.15, 12.15, 12.15],
      [12.15, 12.15, 0],
      [0, 0, 0],
    ].map((position) => atoms.find(isAt(position)).occlusion);
    expect(buried).toBeGreaterThan(face);
    expect(face).toBeGreaterThan(corner);
  });

  test('a bond has its order and the colors of its atoms', () => {
    const scene = createScene(createMolecule(WATER.sites, [createBond(0, 0, 1, 3)]));
    const [oxygen, hydrogen] = readAtoms(scene);
    expect(readBonds(scene)).toMatchObject([{ order: 3, startColor: oxygen.color, endColor: hydrogen.color }]);
  });
});

describe('partial occupancy', () => {
  const crystal = createCubicCrystal(9, [['Fe', [0.5, 0.5, 0.5]]]);
  const species = [
    { element: 'Fe', occupancy: 0.5 },
    { element: 'Mg', occupancy: 0.25 },
  ];
  const scene = createScene({ ...crystal, sites: [{ ...crystal.sites[0], species }] }, { labels: 'element' });

  test('each species has a sector, and so has the vacancy', () => {
    expect(readAtoms(scene).map((atom) => [atom.sectorStart, atom.sectorEnd])).toEqual([
      [0, 0.5],
      [0.5, 0.75],
      [0.75, 1],
    ]);
  });

  test('the legend and one label name every species', () => {
    expect(scene.legend.map((entry) => entry.element)).toEqual(['Mg', 'Fe']);
    expect(scene.atomLabels.map((label) => label.text)).toEqual(['Fe/Mg']);
  });
});

describe('guides', () => {
  test('the grid of a supercell outlines its cells', () => {
    const supercell = buildSupercell(ALUMINUM, [2, 2, 1]);
    expect(readGuideLines(createScene(supercell))).toHaveLength(12);
    expect(readGuideLines(createScene(supercell, { showGrid: true }))).toHaveLength(6 + 6 + 9);
  });

  test('the "+" of a plane lies on the side of its normal', () => {
    const atoms = [
      [0, 0, 0],
      [1, 0, 0],
      [0, 1, 0],
    ].map((imageOffset) => ({ siteId: 0, imageOffset }));
    const scene = createScene({ ...ALUMINUM, planes: [{ id: 0, atoms }] });
    expect(scene.planes[0].vertices.map((vertex) => Math.abs(vertex[2]))).toEqual([0, 0, 0, 0]);
    expect(scene.guideLabels.find((label) => label.text === '+').position[2]).toBeGreaterThan(0);
  });

  test('a plane whose atoms are collinear is not drawn', () => {
    const atoms = [0, 1, 2].map((offset) => ({ siteId: 0, imageOffset: [offset, 0, 0] }));
    expect(createScene({ ...ALUMINUM, planes: [{ id: 0, atoms }] }).planes).toEqual([]);
  });

  test('the view of a slab leaves out a vacuum of 8 Å', () => {
    const crystal = createCubicCrystal(3, [['Pt', [0, 0, 0.5]]]);
    const [a, b] = crystal.lattice.vectors;
    const { bounds } = createScene({ ...crystal, lattice: { ...crystal.lattice, vectors: [a, b, [0, 0, 8]] } });
    expect(Math.max(...bounds.pointSets[1])).toBeCloseTo(5.5);
  });

  test('the view of a lone atom in a cell of 8 Å shows the whole cell', () => {
    const { bounds } = createScene(createCubicCrystal(8, [['Ar', [0.5, 0.5, 0.5]]]));
    expect(Math.max(...bounds.pointSets[1])).toBeCloseTo(8);
  });

  test('the view of a large cell leaves out its vacuum, and the clipping sphere does not', () => {
    const { bounds } = createScene(createCubicCrystal(40, [['Ar', [0.5, 0.5, 0.5]]]));
    expect(Math.max(...bounds.pointSets[1])).toBeCloseTo(23);
    expect(bounds.radius).toBeGreaterThan(20 * Math.sqrt(3));
  });

  test('the bounds of a blank lattice enclose its cell', () => {
    const { bounds } = createScene(createCubicCrystal(4, []));
    expect(bounds.center).toEqual([2, 2, 2]);
    expect(bounds.radius).toBeCloseTo(Math.sqrt(12));
  });
});
