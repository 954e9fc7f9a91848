import { addVectors, computeDistance, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { getMainElement, getSite } from '../structure/structure';
import type { Plane, Structure } from '../structure/types';
import { getElement } from '../tables/elements';
import { assignAtomRoles, LEVEL_TOLERANCE_ANGSTROM, type AtomRole } from './atom-roles';
import { listLateralNeighbors } from './lateral-neighbors';
import type { PlaneSide } from './planes';
import { projectOntoPlane, wrapIntoCell, type SurfaceAtom, type SurfaceFrame } from './surface-frame';
import { computeSiteCenter, listEdgeCorners, listFaceCorners, listNetEdges, type NetCorner } from './surface-net';

export type AdsorptionSiteKind = 'top' | 'bridge' | 'hollow' | 'fcc' | 'hcp';

export interface AdsorptionSite {
  readonly kind: AdsorptionSiteKind;
  /** In frame coordinates, at the mean height of its atoms. */
  readonly position: Vector3;
  /** The atoms that form the site, each with the vector from `position` to it. */
  readonly atoms: readonly { readonly element: string; readonly vector: Vector3 }[];
  readonly isOccupied: boolean;
}

/** One cell of a surface. Each site exists once, also on the edge of the cell. */
export interface SurfaceMap {
  readonly side: PlaneSide;
  readonly frame: SurfaceFrame;
  readonly atoms: readonly (SurfaceAtom & { readonly role: AtomRole })[];
  readonly sites: readonly AdsorptionSite[];
}

/** Spans the widest net of a metal, Cs(100). */
const MAX_EDGE_ANGSTROM = 6.5;
/** A finite net has only bonds as edges: this factor times the sum of the covalent radii. */
const FINITE_EDGE_FACTOR = 1.3;
/** An atom this near a site, seen from above, is over or under it. */
const ALIGNMENT_RADIUS_ANGSTROM = 0.5;
const EQUILATERAL_TOLERANCE = 0.08;

function listDefiningElements(structure: Structure, plane: Plane): string[] {
  return plane.atoms.map(({ siteId }) => getMainElement(getSite(structure, siteId)));
}

/** The side with fewer atoms of the plane's own elements, so that adsorbates do not count; the positive one in a tie. */
function findVacuumSide(structure: Structure, plane: Plane): PlaneSide {
  const elements = listDefiningElements(structure, plane);
  const heights = projectOntoPlane(structure, plane, 1)
    .atoms.filter(({ element }) => elements.includes(element))
    .map(({ position }) => position[2]);
  const countAtoms = (side: PlaneSide): number =>
    heights.filter((height) => side * height > LEVEL_TOLERANCE_ANGSTROM).length;
  return countAtoms(1) <= countAtoms(-1) ? 1 : -1;
}

function listSites(exposedAtoms: readonly SurfaceAtom[], { cell }: SurfaceFrame): AdsorptionSite[] {
  const radii = exposedAtoms.map(({ element }) => getElement(element).covalentRadius);
  const isPeriodic = cell.periodicity.some(Boolean);
  const edges = listNetEdges(
    listLateralNeighbors(
      exposedAtoms.map(({ position }) => position),
      cell,
      MAX_EDGE_ANGSTROM,
    ),
  ).map((atomEdges, index) =>
    atomEdges.filter((edge) => isPeriodic || edge.distance < FINITE_EDGE_FACTOR * (radii[index] + radii[edge.index])),
  );
  const createAdsorptionSite = (kind: AdsorptionSiteKind, corners: readonly NetCorner[]): AdsorptionSite => {
    const center = computeSiteCenter(corners);
    return {
      kind,
      position: wrapIntoCell(addVectors(exposedAtoms[corners[0].index].position, center), cell),
      atoms: corners.map(({ index, vector }) => ({
        element: exposedAtoms[index].element,
        vector: subtractVectors(vector, center),
      })),
      isOccupied: false,
    };
  };
  return [
    ...exposedAtoms.map((_, index) => createAdsorptionSite('top', [{ index, vector: ZERO_VECTOR }])),
    ...listEdgeCorners(edges).map((corners) => createAdsorptionSite('bridge', corners)),
    ...listFaceCorners(edges).map((corners) => createAdsorptionSite('hollow', corners)),
  ];
}

function isEquilateralHollow({ atoms }: AdsorptionSite): boolean {
  if (atoms.length !== 3) return false;
  const lengths = atoms.map(({ vector }, index) => computeDistance(vector, atoms[(index + 1) % 3].vector));
  return Math.max(...lengths) < (1 + EQUILATERAL_TOLERANCE) * Math.min(...lengths);
}

/** Marks occupied sites, and names threefold hollows: hcp over an atom of the second layer, and fcc beside those. */
function describeSites(
  sites: readonly AdsorptionSite[],
  atoms: SurfaceMap['atoms'],
  { cell }: SurfaceFrame,
): AdsorptionSite[] {
  const neighbors = listLateralNeighbors(
    [...atoms, ...sites].map(({ position }) => position),
    cell,
    ALIGNMENT_RADIUS_ANGSTROM,
  );
  const alignedAtoms = sites.map((_, index) =>
    neighbors[atoms.length + index].flatMap((other) => atoms[other.index] ?? []),
  );
  const secondLayerHeight = atoms
    .filter(({ role }) => role === 'buried')
    .reduce((highest, { position }) => Math.max(highest, position[2]), -Infinity);
  const isHcp = sites.map(
    (site, index) =>
      isEquilateralHollow(site) &&
      alignedAtoms[index].some(
        ({ role, position }) => role === 'buried' && secondLayerHeight - position[2] < LEVEL_TOLERANCE_ANGSTROM,
      ),
  );
  const isClosePacked =
    isHcp.includes(true) && sites.every((site) => site.kind !== 'hollow' || isEquilateralHollow(site));
  return sites.map((site, index) => {
    const packedKind = isHcp[index] ? 'hcp' : 'fcc';
    return {
      ...site,
      kind: isClosePacked && isEquilateralHollow(site) ? packedKind : site.kind,
      isOccupied: alignedAtoms[index].some(({ role }) => role === 'anchor'),
    };
  });
}

/** `side` is the vacuum side by default. */
export function mapSurface(
  structure: Structure,
  plane: Plane,
  side: PlaneSide = findVacuumSide(structure, plane),
): SurfaceMap {
  const { frame, atoms: projectedAtoms } = projectOntoPlane(structure, plane, side);
  // A crystal stores only the bonds that were added to it, such as those within an adsorbed molecule.
  const addedBonds = structure.lattice ? structure.bonds.filter(({ isRemoved }) => !isRemoved) : [];
  const bondedSiteIds = new Set(addedBonds.flatMap(({ siteA, siteB }) => [siteA, siteB]));
  const isDefinedOnStoredBond = plane.atoms.some(({ siteId }) => bondedSiteIds.has(siteId));
  const roles = assignAtomRoles(
    projectedAtoms,
    frame.cell,
    listDefiningElements(structure, plane),
    isDefinedOnStoredBond ? new Set() : bondedSiteIds,
  );
  const atoms = projectedAtoms.map((atom, index) => ({ ...atom, role: roles[index] }));
  const sites = listSites(
    atoms.filter(({ role }) => role === 'exposed'),
    frame,
  );
  return { side, frame, atoms, sites: describeSites(sites, atoms, frame) };
}
