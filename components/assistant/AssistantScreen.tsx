import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { ICONS } from '../common/icons';
import { Screen, ScreenHeader } from '../common/Screen';

export function AssistantScreen(): ReactElement {
  return (
    <Screen isTab>
      <ScreenHeader title="Assistant" />
      <EmptyState
        icon={ICONS.assistant}
        title="No project is open"
        message="Open or create a project first."
        action={{ label: 'Go to Projects', onPress: () => router.navigate('/') }}
      />
    </Screen>
  );
}
