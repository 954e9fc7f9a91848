/** Decides between the two origins of a space group where a file gives only its symbol or number. */
import { FULL_PERIODICITY } from '../../geometry/cell';
import type { Matrix3 } from '../../geometry/matrix';
import { findNeighbors } from '../../geometry/neighbors';
import { sumValues } from '../../numbers';
import { computeComposition, type Composition } from '../../structure/composition';
import { computeCartesianPositions, createCrystal, createLattice, getMainElement } from '../../structure/structure';
import type { Site } from '../../structure/types';
import { listOperations, type SpaceGroupSetting } from '../../symmetry/space-groups';
import { getElement } from '../../tables/elements';
import { expandAtoms, type ExpandedAtoms, type FileAtom } from './expand-atoms';

/** What the file says about the contents of its cell. */
export interface CellContents {
  readonly formula?: Composition;
  readonly formulaUnitCount?: number;
  /** Returns NaN where the file gives none. */
  readonly getMultiplicity?: (atomIndex: number) => number;
}

export interface OriginChoice {
  readonly setting: SpaceGroupSetting;
  /** False if neither the formula nor the multiplicities decide. */
  readonly isCertain: boolean;
}

const MIN_MISFIT_DIFFERENCE = 0.02;
const CONTACT_CUTOFF_ANGSTROM = 3;
/** The triple bonds of carbon and nitrogen aside, atoms come no closer than this fraction of their radii's sum. */
const MIN_CONTACT_RATIO = 0.88;
/** Sites up to this occupancy can be alternative positions of one atom, at any distance. */
const MAX_SPLIT_OCCUPANCY = 0.5;
const COMPRESSION_TOLERANCE = 1e-6;

/** Returns 0 for a perfect fit. Hydrogens are left out, since many structures do not locate them. */
function computeMisfit({ sites, multiplicities }: ExpandedAtoms, contents: CellContents): number {
  const multiplicityMisfit = multiplicities.filter(
    (multiplicity, index) => Math.abs(multiplicity - (contents.getMultiplicity?.(index) ?? NaN)) > 0,
  ).length;
  const composition = computeComposition(sites);
  const formula = contents.formula ?? {};
  const elements = Object.keys(composition).filter((element) => element !== 'H' && formula[element] > 0);
  const ratios = elements.map((element) => composition[element] / formula[element]);
  const unitCount = contents.formulaUnitCount ?? sumValues(ratios) / ratios.length;
  return ratios.reduce((sum, ratio) => sum + Math.abs(Math.log(ratio / unitCount)), multiplicityMisfit);
}

/** Returns how far the closest pair of full sites is compressed below a plausible bond, or 0. */
function computeCompression(sites: readonly Site[], vectors: Matrix3): number {
  const positions = computeCartesianPositions(createCrystal(createLattice(vectors), sites));
  const radii = sites.map((site) =>
    site.species[0].occupancy > MAX_SPLIT_OCCUPANCY ? getElement(getMainElement(site)).covalentRadius : 0,
  );
  let minimumRatio = MIN_CONTACT_RATIO;
  const cell = { vectors, periodicity: FULL_PERIODICITY };
  findNeighbors(positions, cell, CONTACT_CUTOFF_ANGSTROM, (first, second, squaredDistance) => {
    if (radii[first] === 0 || radii[second] === 0) return;
    minimumRatio = Math.min(minimumRatio, Math.sqrt(squaredDistance) / (radii[first] + radii[second]));
  });
  return MIN_CONTACT_RATIO - minimumRatio;
}

/** Chooses by the file's formula and multiplicities, else by interatomic distances, else the standard origin 2. */
export function chooseOrigin(
  settings: readonly [SpaceGroupSetting, SpaceGroupSetting],
  atoms: readonly FileAtom[],
  vectors: Matrix3,
  contents: CellContents,
): OriginChoice {
  const [first, second] = settings.map((setting) => expandAtoms(atoms, listOperations(setting), vectors));
  const misfitDifference = computeMisfit(first, contents) - computeMisfit(second, contents);
  if (Math.abs(misfitDifference) > MIN_MISFIT_DIFFERENCE) {
    return { setting: settings[misfitDifference < 0 ? 0 : 1], isCertain: true };
  }
  const isFirstBetter =
    computeCompression(first.sites, vectors) + COMPRESSION_TOLERANCE < computeCompression(second.sites, vectors);
  return { setting: settings[isFirstBetter ? 0 : 1], isCertain: false };
}
