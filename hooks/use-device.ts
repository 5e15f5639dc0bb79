import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { BatteryStatus } from '@/domain/battery-guard';
import { MINUTE_MS } from '@/domain/durations';
import type { PermissionStatus } from '@/domain/permissions';

import { DEVICE_QUERY_KEY, useServices } from './use-services';

/** Returns undefined until the first read has finished. */
export function usePermissionStatus(): PermissionStatus | undefined {
  const { permissions } = useServices();
  return useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'permissions'],
    queryFn: permissions.getStatus,
  }).data;
}

export function useBatteryStatus(): BatteryStatus | undefined {
  const { battery } = useServices();
  return useQuery({
    queryKey: [...DEVICE_QUERY_KEY, 'battery'],
    queryFn: battery.getStatus,
    refetchInterval: MINUTE_MS,
  }).data;
}

/** Returns a function that reads the device again, for use after a permission prompt. */
export function useDeviceRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY }),
    [queryClient],
  );
}
