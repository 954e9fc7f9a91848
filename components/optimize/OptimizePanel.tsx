import { useState, type ReactElement } from 'react';

import { useOptimization } from '../../src/hooks/useOptimization';
import { Button } from '../common/Button';
import { FieldRow } from '../common/FieldRow';
import { Panel, type CoveredArea } from '../common/Panel';
import { SwitchRow } from '../common/SwitchRow';
import { EnergyCard } from './EnergyCard';
import { RunStatus } from './RunStatus';
import { describeFramework } from './status-text';

interface OptimizePanelProps {
  readonly onClose: () => void;
  readonly onCoverChange: (area: CoveredArea) => void;
}

/** Opening the panel starts a run, and closing it cancels one that is under way. */
export function OptimizePanel({ onClose, onCoverChange }: OptimizePanelProps): ReactElement {
  const { startRun, cancelRun, ...state } = useOptimization();
  const [releasesFramework, setReleasesFramework] = useState(false);
  const { status, snapshot, scope } = state;
  const isRunning = status === 'running';
  const hasReadout = isRunning || (snapshot !== null && snapshot.scope.freeAtomCount > 0);

  const footer = (
    <FieldRow weights={[3, 2]}>
      <Button
        label="Optimise again"
        variant="tonal"
        isDisabled={isRunning}
        onPress={() => startRun(releasesFramework)}
      />
      {isRunning ? (
        <Button label="Cancel" variant="neutral" onPress={cancelRun} />
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </FieldRow>
  );
  return (
    <Panel title="Optimise" isModal={false} onClose={onClose} onCoverChange={onCoverChange} footer={footer}>
      <RunStatus state={state} />
      {scope?.frameworkKind && (
        <SwitchRow
          label="Release the framework"
          description={describeFramework(scope, releasesFramework)}
          isOn={releasesFramework}
          onChange={setReleasesFramework}
          isDisabled={isRunning}
        />
      )}
      {hasReadout && <EnergyCard snapshot={snapshot} />}
    </Panel>
  );
}
