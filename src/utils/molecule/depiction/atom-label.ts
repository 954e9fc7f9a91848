import type { DrawnAtom } from '../drawing/drawing';
import { formatCharge } from '../generator/formula-text';
import { LABEL_FONT_SIZE, type TextRun } from './depiction';

export interface LabeledAtom extends DrawnAtom {
  readonly hydrogenCount: number;
  /** The mass number, or 0 for the natural mixture. */
  readonly isotope: number;
  readonly isRadical: boolean;
}

type Side = 'left' | 'right' | 'above' | 'below';

/** Of Inter, in em. */
const CAP_HEIGHT = 0.73;
const SCRIPT_FONT_SIZE = 0.68 * LABEL_FONT_SIZE;
const SUBSCRIPT_DROP = 0.2 * LABEL_FONT_SIZE;
const SUPERSCRIPT_RISE = 0.42 * LABEL_FONT_SIZE;
const LINE_HEIGHT = 0.92 * LABEL_FONT_SIZE;
const BOND_CLEARANCE = 4.5;
/** A bond within about 45° of a direction obstructs text there. */
const OBSTRUCTING_COSINE = 0.7;
const VERTICAL_SINE = 0.9;
/** Hydrogens follow the symbol unless the left is clearly freer. */
const RIGHT_SIDE_BIAS = 0.1;
/** Elements whose hydrides are written with the hydrogen first, as in H₂O and HCl. */
const HYDROGEN_FIRST_ELEMENTS = ['O', 'S', 'Se', 'Te', 'F', 'Cl', 'Br', 'I'];

/** Inter Medium's advance widths, in em, by class. */
function getCharacterWidth(character: string): number {
  if ('Iijl'.includes(character)) return 0.26;
  if ('frt1'.includes(character)) return 0.4;
  if ('MWmw'.includes(character)) return 0.9;
  return /[A-Z]/.test(character) ? 0.73 : 0.62;
}

export function measureText(text: string, fontSize: number): number {
  return [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0) * fontSize;
}

/** The distance from the atom, along `angle`, at which a bond clears the element symbol. */
export function measureLabelClearance(element: string, angle: number): number {
  const halfWidth = measureText(element, LABEL_FONT_SIZE) / 2 + BOND_CLEARANCE;
  const halfHeight = (CAP_HEIGHT * LABEL_FONT_SIZE) / 2 + BOND_CLEARANCE;
  // A superellipse: a box with rounded corners.
  return (Math.abs(Math.cos(angle) / halfWidth) ** 3 + Math.abs(Math.sin(angle) / halfHeight) ** 3) ** (-1 / 3);
}

function selectHydrogenSide(element: string, bondAngles: readonly number[]): Side {
  if (bondAngles.length === 0) return HYDROGEN_FIRST_ELEMENTS.includes(element) ? 'left' : 'right';
  const measureObstruction = (direction: number): number =>
    Math.max(...bondAngles.map((angle) => Math.cos(angle - direction)));
  const [right, below, left, above] = [0, 1, 2, 3].map((quadrant) => measureObstruction((quadrant * Math.PI) / 2));
  const horizontal = Math.min(right, left);
  if (horizontal > OBSTRUCTING_COSINE && Math.min(above, below) < horizontal) return above < below ? 'above' : 'below';
  return right <= left + RIGHT_SIDE_BIAS ? 'right' : 'left';
}

/** Centers the element symbol on the atom and sets the hydrogens, isotope and charge around it, clear of the bonds. */
export function layOutLabel(atom: LabeledAtom, bondAngles: readonly number[]): TextRun[] {
  const { element, hydrogenCount } = atom;
  const baseline = atom.y + (CAP_HEIGHT * LABEL_FONT_SIZE) / 2;
  const runs: TextRun[] = [];
  /** Returns the x of the run's right edge. */
  const addRun = (text: string, left: number, y: number, fontSize: number): number => {
    const width = measureText(text, fontSize);
    if (text) runs.push({ text, x: left + width / 2, y, fontSize, element });
    return left + width;
  };
  const subscript = hydrogenCount > 1 ? String(hydrogenCount) : '';
  const addHydrogens = (left: number, y: number): number =>
    addRun(subscript, addRun('H', left, y, LABEL_FONT_SIZE), y + SUBSCRIPT_DROP, SCRIPT_FONT_SIZE);

  const isotope = atom.isotope > 1 ? String(atom.isotope) : '';
  const left = atom.x - measureText(element, LABEL_FONT_SIZE) / 2 - measureText(isotope, SCRIPT_FONT_SIZE);
  const symbolLeft = addRun(isotope, left, baseline - SUPERSCRIPT_RISE, SCRIPT_FONT_SIZE);
  let right = addRun(element, symbolLeft, baseline, LABEL_FONT_SIZE);

  const side = selectHydrogenSide(element, bondAngles);
  if (hydrogenCount > 0) {
    const letterWidth = measureText('H', LABEL_FONT_SIZE);
    if (side === 'right') right = addHydrogens(right, baseline);
    else if (side === 'left') addHydrogens(left - letterWidth - measureText(subscript, SCRIPT_FONT_SIZE), baseline);
    else addHydrogens(atom.x - letterWidth / 2, baseline + (side === 'above' ? -LINE_HEIGHT : LINE_HEIGHT));
  }

  const superscript = formatCharge(atom.charge) + (atom.isRadical ? '•' : '');
  const isCornerBonded = bondAngles.some((angle) => Math.cos(angle + Math.PI / 4) > OBSTRUCTING_COSINE);
  const isTopFree =
    bondAngles.every((angle) => Math.sin(angle) > -VERTICAL_SINE) && (hydrogenCount === 0 || side !== 'above');
  if (isCornerBonded && isTopFree) {
    addRun(
      superscript,
      atom.x - measureText(superscript, SCRIPT_FONT_SIZE) / 2,
      baseline - LINE_HEIGHT,
      SCRIPT_FONT_SIZE,
    );
  } else {
    addRun(superscript, right, baseline - SUPERSCRIPT_RISE, SCRIPT_FONT_SIZE);
  }
  return runs;
}
