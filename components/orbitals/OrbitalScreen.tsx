import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DatasetHeader, ProjectDocument } from '../../src/data/projects/types';
import { useComputeJob } from '../../src/hooks/useComputeJob';
import { useCurrentProject, useProjectActions, useProjectState } from '../../src/hooks/useProject';
import type { OrbitalMetadata } from '../../src/utils/orbitals/dataset';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { DetailHeader, Screen } from '../common/Screen';
import { CalculationPrompt } from './CalculationPrompt';
import { ORBITAL_ICON } from './icons';
import { OrbitalViewer } from './OrbitalViewer';

function hasOrbitalData(header: DatasetHeader): header is DatasetHeader<OrbitalMetadata> {
  return header.kind === 'cube' || header.kind === 'molden';
}

function ProjectOrbitals({ document }: { document: ProjectDocument }): ReactElement {
  const { project, structure, datasets } = document;
  const { saveDataset } = useProjectActions();
  const { state, startJob, cancelJob } = useComputeJob('calculateOrbitals');
  const header = datasets.find(hasOrbitalData);

  function calculateOrbitals(): void {
    void startJob({ structure }).then((dataset) => dataset && saveDataset(dataset));
  }

  if (header && state.status !== 'running' && state.status !== 'failed') {
    return <OrbitalViewer key={header.id} document={document} header={header} onRecalculate={calculateOrbitals} />;
  }
  return (
    <Screen>
      <DetailHeader title="Orbitals" subtitle={project.name} />
      {state.status === 'running' ? (
        <LoadingState label="Calculating orbitals…" onCancel={cancelJob} />
      ) : (
        <CalculationPrompt
          structure={structure}
          error={state.status === 'failed' ? state.error : null}
          onCalculate={calculateOrbitals}
        />
      )}
    </Screen>
  );
}

/** Shows the open project's cube or Molden data, or offers to calculate orbitals. */
export function OrbitalScreen(): ReactElement {
  const document = useCurrentProject();
  const isRestoring = useProjectState((state) => state.isRestoring);
  if (document) return <ProjectOrbitals key={document.project.id} document={document} />;
  return (
    <Screen>
      <DetailHeader title="Orbitals" />
      {isRestoring ? (
        <LoadingState label="Opening the project…" />
      ) : (
        <EmptyState
          icon={ORBITAL_ICON}
          title="No project is open"
          message="Open a molecule, or import a cube or Molden file."
          action={{ label: 'Go to Projects', onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
