/** Atoms and small molecules, placed on adsorption sites. */
import { DomainError } from '../errors';
import { wrapPosition } from '../geometry/cell';
import { addVectors, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { assertPositionFree, assertSiteCapacity } from '../structure/edits/add-sites';
import { updateSymmetry } from '../structure/edits/broken-symmetry';
import { listNearbyAtoms, type NearbyAtom } from '../structure/edits/nearby-atoms';
import type { StructurePatch } from '../structure/patch';
import { convertFromCartesian, createBond, createSite, getNextId } from '../structure/structure';
import type { BondOrder, Structure } from '../structure/types';
import { getElement } from '../tables/elements';
import type { AdsorptionSite } from './adsorption-sites';
import { convertFromFrame, type SurfaceFrame } from './surface-frame';

export interface Adsorbate {
  readonly formula: string;
  /** The element that binds to the surface. */
  readonly anchor: string;
  /** The atoms bonded to the anchor, at gas-phase geometry in Å, with z away from the surface. */
  readonly ligands: readonly { readonly element: string; readonly position: Vector3; readonly order: BondOrder }[];
}

export const DEFAULT_HEIGHT_ANGSTROM = 2;
export const HEIGHT_LIMITS_ANGSTROM = { minimum: 0, maximum: 5 } as const;
/** Where a hollow is wider than the bond is long, the atom still stays outside the surface. */
const MINIMUM_BOND_HEIGHT_ANGSTROM = 0.5;
const NEAREST_ATOM_RANGE_ANGSTROM = 8;

function createTrigonalHydrogens(radius: number, height: number): Adsorbate['ligands'] {
  return [0, 1, 2].map((index) => {
    const angle = (2 * Math.PI * index) / 3;
    return { element: 'H', position: [radius * Math.cos(angle), radius * Math.sin(angle), height], order: 1 };
  });
}

export const MOLECULAR_ADSORBATES: readonly Adsorbate[] = [
  { formula: 'CO', anchor: 'C', ligands: [{ element: 'O', position: [0, 0, 1.128], order: 3 }] },
  { formula: 'OH', anchor: 'O', ligands: [{ element: 'H', position: [0.79, 0, 0.56], order: 1 }] },
  {
    formula: 'H2O',
    anchor: 'O',
    ligands: [-0.757, 0.757].map((x) => ({ element: 'H', position: [x, 0.508, 0.293], order: 1 })),
  },
  { formula: 'O2', anchor: 'O', ligands: [{ element: 'O', position: [0.854, 0, 0.854], order: 2 }] },
  { formula: 'N2', anchor: 'N', ligands: [{ element: 'N', position: [0, 0, 1.098], order: 3 }] },
  { formula: 'NO', anchor: 'N', ligands: [{ element: 'O', position: [0, 0, 1.151], order: 2 }] },
  { formula: 'NH3', anchor: 'N', ligands: createTrigonalHydrogens(0.938, 0.381) },
  { formula: 'CH3', anchor: 'C', ligands: createTrigonalHydrogens(1.028, 0.363) },
];

export function createAtomicAdsorbate(element: string): Adsorbate {
  return { formula: element, anchor: element, ligands: [] };
}

/** The height above `site` at which `element` is one sum of covalent radii from the nearest of the site's atoms. */
export function computeBondHeight(site: AdsorptionSite, element: string): number {
  const heights = site.atoms.map(({ element: other, vector: [x, y, z] }) => {
    const bondLength = getElement(element).covalentRadius + getElement(other).covalentRadius;
    return z + Math.sqrt(Math.max(bondLength ** 2 - x * x - y * y, 0));
  });
  return Math.max(MINIMUM_BOND_HEIGHT_ANGSTROM, ...heights);
}

export interface Placement {
  readonly patch: StructurePatch;
  /** The existing atom that is nearest to the anchor. */
  readonly nearestAtom: NearbyAtom | undefined;
}

export function placeAdsorbate(
  structure: Structure,
  frame: SurfaceFrame,
  site: AdsorptionSite,
  adsorbate: Adsorbate,
  heightAngstrom: number,
): Placement {
  if (site.isOccupied)
    throw new DomainError('adsorption-site-occupied', `${site.kind} site at [${site.position}] is occupied`);
  const convertOffset = (offset: Vector3): Vector3 =>
    convertFromCartesian(
      structure,
      convertFromFrame(frame, addVectors(site.position, addVectors(offset, [0, 0, heightAngstrom]))),
    );
  const unwrappedAnchor = convertOffset(ZERO_VECTOR);
  const anchorPosition = structure.lattice
    ? wrapPosition(unwrappedAnchor, structure.lattice.periodicity)
    : unwrappedAnchor;
  const wrapShift = subtractVectors(anchorPosition, unwrappedAnchor);

  const anchorSiteId = getNextId(structure.sites);
  const sites = [
    createSite(anchorSiteId, adsorbate.anchor, anchorPosition),
    ...adsorbate.ligands.map(({ element, position }, index) =>
      createSite(anchorSiteId + 1 + index, element, addVectors(convertOffset(position), wrapShift)),
    ),
  ];
  assertSiteCapacity(structure, sites.length);
  for (const { position } of sites) assertPositionFree(structure, position);
  const bonds = adsorbate.ligands.map(({ order }, index) =>
    createBond(getNextId(structure.bonds) + index, anchorSiteId, anchorSiteId + 1 + index, order),
  );
  const [nearestAtom] = listNearbyAtoms(structure, anchorPosition, NEAREST_ATOM_RANGE_ANGSTROM).sort(
    (first, second) => first.distance - second.distance,
  );
  return {
    patch: updateSymmetry(structure, { sites: { upserts: sites }, bonds: { upserts: bonds } }),
    nearestAtom,
  };
}
