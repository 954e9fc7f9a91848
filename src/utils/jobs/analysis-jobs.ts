import { computeElectronPattern, type ZoneParameters } from '../analysis/electron-diffraction';
import { computeMsd, type MsdOptions } from '../analysis/mean-squared-displacement';
import { readMeasuredPattern } from '../analysis/measured-pattern';
import { accumulatePairHistogram, computePairHistogram } from '../analysis/pair-histogram';
import type { PowderParameters } from '../analysis/powder-parameters';
import { computePowderPattern } from '../analysis/powder-pattern';
import type { RdfParameters } from '../analysis/radial-distribution';
import { iterateFrames, listTrajectorySites, readFrame, type TrajectorySource } from '../analysis/trajectory-frames';
import { computeBrillouinZone } from '../analysis/zone/brillouin-zone';
import { decodeBase64Chunks } from '../encoding/base64';
import type { Crystal, Structure } from '../structure/types';
import type { ProgressReporter } from './types';

interface CrystalInput<Parameters> {
  readonly crystal: Crystal;
  readonly parameters: Parameters;
}

interface TrajectoryInput<Parameters> extends TrajectorySource {
  readonly chunks: readonly string[];
  readonly parameters: Parameters;
}

export const ANALYSIS_JOBS = {
  computePowderPattern: ({ crystal, parameters }: CrystalInput<PowderParameters>, reportProgress: ProgressReporter) =>
    computePowderPattern(crystal, parameters, reportProgress),

  /** `chunks` holds the file's bytes as consecutive base64 strings. */
  readMeasuredPattern: ({ chunks }: { chunks: readonly string[] }) =>
    readMeasuredPattern(new TextDecoder().decode(decodeBase64Chunks(chunks))),

  computeRdf: (input: { structure: Structure; parameters: RdfParameters }, reportProgress: ProgressReporter) =>
    computePairHistogram(input.structure, input.parameters, reportProgress),

  computeElectronPattern: ({ crystal, parameters }: CrystalInput<ZoneParameters>, reportProgress: ProgressReporter) =>
    computeElectronPattern(crystal, parameters, reportProgress),

  computeBrillouinZone: ({ crystal }: { crystal: Crystal }) => computeBrillouinZone(crystal),

  /** `chunks` holds only the chunk of frame `frameIndex`. */
  computeFrameRdf: (
    input: TrajectoryInput<RdfParameters> & { frameIndex: number },
    reportProgress: ProgressReporter,
  ) => {
    const frame = readFrame(input, input.chunks[0], input.frameIndex);
    return accumulatePairHistogram(listTrajectorySites(input.metadata), [frame], 1, input.parameters, reportProgress);
  },

  computeMeanRdf: (input: TrajectoryInput<RdfParameters>, reportProgress: ProgressReporter) => {
    const { metadata, chunks, parameters } = input;
    const frames = iterateFrames(input, chunks);
    return accumulatePairHistogram(
      listTrajectorySites(metadata),
      frames,
      metadata.frameCount,
      parameters,
      reportProgress,
    );
  },

  computeMsd: (input: TrajectoryInput<MsdOptions>, reportProgress: ProgressReporter) => {
    const { metadata, chunks, parameters } = input;
    return computeMsd(metadata.elements, iterateFrames(input, chunks), metadata.frameCount, parameters, reportProgress);
  },
};
