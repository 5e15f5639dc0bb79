/** The values and one-line summaries of an alarm's configuration, in the user's words. */
import { LIGHT_PRESETS } from '@/constants/colors';
import type { AlarmConfig } from '@/domain/alarm';
import { isBuiltInTrack, type Track } from '@/domain/track';

export const DISMISS_METHOD_OPTIONS = [
  { value: 'tap', label: 'Tap' },
  { value: 'slide', label: 'Slide' },
  { value: 'hold', label: 'Hold 3 s' },
  { value: 'math', label: 'Solve sum' },
] as const;

export const FLASH_PATTERN_OPTIONS = [
  { value: 'steady', label: 'Steady' },
  { value: 'blink', label: 'Blink' },
] as const;

export function formatPercent(percent: number): string {
  return `${percent} %`;
}

export function formatMinutes(minuteCount: number): string {
  return `${minuteCount} min`;
}

function formatTrackCount(trackCount: number): string {
  return trackCount === 1 ? '1 track' : `${trackCount} tracks`;
}

export function formatMaxSnoozes(maxSnoozes: number): string {
  if (maxSnoozes === 0) return 'Unlimited';
  return maxSnoozes === 1 ? 'Once' : `${maxSnoozes} times`;
}

export function findPresetName(colorHex: string): string | undefined {
  return LIGHT_PRESETS.find((preset) => preset.colorHex === colorHex.toUpperCase())?.name;
}

/** Returns "4:12" or "1:04:12". */
function formatTrackDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = String(Math.floor(durationSec / 60) % 60);
  const seconds = String(durationSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function describeTrack({ id, missing, durationSec }: Track): string {
  if (missing) return 'File not found, will be skipped';
  if (durationSec === 0) return 'Length unknown';
  const duration = formatTrackDuration(durationSec);
  return isBuiltInTrack(id) ? `Built in · ${duration}` : duration;
}

function joinSummary(...parts: (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function summarizePreAction(
  { enabled, intervalMin }: { enabled: boolean; intervalMin: number },
  detail: string | undefined,
): string {
  return enabled ? joinSummary(`${formatMinutes(intervalMin)} before`, detail) : 'Off';
}

export function summarizeMainSound({
  trackIds,
  volume,
  vibrate,
}: AlarmConfig['mainSound']): string {
  const tracks = trackIds.length === 0 ? 'Built-in tone' : formatTrackCount(trackIds.length);
  return joinSummary(tracks, formatPercent(volume), vibrate && 'vibrates');
}

export function summarizePreAlarm(preAlarm: AlarmConfig['preAlarm']): string {
  const { startVolume, endVolume } = preAlarm;
  return summarizePreAction(preAlarm, `${startVolume} → ${formatPercent(endVolume)}`);
}

export function summarizeScreenLight(
  screenLight: AlarmConfig['screenLight'],
  isImageMissing: boolean,
): string {
  const { mode, imageUri, colorHex } = screenLight;
  if (mode === 'image' && imageUri !== null) {
    return summarizePreAction(screenLight, isImageMissing ? 'Image missing' : 'Image');
  }
  return summarizePreAction(screenLight, findPresetName(colorHex) ?? 'Custom');
}

export function summarizeFlashLight(flashLight: AlarmConfig['flashLight']): string {
  const pattern = FLASH_PATTERN_OPTIONS.find(({ value }) => value === flashLight.pattern);
  return summarizePreAction(flashLight, pattern?.label);
}

export function summarizeDismissConfig(dismissConfig: AlarmConfig['dismissConfig']): string {
  const { method, snoozeEnabled, snoozeMin, maxSnoozes } = dismissConfig;
  const methodLabel = DISMISS_METHOD_OPTIONS.find(({ value }) => value === method)?.label;
  if (!snoozeEnabled) return joinSummary(methodLabel, 'No snooze');
  const limit = `${maxSnoozes > 1 ? 'up to ' : ''}${formatMaxSnoozes(maxSnoozes).toLowerCase()}`;
  return joinSummary(methodLabel, `${formatMinutes(snoozeMin)}, ${limit}`);
}
