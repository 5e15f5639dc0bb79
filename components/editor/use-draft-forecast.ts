import { useMemo } from 'react';

import type { AlarmDraft } from '@/domain/alarm';
import { forecastDraft, type DraftForecast } from '@/domain/draft-forecast';
import type { TimeContext } from '@/domain/local-time';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useTime } from '@/hooks/use-time';

/** The fields of a draft on which its next occurrence depends. */
export type DraftSchedule = Pick<AlarmDraft, 'id' | 'hour' | 'minute' | 'repeatDays' | 'skipNext'>;

export interface TimedForecast extends DraftForecast {
  time: TimeContext;
  use24h: boolean;
}

/** Follows the clock. The result keeps its identity while other fields of the draft change. */
export function useDraftForecast({
  id,
  hour,
  minute,
  repeatDays,
  skipNext,
}: DraftSchedule): TimedForecast {
  const state = useSnapshot((snapshot) => snapshot.state);
  const time = useTime();
  return useMemo(() => {
    const { defaults, use24h } = state.settings;
    const draft = { ...defaults, label: '', id, hour, minute, repeatDays, skipNext };
    return { ...forecastDraft(state, draft, time), time, use24h };
  }, [state, time, id, hour, minute, repeatDays, skipNext]);
}
