import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from './context/services';
import type { Services } from './src/data/services/services';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
