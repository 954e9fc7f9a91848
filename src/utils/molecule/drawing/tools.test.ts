import { computeMeanPoint, measureAngle, measureDistance, offsetPoint } from '../../geometry/point';
import { parseSmiles } from '../smiles/parse-smiles';
import { computeIdentityKey, convertToMolecule, summarizeDrawing } from './chemistry';
import { BOND_LENGTH, EMPTY_DRAWING } from './drawing';
import { tidyDrawing } from './tidy';
import { applyStroke } from './tools';

const ORIGIN = { x: 0, y: 0 };
const [SINGLE, DOUBLE, TRIPLE] = [1, 2, 3].map((order) => ({ kind: 'bond', style: { order, stereo: 'none' } }));
const [WEDGE, HASH] = ['wedge', 'hash'].map((stereo) => ({ kind: 'bond', style: { order: 1, stereo } }));
const BENZENE = { kind: 'ring', template: { size: 6, isAromatic: true } };
const ERASE = { kind: 'erase' };
const MOVE = { kind: 'move' };

const createRingTool = (size) => ({ kind: 'ring', template: { size, isAromatic: false } });
const drawStroke = (drawing, tool, points, element = 'C') =>
  applyStroke(drawing, { points, hitRadius: 22 }, tool, element);
const tapAtom = (drawing, tool, index, element) => drawStroke(drawing, tool, [drawing.atoms.at(index)], element);
const getMidpoint = ({ atoms, bonds }, index) => computeMeanPoint([atoms[bonds[index].from], atoms[bonds[index].to]]);
const tapBond = (drawing, tool, index) => drawStroke(drawing, tool, [getMidpoint(drawing, index)]);
const getBondDegrees = ({ atoms, bonds }) =>
  bonds.map(({ from, to }) => Math.round((measureAngle(atoms[from], atoms[to]) * 180) / Math.PI) + 0);

function dragFromAtom(drawing, tool, index, degrees, element) {
  const atom = drawing.atoms[index];
  return drawStroke(drawing, tool, [atom, offsetPoint(atom, (degrees * Math.PI) / 180, BOND_LENGTH)], element);
}

const getKey = (drawing) => convertToMolecule(drawing).getIDCode();

function expectMolecule(drawing, expectedSmiles) {
  expect(getKey(drawing)).toBe(computeIdentityKey(parseSmiles(expectedSmiles)));
}

const ethane = drawStroke(EMPTY_DRAWING, SINGLE, [ORIGIN]);
const propane = tapAtom(ethane, SINGLE, -1);
const butane = tapAtom(propane, SINGLE, -1);
const benzene = drawStroke(EMPTY_DRAWING, BENZENE, [ORIGIN]);

/** Br to the lower left, Cl to the lower right and F upwards, with the hydrogen implicit. */
function drawHalomethane(fluorineTool) {
  const bromomethane = drawStroke(EMPTY_DRAWING, SINGLE, [ORIGIN, { x: -50, y: 30 }], 'Br');
  return dragFromAtom(dragFromAtom(bromomethane, SINGLE, 0, 30, 'Cl'), fluorineTool, 0, -90, 'F');
}

describe('bond tools', () => {
  test('a tap on the empty canvas draws ethane', () => expectMolecule(ethane, 'CC'));

  test('a tap with a heteroatom draws its hydride', () =>
    expectMolecule(drawStroke(EMPTY_DRAWING, SINGLE, [ORIGIN], 'N'), 'N'));

  test('taps on the last atom draw a zigzag chain', () => {
    expect(getBondDegrees(tapAtom(butane, SINGLE, -1))).toEqual([-30, 30, -30, 30]);
  });

  test('a drag of any length draws one bond of standard length at a multiple of 30°', () => {
    const drawing = drawStroke(EMPTY_DRAWING, SINGLE, [ORIGIN, { x: 100, y: 140 }]);
    expect(getBondDegrees(drawing)).toEqual([60]);
    expect(measureDistance(...drawing.atoms)).toBeCloseTo(BOND_LENGTH);
  });

  test('a drag to another atom closes a ring', () => {
    expectMolecule(drawStroke(butane, SINGLE, [butane.atoms[0], butane.atoms[3]]), 'C1CCC1');
  });

  test('a tap replaces an atom of another element', () => expectMolecule(tapAtom(propane, SINGLE, 1, 'O'), 'COC'));

  test('a drag adds the element', () => expectMolecule(dragFromAtom(ethane, SINGLE, 1, 30, 'O'), 'CCO'));

  test('a tap with the double bond adds a carbonyl', () => expectMolecule(tapAtom(propane, DOUBLE, 1, 'O'), 'CC(C)=O'));

  test('taps on a bond cycle its order', () => {
    const ethene = tapBond(ethane, SINGLE, 0);
    const ethyne = tapBond(ethene, SINGLE, 0);
    expect([ethene, ethyne, tapBond(ethyne, SINGLE, 0)].map(({ bonds }) => bonds[0].order)).toEqual([2, 3, 1]);
  });

  test('a triple bond is drawn in line with its neighbor', () => {
    expect(getBondDegrees(tapAtom(ethane, TRIPLE, -1, 'N'))).toEqual([-30, -30]);
  });

  test('a bond that becomes triple straightens', () =>
    expect(getBondDegrees(tapBond(propane, TRIPLE, 1))).toEqual([-30, -30]));

  test('a substituent points out of its ring', () => {
    expect(measureDistance(tapAtom(benzene, SINGLE, 0).atoms[6], ORIGIN)).toBeCloseTo(2 * BOND_LENGTH);
  });

  test('a fifth bond on carbon is reported', () => {
    const crowded = [1, 2, 3].reduce((drawing) => tapAtom(drawing, SINGLE, 1), propane);
    expect(summarizeDrawing(crowded).valenceErrorCount).toBe(1);
  });
});

describe('stereochemistry', () => {
  // With F towards the viewer, H is behind, and Br → Cl → F runs counterclockwise: S.
  test('a wedge gives (S)-bromochlorofluoromethane', () => expectMolecule(drawHalomethane(WEDGE), 'F[C@@H](Cl)Br'));

  test('a hash gives the (R) enantiomer', () => expectMolecule(drawHalomethane(HASH), 'F[C@H](Cl)Br'));

  test('a stereocenter without a wedge is reported', () => {
    const counts = [SINGLE, WEDGE].map((tool) => summarizeDrawing(drawHalomethane(tool)).undefinedCenterCount);
    expect(counts).toEqual([1, 0]);
  });

  test('a tap puts the narrow end of a wedge on the branched atom', () => {
    expect(tapBond(propane, WEDGE, 0).bonds[0]).toMatchObject({ from: 1, to: 0, stereo: 'wedge' });
  });

  test('a second tap reverses a wedge', () => {
    expect(tapBond(tapBond(propane, WEDGE, 0), WEDGE, 0).bonds[0]).toMatchObject({ from: 0, to: 1 });
  });

  test('a zigzag double bond is E', () => expectMolecule(tapBond(butane, DOUBLE, 1), 'C/C=C/C'));

  test('a U-shaped double bond is Z', () =>
    expectMolecule(tapBond(dragFromAtom(propane, SINGLE, 2, 90), DOUBLE, 1), 'C/C=C\\C'));
});

describe('ring tools', () => {
  test.each([3, 4, 5, 6, 7, 8])('a ring of %i has bonds of standard length', (size) => {
    const { atoms, bonds } = drawStroke(EMPTY_DRAWING, createRingTool(size), [ORIGIN]);
    const lengths = bonds.map(({ from, to }) => Math.round(measureDistance(atoms[from], atoms[to])));
    expect(lengths).toEqual(new Array(size).fill(BOND_LENGTH));
  });

  test.each([0, 1, 2, 3, 4, 5])('benzene fused to bond %i of benzene is naphthalene', (bondIndex) => {
    expectMolecule(tapBond(benzene, BENZENE, bondIndex), 'c1ccc2ccccc2c1');
  });

  test('a ring of five fused to benzene is indane', () =>
    expectMolecule(tapBond(benzene, createRingTool(5), 0), 'c1ccc2CCCc2c1'));

  test('benzene on an aromatic atom is joined by a bond', () =>
    expectMolecule(tapAtom(benzene, BENZENE, 0), 'c1ccccc1-c1ccccc1'));

  test('the end of a chain becomes a ring atom', () => expectMolecule(tapAtom(ethane, BENZENE, 1), 'Cc1ccccc1'));

  test('a ring on a saturated ring atom is spiro', () => {
    const cyclopropane = drawStroke(EMPTY_DRAWING, createRingTool(3), [ORIGIN]);
    expectMolecule(tapAtom(cyclopropane, createRingTool(3), 0), 'C1CC12CC2');
  });

  test('a ring shares the atoms that it meets', () => {
    const decalin = tapBond(drawStroke(EMPTY_DRAWING, createRingTool(6), [ORIGIN]), createRingTool(6), 1);
    expectMolecule(tapBond(decalin, createRingTool(6), 0), 'C1CC2CCCC3CCCC(C1)C23');
  });
});

describe('charge, move and erase', () => {
  test('a charge changes the implicit hydrogens', () => {
    const ammonium = tapAtom(drawStroke(EMPTY_DRAWING, SINGLE, [ORIGIN], 'N'), { kind: 'charge', step: 1 }, 0);
    expect(summarizeDrawing(ammonium)).toMatchObject({ composition: { N: 1, H: 4 }, charge: 1 });
  });

  test('an atom moves alone', () => {
    const { atoms } = drawStroke(ethane, MOVE, [ORIGIN, { x: -20, y: 10 }]);
    expect(atoms).toMatchObject([{ x: -20, y: 10 }, ethane.atoms[1]]);
  });

  test('a bond moves its fragment and no other', () => {
    const drawing = drawStroke(propane, SINGLE, [{ x: 0, y: 200 }], 'O');
    const start = getMidpoint(drawing, 0);
    const { atoms } = drawStroke(drawing, MOVE, [start, { x: start.x, y: start.y + 40 }]);
    expect(atoms.map(({ y }, index) => Math.round(y - drawing.atoms[index].y))).toEqual([40, 40, 40, 0]);
  });

  test('erasing an atom removes its bonds', () => expectMolecule(tapAtom(butane, ERASE, 0), 'CCC'));

  test('erasing a bond removes a carbon that it leaves bare', () => expectMolecule(tapBond(butane, ERASE, 0), 'CCC'));

  test('a fast stroke erases what lies between its samples', () => {
    const { x, y } = getMidpoint(butane, 1);
    expectMolecule(
      drawStroke(butane, ERASE, [
        { x, y: y - 100 },
        { x, y: y + 100 },
      ]),
      'CC.CC',
    );
  });

  test('a stroke that hits nothing changes nothing', () => {
    expect(drawStroke(butane, ERASE, [{ x: 500, y: 500 }])).toEqual(butane);
  });
});

describe('tidy', () => {
  const displaceAtom = (drawing, index) =>
    drawStroke(drawing, MOVE, [drawing.atoms[index], offsetPoint(drawing.atoms[index], 1, 18)]);

  test('returns a distorted ring to its position', () => {
    const toluene = tapAtom(benzene, SINGLE, 0);
    const { atoms } = tidyDrawing(displaceAtom(toluene, 2));
    expect(Math.max(...atoms.map((atom, index) => measureDistance(atom, toluene.atoms[index])))).toBeLessThan(4);
  });

  test.each([
    ['a wedge', drawHalomethane(WEDGE)],
    ['a hash', drawHalomethane(HASH)],
    ['a drawn hydrogen', dragFromAtom(drawHalomethane(SINGLE), WEDGE, 0, 90, 'H')],
    ['a Z double bond', tapBond(dragFromAtom(propane, SINGLE, 2, 90), DOUBLE, 1)],
  ])('keeps the configuration given by %s', (_, drawing) => {
    expect(getKey(tidyDrawing(displaceAtom(drawing, 1)))).toBe(getKey(drawing));
  });

  test('keeps separate molecules apart', () => {
    const { atoms } = tidyDrawing(drawStroke(benzene, SINGLE, [{ x: 200, y: 0 }], 'O'));
    expect(Math.min(...atoms.slice(0, 6).map((atom) => measureDistance(atom, atoms[6])))).toBeGreaterThan(
      0.9 * BOND_LENGTH,
    );
  });
});
