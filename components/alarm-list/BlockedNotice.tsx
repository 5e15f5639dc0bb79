import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { PermissionStatus } from '@/domain/permissions';
import { useServices } from '@/hooks/use-services';

function describeRefusal({ granted }: PermissionStatus): string {
  if (granted.exactAlarms) return 'Notifications are turned off';
  if (granted.notifications) return 'Exact alarms are turned off';
  return 'Notifications and exact alarms are turned off';
}

interface BlockedNoticeProps {
  /** The status that lacks a required permission, or undefined if scheduling itself failed. */
  refusedStatus: PermissionStatus | undefined;
}

export function BlockedNotice({ refusedStatus }: BlockedNoticeProps): ReactElement {
  const { reconcile } = useServices();
  return (
    <Notice
      severity="severe"
      icon="bell-off"
      title="Alarms can’t ring"
      message={refusedStatus ? describeRefusal(refusedStatus) : 'The phone refused to set them'}
      action={
        refusedStatus
          ? { label: 'Settings', onPress: () => router.navigate('/settings') }
          : { label: 'Retry', onPress: () => void reconcile() }
      }
    />
  );
}
