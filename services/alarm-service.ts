import { alarmDraftSchema, type Alarm, type AlarmDraft } from '@/domain/alarm';
import { findAlarm, type AlarmState } from '@/domain/alarm-state';
import {
  captureAlarm,
  deleteAlarm,
  restoreAlarm,
  saveAlarm,
  setAlarmActivation,
  setSkipNext,
  type AlarmActivation,
  type DeletedAlarm,
} from '@/domain/alarm-transitions';
import { hasRequiredPermissions, REQUIRED_PERMISSION_NAMES } from '@/domain/permissions';
import { findNextRingTime } from '@/domain/upcoming-rings';

import type { AlarmEngine } from './alarm-engine';
import type { MediaCleanup } from './media-cleanup';
import type { Ports } from './ports';
import type { SnapshotStore } from './snapshot-store';
import { readTimeContext } from './time-context';

const NEW_ALARM_TIME = { hour: 7, minute: 0 };

export interface SaveResult {
  /** The time until the alarm next rings, or null if it is off or is ringing for the last time. */
  ringsInMs: number | null;
  /** True if the alarm was left off because a required permission was refused. */
  isAwaitingPermission: boolean;
}

/** A deletion that can still be undone. Its files are kept until one of the two is called. */
export interface PendingDeletion {
  alarm: Alarm;
  undo(): Promise<void>;
  finalize(): Promise<void>;
}

/** Each function rejects, and changes nothing, if the edit cannot be stored. */
export interface AlarmService {
  /** Returns a draft with a new id and the user's defaults. */
  createDraft(): AlarmDraft;
  /** Stores `draft` and switches it on, after asking for any missing required permission. */
  save(draft: AlarmDraft): Promise<SaveResult>;
  setEnabled(alarmId: string, enabled: boolean): Promise<SaveResult>;
  setSkipNext(alarmId: string, skipNext: boolean): Promise<void>;
  /** Resolves to null if the alarm is already deleted. */
  delete(alarmId: string): Promise<PendingDeletion | null>;
}

export function createAlarmService(
  { clock, permissions, system }: Ports,
  engine: AlarmEngine,
  snapshots: SnapshotStore,
  cleanup: MediaCleanup,
): AlarmService {
  async function requestActivation(): Promise<AlarmActivation> {
    let status = await permissions.getStatus();
    for (const name of REQUIRED_PERMISSION_NAMES) {
      if (status.granted[name]) continue;
      await permissions.request(name);
      status = await permissions.getStatus();
    }
    return hasRequiredPermissions(status) ? 'on' : 'awaitingPermission';
  }

  function createSaveResult(state: AlarmState, alarmId: string): SaveResult {
    const time = readTimeContext(clock);
    const alarm = findAlarm(state, alarmId);
    const ringTime = alarm && findNextRingTime(state, alarm, time);
    return {
      ringsInMs: ringTime ? ringTime.atMs - time.nowMs : null,
      isAwaitingPermission: alarm?.isAwaitingPermission ?? false,
    };
  }

  async function save(draft: AlarmDraft): Promise<SaveResult> {
    const validDraft = alarmDraftSchema.parse(draft);
    const activation = await requestActivation();
    const savedState = await engine.applyEdit('alarms', (state, time) =>
      saveAlarm(state, validDraft, activation, time),
    );
    return createSaveResult(savedState, draft.id);
  }

  async function setEnabled(alarmId: string, enabled: boolean): Promise<SaveResult> {
    const activation = enabled ? await requestActivation() : 'off';
    const savedState = await engine.applyEdit('alarms', (state, time) =>
      setAlarmActivation(state, alarmId, activation, time),
    );
    return createSaveResult(savedState, alarmId);
  }

  function createPendingDeletion(
    deleted: DeletedAlarm,
    releaseFiles: () => Promise<void>,
  ): PendingDeletion {
    return {
      alarm: deleted.alarm,
      finalize: releaseFiles,
      undo: async () => {
        await engine.applyEdit('alarms', (state) => restoreAlarm(state, deleted));
        await releaseFiles();
      },
    };
  }

  async function deleteWithUndo(alarmId: string): Promise<PendingDeletion | null> {
    const releaseFiles = cleanup.retainFiles();
    let deleted: DeletedAlarm | undefined;
    try {
      await engine.applyEdit('alarms', (state, time) => {
        deleted = captureAlarm(state, alarmId);
        return deleteAlarm(state, alarmId, time);
      });
    } catch (error) {
      await releaseFiles();
      throw error;
    }
    if (deleted) return createPendingDeletion(deleted, releaseFiles);
    await releaseFiles();
    return null;
  }

  return {
    save,
    setEnabled,
    delete: deleteWithUndo,
    createDraft: () => ({
      ...snapshots.getSnapshot().state.settings.defaults,
      ...NEW_ALARM_TIME,
      id: system.createUuid(),
      label: '',
      repeatDays: [],
    }),
    setSkipNext: async (alarmId, skipNext) => {
      await engine.applyEdit('alarms', (state, time) =>
        setSkipNext(state, alarmId, skipNext, time),
      );
    },
  };
}
