/** Runs what the user does in the app, which a kill can interrupt at any port call. */
import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import type { Services } from '@/services/create-services';

import type { Observe } from './observer';
import { isAppRunning, type Simulation } from './state';

/** Resolves to null if the phone is locked, storage is unreadable or the process dies. */
export async function openApp(simulation: Simulation, observe: Observe): Promise<Services | null> {
  const { operatingSystem } = simulation.phone;
  if (!operatingSystem.canRunJavaScript) return null;
  void operatingSystem.getServices()?.reconcile();
  const services = operatingSystem.startProcess();
  await observe();
  return isAppRunning(simulation) ? services : null;
}

/** A killed process never settles `action`, so it is not awaited. */
export async function runAction<Value>(simulation: Simulation, action: Promise<Value>) {
  let outcome: PromiseSettledResult<Value> | undefined;
  simulation.isPlanStale = true;
  void Promise.allSettled([action]).then(([result]) => (outcome = result));
  await waitUntilIdle();
  return outcome;
}
