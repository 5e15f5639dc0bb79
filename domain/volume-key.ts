import type { AlarmState } from './alarm-state';
import type { TimeContext } from './local-time';
import { dismissRing, snoozeRing } from './ring-transitions';
import { getWakeUpView } from './wake-up-view';

/** Applies the ringing alarm's `volumeKeyAction`. In a test, either action ends the test. */
export function applyVolumeKey(state: AlarmState, time: TimeContext): AlarmState {
  const view = getWakeUpView(state, time.nowMs);
  if (view?.session.state !== 'main') return state;

  const { volumeKeyAction } = view.alarm.dismissConfig;
  if (volumeKeyAction === 'none') return state;
  if (view.isTest) return { ...state, testRun: null };
  const applyAction = volumeKeyAction === 'snooze' ? snoozeRing : dismissRing;
  return applyAction(state, view.session.occurrenceId, time);
}
