import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AlarmList } from '@/components/alarm-list/AlarmList';
import { EmptyAlarmList } from '@/components/alarm-list/EmptyAlarmList';
import { StorageGate } from '@/components/alarm-list/StorageGate';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSnapshot } from '@/hooks/use-snapshot';

export function AlarmListScreen(): ReactElement {
  const hasAlarms = useSnapshot(({ state }) => state.alarms.length > 0);
  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader
        title="Dawnsong"
        trailing={
          <IconButton
            variant="tonal"
            icon="settings"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <StorageGate>{hasAlarms ? <AlarmList /> : <EmptyAlarmList />}</StorageGate>
    </Screen>
  );
}
