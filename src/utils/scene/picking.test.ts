import { createUnbondedMolecule } from '../../../tests/support/bonding-structures';
import { ALUMINUM, WATER } from '../../../tests/support/crystals';
import { createScene, readInstances } from '../../../tests/support/scene-instances';
import { projectPoint } from '../camera/camera';
import { createObliqueRotation } from '../camera/orientation';
import { IDENTITY_MATRIX } from '../geometry/matrix';
import { getAtomPosition } from '../structure/structure';
import { findAtomsInRectangle, findBondsInRectangle } from './box-selection';
import { buildHighlight } from './highlight';
import { pickAtom, pickBond, pickPlane } from './picking';
import { RING_LAYOUT, SEGMENT_LAYOUT } from './types';

/** Looks down the z axis, at 50 points per Å, with the origin at the point (0, 0). */
const CAMERA = { rotation: IDENTITY_MATRIX, target: [0, 0, 0], center: { x: 0, y: 0 }, scale: 50 };
const OBLIQUE_CAMERA = { ...CAMERA, rotation: createObliqueRotation(), target: [2, 2, 2], center: { x: 200, y: 300 } };
const NO_SELECTION = { siteIds: [], bonds: [], planeIds: [] };

function createCarbonScene(...positions) {
  return createScene(createUnbondedMolecule(positions.map((position) => ['C', position])));
}

function createPlane(id, imageOffsets) {
  return { id, atoms: imageOffsets.map((imageOffset) => ({ siteId: 0, imageOffset })) };
}

describe('pickAtom', () => {
  test('returns the image that was tapped', () => {
    const atom = { siteId: 0, imageOffset: [1, 1, 1] };
    const point = projectPoint(OBLIQUE_CAMERA, getAtomPosition(ALUMINUM, atom));
    expect(pickAtom(createScene(ALUMINUM), OBLIQUE_CAMERA, point)).toEqual(atom);
  });

  test('prefers the front atom where two overlap', () => {
    expect(pickAtom(createCarbonScene([0, 0, 0], [0.2, 0, 3]), CAMERA, { x: 0, y: 0 }).siteId).toBe(1);
  });

  test('prefers a touched atom at the back to a missed one in front', () => {
    expect(pickAtom(createCarbonScene([0, 0, 0], [0.5, 0, 30]), CAMERA, { x: 0, y: 0 }).siteId).toBe(0);
  });

  test('forgives 22 points beyond the sphere and no more', () => {
    const scene = createCarbonScene([0, 0, 0]);
    const radiusPoints = CAMERA.scale * scene.bounds.padding;
    expect(pickAtom(scene, CAMERA, { x: 0, y: radiusPoints + 21 })).not.toBeNull();
    expect(pickAtom(scene, CAMERA, { x: 0, y: radiusPoints + 23 })).toBeNull();
  });

  test('finds the joint of a wireframe', () => {
    expect(pickAtom(createScene(WATER, { mode: 'wireframe' }), CAMERA, { x: 42, y: -35 }).siteId).toBe(1);
  });
});

describe('pickBond', () => {
  test.each(['ballStick', 'wireframe'])('returns the nearest bond in %s mode', (mode) => {
    expect(pickBond(createScene(WATER, { mode }), CAMERA, { x: -25, y: -5 })).toEqual({
      siteA: 0,
      siteB: 2,
      imageOffset: [0, 0, 0],
    });
  });

  test('returns null far from every bond', () => {
    expect(pickBond(createScene(WATER), CAMERA, { x: 0, y: 60 })).toBeNull();
  });
});

describe('pickPlane', () => {
  const bottom = createPlane(3, [
    [0, 0, 0],
    [1, 0, 0],
    [0, 1, 0],
  ]);
  const top = createPlane(4, [
    [0, 0, 1],
    [0, 1, 1],
    [1, 0, 1],
  ]);
  const side = createPlane(5, [
    [0, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ]);

  test('returns the front plane, whichever side faces the viewer', () => {
    expect(pickPlane(createScene({ ...ALUMINUM, planes: [bottom, top] }), CAMERA, { x: 100, y: -100 })).toBe(4);
  });

  test('finds a plane that is seen edge-on', () => {
    expect(pickPlane(createScene({ ...ALUMINUM, planes: [side] }), CAMERA, { x: 10, y: -100 })).toBe(5);
  });

  test('returns null beside every plane', () => {
    expect(pickPlane(createScene({ ...ALUMINUM, planes: [top] }), CAMERA, { x: 400, y: -100 })).toBeNull();
  });
});

describe('box selection', () => {
  test('returns each site once, as its front image in the box', () => {
    const atoms = findAtomsInRectangle(createScene(ALUMINUM), CAMERA, { x: -10, y: -10, width: 20, height: 20 });
    expect(atoms).toEqual([{ siteId: 0, imageOffset: [0, 0, 1] }]);
  });

  test('returns the bonds whose midpoints are in the box', () => {
    const bonds = findBondsInRectangle(createScene(WATER), CAMERA, { x: 5, y: -50, width: 50, height: 50 });
    expect(bonds).toEqual([{ siteA: 0, siteB: 1, imageOffset: [0, 0, 0] }]);
  });
});

describe('buildHighlight', () => {
  test('rings every image of a selected site', () => {
    const { rings } = buildHighlight(createScene(ALUMINUM), { ...NO_SELECTION, siteIds: [0] });
    expect(readInstances(rings, RING_LAYOUT)).toHaveLength(8);
  });

  test('marks a bond that is named in the other direction', () => {
    const selection = { ...NO_SELECTION, bonds: [{ siteA: 2, siteB: 0, imageOffset: [0, 0, 0] }] };
    const sleeves = readInstances(buildHighlight(createScene(WATER), selection).bonds, SEGMENT_LAYOUT);
    expect(sleeves.map((sleeve) => sleeve.end)).toEqual([WATER.sites[2].position.map(Math.fround)]);
  });

  test('outlines a selected plane', () => {
    const scene = createScene({
      ...ALUMINUM,
      planes: [
        createPlane(3, [
          [0, 0, 0],
          [1, 0, 0],
          [0, 1, 0],
        ]),
      ],
    });
    expect(readInstances(buildHighlight(scene, { ...NO_SELECTION, planeIds: [3] }).lines, SEGMENT_LAYOUT)).toHaveLength(
      4,
    );
  });
});
