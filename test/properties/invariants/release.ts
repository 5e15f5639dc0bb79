/** Whatever a ring holds is released when no alarm needs it. */
import assert from 'node:assert/strict';

import { findActiveAlarm, isPerceptible, listOpenAlarms } from '../model/queries';
import { PRELOAD_LEAD_MS } from '../model/state';
import type { Invariant, Simulation } from '../simulation/state';
import { MINUTE_MS, SECOND_MS } from '../wall-clock';

/** The service ends by itself if the app, unable to read storage, never takes it over. */
const WAKE_LOCK_TIMEOUT_MS = MINUTE_MS + SECOND_MS;

export function createReleaseInvariant({ model, phone }: Simulation): Invariant {
  const { clock, ticker, screen, notifications } = phone.fakes;

  return ({ isAppRunning, isTestRunning, expectedSound }) => {
    if (!isAppRunning) {
      const idleMs = ticker.isRunning ? clock.monotonicMs - ticker.acknowledgedAtMs : 0;
      assert(idleMs <= WAKE_LOCK_TIMEOUT_MS, `An idle wake lock is held: idleMs=${idleMs}`);
    }
    if (!isAppRunning || isTestRunning) return;

    const activeAlarm = findActiveAlarm(model);
    const phase = activeAlarm?.occurrence.phase;
    const isInUse = isPerceptible(activeAlarm);
    const isRingImminent = listOpenAlarms(model).some(
      ({ occurrence }) => occurrence.mainAtMs - clock.nowMs <= PRELOAD_LEAD_MS,
    );
    const held = phone.getHeldResources();
    assert(held.hasWakeLock || !isInUse, 'An alarm runs without the wake lock');
    assert(
      held.areVolumeKeysCaptured === (phase === 'ringing'),
      `Unexpected areVolumeKeysCaptured=${held.areVolumeKeysCaptured} in phase=${phase}`,
    );
    assert(expectedSound || !held.isSystemVolumeRaised, 'The system volume is still raised');
    if (isInUse) return;

    assert(isRingImminent || !held.hasWakeLock, 'The wake lock is still held');
    assert(isRingImminent || held.playerCount === 0, 'A player is still allocated');
    assert(!held.isScreenKeptAwake, 'The screen is still kept awake');
    if (phase === 'snoozed') return;
    assert(!held.isShownOverLockScreen, 'The app is still shown over the lock screen');
    assert(!screen.isPortraitLocked, 'The orientation is still locked');
    assert(notifications.ringNotification === null, 'The ring notification is still shown');
  };
}
