import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { useScene } from '../../../src/hooks/useScene';
import { useFrameChunk } from '../../../src/hooks/useTrajectoryChunks';
import { buildFrameStructure, readFrame, type TrajectorySource } from '../../../src/utils/analysis/trajectory-frames';
import type { DisplaySettings } from '../../../src/utils/scene/display-settings';
import { LoadingState } from '../../common/LoadingState';
import { Viewport } from '../../viewport/Viewport';
import { FigureCard } from '../FigureCard';
import { FailureMessage } from '../JobStatus';
import { FullFigureLayout } from '../ToolLayout';
import { FramePlayer } from './FramePlayer';
import type { TrajectoryViewProps } from './types';

interface FrameViewportProps {
  readonly source: TrajectorySource;
  readonly chunk: string;
  readonly frameIndex: number;
  readonly display: DisplaySettings;
}

function FrameViewport({ source, chunk, frameIndex, display }: FrameViewportProps): ReactElement {
  const structure = useMemo(
    () => buildFrameStructure(source.metadata, readFrame(source, chunk, frameIndex)),
    [source, chunk, frameIndex],
  );
  return <Viewport scene={useScene(structure, display)} fitKey={JSON.stringify(source.assignedCell)} />;
}

export function FramesView({ session, header, source, leadingFields }: TrajectoryViewProps): ReactElement {
  const { frameIndex } = session.parameters;
  const [isPlaying, setIsPlaying] = useState(false);
  const query = useFrameChunk(header, frameIndex);
  // The slider follows the finger at once, and the view skips the frames that it has no time to build.
  const shownFrame = useDeferredValue(query.frame);
  // Images would flash in and out as atoms pass the faces of the cell.
  const display = useMemo(
    () => ({ ...session.document.project.display, showImages: false }),
    [session.document.project.display],
  );

  function renderFrame(): ReactElement {
    if (query.error)
      return <FailureMessage title="Could not load this frame" error={query.error} onRetry={query.retry} />;
    return shownFrame ? (
      <FrameViewport source={source} display={display} {...shownFrame} />
    ) : (
      <LoadingState label="Loading the frame…" />
    );
  }

  const player = (
    <FramePlayer
      frameIndex={frameIndex}
      frameCount={header.metadata.frameCount}
      isFrameReady={shownFrame?.frameIndex === frameIndex}
      isPlaying={isPlaying}
      onPlayingChange={setIsPlaying}
      onFrameChange={(nextIndex) => session.changeParameters({ frameIndex: nextIndex })}
    />
  );
  return (
    <FullFigureLayout fields={leadingFields}>
      <FigureCard footer={player}>{renderFrame()}</FigureCard>
    </FullFigureLayout>
  );
}
