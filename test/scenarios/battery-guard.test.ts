import {
  DEFAULT_MUSIC_TITLE,
  MAIN_TONE_TITLE,
  NO_OUTPUTS,
  NO_RESOURCES,
} from '@/test/expected-outputs';

import { ALL_PRE_ACTIONS, createPhoneWithAlarm, MUSIC_10_MIN, ringAndDismiss } from './setup';

const LOW_BATTERY = { levelPct: 15, isCharging: false };

async function createLowBatteryPhone(overrides = {}) {
  const { phone, alarmId } = await createPhoneWithAlarm({ ...ALL_PRE_ACTIONS, ...overrides });
  await phone.setBattery(LOW_BATTERY);
  return { phone, alarmId };
}

describe('the battery guard', () => {
  it.each([
    { levelPct: 19, isCharging: false, expectedDeferred: true },
    { levelPct: 0, isCharging: false, expectedDeferred: true },
    { levelPct: 20, isCharging: false, expectedDeferred: false },
    { levelPct: 5, isCharging: true, expectedDeferred: false },
    { levelPct: null, isCharging: false, expectedDeferred: false },
  ])('defers=$expectedDeferred at level $levelPct, charging=$isCharging', async (battery) => {
    const { phone, alarmId } = await createPhoneWithAlarm({ preAlarm: MUSIC_10_MIN });
    await phone.setBattery(battery);
    await phone.advanceClockTo('2027-01-13T06:51');
    expect(phone.getRingSession(alarmId)?.batteryDeferred).toBe(battery.expectedDeferred);
    expect(phone.getOutputs().trackTitle === null).toBe(battery.expectedDeferred);
  });

  it('uses the threshold from the settings', async () => {
    const { phone } = await createLowBatteryPhone();
    await phone.updateSettings({ batteryThresholdPct: 10 });
    await phone.advanceClockTo('2027-01-13T06:51');
    expect(phone.getOutputs().trackTitle).toBe(DEFAULT_MUSIC_TITLE);
  });

  it('treats a failed battery read as a full battery', async () => {
    const { phone } = await createLowBatteryPhone();
    phone.fakes.battery.isFailing = true;
    await phone.advanceClockTo('2027-01-13T06:51');
    expect(phone.getOutputs().trackTitle).toBe(DEFAULT_MUSIC_TITLE);
  });

  it('keeps an action deferred after the charger is connected', async () => {
    const { phone } = await createLowBatteryPhone();
    await phone.advanceClockTo('2027-01-13T06:51');
    await phone.setBattery({ levelPct: 15, isCharging: true });
    await phone.openApp();
    expect(phone.getOutputs()).toEqual(NO_OUTPUTS);
  });

  it('defers only the light when the battery runs low after the music has started', async () => {
    const { phone } = await createPhoneWithAlarm({
      preAlarm: MUSIC_10_MIN,
      screenLight: { enabled: true, intervalMin: 5 },
    });
    await phone.advanceClockTo('2027-01-13T06:51');
    await phone.setBattery(LOW_BATTERY);
    await phone.advanceClockTo('2027-01-13T06:56');
    expect(phone.getOutputs()).toMatchObject({ volume: 60, brightness: null });
  });

  it('starts the light when the charger is connected after the music was deferred', async () => {
    const { phone } = await createLowBatteryPhone({
      screenLight: { enabled: true, intervalMin: 4 },
    });
    await phone.advanceClockTo('2027-01-13T06:51');
    await phone.setBattery({ levelPct: 15, isCharging: true });
    await phone.advanceClockTo('2027-01-13T06:58');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: null, brightness: 50 });
  });

  it('never plays deferred music, and does not advance its list', async () => {
    const { phone, alarmId } = await createLowBatteryPhone();
    await ringAndDismiss(phone, 13);
    expect(phone.getPlayedTitles()).toEqual([MAIN_TONE_TITLE]);
    expect(phone.getAlarm(alarmId)?.preAlarm.nextTrackIndex).toBe(0);
  });

  it('holds no wake lock and shows no notification while everything is deferred', async () => {
    const { phone } = await createLowBatteryPhone();
    await phone.advanceClockTo('2027-01-13T06:51');
    expect(phone.getHeldResources()).toEqual(NO_RESOURCES);
    expect(phone.getRingNotification()).toBeNull();
  });

  it('tells the ringing screen why the morning was quiet', async () => {
    const { phone } = await createLowBatteryPhone();
    await phone.advanceClockTo('2027-01-13T07:00');
    expect(phone.getWakeUpView()?.session.batteryDeferred).toBe(true);
  });

  it('checks again the next morning', async () => {
    const { phone } = await createLowBatteryPhone();
    await ringAndDismiss(phone, 13);
    await phone.setBattery({ levelPct: 90 });
    await phone.advanceClockTo('2027-01-14T06:55');
    expect(phone.getOutputs().volume).toBe(50);
  });
});
