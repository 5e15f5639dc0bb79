/** Which imported tracks and files the state refers to, and which tracks are missing. */
import type { AlarmConfig } from './alarm';
import type { AlarmState } from './alarm-state';

function listConfigs(state: AlarmState): AlarmConfig[] {
  return [...state.alarms, state.settings.defaults];
}

/** Removes the imported tracks that no alarm and no default refers to. */
export function removeUnusedTracks(state: AlarmState): AlarmState {
  const usedTrackIds = new Set(
    listConfigs(state).flatMap(({ mainSound, preAlarm }) => [
      ...mainSound.trackIds,
      ...preAlarm.trackIds,
    ]),
  );
  return { ...state, tracks: state.tracks.filter((track) => usedTrackIds.has(track.id)) };
}

export function listUsedFileUris(state: AlarmState): string[] {
  return [
    ...state.tracks.map((track) => track.uri),
    ...listConfigs(state).flatMap(({ screenLight }) => screenLight.imageUri ?? []),
  ];
}

export function setTrackMissing(state: AlarmState, trackId: string, missing: boolean): AlarmState {
  const tracks = state.tracks.map((track) =>
    track.id === trackId ? { ...track, missing } : track,
  );
  return { ...state, tracks };
}
