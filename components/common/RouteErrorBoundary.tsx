import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../context/services';
import { EmptyState } from './EmptyState';
import { ICONS } from './icons';
import { Screen } from './Screen';

/** Each route exports this as `ErrorBoundary`, so that a fault in one screen leaves the others usable. */
export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { projectStore, workspaceStore } = useServices();
  useEffect(
    () =>
      projectStore.subscribe(({ document }, previous) => {
        if (document?.project.id !== previous.document?.project.id) void retry();
      }),
    [projectStore, retry],
  );

  /** The Workspace would otherwise reopen the panel that failed. */
  function showScreenAgain(): void {
    workspaceStore.actions.setPanel(null);
    void retry();
  }

  return (
    <Screen isTab>
      <EmptyState
        icon={ICONS.warning}
        title="This screen stopped working"
        message="Your projects are safe. Try again, or open another project."
        action={{ label: 'Try again', onPress: showScreenAgain }}
      />
    </Screen>
  );
}
