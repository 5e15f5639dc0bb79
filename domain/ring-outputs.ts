/** The music, light and flash of a single ring, as functions of the clock. */
import { PRE_ACTION_NAMES, type PreActionName } from './alarm';
import { SECOND_MS } from './durations';
import { computeRampValue } from './ramp';
import { hasRung, type Ring } from './ring-session';

const MIN_BRIGHTNESS = 1;
const BLINK_PERIOD_MS = SECOND_MS;

/** Returns when the pre-action `name` started, or null if it is not running. */
function getRunningSinceMs({ session }: Ring, name: PreActionName): number | null {
  const progress = session.preActions[name];
  const isRunning = progress.status === 'running' && !hasRung(session) && !session.isStoppedEarly;
  return isRunning ? progress.startedAt : null;
}

/** Light and flash accompany the first ring, also if deferred, unless the user stopped them. */
function isOnWithMainSound({ alarm, session }: Ring, name: 'screenLight' | 'flashLight'): boolean {
  return (
    session.state === 'main' &&
    session.snoozeCount === 0 &&
    alarm[name].enabled &&
    !session.isStoppedEarly &&
    session.preActions[name].status !== 'dropped'
  );
}

/** Returns true if the ring currently produces any sound, light or flash. */
export function isRingPerceptible(ring: Ring): boolean {
  return (
    ring.session.state === 'main' ||
    PRE_ACTION_NAMES.some((name) => getRunningSinceMs(ring, name) !== null)
  );
}

/** Returns the music's volume (0-100) at `nowMs`, or null if it is not playing. */
export function computePreAlarmVolume(ring: Ring, nowMs: number): number | null {
  const startAtMs = getRunningSinceMs(ring, 'preAlarm');
  if (startAtMs === null) return null;
  const { startVolume, endVolume } = ring.alarm.preAlarm;
  const endAtMs = ring.session.scheduledMainAt;
  return computeRampValue(
    { startAtMs, endAtMs, startValue: startVolume, endValue: endVolume },
    nowMs,
  );
}

/** Returns the screen light's brightness (1-100) at `nowMs`, or null if it is off. */
export function computeBrightness(ring: Ring, nowMs: number): number | null {
  const { maxBrightness } = ring.alarm.screenLight;
  if (isOnWithMainSound(ring, 'screenLight')) return maxBrightness;

  const startAtMs = getRunningSinceMs(ring, 'screenLight');
  if (startAtMs === null) return null;
  const endAtMs = ring.session.scheduledMainAt;
  const ramp = { startAtMs, endAtMs, startValue: 0, endValue: maxBrightness };
  return Math.max(MIN_BRIGHTNESS, computeRampValue(ramp, nowMs));
}

export function isTorchOn(ring: Ring, nowMs: number): boolean {
  const isFlashing =
    isOnWithMainSound(ring, 'flashLight') || getRunningSinceMs(ring, 'flashLight') !== null;
  const isInOnPhase =
    ring.alarm.flashLight.pattern === 'steady' || nowMs % BLINK_PERIOD_MS < BLINK_PERIOD_MS / 2;
  return isFlashing && isInOnPhase;
}
