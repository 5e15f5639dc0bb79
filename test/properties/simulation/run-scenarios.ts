import * as fc from 'fast-check';

import { findActiveAlarm, listOpenAlarms, listPhaseTimesMs } from '../model/queries';
import { scenarioArbitrary, type Morning, type Scenario, type Step } from '../scenario';
import { MINUTE_MS, SECOND_MS } from '../wall-clock';
import { openApp } from './app-actions';
import { createSimulation } from './create-simulation';
import { runEditAction } from './edit-actions';
import { endFaults, repairTracks, runFaultAction } from './fault-actions';
import { createObserver, type Observe } from './observer';
import { isAppRunning, type Simulation, type Statistics } from './state';
import { advanceTimeBy } from './time';
import { runWakeUpAction } from './wake-up-actions';

/** A phase change further away than this belongs to another morning. */
const MORNING_GAP_MS = 30 * MINUTE_MS;

/** Returns the time until the next phase change or ring, or Infinity. */
function getDelayMs({ model, phone }: Simulation, anchor: Step['anchor']): number {
  if (anchor === 'now') return 0;
  const { nowMs } = phone.fakes.clock;
  const timesMs =
    anchor === 'phase'
      ? listPhaseTimesMs(model)
      : model.alarms.flatMap(({ occurrence }) => occurrence?.mainAtMs ?? []);
  return Math.min(...timesMs.filter((atMs) => atMs > nowMs)) - nowMs;
}

async function runStep(simulation: Simulation, observe: Observe, step: Step): Promise<void> {
  const { anchor, offsetMs, event } = step;
  const delayMs = getDelayMs(simulation, anchor);
  await advanceTimeBy(simulation, observe, (delayMs > MORNING_GAP_MS ? 0 : delayMs) + offsetMs);
  if ('edit' in event) await runEditAction(simulation, observe, event.edit);
  else if ('wakeUp' in event) await runWakeUpAction(simulation, observe, event.wakeUp);
  else await runFaultAction(simulation, observe, event.fault);
}

/** Lets every remaining occurrence of this morning ring, and be dismissed or missed. */
async function finishMorning(simulation: Simulation, observe: Observe, isAnswered: boolean) {
  while (getDelayMs(simulation, 'phase') <= MORNING_GAP_MS) {
    const isRinging = findActiveAlarm(simulation.model)?.occurrence.phase === 'ringing';
    if (isAnswered && isRinging && isAppRunning(simulation)) {
      await advanceTimeBy(simulation, observe, 2 * SECOND_MS);
      await runWakeUpAction(simulation, observe, { type: 'dismiss' });
    } else {
      await advanceTimeBy(simulation, observe, getDelayMs(simulation, 'phase'));
    }
  }
}

async function runMorning(simulation: Simulation, observe: Observe, morning: Morning) {
  const delayMs = getDelayMs(simulation, 'phase');
  if (Number.isFinite(delayMs)) await advanceTimeBy(simulation, observe, delayMs - MINUTE_MS);
  for (const step of morning.steps) await runStep(simulation, observe, step);

  await endFaults(simulation, observe);
  do {
    await finishMorning(simulation, observe, morning.isAnswered);
    await openApp(simulation, observe);
  } while (listOpenAlarms(simulation.model).length > 0);
  await repairTracks(simulation);
}

async function runScenario(scenario: Scenario, statistics: Statistics): Promise<void> {
  const simulation = await createSimulation(scenario, statistics);
  const observe = createObserver(simulation);
  for (const morning of scenario.mornings) await runMorning(simulation, observe, morning);
}

/** Adds to `statistics`, and rejects with a minimal counterexample if an invariant is violated. */
export async function runScenarios(scenarioCount: number, seed: number, statistics: Statistics) {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
    runScenario(scenario, statistics),
  );
  await fc.assert(property, { numRuns: scenarioCount, seed, unbiased: true });
}
