import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { useScene } from '../../../src/hooks/useScene';
import { useFrameChunk } from '../../../src/hooks/useTrajectoryChunks';
import { useValueAfterProgress } from '../../../src/hooks/useValueAfterProgress';
import { buildFrameStructure, readFrame } from '../../../src/utils/analysis/trajectory-frames';
import { computeCellParameters, computeCellVolume } from '../../../src/utils/geometry/cell';
import type { DisplaySettings } from '../../../src/utils/scene/display-settings';
import { isSlowToUpdate } from '../../../src/utils/scene/slow-drawing';
import {
  computeComposition,
  computeDensity,
  convertToSubscripts,
  formatFormula,
} from '../../../src/utils/structure/composition';
import { isCrystal } from '../../../src/utils/structure/structure';
import type { Structure } from '../../../src/utils/structure/types';
import { LoadingState } from '../../common/LoadingState';
import { Viewport } from '../../viewport/Viewport';
import { FigureCard } from '../FigureCard';
import { FailureMessage } from '../JobStatus';
import { FullFigureLayout } from '../ToolLayout';
import { FramePlayer } from './FramePlayer';
import type { TrajectoryViewProps } from './types';

interface FrameViewportProps {
  readonly structure: Structure;
  readonly display: DisplaySettings;
  readonly fitKey: string;
  readonly isBusy: boolean;
}

const FACT_COLUMNS = [{ title: 'This frame' }, { title: 'Value', weight: 1.4 }];

function FrameViewport({ structure, display, fitKey, isBusy }: FrameViewportProps): ReactElement {
  // The frame has waited for progress already.
  const { scene } = useScene(structure, display, true);
  return <Viewport scene={scene} isBusy={isBusy} fitKey={fitKey} />;
}

function listFacts(structure: Structure): string[][] {
  const facts = [
    ['Formula', convertToSubscripts(formatFormula(computeComposition(structure.sites)))],
    ['Atoms', String(structure.sites.length)],
  ];
  if (!isCrystal(structure)) return facts;
  const { a, b, c, alpha, beta, gamma } = computeCellParameters(structure.lattice.vectors);
  return [
    ...facts,
    ['a, b, c (Å)', [a, b, c].map((length) => length.toFixed(2)).join(', ')],
    ['α, β, γ (°)', [alpha, beta, gamma].map((angle) => angle.toFixed(1)).join(', ')],
    ['Volume (Å³)', computeCellVolume(structure.lattice.vectors).toFixed(1)],
    ['Density (g/cm³)', computeDensity(structure).toFixed(3)],
  ];
}

export function FramesView({ session, header, source, leadingFields }: TrajectoryViewProps): ReactElement {
  const { frameIndex } = session.parameters;
  const [isPlaying, setIsPlaying] = useState(false);
  const query = useFrameChunk(header, frameIndex);
  // The slider follows the finger at once, and the view skips the frames that it has no time to build.
  const latestFrame = useDeferredValue(query.frame);
  // In playback, the moving atoms and the frame counter show the progress.
  const atomCount = header.metadata.elements.length;
  const isSlowToShow = (): boolean => !isPlaying && isSlowToUpdate(atomCount, atomCount);
  const { value: shownFrame, isPending } = useValueAfterProgress(latestFrame, null, isSlowToShow);
  const structure = useMemo(
    () =>
      shownFrame && buildFrameStructure(source.metadata, readFrame(source, shownFrame.chunk, shownFrame.frameIndex)),
    [source, shownFrame],
  );
  const facts = useMemo(() => (structure ? listFacts(structure) : []), [structure]);
  // Images would flash in and out as atoms pass the faces of the cell.
  const display = useMemo(
    () => ({ ...session.document.project.display, showImages: false }),
    [session.document.project.display],
  );

  function renderFrame(): ReactElement {
    if (query.error)
      return <FailureMessage title="Could not load this frame" error={query.error} onRetry={query.retry} />;
    return structure ? (
      <FrameViewport
        structure={structure}
        display={display}
        fitKey={JSON.stringify(source.assignedCell)}
        isBusy={isPending}
      />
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
    <FullFigureLayout
      fields={leadingFields}
      table={{ columns: FACT_COLUMNS, rowCount: facts.length, getCells: (index) => facts[index] }}
    >
      <FigureCard footer={player}>{renderFrame()}</FigureCard>
    </FullFigureLayout>
  );
}
