import { alarmRuntime } from '@/modules/alarm-runtime';
import type { VibrationPort } from '@/services/ports';

export function createVibrationAdapter(): VibrationPort {
  return { setVibrating: (isVibrating) => alarmRuntime.setVibrating(isVibrating) };
}
