import { useState, type ReactElement } from 'react';

import { useEnabledMutation } from '@/components/alarm-list/use-enabled-mutation';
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
  // A prop would still hold the old value in the render that clears `requestedValue`.
  const storedValue = useSnapshot(({ state }) => findAlarm(state, alarmId)?.enabled ?? false);
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  const { mutate } = useEnabledMutation();

  function handleChange(enabled: boolean): void {
    if (isSwiping()) return;
    setRequestedValue(enabled);
    mutate({ alarmId, enabled }, { onSettled: () => setRequestedValue(null) });
  }

  return <Switch label={label} value={requestedValue ?? storedValue} onChange={handleChange} />;
}
