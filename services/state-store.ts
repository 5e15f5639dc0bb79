import { alarmSchema } from '@/domain/alarm';
import type { StoredState } from '@/domain/alarm-state';
import { ringSessionSchema } from '@/domain/ring-session';
import {
  COLLECTION_NAMES,
  createDefaultSettings,
  type CollectionName,
  type StorageProblem,
} from '@/domain/settings';
import { trackSchema } from '@/domain/track';

import type { Ports } from './ports';
import { decodeRecords, decodeSettings, encodeCollection, type Decoded } from './storage-format';

export interface StateStore {
  /** Rejects if a read throws. Damaged values are repaired and listed in `storageProblems`. */
  load(): Promise<StoredState>;
  /** Writes the collection `name` if it differs from what storage holds. */
  saveCollection(state: StoredState, name: CollectionName): Promise<void>;
  /** Attempts to write every changed collection, and returns false if any write failed. */
  saveAll(state: StoredState): Promise<boolean>;
}

export function getStorageKey(name: CollectionName): string {
  return `dawnsong.${name}`;
}

export function createStateStore({ storage, system, clock }: Ports): StateStore {
  /** The text that each key is known to hold, or to be equivalent to. */
  const storedTexts = new Map<CollectionName, string>();
  /** Damaged values that must be copied to a backup key before their key is overwritten. */
  const pendingBackups = new Map<CollectionName, string>();

  async function load(): Promise<StoredState> {
    const problems: StorageProblem[] = [];

    async function loadCollection<Value>(
      name: CollectionName,
      decode: (raw: string | null) => Decoded<Value>,
    ): Promise<Value> {
      const raw = await storage.getItem(getStorageKey(name));
      const { value, problem } = decode(raw);
      storedTexts.set(name, raw ?? encodeCollection(value));
      if (raw !== null && problem !== null) {
        pendingBackups.set(name, raw);
        problems.push({ collection: name, cause: problem });
      }
      return value;
    }

    const [settings, tracks, alarms, ringSessions] = await Promise.all([
      loadCollection('settings', (raw) =>
        decodeSettings(raw, createDefaultSettings(system.is24HourFormat())),
      ),
      loadCollection('tracks', (raw) => decodeRecords(raw, trackSchema, ({ id }) => id)),
      loadCollection('alarms', (raw) => decodeRecords(raw, alarmSchema, ({ id }) => id)),
      loadCollection('ringSessions', (raw) =>
        decodeRecords(raw, ringSessionSchema, ({ alarmId }) => alarmId),
      ),
    ]);
    const earlierProblems = settings.storageProblems.filter(
      ({ collection }) => !pendingBackups.has(collection),
    );
    const storageProblems = [...earlierProblems, ...problems];
    return { settings: { ...settings, storageProblems }, tracks, alarms, ringSessions };
  }

  async function saveCollection(state: StoredState, name: CollectionName): Promise<void> {
    const text = encodeCollection(state[name]);
    if (text === storedTexts.get(name)) return;

    const damagedText = pendingBackups.get(name);
    if (damagedText !== undefined) {
      await storage.setItem(`${getStorageKey(name)}.backup.${clock.getNowMs()}`, damagedText);
      pendingBackups.delete(name);
    }
    await storage.setItem(getStorageKey(name), text);
    storedTexts.set(name, text);
  }

  /**
   * `COLLECTION_NAMES` has alarms before ring sessions, so a kill between the two writes leaves a
   * stale session, which the next start discards, and never an ended occurrence that rings again.
   */
  async function saveAll(state: StoredState): Promise<boolean> {
    let isSaved = true;
    for (const name of COLLECTION_NAMES) {
      try {
        await saveCollection(state, name);
      } catch (error) {
        system.logError(`save collection=${name}`, error);
        isSaved = false;
      }
    }
    return isSaved;
  }

  return { load, saveCollection, saveAll };
}
