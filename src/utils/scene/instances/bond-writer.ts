import { BOND_STYLES, getBondStyle } from '../layout/bond-styles';
import { hasOffset } from '../layout/drawn-images';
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

  return (siteIndex) => {
    const { node, forwardBondCount } = sites[siteIndex];
    const siteStyle = bondStyles[siteIndex];
    if (forwardBondCount === 0 || (siteStyle === BOND_STYLES.hidden && !hasChosenBonds)) return;
    const { x, y, z, element } = node;
    const offsets = images[siteIndex];
    const color = colors[element.number];
    const siteId = node.site.id;

    for (let link = node.firstLink, remainingCount = forwardBondCount; link && remainingCount > 0; link = link.next) {
      if (!link.isForward) continue;
      const { neighbor, contact } = link;
      if (contact.order === 0) continue;
      remainingCount--;
      const style = getBondStyle(siteStyle, bondStyles[neighbor.index], contact);
      if (style < 0) continue;
      const neighborOffsets = images[neighbor.index];
      const splitShift = splitFactor * (element.covalentRadius - neighbor.element.covalentRadius);

      for (let imageIndex = 0; imageIndex < offsets.length; imageIndex++) {
        const offset = offsets[imageIndex];
        const neighborOffset = offset + link.offset;
        if (neighborOffsets[0] !== neighborOffset && !hasOffset(neighborOffsets, neighborOffset)) continue;
        const start = offset === 0 ? origin : getTranslation(offset);
        const end = neighborOffset === 0 ? origin : getTranslation(neighborOffset);
        const index = bonds.append(1);
        const { values } = bonds;
        values[index] = x + start.dx;
        values[index + 1] = y + start.dy;
        values[index + 2] = z + start.dz;
        values[index + 3] = color;
        values[index + 4] = neighbor.x + end.dx;
        values[index + 5] = neighbor.y + end.dy;
        values[index + 6] = neighbor.z + end.dz;
        values[index + 7] = colors[neighbor.element.number];
        values[index + 8] = sizes[style];
        values[index + 9] = 0.5 + splitShift / (contact.distance || 1);
        values[index + 10] = contact.order;
        const referenceIndex = bondReferences.append(1);
        const references = bondReferences.values;
        references[referenceIndex] = siteId;
        references[referenceIndex + 1] = offset;
        references[referenceIndex + 2] = neighbor.site.id;
        references[referenceIndex + 3] = neighborOffset;
      }
    }
  };
}
