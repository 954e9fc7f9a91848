import { useMemo, type ReactElement } from 'react';

import { findTrajectory } from '../../../src/data/analysis/saved-result';
import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import { SegmentedControl } from '../../common/SegmentedControl';
import { AssignedCellField } from './AssignedCellField';
import { FramesView } from './FramesView';
import { MsdView } from './MsdView';
import { FrameRdfView, MeanRdfView } from './TrajectoryRdfViews';

const VIEW_OPTIONS = [
  { value: 'frames', label: 'Frames' },
  { value: 'rdf', label: 'g(r)' },
  { value: 'msd', label: 'MSD' },
] as const;

export function TrajectoryTool({ session }: { session: ToolSession<'traj'> }): ReactElement | null {
  const { view, averagesFrames, assignedCell } = session.parameters;
  const header = findTrajectory(session.document);
  const source = useMemo(() => header && { metadata: header.metadata, assignedCell }, [header, assignedCell]);
  if (!header || !source) return null;

  const leadingFields = (
    <>
      <SegmentedControl
        label="Trajectory view"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(nextView) => session.changeParameters({ view: nextView })}
      />
      {!header.metadata.periodicity && (
        <AssignedCellField cell={assignedCell} onChange={(cell) => session.changeParameters({ assignedCell: cell })} />
      )}
    </>
  );
  const View = { frames: FramesView, rdf: averagesFrames ? MeanRdfView : FrameRdfView, msd: MsdView }[view];
  return <View session={session} header={header} source={source} leadingFields={leadingFields} />;
}
