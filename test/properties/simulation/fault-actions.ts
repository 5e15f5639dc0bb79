/** What the system and the hardware do to the app. */
import type { FaultAction } from '../scenario';
import { SECOND_MS } from '../wall-clock';
import type { Observe } from './observer';
import { countEvent, listPlayingPlayers, selectAlarm, type Simulation } from './state';

async function killProcess(simulation: Simulation, observe: Observe): Promise<void> {
  simulation.phone.operatingSystem.killProcess();
  simulation.activity.killKind = 'betweenSteps';
  await observe();
}

/** Damages the tracks that are next in the list, so that the app tries to play them. */
async function damageTracks(
  simulation: Simulation,
  { alarmIndex, listName, trackCount, damage }: Extract<FaultAction, { type: 'damageTrack' }>,
): Promise<void> {
  const { phone, faults } = simulation;
  const list = selectAlarm(simulation, alarmIndex)?.lists[listName];
  if (!list) return;
  const titles = [...list.titles.slice(list.nextIndex), ...list.titles].slice(0, trackCount);
  for (const title of titles) {
    faults.damagedTitles.add(title);
    if (damage === 'deleted') await phone.deleteTrackFile(title);
    else await phone.setTrackContent(title, damage);
  }
  countEvent(simulation, `fault: ${damage} file`);
}

async function applyFault(simulation: Simulation, observe: Observe, action: FaultAction) {
  const { phone, faults } = simulation;
  const { fakes, operatingSystem } = phone;
  const formatTimeAfter = (delaySec: number) =>
    new Date(fakes.clock.nowMs + delaySec * SECOND_MS).toISOString();

  switch (action.type) {
    case 'kill':
      return killProcess(simulation, observe);
    case 'killAtPortCall':
      return (faults.pendingKill = { prefix: action.prefix, count: action.count });
    case 'forceStop':
      await killProcess(simulation, observe);
      operatingSystem.powerOff();
      fakes.scheduler.fallbackEntries = [];
      return (simulation.isPlanStale = true);
    case 'reboot':
      await killProcess(simulation, observe);
      if (action.isLocked) countEvent(simulation, 'fault: locked reboot');
      faults.lateDeliveries = [];
      return phone.rebootDevice({ ...action, bootTime: formatTimeAfter(action.offSec) });
    case 'unlock':
      return operatingSystem.canRunJavaScript || phone.unlockDevice();
    case 'updateApp':
      await killProcess(simulation, observe);
      return phone.updateApp();
    case 'setClock':
      simulation.isPlanStale = true;
      return phone.setSystemTime(formatTimeAfter(action.shiftSec));
    case 'setTimeZone':
      simulation.isPlanStale = true;
      return phone.setTimeZone(action.timeZone);
    case 'duplicateTrigger':
      operatingSystem.sendSystemEvent();
      return void fakes.notifications.listener?.({ type: 'delivered' });
    case 'withholdTriggers':
      return (faults.withholding = action);
    case 'setBattery':
      return phone.setBattery(action);
    case 'damageTrack':
      return damageTracks(simulation, action);
    case 'pausePlayer':
      return listPlayingPlayers(simulation)[0]?.pause();
    case 'failReads':
      if (action.isFailing) await killProcess(simulation, observe);
      return (fakes.storage.isReadFailing = action.isFailing);
    case 'failWrites':
      return (fakes.storage.isWriteFailing = action.isFailing);
    case 'failPlayer':
      faults.hasPlayerFailed ||= action.isFailing;
      return (fakes.audio.isFailing = action.isFailing);
    case 'failTorch':
      return (fakes.torch.isFailing = action.isFailing);
    case 'failBattery':
      return (fakes.battery.isFailing = action.isFailing);
  }
}

export async function runFaultAction(
  simulation: Simulation,
  observe: Observe,
  action: FaultAction,
) {
  countEvent(simulation, `step: ${action.type}`);
  await applyFault(simulation, observe, action);
  await observe();
}

/** Ends the faults that keep the app from running. Damaged files stay until `repairTracks`. */
export async function endFaults(simulation: Simulation, observe: Observe): Promise<void> {
  const { phone, faults } = simulation;
  const { storage, audio, torch, battery } = phone.fakes;
  faults.pendingKill = null;
  faults.withholding = null;
  storage.isReadFailing = false;
  storage.isWriteFailing = false;
  for (const fake of [audio, torch, battery]) fake.isFailing = false;
  if (!phone.operatingSystem.canRunJavaScript) await phone.unlockDevice();
  await observe();
}

export async function repairTracks({ phone, faults }: Simulation): Promise<void> {
  for (const title of faults.damagedTitles) {
    if (phone.getTrack(title)) await phone.setTrackContent(title, 'audio');
  }
  faults.damagedTitles.clear();
  faults.hasPlayerFailed = false;
}
