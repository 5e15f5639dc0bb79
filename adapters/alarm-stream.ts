import { alarmRuntime } from '@/modules/alarm-runtime';
import type { AlarmStreamPort } from '@/services/ports';

export function createAlarmStreamAdapter(): AlarmStreamPort {
  return { setAcquired: (isAcquired) => alarmRuntime.setAlarmStreamAcquired(isAcquired) };
}
