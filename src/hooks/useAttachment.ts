import { useMemo } from 'react';

import { buildProjectContext } from '../data/chat/project-context';
import type { ProjectContext } from '../data/services/backend-contract';
import { useCurrentProject } from './useProject';
import { useStoredFlag } from './useStoredFlag';

export interface Attachment {
  readonly projectId: string;
  readonly projectName: string;
  readonly context: ProjectContext;
  readonly isOn: boolean;
  readonly setIsOn: (isOn: boolean) => void;
}

/** Null if there is nothing to attach, and until the remembered switch has loaded. */
export function useAttachment(): Attachment | null {
  const document = useCurrentProject();
  const [isOn, setIsOn] = useStoredFlag('assistant-attaches-project', true);
  const structure = document?.structure;
  const context = useMemo(() => structure && buildProjectContext(structure), [structure]);
  if (!document || !context || isOn === undefined) return null;
  return { projectId: document.project.id, projectName: document.project.name, context, isOn, setIsOn };
}
