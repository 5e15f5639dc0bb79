import { alarmRuntime } from '@/modules/alarm-runtime';
import type { VolumeKeysPort } from '@/services/ports';

export function createVolumeKeysAdapter(): VolumeKeysPort {
  return {
    setCaptured: (isCaptured) => alarmRuntime.setVolumeKeysCaptured(isCaptured),
    addPressListener(listener) {
      alarmRuntime.addListener('onVolumeKeyPress', () => listener());
    },
  };
}
