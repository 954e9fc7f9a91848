import { useMemo, useState, type ReactElement } from 'react';

import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { useLatestValue } from '../../../src/hooks/useLatestValue';
import { useToolJob } from '../../../src/hooks/useToolJob';
import { useAllChunks, useFrameChunk, type LoadedFrame } from '../../../src/hooks/useTrajectoryChunks';
import type { PairHistogram } from '../../../src/utils/analysis/radial-distribution';
import { SegmentedControl } from '../../common/SegmentedControl';
import { RdfView } from '../rdf/RdfView';
import { FramePlayer } from './FramePlayer';
import { TrajectoryStatus } from './TrajectoryStatus';
import type { TrajectoryViewProps } from './types';

const AVERAGING_OPTIONS = [
  { value: false, label: 'Single' },
  { value: true, label: 'Average' },
];

function AveragingControl({ session }: { session: ToolSession<'traj'> }): ReactElement {
  return (
    <SegmentedControl
      label="Frames to count"
      options={AVERAGING_OPTIONS}
      value={session.parameters.averagesFrames}
      onChange={(averagesFrames) => session.changeParameters({ averagesFrames })}
    />
  );
}

function getSavedHistogram({ savedResult }: ToolSession<'traj'>): PairHistogram | undefined {
  return savedResult && 'pairCounts' in savedResult.result ? savedResult.result : undefined;
}

export function MeanRdfView({ session, header, source, leadingFields }: TrajectoryViewProps): ReactElement {
  const { rMaxAngstrom, binWidthAngstrom } = session.parameters;
  const { data: chunks, error, refetch } = useAllChunks(header, !session.savedResult);
  const input = useMemo(
    () => (chunks ? { ...source, chunks, parameters: { rMaxAngstrom, binWidthAngstrom } } : null),
    [source, chunks, rMaxAngstrom, binWidthAngstrom],
  );
  const job = useToolJob('computeMeanRdf', input, getSavedHistogram(session));
  return (
    <RdfView
      session={session}
      form={job.form}
      histogram={job.result}
      status={<TrajectoryStatus job={job} loadError={error} onReload={() => void refetch()} />}
      frameText={`${header.metadata.frameCount} frames`}
      leadingFields={leadingFields}
      toolbarControl={<AveragingControl session={session} />}
    />
  );
}

/** While the next frame is being calculated the last one stays, under its own frame number. */
export function FrameRdfView({ session, header, source, leadingFields }: TrajectoryViewProps): ReactElement {
  const { frameIndex, rMaxAngstrom, binWidthAngstrom } = session.parameters;
  const [isPlaying, setIsPlaying] = useState(false);
  const query = useFrameChunk(header, frameIndex);
  const settings = useMemo(
    () => ({ ...source, parameters: { rMaxAngstrom, binWidthAngstrom } }),
    [source, rMaxAngstrom, binWidthAngstrom],
  );
  const [jobFrame, setJobFrame] = useState<LoadedFrame | null>(null);
  const input = useMemo(
    () => jobFrame && { ...settings, frameIndex: jobFrame.frameIndex, chunks: [jobFrame.chunk] },
    [settings, jobFrame],
  );
  const savedHistogram = getSavedHistogram(session);
  const job = useToolJob('computeFrameRdf', input, savedHistogram);

  const resultFrameIndex = savedHistogram || !jobFrame ? frameIndex : jobFrame.frameIndex;
  const latest = useLatestValue(
    useMemo(
      () => job.result && { frameIndex: resultFrameIndex, histogram: job.result, settings },
      [job.result, resultFrameIndex, settings],
    ),
  );
  // A running job is left to finish, since restarting it on every move of the slider would show nothing.
  if (job.state.status !== 'running' && jobFrame !== query.frame) setJobFrame(query.frame);
  const isStopped =
    job.hasFieldError || job.state.status === 'failed' || job.state.status === 'cancelled' || Boolean(query.error);
  const shown = latest?.settings === settings && !isStopped ? latest : null;
  const isCurrent = shown?.frameIndex === frameIndex;

  return (
    <RdfView
      session={session}
      form={job.form}
      histogram={shown?.histogram ?? null}
      canSave={isCurrent && !isPlaying}
      status={<TrajectoryStatus job={job} loadError={query.error} onReload={query.retry} />}
      frameText={`frame ${(shown?.frameIndex ?? frameIndex) + 1}`}
      leadingFields={leadingFields}
      toolbarControl={<AveragingControl session={session} />}
      footer={
        <FramePlayer
          frameIndex={frameIndex}
          frameCount={header.metadata.frameCount}
          isFrameReady={isCurrent}
          isPlaying={isPlaying}
          onPlayingChange={setIsPlaying}
          onFrameChange={(nextIndex) => session.changeParameters({ frameIndex: nextIndex })}
        />
      }
    />
  );
}
