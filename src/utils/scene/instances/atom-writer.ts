import type { BondNode } from '../../structure/bonding/types';
import { sumOccupancies } from '../../structure/composition';
import type { Species } from '../../structure/types';
import { getElementRgb, GUIDE_COLORS } from '../colors';
import { BOND_STYLES, getBondStyle } from '../layout/bond-styles';
import { hasOffset } from '../layout/drawn-images';
import { getAtomRadius, JOINT_RADIUS_ANGSTROM } from '../radii';
import type { SiteBuffers, SiteWriter, WriterContext } from './types';

/** A total occupancy above this leaves no vacancy sector. */
const FULL_OCCUPANCY = 0.995;

export function createAtomWriter(context: WriterContext, buffers: SiteBuffers): SiteWriter {
  const { mode, colorScheme, isCrystal, colors, getTranslation, getOcclusion } = context;
  const { sites, images, bondStyles } = context.layout;
  const { atoms, atomCenters, atomReferences } = buffers;

  function writeSector(
    node: BondNode,
    offset: number,
    radius: number,
    color: number,
    start: number,
    end: number,
  ): void {
    const translation = getTranslation(offset);
    const x = node.x + translation.dx;
    const y = node.y + translation.dy;
    const z = node.z + translation.dz;
    const index = atoms.append(1);
    const { values } = atoms;
    values[index] = x;
    values[index + 1] = y;
    values[index + 2] = z;
    values[index + 3] = radius;
    values[index + 4] = color;
    values[index + 5] = getOcclusion ? getOcclusion(x, y, z) : 0;
    values[index + 6] = start;
    values[index + 7] = end;
    const centerIndex = atomCenters.append(1);
    atomCenters.values[centerIndex] = x;
    atomCenters.values[centerIndex + 1] = y;
    atomCenters.values[centerIndex + 2] = z;
    const referenceIndex = atomReferences.append(1);
    atomReferences.values[referenceIndex] = node.site.id;
    atomReferences.values[referenceIndex + 1] = offset;
  }

  function writeSectors(node: BondNode, offset: number, radius: number, species: readonly Species[]): void {
    const total = sumOccupancies(species);
    const fullTurn = total > FULL_OCCUPANCY ? total : 1;
    let sum = 0;
    for (const { element, occupancy } of species) {
      if (occupancy <= 0) continue;
      writeSector(
        node,
        offset,
        radius,
        getElementRgb(element, colorScheme),
        sum / fullTurn,
        (sum + occupancy) / fullTurn,
      );
      sum += occupancy;
    }
    if (sum < fullTurn) writeSector(node, offset, radius, GUIDE_COLORS[colorScheme].vacancy, sum, 1);
  }

  function hasDrawnBond(node: BondNode, offset: number): boolean {
    for (let link = node.firstLink; link; link = link.next) {
      const { neighbor, contact } = link;
      if (contact.order === 0 || getBondStyle(bondStyles[node.index], bondStyles[neighbor.index], contact) < 0)
        continue;
      if (hasOffset(images[neighbor.index], offset + link.offset)) return true;
    }
    return false;
  }

  return (siteIndex) => {
    const { node } = sites[siteIndex];
    const { species } = node.site;
    const isPure = species.length === 1 && species[0].occupancy > FULL_OCCUPANCY;
    const siteRadius = getAtomRadius(sites[siteIndex], mode, isCrystal, bondStyles[siteIndex] === BOND_STYLES.hidden);
    if (siteRadius > buffers.maximumRadius) buffers.maximumRadius = siteRadius;
    const offsets = images[siteIndex];
    for (let index = 0; index < offsets.length; index++) {
      const offset = offsets[index];
      const radius = mode === 'wireframe' && hasDrawnBond(node, offset) ? JOINT_RADIUS_ANGSTROM : siteRadius;
      if (isPure) writeSector(node, offset, radius, colors[node.element.number], 0, 1);
      else writeSectors(node, offset, radius, species);
    }
  };
}
