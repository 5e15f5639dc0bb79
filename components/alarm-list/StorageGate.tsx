import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/use-services';
import { useSnapshot } from '@/hooks/use-snapshot';

/** Replaces `children` while storage is unreadable. The splash screen covers the first load. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const { reconcile } = useServices();
  const status = useSnapshot((snapshot) => snapshot.status);

  if (status === 'unavailable') {
    return (
      <EmptyState
        title="Your alarms couldn’t be loaded"
        message="Nothing was changed or deleted. If this keeps happening, restart the phone."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => void reconcile() }}
      />
    );
  }
  return <>{children}</>;
}
