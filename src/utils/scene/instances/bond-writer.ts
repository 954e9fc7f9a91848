import { hasThinBonds } from '../layout/scene-layout';
import {
  BOND_LINE_WIDTH,
  BOND_RADIUS_ANGSTROM,
  getBallRadius,
  THIN_BOND_LINE_WIDTH,
  THIN_BOND_RADIUS_ANGSTROM,
} from '../radii';
import type { SiteBuffers, SiteWriter, WriterContext } from './types';

/** A bond belongs to the site of its forward link, and is drawn wherever both of its atoms are. */
export function createBondWriter(context: WriterContext, { bonds, bondReferences }: SiteBuffers): SiteWriter {
  const { mode, colors, getTranslation } = context;
  if (mode === 'spaceFill') return () => {};
  const { sites, images } = context.layout;
  const fullSize = mode === 'wireframe' ? BOND_LINE_WIDTH : BOND_RADIUS_ANGSTROM[mode];
  const thinSize = mode === 'wireframe' ? THIN_BOND_LINE_WIDTH : THIN_BOND_RADIUS_ANGSTROM[mode];
  const hasBalls = mode === 'ballStick';

  return (siteIndex) => {
    const { node } = sites[siteIndex];
    const { links } = node;
    const offsets = images[siteIndex];
    const isThin = hasThinBonds(sites[siteIndex]);
    const color = colors[node.element.number];
    const ballRadius = getBallRadius(node.element.covalentRadius);

    for (let linkIndex = 0; linkIndex < links.length; linkIndex++) {
      const link = links[linkIndex];
      if (!link.isForward || link.contact.order === 0) continue;
      const { neighbor, contact } = link;
      const neighborOffsets = images[neighbor.index];
      const size = isThin || hasThinBonds(sites[neighbor.index]) ? thinSize : fullSize;
      // The colors meet halfway between the surfaces of the balls.
      const radiusDifference = hasBalls ? ballRadius - getBallRadius(neighbor.element.covalentRadius) : 0;
      const split = contact.distance > 0 ? 0.5 + (0.5 * radiusDifference) / contact.distance : 0.5;

      for (let imageIndex = 0; imageIndex < offsets.length; imageIndex++) {
        const offset = offsets[imageIndex];
        const neighborOffset = offset + link.offset;
        if (neighborOffsets[0] !== neighborOffset && !neighborOffsets.includes(neighborOffset)) continue;
        const start = getTranslation(offset);
        const end = getTranslation(neighborOffset);
        const index = bonds.append(1);
        const { values } = bonds;
        values[index] = node.x + start.x;
        values[index + 1] = node.y + start.y;
        values[index + 2] = node.z + start.z;
        values[index + 3] = color;
        values[index + 4] = neighbor.x + end.x;
        values[index + 5] = neighbor.y + end.y;
        values[index + 6] = neighbor.z + end.z;
        values[index + 7] = colors[neighbor.element.number];
        values[index + 8] = size;
        values[index + 9] = split;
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
