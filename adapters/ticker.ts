import { alarmRuntime } from '@/modules/alarm-runtime';
import type { TickerPort } from '@/services/ports';

export function createTickerAdapter(): TickerPort {
  return {
    start: () => alarmRuntime.startSessionService(),
    stop: () => void alarmRuntime.stopSessionService(),
    acknowledgeTick: () => alarmRuntime.acknowledgeTick(),
    addTickListener(listener) {
      alarmRuntime.addListener('onTick', () => listener());
    },
  };
}
