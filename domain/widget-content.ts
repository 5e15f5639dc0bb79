import type { StoredState } from './alarm-state';
import { formatDate, formatTime } from './format';
import type { TimeContext } from './local-time';
import { findNextRing } from './upcoming-rings';

/** What the home-screen widget shows: the next ring, or null for "No alarm set". */
export type WidgetContent = {
  /** For example "Wednesday". */
  weekday: string;
  /** For example "07:00" or "7:00 AM". */
  time: string;
} | null;

export function createWidgetContent(state: StoredState, time: TimeContext): WidgetContent {
  const nextRing = findNextRing(state, time);
  if (!nextRing) return null;
  return {
    weekday: formatDate(nextRing.atMs, time, 'weekday'),
    time: formatTime(nextRing.atMs, time, state.settings.use24h),
  };
}
