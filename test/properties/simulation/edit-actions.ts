/** Edits of the alarm list, applied to the app and, once they are stored, to the model. */
import assert from 'node:assert/strict';

import type { AlarmDraft } from '@/domain/alarm';
import type { Services } from '@/services/create-services';
import { applyAlarmOverrides, type AlarmOverrides } from '@/test/alarm-overrides';

import { getWallClockMs } from '../model/calendar';
import * as edits from '../model/edits';
import type { ModelAlarm, PreActionName } from '../model/state';
import type { EditAction } from '../scenario';
import { DAY_MS, MINUTE_MS } from '../wall-clock';
import { openApp, runAction } from './app-actions';
import type { Observe } from './observer';
import { countEvent, selectAlarm, type Simulation } from './state';

export function createOverrides(alarm: Required<edits.AlarmEdit>): AlarmOverrides {
  const { minuteOfDay, repeatDays, options } = alarm;
  const { startVolume, endVolume, maxBrightness, snoozeMin, maxSnoozes, volumeKeyAction } = options;
  const createPreAction = (name: PreActionName) => ({
    enabled: options.intervalsMin[name] > 0,
    intervalMin: Math.max(1, options.intervalsMin[name]),
  });
  return {
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
    repeatDays,
    mainSound: { volume: options.mainVolume, vibrate: options.vibrate },
    preAlarm: { ...createPreAction('preAlarm'), startVolume, endVolume },
    screenLight: { ...createPreAction('screenLight'), maxBrightness },
    flashLight: { ...createPreAction('flashLight'), pattern: options.flashPattern },
    dismissConfig: { snoozeMin, maxSnoozes, volumeKeyAction },
  };
}

function getMinuteOfDay(timeZone: string, timestampMs: number): number {
  return Math.floor((getWallClockMs(timeZone, timestampMs) % DAY_MS) / MINUTE_MS);
}

export function createDraft(simulation: Simulation, alarm: ModelAlarm, overrides: AlarmOverrides) {
  const stored: AlarmDraft | undefined = simulation.phone.getAlarm(alarm.id);
  assert(stored, `The app has lost alarmId=${alarm.id}`);
  return applyAlarmOverrides(stored, overrides);
}

function createEditRunner(simulation: Simulation, observe: Observe, { alarms }: Services) {
  const { model, phone } = simulation;
  const { storage } = phone.fakes;

  /** An edit counts if the app confirmed it, or was killed after writing it. */
  async function runEdit<Value>(name: string, action: Promise<Value>, updateModel: () => void) {
    const writeCount = storage.writtenKeys.length;
    const outcome = await runAction(simulation, action);
    if (outcome?.status === 'rejected' && !storage.isWriteFailing) throw outcome.reason;
    if (outcome ? outcome.status === 'fulfilled' : storage.writtenKeys.length > writeCount) {
      updateModel();
      countEvent(simulation, `edit: ${name}`);
    }
    await observe();
    return outcome?.status === 'fulfilled' ? outcome.value : undefined;
  }

  function saveEdit(name: string, alarm: ModelAlarm, edit: edits.AlarmEdit) {
    const draft = createDraft(simulation, alarm, createOverrides({ ...alarm, ...edit }));
    return runEdit(name, alarms.save(draft), () => edits.saveAlarm(model, alarm, edit));
  }

  async function deleteAlarm(alarm: ModelAlarm, isUndone: boolean): Promise<void> {
    let deletedAlarm = alarm;
    const deletion = await runEdit('delete', alarms.delete(alarm.id), () => {
      deletedAlarm = edits.deleteAlarm(model, alarm);
    });
    if (!deletion || !isUndone || !phone.operatingSystem.getServices()) return;
    await runEdit('undo', deletion.undo(), () => edits.restoreAlarm(model, deletedAlarm));
  }

  return (action: EditAction, alarm: ModelAlarm): Promise<unknown> => {
    switch (action.type) {
      case 'setTime': {
        const atMs = model.nowMs + action.minutesFromNow * MINUTE_MS;
        return saveEdit(action.type, alarm, { minuteOfDay: getMinuteOfDay(model.timeZone, atMs) });
      }
      case 'setOptions':
        return saveEdit(action.type, alarm, { options: action.options });
      case 'setRepeatDays':
        return saveEdit(action.type, alarm, { repeatDays: [...action.repeatDays] });
      case 'editTracks': {
        const list = alarm.lists[action.listName];
        const canRemove = action.isRemoval && list.titles.length > 1;
        const titles = canRemove ? list.titles.slice(1) : [...list.titles].reverse();
        const draft = createDraft(simulation, alarm, { [action.listName]: { trackIds: titles } });
        return runEdit(action.type, alarms.save(draft), () => {
          edits.replaceTitles(list, titles);
          edits.saveAlarm(model, alarm, {});
        });
      }
      case 'toggle': {
        const enabled = alarm.occurrence === null;
        return runEdit(action.type, alarms.setEnabled(alarm.id, enabled), () =>
          (enabled ? edits.switchOn : edits.switchOff)(model, alarm),
        );
      }
      case 'toggleSkipNext': {
        const skipNext = alarm.skippedDay === null;
        return runEdit(action.type, alarms.setSkipNext(alarm.id, skipNext), () =>
          edits.setSkipNext(model, alarm, skipNext),
        );
      }
      case 'delete':
        return deleteAlarm(alarm, action.isUndone);
    }
  };
}

export async function runEditAction(simulation: Simulation, observe: Observe, action: EditAction) {
  const services = await openApp(simulation, observe);
  const alarm = selectAlarm(simulation, action.alarmIndex);
  if (services && alarm) await createEditRunner(simulation, observe, services)(action, alarm);
}
