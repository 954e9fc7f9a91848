import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useCurrentProject, useProjectList, useProjectState } from '../../src/hooks/useProject';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { Screen, ScreenHeader } from '../common/Screen';
import { ProjectAnalysis } from './ProjectAnalysis';
import { ProjectPickerDialog } from './ProjectPicker';

function NoProjectState(): ReactElement {
  const isRestoring = useProjectState((state) => state.isRestoring);
  const hasProjects = (useProjectList()?.length ?? 0) > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (isRestoring) return <LoadingState label="Opening the last project…" />;
  return (
    <>
      <EmptyState
        icon={ICONS.analysis}
        title="No project is open"
        message={`${hasProjects ? 'Choose a project' : 'Create or import a structure'} to calculate its diffraction, RDF or Brillouin zone.`}
        action={
          hasProjects
            ? { label: 'Choose a project', onPress: () => setIsPickerOpen(true) }
            : { label: 'Go to Projects', onPress: () => router.navigate('/') }
        }
      />
      {isPickerOpen && <ProjectPickerDialog onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

export function AnalysisScreen(): ReactElement {
  const currentDocument = useCurrentProject();
  // The tab stays mounted behind the Workspace, whose edits must not start calculations.
  const [document, setDocument] = useState(currentDocument);
  if (useIsFocused() && document !== currentDocument) setDocument(currentDocument);
  return (
    <Screen isTab>
      {document ? (
        <ProjectAnalysis document={document} />
      ) : (
        <>
          <ScreenHeader title="Analysis" />
          <NoProjectState />
        </>
      )}
    </Screen>
  );
}
