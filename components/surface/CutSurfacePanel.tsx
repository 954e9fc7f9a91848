import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../src/data/error-text';
import { isWorkerFailure } from '../../src/data/worker/compute-client';
import { useJobResult } from '../../src/hooks/useComputeJob';
import { useCreateProject } from '../../src/hooks/useCreateProject';
import { useInvalidFields } from '../../src/hooks/useInvalidFields';
import { useLatestResult } from '../../src/hooks/useLatestResult';
import { useWorkspaceActions } from '../../src/hooks/useWorkspace';
import { AXES, mapVector } from '../../src/utils/geometry/vector';
import type { Limits } from '../../src/utils/numbers';
import { isCrystal } from '../../src/utils/structure/structure';
import type { Crystal } from '../../src/utils/structure/types';
import {
  DEFAULT_SLAB_PARAMETERS,
  hasConventionalAxes,
  SLAB_LIMITS,
  type SlabParameters,
} from '../../src/utils/surface/slab-parameters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldRow } from '../common/FieldRow';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { NumberField } from '../common/NumberField';
import { Panel } from '../common/Panel';
import { SegmentedControl } from '../common/SegmentedControl';
import { SelectField } from '../common/SelectField';
import type { WorkspacePanelProps } from '../workspace/types';
import { createSlabName, createTerminationOption, describeSlab } from './slab-text';
import { SlabPreview } from './SlabPreview';

const CELL_OPTIONS = [
  { value: false, label: 'Conventional cell' },
  { value: true, label: 'This cell' },
];

function CutSurfaceForm({ crystal, onClose }: { crystal: Crystal; onClose: () => void }): ReactElement {
  const createProject = useCreateProject();
  const { setPanel } = useWorkspaceActions();
  const [parameters, setParameters] = useState(DEFAULT_SLAB_PARAMETERS);
  const { hasInvalidField, markValid, markInvalid } = useInvalidFields();
  const symmetryJob = useJobResult(
    'findSymmetry',
    useMemo(() => ({ crystal }), [crystal]),
  );
  const symmetry = symmetryJob.state.status === 'done' ? symmetryJob.state.result : null;
  const slabJob = useJobResult(
    'cutSlab',
    useMemo(() => symmetry && { crystal, symmetry, parameters }, [crystal, symmetry, parameters]),
  );
  const slab = useLatestResult(slabJob.state);
  const { state, retryJob } = symmetry ? slabJob : symmetryJob;
  const { indices, layerCount, fixedLayerCount } = parameters;
  const canCreate = slabJob.state.status === 'done' && !hasInvalidField && fixedLayerCount <= layerCount;
  const updateParameters = (changes: Partial<SlabParameters>): void => setParameters({ ...parameters, ...changes });

  function createSlabProject(): void {
    if (!slab) return;
    createProject({ name: createSlabName(crystal, parameters), source: 'surface', structure: slab.crystal });
    setPanel('plane');
  }

  function renderField(
    label: string,
    value: number,
    limits: Limits,
    getChanges: (value: number) => Partial<SlabParameters>,
    error?: string | null,
  ): ReactElement {
    function handleChange(nextValue: number): void {
      markValid(label);
      updateParameters(getChanges(nextValue));
    }
    return (
      <NumberField
        key={label}
        label={label}
        value={value}
        {...limits}
        isInteger={limits !== SLAB_LIMITS.vacuumAngstrom}
        error={error}
        onChange={handleChange}
        onInvalid={() => markInvalid(label)}
      />
    );
  }

  const footer = (
    <>
      {state.status === 'failed' ? (
        <Notice
          tone="error"
          message={getErrorText(state.error)}
          action={isWorkerFailure(state.error) ? { label: 'Retry', onPress: retryJob } : undefined}
        />
      ) : (
        <AppText variant="secondary">{slab ? describeSlab(slab) : ' '}</AppText>
      )}
      <Button label="Create slab" isDisabled={!canCreate} onPress={createSlabProject} />
    </>
  );
  return (
    <Panel title="Cut surface" onClose={onClose} footer={footer}>
      {/* It stays after a refusal, so that the fields do not move while the indices pass through (000). */}
      {(slab || state.status !== 'failed') && (
        <Card style={[styles.preview, state.status === 'failed' && styles.outdated]}>
          {slab ? <SlabPreview slab={slab} /> : <LoadingState label="Cutting the crystal…" />}
        </Card>
      )}
      {symmetry && !hasConventionalAxes(symmetry) && (
        <SegmentedControl
          label="Indices refer to"
          options={CELL_OPTIONS}
          value={parameters.usesGivenCell}
          onChange={(usesGivenCell) => updateParameters({ usesGivenCell, terminationId: null })}
        />
      )}
      <FieldRow>
        {AXES.map((axis) =>
          renderField('hkl'[axis], indices[axis], SLAB_LIMITS.index, (value) => ({
            indices: mapVector(indices, (index, other) => (other === axis ? value : index)),
            terminationId: null,
          })),
        )}
      </FieldRow>
      {slab && (
        <SelectField
          label="Termination"
          options={slab.terminations.map(createTerminationOption)}
          value={slab.terminationId}
          onChange={(terminationId) => updateParameters({ terminationId })}
        />
      )}
      <FieldRow weights={[3, 4, 4]}>
        {renderField('Layers', layerCount, SLAB_LIMITS.layerCount, (value) => ({ layerCount: value }))}
        {renderField(
          'Fixed layers',
          fixedLayerCount,
          SLAB_LIMITS.fixedLayerCount,
          (value) => ({ fixedLayerCount: value }),
          fixedLayerCount > layerCount ? `Enter 0 to ${layerCount}` : null,
        )}
        {renderField('Vacuum (Å)', parameters.vacuumAngstrom, SLAB_LIMITS.vacuumAngstrom, (value) => ({
          vacuumAngstrom: value,
        }))}
      </FieldRow>
      <FieldRow>
        {renderField('Repeats along a', parameters.repeatA, SLAB_LIMITS.repeat, (value) => ({ repeatA: value }))}
        {renderField('Repeats along b', parameters.repeatB, SLAB_LIMITS.repeat, (value) => ({ repeatB: value }))}
      </FieldRow>
    </Panel>
  );
}

export function CutSurfacePanel({ document: { structure }, onClose }: WorkspacePanelProps): ReactElement | null {
  return isCrystal(structure) ? <CutSurfaceForm crystal={structure} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({ preview: { height: 144, justifyContent: 'center' }, outdated: { opacity: 0.3 } });
