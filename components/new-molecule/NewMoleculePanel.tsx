import { router, type Href } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import type { ProjectDraft } from '../../src/data/projects/types';
import { useCreateProject } from '../../src/hooks/useCreateProject';
import { readMolecule } from '../../src/utils/formats/mol/read-mol';
import type { LibraryMolecule } from '../../src/utils/molecule/library';
import { ConfirmDialog } from '../common/Dialog';
import { Panel } from '../common/Panel';
import { GeneratorView } from './GeneratorView';
import { LibraryView } from './LibraryView';
import { SourceBar, type MoleculeSource } from './SourceBar';

/** Where the user goes when the panel closes; null stays on the Projects tab. */
interface Exit {
  readonly destination: Href | null;
}

export function NewMoleculePanel({ onClose }: { onClose: () => void }): ReactElement {
  const createProject = useCreateProject();
  const [source, setSource] = useState<'library' | 'generator'>('library');
  const [generatorText, setGeneratorText] = useState('');
  const [pendingExit, setPendingExit] = useState<Exit | null>(null);

  const handleCreate = useCallback(
    (draft: ProjectDraft) => {
      onClose();
      createProject(draft);
    },
    [createProject, onClose],
  );
  const handleLibrarySelect = useCallback(
    ({ name, molfile }: LibraryMolecule) => handleCreate({ name, source: 'library', structure: readMolecule(molfile) }),
    [handleCreate],
  );

  function exitPanel({ destination }: Exit): void {
    onClose();
    if (destination) router.navigate(destination);
  }

  function requestExit(destination: Href | null): void {
    if (generatorText.trim() === '') exitPanel({ destination });
    else setPendingExit({ destination });
  }

  function selectSource(nextSource: MoleculeSource): void {
    if (nextSource === 'draw') requestExit('/draw');
    else if (nextSource === 'online') requestExit('/search');
    else setSource(nextSource);
  }

  function openGenerator(text: string): void {
    setGeneratorText(text);
    setSource('generator');
  }

  return (
    <>
      <Panel title="New molecule" onClose={() => requestExit(null)} isScrollable={false} isFullHeight>
        <SourceBar selectedSource={source} onSelect={selectSource} />
        {source === 'library' ? (
          <LibraryView
            onSelect={handleLibrarySelect}
            onGenerate={openGenerator}
            onSearchOnline={(query) => requestExit({ pathname: '/search', params: { query } })}
          />
        ) : (
          <GeneratorView text={generatorText} onTextChange={setGeneratorText} onCreate={handleCreate} />
        )}
      </Panel>
      {pendingExit && (
        <ConfirmDialog
          title="Discard this text?"
          message="What you typed in the generator will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => exitPanel(pendingExit)}
          onClose={() => setPendingExit(null)}
        />
      )}
    </>
  );
}
