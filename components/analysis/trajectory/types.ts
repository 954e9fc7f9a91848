import type { ReactElement } from 'react';

import type { TrajectoryHeader } from '../../../src/data/analysis/saved-result';
import type { ToolSession } from '../../../src/hooks/useAnalysisSessions';
import type { TrajectorySource } from '../../../src/utils/analysis/trajectory-frames';

export interface TrajectoryViewProps {
  readonly session: ToolSession<'traj'>;
  readonly header: TrajectoryHeader;
  /** Memoized. */
  readonly source: TrajectorySource;
  /** The fields that all views share. */
  readonly leadingFields: ReactElement;
}
