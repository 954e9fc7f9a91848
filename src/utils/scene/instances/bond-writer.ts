import type { BondNode, Link } from '../../structure/bonding/types';
import { BOND_STYLES, getBondStyle } from '../layout/bond-styles';
import { hasOffset } from '../layout/drawn-images';
import type { SiteLayout } from '../layout/site-layout';
import { BALL_RADIUS_FACTOR, BOND_SIZES } from '../radii';
import type { SiteBuffers, SiteWriter, WriterContext } from './types';

/** A bond belongs to the site of its forward link, and is drawn wherever both of its atoms are. */
export function createBondWriter(context: WriterContext, { bonds, bondReferences }: SiteBuffers): SiteWriter {
  const { mode, colors, hasChosenBonds, getTranslation } = context;
  if (mode === 'spaceFill') return () => {};
  const { sites, images, bondStyles } = context.layout;
  const sizes = BOND_SIZES[mode];
  // The colors meet halfway between the surfaces of the balls.
  const splitFactor = mode === 'ballStick' ? BALL_RADIUS_FACTOR / 2 : 0;
  const origin = getTranslation(0);

  function writeSegment(node: BondNode, link: Link, offset: number, size: number): void {
    const { neighbor, contact } = link;
    const neighborOffset = offset + link.offset;
    const neighborOffsets = images[neighbor.index];
    if (neighborOffsets[0] !== neighborOffset && !hasOffset(neighborOffsets, neighborOffset)) return;
    const start = offset === 0 ? origin : getTranslation(offset);
    const end = neighborOffset === 0 ? origin : getTranslation(neighborOffset);
    const { element } = node;
    const neighborElement = neighbor.element;
    const splitShift = splitFactor * (element.covalentRadius - neighborElement.covalentRadius);
    const index = bonds.append(1);
    const { values } = bonds;
    values[index] = node.x + start.dx;
    values[index + 1] = node.y + start.dy;
    values[index + 2] = node.z + start.dz;
    values[index + 3] = colors[element.number];
    values[index + 4] = neighbor.x + end.dx;
    values[index + 5] = neighbor.y + end.dy;
    values[index + 6] = neighbor.z + end.dz;
    values[index + 7] = colors[neighborElement.number];
    values[index + 8] = size;
    values[index + 9] = 0.5 + splitShift / (contact.distance || 1);
    values[index + 10] = contact.order;
    const referenceIndex = bondReferences.append(1);
    const references = bondReferences.values;
    references[referenceIndex] = node.site.id;
    references[referenceIndex + 1] = offset;
    references[referenceIndex + 2] = neighbor.site.id;
    references[referenceIndex + 3] = neighborOffset;
  }

  function writeImage({ node, forwardBondCount }: SiteLayout, siteStyle: number, offset: number): void {
    for (let link = node.firstLink, remainingCount = forwardBondCount; link && remainingCount > 0; link = link.next) {
      if (!link.isForward || link.contact.order === 0) continue;
      remainingCount--;
      const style = getBondStyle(siteStyle, bondStyles[link.neighbor.index], link.contact);
      if (style >= 0) writeSegment(node, link, offset, sizes[style]);
    }
  }

  return (siteIndex) => {
    const site = sites[siteIndex];
    const siteStyle = bondStyles[siteIndex];
    if (site.forwardBondCount === 0 || (siteStyle === BOND_STYLES.hidden && !hasChosenBonds)) return;
    for (const offset of images[siteIndex]) writeImage(site, siteStyle, offset);
  };
}
