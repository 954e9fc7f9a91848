import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePickFile } from '../../src/hooks/usePickFile';
import { useProjectActions, useProjectList, useProjectState } from '../../src/hooks/useProject';
import { IconButton } from '../common/Button';
import { ErrorState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { LoadingState } from '../common/LoadingState';
import { Panel } from '../common/Panel';
import { Screen, ScreenHeader } from '../common/Screen';
import { NewMoleculePanel } from '../new-molecule/NewMoleculePanel';
import { NewCrystalPanel } from './NewCrystalPanel';
import { ProjectList } from './ProjectList';
import { StartOptions, type StartOptionId } from './StartOptions';
import { WelcomeView } from './WelcomeView';

export function ProjectsScreen(): ReactElement {
  const summaries = useProjectList();
  const listError = useProjectState((state) => state.listError);
  const { refreshProjects } = useProjectActions();
  const pickFile = usePickFile();
  const [panel, setPanel] = useState<'start' | 'crystal' | 'molecule' | null>(null);
  const closePanel = (): void => setPanel(null);

  function startProject(id: StartOptionId): void {
    setPanel(id === 'crystal' || id === 'molecule' ? id : null);
    if (id === 'import') void pickFile();
    if (id === 'search') router.navigate('/search');
  }

  function renderContent(): ReactElement {
    if (listError)
      return <ErrorState title="Could not load your projects" error={listError} onRetry={refreshProjects} />;
    if (!summaries) return <LoadingState label="Loading projects…" />;
    return summaries.length === 0 ? <WelcomeView onStart={startProject} /> : <ProjectList summaries={summaries} />;
  }

  return (
    <Screen isTab>
      <ScreenHeader title="Projects">
        <IconButton
          label="About Cellwright"
          icon={ICONS.info}
          color="secondaryText"
          onPress={() => router.navigate('/about')}
        />
        {Boolean(summaries?.length) && (
          <IconButton label="New project" icon={ICONS.plus} variant="primary" onPress={() => setPanel('start')} />
        )}
      </ScreenHeader>
      {renderContent()}
      {panel === 'start' && (
        <Panel title="New project" onClose={closePanel}>
          <StartOptions onSelect={startProject} />
        </Panel>
      )}
      {panel === 'crystal' && <NewCrystalPanel onClose={closePanel} />}
      {panel === 'molecule' && <NewMoleculePanel onClose={closePanel} />}
    </Screen>
  );
}
