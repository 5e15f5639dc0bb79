import type { AlarmConfig, AlarmDraft, TrackList } from '@/domain/alarm';
import { replaceTrackIds } from '@/domain/rotation';

/** A deep partial of an alarm. */
export type AlarmOverrides = Partial<Omit<AlarmDraft, keyof AlarmConfig>> & {
  [Name in keyof AlarmConfig]?: Partial<AlarmConfig[Name]>;
} & { enabled?: boolean };

/** Changes the tracks as the editor does, so that "Next" stays on its track. */
function overrideTrackList<List extends TrackList>(
  list: List,
  overrides: Partial<List> = {},
): List {
  return { ...replaceTrackIds(list, overrides.trackIds ?? list.trackIds), ...overrides };
}

export function applyAlarmOverrides(draft: AlarmDraft, overrides: AlarmOverrides): AlarmDraft {
  return {
    ...draft,
    ...overrides,
    mainSound: overrideTrackList(draft.mainSound, overrides.mainSound),
    preAlarm: overrideTrackList(draft.preAlarm, overrides.preAlarm),
    screenLight: { ...draft.screenLight, ...overrides.screenLight },
    flashLight: { ...draft.flashLight, ...overrides.flashLight },
    dismissConfig: { ...draft.dismissConfig, ...overrides.dismissConfig },
  };
}

/** Returns `draft` with all three pre-actions off and then `overrides` applied. */
export function createAlarmDraft(draft: AlarmDraft, overrides: AlarmOverrides): AlarmDraft {
  return applyAlarmOverrides(draft, {
    ...overrides,
    mainSound: { nextTrackIndex: 0, ...overrides.mainSound },
    preAlarm: { enabled: false, nextTrackIndex: 0, ...overrides.preAlarm },
    screenLight: { enabled: false, ...overrides.screenLight },
    flashLight: { enabled: false, ...overrides.flashLight },
  });
}
