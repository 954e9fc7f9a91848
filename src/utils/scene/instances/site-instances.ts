/**
 * Fills the buffers site by site. Runs of unchanged sites are copied from the previous buffers in bulk, so an edit costs
 * a memory copy plus the sites around it, and takes the same code path as a rebuild.
 */
import { createSegmentBuffer, createTriangleBuffer, InstanceBuffer } from '../instance-buffer';
import { BOND_STYLES } from '../layout/bond-styles';
import type { SceneLayout } from '../layout/scene-layout';
import { ATOM_LAYOUT, ATOM_REFERENCE_LAYOUT, BOND_REFERENCE_LAYOUT } from '../types';
import { createAtomWriter } from './atom-writer';
import { createBondWriter } from './bond-writer';
import { createPolyhedronWriter } from './polyhedron-writer';
import { createStubWriter } from './stub-writer';
import type { SiteBuffers, WriterContext } from './types';

/** For each kind of instance: those of site n are number starts[n] to starts[n + 1] − 1. */
type InstanceStarts = Readonly<Record<'atoms' | 'bonds' | 'faces' | 'edges', Int32Array>>;

export interface SiteInstances {
  readonly buffers: SiteBuffers;
  readonly starts: InstanceStarts;
}

/** Capacity for the instances that one edit adds. */
const SPARE_CAPACITY = 256;

interface InstanceCounts {
  readonly atoms: number;
  readonly bonds: number;
  readonly faces: number;
  readonly edges: number;
}

/** Growing a buffer costs more than this estimate, which takes every polyhedron to have only triangular faces. */
function estimateCounts({ sites, images, primaryImages, centerFlags, bondStyles }: SceneLayout): InstanceCounts {
  let [atoms, bondEnds, corners] = [0, 0, 0];
  for (let index = 0; index < sites.length; index++) {
    const imageCount = primaryImages[index].length;
    atoms += images[index].length;
    if (bondStyles[index] !== BOND_STYLES.hidden) bondEnds += imageCount * sites[index].bondCount;
    if (centerFlags[index] === 1) corners += imageCount * (sites[index].bondCount - 2);
  }
  return { atoms, bonds: Math.ceil(0.55 * bondEnds), faces: 2 * corners, edges: 3 * corners };
}

function createBuffers(layout: SceneLayout, previous: SiteBuffers | undefined): SiteBuffers {
  const counts = previous
    ? {
        atoms: previous.atoms.count,
        bonds: previous.bonds.count,
        faces: previous.faces.count,
        edges: previous.edges.count,
      }
    : estimateCounts(layout);
  const atomCapacity = counts.atoms + SPARE_CAPACITY;
  const bondCapacity = counts.bonds + SPARE_CAPACITY;
  return {
    atoms: new InstanceBuffer<Float32Array>(Float32Array, ATOM_LAYOUT.stride, atomCapacity),
    atomCenters: new InstanceBuffer<Float32Array>(Float32Array, 3, atomCapacity),
    atomReferences: new InstanceBuffer<Float64Array>(Float64Array, ATOM_REFERENCE_LAYOUT.stride, atomCapacity),
    bonds: createSegmentBuffer(bondCapacity),
    bondReferences: new InstanceBuffer<Float64Array>(Float64Array, BOND_REFERENCE_LAYOUT.stride, bondCapacity),
    faces: createTriangleBuffer(counts.faces + SPARE_CAPACITY),
    edges: createSegmentBuffer(counts.edges + SPARE_CAPACITY),
    maximumRadius: previous?.maximumRadius ?? 0,
  };
}

/** Appends the instances of `count` consecutive sites, which began at `previousIndex` and now begin at `siteIndex`. */
function copySites(
  { buffers, starts }: SiteInstances,
  previous: SiteInstances,
  { siteIndex, previousIndex, count }: { siteIndex: number; previousIndex: number; count: number },
): void {
  const copyRange = <Values extends Float32Array | Float64Array>(
    kind: keyof InstanceStarts,
    getBuffer: (siteBuffers: SiteBuffers) => InstanceBuffer<Values>,
  ): void => {
    const sourceStarts = previous.starts[kind];
    getBuffer(buffers).copyFrom(
      getBuffer(previous.buffers),
      sourceStarts[previousIndex],
      sourceStarts[previousIndex + count],
    );
  };
  for (const kind of ['atoms', 'bonds', 'faces', 'edges'] as const) {
    const source = previous.starts[kind];
    const target = starts[kind];
    const shift = buffers[kind].count - source[previousIndex];
    target.set(source.subarray(previousIndex + 1, previousIndex + count + 1), siteIndex + 1);
    if (shift !== 0) for (let index = siteIndex + count; index > siteIndex; index--) target[index] += shift;
    copyRange(kind, (siteBuffers) => siteBuffers[kind]);
  }
  copyRange('atoms', (siteBuffers) => siteBuffers.atomCenters);
  copyRange('atoms', (siteBuffers) => siteBuffers.atomReferences);
  copyRange('bonds', (siteBuffers) => siteBuffers.bondReferences);
}

export function writeSiteInstances(context: WriterContext, previous: SiteInstances | null): SiteInstances {
  const { reusedIndices } = context.layout;
  const siteCount = reusedIndices.length;
  const buffers = createBuffers(context.layout, previous?.buffers);
  const createStarts = (): Int32Array => new Int32Array(siteCount + 1);
  const starts = { atoms: createStarts(), bonds: createStarts(), faces: createStarts(), edges: createStarts() };
  const instances = { buffers, starts };
  const writeAtoms = createAtomWriter(context, buffers);
  const writeBonds = createBondWriter(context, buffers);
  const writeStubs = createStubWriter(context, buffers);
  const writePolyhedra = createPolyhedronWriter(context, buffers);

  for (let siteIndex = 0; siteIndex < siteCount;) {
    const previousIndex = reusedIndices[siteIndex];
    if (previous && previousIndex >= 0) {
      let count = 1;
      while (reusedIndices[siteIndex + count] === previousIndex + count) count++;
      copySites(instances, previous, { siteIndex, previousIndex, count });
      siteIndex += count;
    } else {
      writeAtoms(siteIndex);
      writeBonds(siteIndex);
      writeStubs(siteIndex);
      writePolyhedra(siteIndex);
      siteIndex++;
      starts.atoms[siteIndex] = buffers.atoms.count;
      starts.bonds[siteIndex] = buffers.bonds.count;
      starts.faces[siteIndex] = buffers.faces.count;
      starts.edges[siteIndex] = buffers.edges.count;
    }
  }
  return instances;
}
