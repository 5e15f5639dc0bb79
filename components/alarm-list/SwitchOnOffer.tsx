import type { ReactElement } from 'react';

import { useEnabledMutation } from '@/components/alarm-list/use-enabled-mutation';
import { Notice } from '@/components/ui/Notice';
import type { StoredState } from '@/domain/alarm-state';
import { formatTimeOfDay } from '@/domain/format';

/** Offers to switch on the alarms that were saved as disabled for lack of a permission. */
export function SwitchOnOffer({ state }: { state: StoredState }): ReactElement | null {
  const { mutate, isPending } = useEnabledMutation();
  const alarms = state.alarms.filter((alarm) => alarm.isAwaitingPermission);
  const [firstAlarm] = alarms;
  if (!firstAlarm || isPending) return null;

  function setAllEnabled(enabled: boolean): void {
    for (const alarm of alarms) mutate({ alarmId: alarm.id, enabled });
  }

  return (
    <Notice
      icon="bell"
      title="Alarms can ring now"
      message={
        alarms.length === 1
          ? `Your ${formatTimeOfDay(firstAlarm, state.settings.use24h)} alarm is still off.`
          : `${alarms.length} alarms are still off.`
      }
      secondaryAction={{ label: 'Keep off', onPress: () => setAllEnabled(false) }}
      action={{ label: 'Switch on', onPress: () => setAllEnabled(true) }}
    />
  );
}
