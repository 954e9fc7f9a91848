import { Molecule } from 'openchemlib';

import { computeBounds, computeMeanPoint, measureAngle, type Point } from '../../geometry/point';
import { convertToDrawing, hasValenceError } from '../drawing/chemistry';
import { listAtomBonds, listNeighbors, type Drawing } from '../drawing/drawing';
import { layOutLabel, measureLabelClearance, measureText, type LabeledAtom } from './atom-label';
import { createBondLines, createWedge, type BondEnd, type BondGeometry, type Polyline } from './bond-shape';
import type { Depiction, TextRun } from './depiction';

const BOUNDS_MARGIN = 8;

/** A carbon is a bare vertex unless that would hide something: a charge, the middle of C=C=C, or both ends of a line. */
function needsLabel(drawing: Drawing, atomIndex: number, atom: LabeledAtom): boolean {
  if (atom.element !== 'C' || atom.charge !== 0 || atom.isotope !== 0 || atom.isRadical) return true;
  const bonds = listAtomBonds(drawing, atomIndex);
  if (bonds.length === 2) return bonds.every(({ order }) => order === 2);
  const neighbors = listNeighbors(drawing, atomIndex);
  return neighbors.length < 2 && neighbors.every((neighbor) => listNeighbors(drawing, neighbor).length === 1);
}

/** Bond index → the center of the ring that holds its second line: an aromatic ring if it has one, six-membered first. */
function mapRingCenters(molecule: Molecule, { atoms }: Drawing): Map<number, Point> {
  const rings = molecule.getRingSet();
  const getPriority = (ring: number): number =>
    2 * Number(rings.isAromatic(ring)) + Number(rings.getRingSize(ring) === 6);
  const ringIndices = Array.from({ length: rings.getSize() }, (_, index) => index);
  const centers = new Map<number, Point>();
  for (const ring of ringIndices.sort((first, second) => getPriority(first) - getPriority(second))) {
    const center = computeMeanPoint(rings.getRingAtoms(ring).map((index) => atoms[index]));
    for (const bondIndex of rings.getRingBonds(ring)) centers.set(bondIndex, center);
  }
  return centers;
}

function formatPolyline(points: Polyline): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function listTextCorners({ text, x, y, fontSize }: TextRun): Point[] {
  const halfWidth = measureText(text, fontSize) / 2;
  return [
    { x: x - halfWidth, y },
    { x: x + halfWidth, y: y - 0.75 * fontSize },
  ];
}

/** `molecule` has 2D coordinates in drawing units. */
export function depictMolecule(molecule: Molecule): Depiction {
  molecule.ensureHelperArrays(Molecule.cHelperRings);
  const drawing = convertToDrawing(molecule);
  const atoms = drawing.atoms.map((atom, index): LabeledAtom => ({
    ...atom,
    hydrogenCount: molecule.getImplicitHydrogens(index),
    isotope: molecule.getAtomMass(index),
    isRadical: molecule.getAtomRadical(index) === Molecule.cAtomRadicalStateD,
  }));
  const neighbors = atoms.map((_, index) => listNeighbors(drawing, index).map((neighbor) => atoms[neighbor]));
  const isLabeled = atoms.map((atom, index) => needsLabel(drawing, index, atom));

  const createBondEnd = (atomIndex: number, other: Point): BondEnd => {
    const { x, y, element } = atoms[atomIndex];
    const clearance = isLabeled[atomIndex] ? measureLabelClearance(element, measureAngle({ x, y }, other)) : 0;
    return { x, y, clearance, neighbors: neighbors[atomIndex].filter((neighbor) => neighbor !== other) };
  };
  const ringCenters = mapRingCenters(molecule, drawing);
  const bonds = drawing.bonds.map(({ from, to, ...style }, index): BondGeometry => ({
    ...style,
    from: createBondEnd(from, atoms[to]),
    to: createBondEnd(to, atoms[from]),
    ringCenter: ringCenters.get(index) ?? null,
  }));

  const lines = bonds.filter(({ stereo }) => stereo !== 'wedge').flatMap(createBondLines);
  const wedges = bonds.filter(({ stereo }) => stereo === 'wedge').map(createWedge);
  const textRuns = atoms.flatMap((atom, index) => {
    const bondAngles = neighbors[index].map((neighbor) => measureAngle(atom, neighbor));
    return isLabeled[index] ? layOutLabel(atom, bondAngles) : [];
  });
  return {
    bounds: computeBounds([...atoms, ...textRuns.flatMap(listTextCorners)], BOUNDS_MARGIN),
    strokePath: lines.map(formatPolyline).join(''),
    fillPath: wedges.map((wedge) => `${formatPolyline(wedge)}Z`).join(''),
    textRuns,
    valenceErrors: atoms.filter((_, index) => hasValenceError(molecule, index)).map(({ x, y }) => ({ x, y })),
  };
}
