import { alarmRuntime } from '@/modules/alarm-runtime';
import type { TorchPort } from '@/services/ports';

export function createTorchAdapter(): TorchPort {
  return {
    isAvailable: () => alarmRuntime.hasTorch(),
    setOn: (isOn) => alarmRuntime.setTorchOn(isOn),
  };
}
