/** Turns the stored frames of a trajectory into the input of an analysis or of the 3D view. */
import { buildStructure } from '../formats/atom-list';
import { decodeFrame, getChunkIndex, type TrajectoryFrame, type TrajectoryMetadata } from '../formats/trajectory';
import { buildCellVectors, FULL_PERIODICITY, type CellParameters } from '../geometry/cell';
import { ZERO_VECTOR } from '../geometry/vector';
import { findDefaultBonds } from '../structure/bonding/bonds';
import { createBond, createSite } from '../structure/structure';
import type { Site, Structure } from '../structure/types';

export interface TrajectorySource {
  readonly metadata: TrajectoryMetadata;
  /** The cell that the user gave to frames that have none. */
  readonly assignedCell: CellParameters | null;
}

/** `chunk` is the one that holds frame `frameIndex`. */
export function readFrame(source: TrajectorySource, chunk: string, frameIndex: number): TrajectoryFrame {
  const frame = decodeFrame(source.metadata, chunk, frameIndex);
  if (frame.cell || !source.assignedCell) return frame;
  return { ...frame, cell: { vectors: buildCellVectors(source.assignedCell), periodicity: FULL_PERIODICITY } };
}

/** Decodes one frame at a time. */
export function* iterateFrames(source: TrajectorySource, chunks: readonly string[]): Generator<TrajectoryFrame> {
  for (let frameIndex = 0; frameIndex < source.metadata.frameCount; frameIndex++) {
    yield readFrame(source, chunks[getChunkIndex(source.metadata, frameIndex)], frameIndex);
  }
}

/** Returns sites that carry only the elements. */
export function listTrajectorySites({ elements }: TrajectoryMetadata): Site[] {
  return elements.map((element, id) => createSite(id, element, ZERO_VECTOR));
}

/** Bonds are derived from each frame's own distances, since they form and break along a trajectory. */
export function buildFrameStructure({ elements }: TrajectoryMetadata, frame: TrajectoryFrame): Structure {
  const structure = buildStructure({ ...frame, elements, fixedAxes: [] });
  if (structure.lattice) return structure;
  const bonds = findDefaultBonds(structure).map(({ indexA, indexB }, id) => createBond(id, indexA, indexB));
  return { ...structure, bonds };
}
