import type { AlarmOverrides } from '@/test/alarm-overrides';
import { EVERY_DAY } from '@/test/expected-outputs';
import { createSimulatedPhone, type SimulatedPhone } from '@/test/simulated-phone';

export const MUSIC_10_MIN = { enabled: true, intervalMin: 10, startVolume: 0, endVolume: 100 };
export const LIGHT_10_MIN = { enabled: true, intervalMin: 10 };
export const FLASH_5_MIN = { enabled: true, intervalMin: 5 };
export const ALL_PRE_ACTIONS = {
  preAlarm: MUSIC_10_MIN,
  screenLight: LIGHT_10_MIN,
  flashLight: FLASH_5_MIN,
};

/** Returns a phone in Berlin at 23:00 on Tuesday 2027-01-12. */
export function createPhone(): Promise<SimulatedPhone> {
  return createSimulatedPhone({ initialTime: '2027-01-12T23:00' });
}

/** Returns the phone of `createPhone` with one daily alarm at 07:00. */
export async function createPhoneWithAlarm(overrides: AlarmOverrides = {}) {
  const phone = await createPhone();
  const alarmId = await phone.addAlarm({ repeatDays: EVERY_DAY, ...overrides });
  return { phone, alarmId };
}

/** Returns the phone of `createPhoneWithAlarm` at 07:00 on Wednesday, when its alarm starts. */
export async function createRingingPhone(overrides: AlarmOverrides = {}) {
  const { phone, alarmId } = await createPhoneWithAlarm(overrides);
  await phone.advanceClockTo('2027-01-13T07:00');
  return { phone, alarmId };
}

export async function addTracks(phone: SimulatedPhone, ...titles: string[]): Promise<string[]> {
  const trackIds = [];
  for (const title of titles) trackIds.push(await phone.addTrack(title));
  return trackIds;
}

/** Lets the 07:00 alarm ring on each of `days` in January 2027, and dismisses it. */
export async function ringAndDismiss(phone: SimulatedPhone, ...days: number[]): Promise<void> {
  for (const day of days) {
    await phone.advanceClockTo(`2027-01-${day}T07:00`);
    await phone.dismissAlarm();
  }
}

/** Returns the wall-clock times at which the app started a track. */
export function getPlaybackTimesMs(phone: SimulatedPhone): number[] {
  return phone.fakes.audio.playbackStarts.map(({ atMs }) => atMs);
}
