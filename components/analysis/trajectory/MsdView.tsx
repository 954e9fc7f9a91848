import { useMemo, type ReactElement } from 'react';

import { createEmptyPlot, usePlot } from '../../../src/hooks/usePlot';
import { useResultSelection } from '../../../src/hooks/useResultSelection';
import { useToolJob } from '../../../src/hooks/useToolJob';
import { useAllChunks } from '../../../src/hooks/useTrajectoryChunks';
import { analyzeMsd, buildMsdPlot } from '../../../src/utils/analysis/figures/msd-plot';
import { findNearestIndex } from '../../../src/utils/figure/range';
import { FieldRow } from '../../common/FieldRow';
import { SelectField } from '../../common/SelectField';
import { Plot } from '../../plot/Plot';
import { FigureCard } from '../FigureCard';
import { ToolLayout } from '../ToolLayout';
import { FitWindowSliders, TimeStepField } from './MsdFields';
import { buildMsdReport, describeDiffusion, describeMsdPoint, tabulateFits } from './msd-text';
import { TrajectoryStatus } from './TrajectoryStatus';
import type { TrajectoryViewProps } from './types';

const MAX_ORIGIN_COUNT = 100;
const MAX_POINT_COUNT = 10_000;
const ORIGIN_OPTIONS = [
  { value: true, label: 'Averaged', description: 'Over many starting frames, which gives a smoother curve' },
  { value: false, label: 'First frame', description: 'Displacement from the first frame only' },
];

export function MsdView({ session, header, source, leadingFields }: TrajectoryViewProps): ReactElement {
  const { display, savedResult, changeDisplay } = session;
  const { averagesOrigins } = session.parameters;
  const { data: chunks, error, refetch } = useAllChunks(header, !savedResult);
  const input = useMemo(() => {
    const parameters = {
      maxOriginCount: averagesOrigins ? MAX_ORIGIN_COUNT : 1,
      maxPointCount: MAX_POINT_COUNT,
      isAlongPeriodicAxes: true,
    };
    return chunks ? { ...source, chunks, parameters } : null;
  }, [source, chunks, averagesOrigins]);
  const job = useToolJob(
    'computeMsd',
    input,
    savedResult && 'total' in savedResult.result ? savedResult.result : undefined,
  );
  const curves = job.result;

  const analysis = useMemo(() => curves && analyzeMsd(curves, display), [curves, display]);
  const spec = useMemo(() => (analysis ? buildMsdPlot(analysis) : createEmptyPlot([0, 1])), [analysis]);
  const [selectedIndex, setSelectedIndex] = useResultSelection<number>(analysis);
  const plot = usePlot(spec, selectedIndex === null ? undefined : analysis?.lags[selectedIndex]);

  const fields = (
    <>
      {leadingFields}
      <FieldRow>
        <TimeStepField
          value={display.timeStepFemtoseconds}
          onChange={(timeStepFemtoseconds) => changeDisplay({ timeStepFemtoseconds })}
        />
        <SelectField
          label="Time origin"
          options={ORIGIN_OPTIONS}
          value={averagesOrigins}
          onChange={(value) => session.changeParameters({ averagesOrigins: value })}
        />
      </FieldRow>
    </>
  );
  const figure = analysis ? (
    <FigureCard
      readout={selectedIndex === null ? describeDiffusion(analysis) : describeMsdPoint(analysis, selectedIndex)}
      hint="Enter the time step to get the diffusion coefficient"
      footer={<FitWindowSliders analysis={analysis} display={display} onChange={changeDisplay} />}
    >
      <Plot
        label="Mean squared displacement"
        plot={plot}
        onTouch={(lag) => setSelectedIndex(findNearestIndex(analysis.lags, lag))}
      />
    </FigureCard>
  ) : (
    <FigureCard>
      <TrajectoryStatus job={job} loadError={error} onReload={() => void refetch()} />
    </FigureCard>
  );
  return (
    <ToolLayout
      session={session}
      fields={fields}
      figure={figure}
      figureHeight={346}
      table={tabulateFits(analysis)}
      report={curves && analysis && buildMsdReport(curves, analysis, session, plot.buildFigure)}
    />
  );
}
