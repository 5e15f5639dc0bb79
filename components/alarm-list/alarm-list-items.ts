import type { BadgeTone } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { PRE_ACTION_APPEARANCE } from '@/constants/pre-actions';
import { isSilent, PRE_ACTION_NAMES, sortAlarms, type Alarm } from '@/domain/alarm';
import { getSkippedAtMs } from '@/domain/alarm-schedule';
import { findRingSession, type StoredState } from '@/domain/alarm-state';
import { formatDate, formatRepeatDays, formatTime, formatTimeOfDay } from '@/domain/format';
import type { TimeZone } from '@/domain/local-time';

interface AlarmBadge {
  label: string;
  /** Replaces `label` for a screen reader where the icon carries part of the meaning. */
  spokenLabel?: string;
  tone: BadgeTone;
  icon: IconName;
}

/** Everything one card shows. It is plain data, so an unchanged item keeps its identity. */
export interface AlarmListItem {
  alarm: Alarm;
  use24h: boolean;
  badges: AlarmBadge[];
  snoozedOccurrenceId: string | null;
}

function hasMissingTrack(alarm: Alarm, missingTrackIds: readonly string[]): boolean {
  const { mainSound, preAlarm } = alarm;
  return missingTrackIds.some(
    (id) => mainSound.trackIds.includes(id) || (preAlarm.enabled && preAlarm.trackIds.includes(id)),
  );
}

function listStatusBadges(state: StoredState, alarm: Alarm, zone: TimeZone): AlarmBadge[] {
  const badges: AlarmBadge[] = [];
  const session = findRingSession(state, alarm.id);
  if (session?.state === 'snoozed') {
    const time = formatTime(session.scheduledMainAt, zone, state.settings.use24h);
    badges.push({ label: `Snoozed until ${time}`, tone: 'light', icon: 'clock' });
  }
  if (session?.state === 'missed') {
    const date = formatDate(session.scheduledMainAt, zone, 'short');
    badges.push({ label: `Missed ${date}`, tone: 'error', icon: 'alert-circle' });
  }
  const skippedAtMs = getSkippedAtMs(alarm, zone);
  if (skippedAtMs !== null) {
    const date = formatDate(skippedAtMs, zone, 'short');
    badges.push({ label: `Skips ${date}`, tone: 'neutral', icon: 'skip-forward' });
  }
  if (isSilent(alarm)) badges.push({ label: 'Silent', tone: 'error', icon: 'volume-x' });
  return badges;
}

function listPreActionBadges(alarm: Alarm): AlarmBadge[] {
  return PRE_ACTION_NAMES.filter((name) => alarm[name].enabled).map((name) => {
    const { noun, tone, icon } = PRE_ACTION_APPEARANCE[name];
    const label = `${alarm[name].intervalMin} min`;
    return { label, spokenLabel: `${noun} ${label} before`, tone, icon };
  });
}

export function createAlarmListItems(state: StoredState, zone: TimeZone): AlarmListItem[] {
  const missingTrackIds = state.tracks.filter((track) => track.missing).map((track) => track.id);

  return sortAlarms(state.alarms).map((alarm) => {
    const session = findRingSession(state, alarm.id);
    const snoozedOccurrenceId = session?.state === 'snoozed' ? session.occurrenceId : null;
    const badges = [
      ...(alarm.enabled && snoozedOccurrenceId === null ? listPreActionBadges(alarm) : []),
      ...listStatusBadges(state, alarm, zone),
    ];
    if (hasMissingTrack(alarm, missingTrackIds)) {
      badges.push({ label: 'Track missing', tone: 'error', icon: 'alert-triangle' });
    }
    return { alarm, use24h: state.settings.use24h, badges, snoozedOccurrenceId };
  });
}

/** Returns "07:00" or "07:00 Work". */
export function formatAlarmName(alarm: Alarm, use24h: boolean): string {
  return `${formatTimeOfDay(alarm, use24h)} ${alarm.label}`.trim();
}

/** Returns the card's accessible name, such as "07:00 Work, Mon–Fri, music 20 min before". */
export function describeAlarmListItem({ alarm, use24h, badges }: AlarmListItem): string {
  return [
    formatAlarmName(alarm, use24h),
    formatRepeatDays(alarm.repeatDays),
    ...badges.map((badge) => badge.spokenLabel ?? badge.label),
  ].join(', ');
}
