import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentProject, useProjectState } from '../../src/hooks/useProject';
import { DeferredMount } from '../common/DeferredMount';
import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { Screen, ScreenHeader } from '../common/Screen';
import { ProjectWorkspace } from './ProjectWorkspace';

export function WorkspaceScreen(): ReactElement {
  const document = useCurrentProject();
  const isRestoring = useProjectState((state) => state.isRestoring);
  if (document) {
    return (
      <Screen isTab>
        <DeferredMount key={document.project.id} fallback={<LoadingState label="Opening the project…" />}>
          <ProjectWorkspace document={document} />
        </DeferredMount>
      </Screen>
    );
  }
  return (
    <Screen isTab>
      <ScreenHeader title="Workspace" />
      {isRestoring ? (
        <LoadingState label="Opening the last project…" />
      ) : (
        <EmptyState
          icon={ICONS.crystal}
          title="No project is open"
          message="Open or create a project to see it in 3D and edit its atoms."
          action={{ label: 'Go to Projects', onPress: () => router.navigate('/') }}
        />
      )}
    </Screen>
  );
}
