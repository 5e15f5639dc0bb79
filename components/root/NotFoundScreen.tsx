import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        title="Nothing here"
        message="That link doesn’t lead anywhere in Dawnsong."
        action={{ label: 'Show my alarms', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
