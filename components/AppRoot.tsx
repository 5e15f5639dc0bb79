import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/hooks/use-services';
import type { Services } from '@/services/create-services';

/** The root component of both entry points, which differ only in the ports behind `services`. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('../app')} />
    </ServicesProvider>
  );
}
