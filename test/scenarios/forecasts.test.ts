/** What the editor and the list predict, against the state that the services produce. */
import { createAlarmState } from '@/domain/alarm-state';
import { listGuardedPreActions } from '@/domain/battery-forecast';
import { forecastDraft, listPreActionSpans } from '@/domain/draft-forecast';
import { findNextRing } from '@/domain/upcoming-rings';
import { readTimeContext } from '@/services/time-context';
import { applyAlarmOverrides } from '@/test/alarm-overrides';

import { ALL_PRE_ACTIONS, createPhoneWithAlarm, createRingingPhone, MUSIC_10_MIN } from './setup';

function forecastEdit(phone, alarmId, overrides = {}) {
  const draft = applyAlarmOverrides(phone.getAlarm(alarmId), overrides);
  const time = readTimeContext(phone.fakes.clock);
  const forecast = forecastDraft(createAlarmState(phone.getState()), draft, time);
  return { ...forecast, spans: listPreActionSpans(draft, forecast, time.nowMs) };
}

function listGuardedNames(phone, status) {
  const ring = findNextRing(phone.getState(), readTimeContext(phone.fakes.clock))!;
  return listGuardedPreActions(phone.getState(), ring, status);
}

describe("the editor's forecast", () => {
  it('names the skipped occurrence and the one after it', async () => {
    const { phone, alarmId } = await createPhoneWithAlarm();
    await phone.addAlarm({ hour: 6 });
    expect(forecastEdit(phone, alarmId, { skipNext: true })).toMatchObject({
      skippedAtMs: phone.parseTime('2027-01-13T07:00'),
      mainAtMs: phone.parseTime('2027-01-14T07:00'),
      snoozeEndsAtMs: null,
    });
  });

  it('names a snooze that the save would leave running', async () => {
    const { phone, alarmId } = await createRingingPhone();
    await phone.snoozeAlarm();
    expect(forecastEdit(phone, alarmId)).toMatchObject({
      snoozeEndsAtMs: phone.parseTime('2027-01-13T07:05'),
      mainAtMs: phone.parseTime('2027-01-14T07:00'),
      session: undefined,
    });
  });

  it('falls back to the next occurrence for a one-time alarm that is ringing', async () => {
    const { phone, alarmId } = await createRingingPhone({ repeatDays: [] });
    expect(forecastEdit(phone, alarmId).mainAtMs).toBe(phone.parseTime('2027-01-14T07:00'));
  });

  it.each([
    { edit: 'nothing', overrides: {}, expectedTime: '06:50', startsOnSave: false },
    {
      edit: 'a longer interval',
      overrides: { preAlarm: { intervalMin: 30 } },
      expectedTime: '06:50',
      startsOnSave: false,
    },
    {
      edit: 'a shorter interval',
      overrides: { preAlarm: { intervalMin: 2 } },
      expectedTime: '06:58',
      startsOnSave: false,
    },
    { edit: 'a new time', overrides: { minute: 1 }, expectedTime: '06:55', startsOnSave: true },
  ])(
    'starts playing music at $expectedTime after $edit',
    async ({ overrides, expectedTime, startsOnSave }) => {
      const { phone, alarmId } = await createPhoneWithAlarm({ preAlarm: MUSIC_10_MIN });
      await phone.advanceClockTo('2027-01-13T06:55');
      expect(forecastEdit(phone, alarmId, overrides).spans).toEqual([
        {
          name: 'preAlarm',
          startAtMs: phone.parseTime(`2027-01-13T${expectedTime}`),
          startsOnSave,
        },
      ]);
    },
  );

  it('starts nothing on save after Stop music and light', async () => {
    const { phone, alarmId } = await createPhoneWithAlarm(ALL_PRE_ACTIONS);
    await phone.advanceClockTo('2027-01-13T06:51');
    await phone.stopPreActions();
    await phone.advanceClockTo('2027-01-13T06:56');
    expect(forecastEdit(phone, alarmId).spans.filter((span) => span.startsOnSave)).toEqual([]);
  });
});

describe("the list's battery warning", () => {
  it('covers the enabled music, but not the flash', async () => {
    const { phone } = await createPhoneWithAlarm({
      ...ALL_PRE_ACTIONS,
      screenLight: { enabled: false },
    });
    expect(listGuardedNames(phone, 'pending')).toEqual(['preAlarm']);
  });

  it('tells deferred music from a light that is still pending', async () => {
    const { phone } = await createPhoneWithAlarm({
      preAlarm: MUSIC_10_MIN,
      screenLight: { enabled: true, intervalMin: 5 },
    });
    await phone.setBattery({ levelPct: 5 });
    await phone.advanceClockTo('2027-01-13T06:51');
    expect(listGuardedNames(phone, 'deferred')).toEqual(['preAlarm']);
    expect(listGuardedNames(phone, 'pending')).toEqual(['screenLight']);
  });

  it("looks at tomorrow, not at today's ended session", async () => {
    const { phone } = await createRingingPhone(ALL_PRE_ACTIONS);
    await phone.dismissAlarm();
    expect(listGuardedNames(phone, 'pending')).toEqual(['preAlarm', 'screenLight']);
  });

  it('covers nothing before the end of a snooze', async () => {
    const { phone } = await createPhoneWithAlarm(ALL_PRE_ACTIONS);
    await phone.rebootDevice({ bootTime: '2027-01-13T07:01' });
    await phone.snoozeAlarm();
    expect(listGuardedNames(phone, 'pending')).toEqual([]);
  });
});
