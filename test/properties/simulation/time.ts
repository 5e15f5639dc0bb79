/** Moves the clock from event to event, observing the phone at each. */
import { listPhaseTimesMs } from '../model/queries';
import { SECOND_MS } from '../wall-clock';
import type { Observe } from './observer';
import { countEvent, listPlayingPlayers, type Simulation } from './state';

/** Every tick is simulated around a change; in a steady state, one per `STEADY_STEP_MS`. */
const STEADY_STEP_MS = 15 * SECOND_MS;
const TICK_COUNT_AFTER_CHANGE = 2;

function withholdDueTriggers(simulation: Simulation): void {
  const { phone, faults } = simulation;
  const { clock, scheduler } = phone.fakes;
  if (!faults.withholding) return;
  const { kind, delaySec } = faults.withholding;

  function withholdDelivery(deliver: () => void): void {
    countEvent(simulation, delaySec === null ? 'fault: lost trigger' : 'fault: late trigger');
    if (delaySec === null) return;
    const atMonotonicMs = clock.monotonicMs + delaySec * SECOND_MS;
    faults.lateDeliveries.push({ atMonotonicMs, deliver });
  }

  for (const [id, trigger] of scheduler.ringTriggers) {
    if (kind === 'start' || trigger.triggerAtMs > clock.nowMs) continue;
    scheduler.ringTriggers.delete(id);
    withholdDelivery(() => phone.operatingSystem.deliverRingTrigger(trigger.notification));
  }
  if (kind !== 'ring' && scheduler.startTimesMs.some((atMs) => atMs <= clock.nowMs)) {
    scheduler.startTimesMs = scheduler.startTimesMs.filter((atMs) => atMs > clock.nowMs);
    withholdDelivery(phone.operatingSystem.sendSystemEvent);
  }
}

function fireDueEvents(simulation: Simulation): void {
  const { phone, faults } = simulation;
  withholdDueTriggers(simulation);
  const { monotonicMs } = phone.fakes.clock;
  const dueDeliveries = faults.lateDeliveries.filter((late) => late.atMonotonicMs <= monotonicMs);
  faults.lateDeliveries = faults.lateDeliveries.filter((late) => !dueDeliveries.includes(late));
  for (const { deliver } of dueDeliveries) deliver();
  phone.operatingSystem.fireDueEvents();
}

function getNextEventDelayMs({ phone, model, faults }: Simulation, isSteady: boolean): number {
  const { clock, scheduler, ticker } = phone.fakes;
  let delayMs = Math.max(0, phone.operatingSystem.getNextTriggerAtMs() - clock.nowMs);
  const timesMs = listPhaseTimesMs(model);
  for (const entry of scheduler.fallbackEntries) timesMs.push(entry.triggerAtMs, entry.expiresAtMs);
  for (const atMs of timesMs) {
    if (atMs > clock.nowMs) delayMs = Math.min(delayMs, atMs - clock.nowMs);
  }
  for (const { atMonotonicMs } of faults.lateDeliveries) {
    delayMs = Math.min(delayMs, atMonotonicMs - clock.monotonicMs);
  }
  if (!ticker.isRunning) return delayMs;
  const tickDelayMs = Math.max(0, ticker.nextTickAtMs - clock.monotonicMs);
  return Math.min(delayMs, isSteady ? STEADY_STEP_MS : tickDelayMs);
}

/** Returns true while a timeout of the app's search for a playable track may be running. */
function isSoundPending(simulation: Simulation): boolean {
  const { alarmStream, audio, scheduler } = simulation.phone.fakes;
  if (audio.isFailing) return false;
  for (const player of audio.players) {
    if (!player.isPlaying() && simulation.faults.damagedTitles.has(player.title)) return true;
  }
  if (alarmStream.previousVolume === null) return false;
  const isAudible = listPlayingPlayers(simulation).some((player) => player.isAudible());
  return audio.players.size > 0 && (!isAudible || scheduler.findSoundingFallback() !== undefined);
}

export async function advanceTimeBy(
  simulation: Simulation,
  observe: Observe,
  durationMs: number,
): Promise<void> {
  const { clock } = simulation.phone.fakes;
  let remainingMs = durationMs;
  let steadyTickCount = 0;
  while (remainingMs > 0) {
    const isSteady = steadyTickCount >= TICK_COUNT_AFTER_CHANGE && !isSoundPending(simulation);
    const stepMs = Math.min(remainingMs, getNextEventDelayMs(simulation, isSteady));
    const [previousPlayer] = listPlayingPlayers(simulation);
    clock.nowMs += stepMs;
    clock.monotonicMs += stepMs;
    remainingMs -= stepMs;
    const hasPhaseChanged = listPhaseTimesMs(simulation.model).includes(clock.nowMs);
    fireDueEvents(simulation);
    await observe();
    const hasChanged = hasPhaseChanged || previousPlayer !== listPlayingPlayers(simulation)[0];
    steadyTickCount = hasChanged ? 0 : steadyTickCount + 1;
  }
}
