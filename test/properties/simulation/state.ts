import type { SimulatedPhone } from '@/test/simulated-phone';

import type { ListName, Model, ModelAlarm } from '../model/state';

/** How often each event occurred, by name. */
export type Statistics = Map<string, number>;

/** The faults that are in force, besides those that the fakes hold themselves. */
export interface Faults {
  /** The process dies before the port call that starts with `prefix` and follows `count` others. */
  pendingKill: { prefix: string; count: number } | null;
  /** Due triggers of `kind` are delivered after `delaySec`, or never if that is null. */
  withholding: { kind: 'ring' | 'start' | 'all'; delaySec: number | null } | null;
  lateDeliveries: { atMonotonicMs: number; deliver(): void }[];
  /** The tracks that have been unplayable this morning, and so may be skipped. */
  damagedTitles: Set<string>;
  hasPlayerFailed: boolean;
}

/** What has happened since the last observation. */
interface Activity {
  portCallNames: Set<string>;
  killKind: 'betweenSteps' | 'midStep' | null;
}

export interface ExpectedSound {
  alarm: ModelAlarm;
  listName: ListName;
  occurrenceId: string;
}

export interface Simulation {
  phone: SimulatedPhone;
  model: Model;
  faults: Faults;
  activity: Activity;
  statistics: Statistics;
  /** True while a fault keeps the app from acting on a phase change that has passed. */
  isAppStateStale: boolean;
  /** True while a force stop or a kill has left the system without the app's latest triggers. */
  isPlanStale: boolean;
  /** True from a kill in mid-update, a locked boot or a failed read until the app runs again. */
  hasFailedUpdate: boolean;
  /** True from a refused write until the app has had a chance to repeat it. */
  hasRefusedWrite: boolean;
}

/** One instant, after the app has finished reacting to it. */
export interface Observation {
  isAppRunning: boolean;
  /** True if no fault permits a difference between the app's outputs and the model. */
  mustMatchModel: boolean;
  wasKilled: boolean;
  isTestRunning: boolean;
  expectedSound: ExpectedSound | null;
}

/** Throws if the observation violates the invariant. */
export type Invariant = (observation: Observation) => void;

export function createFaults(): Faults {
  return {
    pendingKill: null,
    withholding: null,
    lateDeliveries: [],
    damagedTitles: new Set(),
    hasPlayerFailed: false,
  };
}

export function countEvent({ statistics }: Pick<Simulation, 'statistics'>, name: string): void {
  statistics.set(name, (statistics.get(name) ?? 0) + 1);
}

/** Returns true if a process is alive and has loaded the alarms. */
export function isAppRunning({ phone }: Simulation): boolean {
  return phone.operatingSystem.getServices()?.getSnapshot().status === 'ready';
}

/** Returns true if the app would be able to act on a trigger now. */
export function canAppRun(simulation: Simulation): boolean {
  const { operatingSystem, fakes } = simulation.phone;
  if (isAppRunning(simulation)) return true;
  return operatingSystem.canRunJavaScript && !fakes.storage.isReadFailing;
}

export function listPlayingPlayers({ phone }: Simulation) {
  return [...phone.fakes.audio.players].filter((player) => player.isPlaying());
}

/** Returns true if a track of the list behind `sound` may have failed to play. */
export function isSoundDamaged({ faults }: Simulation, sound: ExpectedSound | null): boolean {
  const titles = sound?.alarm.lists[sound.listName].titles ?? [];
  return faults.hasPlayerFailed || titles.some((title) => faults.damagedTitles.has(title));
}

/** Returns the alarm that a generated `alarmIndex` stands for, unless all have been deleted. */
export function selectAlarm({ model }: Simulation, alarmIndex: number): ModelAlarm | undefined {
  return model.alarms[alarmIndex % model.alarms.length];
}
