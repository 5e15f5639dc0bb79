import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Settings } from '@/domain/settings';
import type { WakeUpView } from '@/domain/wake-up-view';
import type { AlarmSnapshot } from '@/services/snapshot-store';

import { SNAPSHOT_QUERY_KEY, useServices } from './use-services';

/** Returns part of the snapshot. Unchanged objects keep their identity, for memoized rows. */
export function useSnapshot<Selection>(select: (snapshot: AlarmSnapshot) => Selection): Selection {
  const { getSnapshot } = useServices();
  return useQuery({
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: getSnapshot,
    initialData: getSnapshot,
    staleTime: Infinity,
    select,
  }).data as Selection;
}

export function useSettings(): Settings {
  return useSnapshot((snapshot) => snapshot.state.settings);
}

/** Bypasses the query cache, whose updates need timers that a background process does not run. */
export function useWakeUpView(): WakeUpView | null {
  const { subscribe, getSnapshot } = useServices();
  return useSyncExternalStore(subscribe, () => getSnapshot().wakeUpView);
}
