import type { Contact } from '../../structure/bonding/types';
import type { SiteLayout } from './site-layout';

/** How prominent the bonds of a site are. A bond has the greater value of its two sites. */
export const BOND_STYLES = {
  full: 0,
  /** Inside a polyhedron. */
  slim: 1,
  /** Around an atom with so many bonds that they would hide the rest, as in a metal. */
  thin: 2,
  /** Around a large cation between polyhedra, such as Sr in SrTiO₃. What the user has bonded or switched on is still drawn. */
  hidden: 3,
} as const;

const MAX_UNCROWDED_BOND_COUNT = 8;

export function chooseBondStyles(sites: readonly SiteLayout[], centerFlags: Uint8Array): Uint8Array {
  const styles = new Uint8Array(sites.length);
  const hasPolyhedra = centerFlags.includes(1);
  let index = -1;
  for (const site of sites) {
    index++;
    if (site.bondCount > MAX_UNCROWDED_BOND_COUNT) {
      const isHidden = hasPolyhedra && centerFlags[index] === 0 && site.anionCount > MAX_UNCROWDED_BOND_COUNT;
      styles[index] = isHidden ? BOND_STYLES.hidden : BOND_STYLES.thin;
    } else if (centerFlags[index] === 1) {
      styles[index] = BOND_STYLES.slim;
    }
  }
  return styles;
}

/** Returns the style of a bond between sites of two styles, or −1 if it is not drawn. */
export function getBondStyle(firstStyle: number, secondStyle: number, contact: Contact): number {
  const style = firstStyle > secondStyle ? firstStyle : secondStyle;
  if (style !== BOND_STYLES.hidden) return style;
  if (contact.storedOrder !== null) return BOND_STYLES.full;
  return contact.pair.userSwitch ? BOND_STYLES.thin : -1;
}
