/** Adds data through the real services, for the simulated phone and the browser preview. */
import type { Track } from '@/domain/track';
import type { Services } from '@/services/create-services';

import { createAlarmDraft, type AlarmOverrides } from './alarm-overrides';

/** Saves an alarm with all three pre-actions off and then `overrides`, and resolves to its id. */
export async function saveNewAlarm(
  { alarms }: Services,
  overrides: AlarmOverrides,
): Promise<string> {
  const draft = createAlarmDraft(alarms.createDraft(), overrides);
  await alarms.save(draft);
  if (overrides.enabled === false) await alarms.setEnabled(draft.id, false);
  return draft.id;
}

/** Imports the one file that the picker returns next, and rejects if it is refused. */
export async function importSelectedTrack({ media }: Services): Promise<Track> {
  const { tracks, failures } = await media.importTracks(1);
  const [track] = tracks;
  if (!track) throw new Error(`Cannot import track: failures=${JSON.stringify(failures)}`);
  return track;
}
