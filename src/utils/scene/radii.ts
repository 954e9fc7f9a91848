/** The sizes of atoms and bonds in each display mode. */
import type { DisplayMode } from './display-settings';
import { BOND_STYLES } from './layout/bond-styles';
import { isAnionOf, type SiteLayout } from './layout/site-layout';

/** By bond style: a radius in Å, or in wireframe mode a width in points. */
export const BOND_SIZES = {
  ballStick: [0.1, 0.065, 0.03],
  fusedStick: [0.19, 0.19, 0.07],
  wireframe: [2, 2, 1],
} as const;

/** In wireframe mode, where a bonded atom is only the joint of its lines. */
export const JOINT_RADIUS_ANGSTROM = 0.03;
const LONE_ATOM_RADIUS_ANGSTROM = 0.2;

const BALL_BASE_RADIUS_ANGSTROM = 0.17;
export const BALL_RADIUS_FACTOR = 0.2;

/** As fractions of the covalent radius. */
const MIN_CATION_RADIUS_FACTOR = 0.5;
const METAL_RADIUS_FACTOR = 1.15;

/** Slightly above one half, so that the spheres of a metal meet in a visible circle. */
const METALLIC_CONTACT_FRACTION = 0.52;
const MIN_COVALENT_CATION_ANION_COUNT = 4;

function getBallRadius(covalentRadius: number): number {
  return BALL_BASE_RADIUS_ANGSTROM + BALL_RADIUS_FACTOR * covalentRadius;
}

/**
 * Van der Waals spheres suit molecules, but those of metals would enclose every anion. A cation gets the clearance that its
 * anions leave, which is near its ionic radius, and an atom of a metal touches its nearest neighbors.
 */
function getSpaceFillingRadius({ node, anionCount, bondCount }: SiteLayout, isCrystal: boolean): number {
  const { element } = node;
  const isMineralCation = isCrystal && anionCount >= MIN_COVALENT_CATION_ANION_COUNT && element.symbol !== 'C';
  if (!element.isMetal && !isMineralCation) return element.vanDerWaalsRadius;
  // An adsorbate does not make a cation of an atom in a metal surface.
  const isCation = 2 * anionCount >= bondCount;
  let radius = Infinity;
  for (let link = node.firstLink; link; link = link.next) {
    const { neighbor, contact } = link;
    if (contact.order === 0) continue;
    if (isCation && neighbor.isLigand && isAnionOf(node, neighbor)) {
      const clearance = contact.distance - neighbor.element.vanDerWaalsRadius;
      if (clearance < radius) radius = clearance;
    } else if (neighbor.isMetal) {
      const radiusFraction = element.covalentRadius / (element.covalentRadius + neighbor.element.covalentRadius);
      radius = Math.min(radius, 2 * METALLIC_CONTACT_FRACTION * radiusFraction * contact.distance);
    }
  }
  if (radius === Infinity) return METAL_RADIUS_FACTOR * element.covalentRadius;
  return Math.max(radius, MIN_CATION_RADIUS_FACTOR * element.covalentRadius);
}

/** In wireframe mode, returns the radius of an atom without a drawn bond. */
export function getAtomRadius(
  layout: SiteLayout,
  mode: DisplayMode,
  isCrystal: boolean,
  hasHiddenBonds: boolean,
): number {
  switch (mode) {
    case 'ballStick':
      return getBallRadius(layout.node.element.covalentRadius);
    case 'fusedStick':
      return layout.bondCount > 0 && !hasHiddenBonds
        ? BOND_SIZES.fusedStick[BOND_STYLES.full]
        : getBallRadius(layout.node.element.covalentRadius);
    case 'spaceFill':
      return getSpaceFillingRadius(layout, isCrystal);
    case 'wireframe':
      return LONE_ATOM_RADIUS_ANGSTROM;
  }
}
