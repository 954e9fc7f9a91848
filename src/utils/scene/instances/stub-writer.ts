import { addVectors, scaleVector, type Vector3 } from '../../geometry/vector';
import { appendSegment } from '../instance-buffer';
import { BOND_STYLES } from '../layout/bond-styles';
import { hasOffset } from '../layout/drawn-images';
import { BOND_SIZES } from '../radii';
import type { SiteBuffers, SiteWriter, WriterContext } from './types';

const MAX_STUB_LENGTH_ANGSTROM = 0.85;

/**
 * Draws the start of each bond of a covalent network that leads to an atom that is not drawn. Without these stubs, the
 * cell of graphite or diamond shows loose atoms.
 */
export function createStubWriter(context: WriterContext, { bonds, bondReferences }: SiteBuffers): SiteWriter {
  const { mode, colors, getTranslation } = context;
  if (mode === 'spaceFill') return () => {};
  const { sites, images, primaryImages, bondStyles } = context.layout;
  const size = BOND_SIZES[mode][BOND_STYLES.full];

  return (siteIndex) => {
    const { node, touchesBoundary, bondCount, covalentBondCount } = sites[siteIndex];
    if (!touchesBoundary || covalentBondCount < bondCount || bondStyles[siteIndex] !== BOND_STYLES.full) return;
    for (let link = node.firstLink; link; link = link.next) {
      const { neighbor, contact } = link;
      if (contact.order === 0 || bondStyles[neighbor.index] !== BOND_STYLES.full) continue;
      for (const offset of primaryImages[siteIndex]) {
        if (hasOffset(images[neighbor.index], offset + link.offset)) continue;
        const image = getTranslation(offset);
        const step = getTranslation(link.offset);
        const start: Vector3 = [node.x + image.dx, node.y + image.dy, node.z + image.dz];
        const bond: Vector3 = [
          neighbor.x + step.dx - node.x,
          neighbor.y + step.dy - node.y,
          neighbor.z + step.dz - node.z,
        ];
        const end = addVectors(start, scaleVector(bond, Math.min(0.5, MAX_STUB_LENGTH_ANGSTROM / contact.distance)));
        appendSegment(bonds, start, end, colors[node.element.number], size, contact.order);
        const index = bondReferences.append(1);
        bondReferences.values.set([node.site.id, offset, neighbor.site.id, offset + link.offset], index);
      }
    }
  };
}
