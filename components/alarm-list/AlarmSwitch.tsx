import { useState, type ReactElement } from 'react';

import {
  useEnabledMutation,
  type EnabledChange,
} from '@/components/alarm-list/use-enabled-mutation';
import { Switch } from '@/components/ui/Switch';
import { findAlarm } from '@/domain/alarm-state';
import { useSnapshot } from '@/hooks/use-snapshot';

interface AlarmSwitchProps {
  alarmId: string;
  label: string;
  /** Returns true while a press must be ignored. */
  isSwiping: () => boolean;
}

/** Moves during the press itself, and returns to the stored value once the write has settled. */
export function AlarmSwitch({ alarmId, label, isSwiping }: AlarmSwitchProps): ReactElement {
  // A prop would still hold the old value in the render that clears `pendingChange`.
  const storedValue = useSnapshot(({ state }) => findAlarm(state, alarmId)?.enabled ?? false);
  const [pendingChange, setPendingChange] = useState<EnabledChange | null>(null);
  const { mutate } = useEnabledMutation();
  // The list recycles its cells, so `pendingChange` can belong to another alarm.
  const value = pendingChange?.alarmId === alarmId ? pendingChange.enabled : storedValue;

  function handleChange(enabled: boolean): void {
    if (isSwiping()) return;
    setPendingChange({ alarmId, enabled });
    mutate({ alarmId, enabled }, { onSettled: () => setPendingChange(null) });
  }

  return <Switch label={label} value={value} onChange={handleChange} />;
}
