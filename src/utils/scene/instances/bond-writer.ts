import { getBondStyle } from '../layout/bond-styles';
import { hasOffset } from '../layout/drawn-images';
import { BALL_RADIUS_FACTOR, BOND_SIZES } from '../radii';
import type { SiteBuffers, SiteWriter, WriterContext } from './types';

/** A bond belongs to the site of its forward link, and is drawn wherever both of its atoms are. */
export function createBondWriter(context: WriterContext, { bonds, bondReferences }: SiteBuffers): SiteWriter {
  const { mode, colors, getTranslation } = context;
  if (mode === 'spaceFill') return () => {};
  const { sites, images, bondStyles } = context.layout;
  const sizes = BOND_SIZES[mode];
  // The colors meet halfway between the surfaces of the balls.
  const splitFactor = mode === 'ballStick' ? BALL_RADIUS_FACTOR / 2 : 0;
  const origin = getTranslation(0);

  return (siteIndex) => {
    const { node } = sites[siteIndex];
    const { x, y, z, element } = node;
    const offsets = images[siteIndex];
    const color = colors[element.number];

    for (let link = node.firstLink; link; link = link.next) {
      const style = link.isForward ? getBondStyle(node, link, bondStyles) : -1;
      if (style < 0) continue;
      const { neighbor, contact } = link;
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
        values[index] = x + start.x;
        values[index + 1] = y + start.y;
        values[index + 2] = z + start.z;
        values[index + 3] = color;
        values[index + 4] = neighbor.x + end.x;
        values[index + 5] = neighbor.y + end.y;
        values[index + 6] = neighbor.z + end.z;
        values[index + 7] = colors[neighbor.element.number];
        values[index + 8] = sizes[style];
        values[index + 9] = 0.5 + splitShift / (contact.distance || 1);
        values[index + 10] = contact.order;
        const referenceIndex = bondReferences.append(1);
        const references = bondReferences.values;
        references[referenceIndex] = node.site.id;
        references[referenceIndex + 1] = offset;
        references[referenceIndex + 2] = neighbor.site.id;
        references[referenceIndex + 3] = neighborOffset;
      }
    }
  };
}
