import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { ICONS } from './icons';
import { Screen } from './Screen';

/** Each route exports this as `ErrorBoundary`, so that a fault in one screen leaves the others usable. */
export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen isTab>
      <EmptyState
        icon={ICONS.warning}
        title="This screen stopped working"
        message="Your projects are safe. Try again, or open another project."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
