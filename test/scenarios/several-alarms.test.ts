import { DEFAULT_MUSIC_TITLE, MAIN_TONE_TITLE, NO_OUTPUTS } from '@/test/expected-outputs';

import {
  addTracks,
  ALL_PRE_ACTIONS,
  createPhone,
  FLASH_5_MIN,
  getPlaybackTimesMs,
  LIGHT_10_MIN,
} from './setup';

/** Returns a phone with one one-time alarm per entry, whose main track is titled "1", "2" and so on. */
async function createPhoneWithAlarms(...overridesList) {
  const phone = await createPhone();
  const alarmIds: string[] = [];
  for (const [index, overrides] of overridesList.entries()) {
    const mainSound = { trackIds: await addTracks(phone, `${index + 1}`), ...overrides.mainSound };
    alarmIds.push(await phone.addAlarm({ ...overrides, mainSound }));
    await phone.advanceClockBy(1000);
  }
  return { phone, alarmIds };
}

describe('alarms in the same minute', () => {
  it('play the one whose pre-actions start first', async () => {
    const { phone } = await createPhoneWithAlarms(
      { flashLight: FLASH_5_MIN },
      { screenLight: LIGHT_10_MIN },
    );
    await phone.advanceClockTo('2027-01-13T07:01');
    expect(phone.getPlayedTitles()).toEqual(['2']);
  });

  it('play the one with the longer lead also when both are found late', async () => {
    const { phone } = await createPhoneWithAlarms({}, { screenLight: LIGHT_10_MIN });
    await phone.rebootDevice({ bootTime: '2027-01-13T07:01' });
    expect(phone.getPlayedTitles()).toEqual(['2']);
  });

  it('play the oldest when they start together', async () => {
    const { phone } = await createPhoneWithAlarms({}, {});
    await phone.advanceClockTo('2027-01-13T07:01');
    expect(phone.getPlayedTitles()).toEqual(['1']);
  });

  it('ring at the higher volume, and vibrate if either does', async () => {
    const { phone } = await createPhoneWithAlarms(
      { mainSound: { volume: 0, vibrate: false } },
      { mainSound: { volume: 90, vibrate: true } },
    );
    await phone.advanceClockTo('2027-01-13T07:00');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: '1', volume: 90, isVibrating: true });
  });

  it.each(['06:55', '07:01'])('end together when dismissed at %s', async (time) => {
    const { phone } = await createPhoneWithAlarms({ screenLight: LIGHT_10_MIN }, {});
    await phone.advanceClockTo(`2027-01-13T${time}`);
    await phone.dismissAlarm();
    expect(phone.getState().alarms.map(({ enabled }) => enabled)).toEqual([false, false]);
  });

  it('snooze together', async () => {
    const { phone } = await createPhoneWithAlarms({}, {});
    await phone.advanceClockTo('2027-01-13T07:00');
    await phone.snoozeAlarm();
    await phone.advanceClockTo('2027-01-13T07:06');
    expect(phone.getPlayedTitles()).toEqual(['1', '1']);
  });

  it('are missed together, with one notification', async () => {
    const { phone } = await createPhoneWithAlarms({}, {});
    await phone.advanceClockTo('2027-01-13T07:10');
    expect(phone.getOutputs()).toEqual(NO_OUTPUTS);
    expect(phone.getMissedNotifications()).toHaveLength(1);
  });

  it('ring the other if the first is disabled before the main time', async () => {
    const { phone, alarmIds } = await createPhoneWithAlarms({ screenLight: LIGHT_10_MIN }, {});
    await phone.advanceClockTo('2027-01-13T06:55');
    await phone.updateAlarm(alarmIds[0], { enabled: false });
    await phone.advanceClockTo('2027-01-13T07:00');
    expect(phone.getOutputs().trackTitle).toBe('2');
  });

  it.each([
    { disabledIndex: 0, expectedTitle: null },
    { disabledIndex: 1, expectedTitle: '1' },
  ])(
    'play $expectedTitle once alarm $disabledIndex is disabled mid-ring',
    async ({ disabledIndex, expectedTitle }) => {
      const { phone, alarmIds } = await createPhoneWithAlarms({}, {});
      await phone.advanceClockTo('2027-01-13T07:01');
      await phone.updateAlarm(alarmIds[disabledIndex], { enabled: false });
      expect(phone.getOutputs().trackTitle).toBe(expectedTitle);
    },
  );

  it('are separate if one was created after the clock went back', async () => {
    const { phone } = await createPhoneWithAlarms({});
    await phone.advanceClockTo('2027-01-13T07:01');
    await phone.setSystemTime('2027-01-13T06:30');
    const laterAlarmId = await phone.addAlarm();
    await phone.dismissAlarm();
    expect(phone.getAlarm(laterAlarmId)?.enabled).toBe(true);
  });
});

describe('an alarm that reaches its time while another rings', () => {
  it('waits', async () => {
    const { phone } = await createPhoneWithAlarms({}, { minute: 2, mainSound: { volume: 100 } });
    await phone.advanceClockTo('2027-01-13T07:05');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: '1', volume: 80 });
    expect(phone.fakes.scheduler.findSoundingFallback()).toBeUndefined();
  });

  it.each(['dismissAlarm', 'snoozeAlarm'] as const)(
    'rings at once after %s',
    async (actionName) => {
      const { phone } = await createPhoneWithAlarms({}, { minute: 2, screenLight: LIGHT_10_MIN });
      await phone.advanceClockTo('2027-01-13T07:03');
      await phone[actionName]();
      expect(phone.getOutputs()).toMatchObject({ trackTitle: '2', brightness: 100 });
    },
  );

  it('gets its own 10 min, however long the queue is', async () => {
    const { phone } = await createPhoneWithAlarms({}, { minute: 1 }, { minute: 2 });
    await phone.advanceClockTo('2027-01-13T07:30');
    expect(getPlaybackTimesMs(phone)).toEqual(
      ['07:00', '07:10', '07:20'].map((time) => phone.parseTime(`2027-01-13T${time}`)),
    );
    expect(phone.getMissedNotifications()).toHaveLength(3);
  });

  it('is not dismissed by a second tap that was meant for the first', async () => {
    const { phone } = await createPhoneWithAlarms({}, { minute: 2 });
    await phone.advanceClockTo('2027-01-13T07:03');
    const { occurrenceId } = phone.getWakeUpView()!.session;
    await phone.runInApp(({ wakeUp }) =>
      Promise.all([wakeUp.dismiss(occurrenceId), wakeUp.dismiss(occurrenceId)]),
    );
    expect(phone.getOutputs().trackTitle).toBe('2');
  });

  it('has a fallback tone for its turn, in case the process dies', async () => {
    const { phone } = await createPhoneWithAlarms({}, { minute: 2, mainSound: { volume: 35 } });
    await phone.advanceClockTo('2027-01-13T07:03');
    await phone.rebootDevice({ isLocked: true });
    await phone.advanceClockTo('2027-01-13T07:10:15');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: MAIN_TONE_TITLE, volume: 35 });
  });

  it.each([0, 1])(
    'is not interrupted by Undo of an alarm that rang after %i snoozes',
    async (snoozeCount) => {
      const { phone, alarmIds } = await createPhoneWithAlarms(
        { dismissConfig: { snoozeMin: 1 } },
        { minute: 2 },
      );
      await phone.advanceClockTo('2027-01-13T07:00');
      if (snoozeCount > 0) await phone.snoozeAlarm();
      await phone.advanceClockTo('2027-01-13T07:03');
      const deletion = await phone.deleteAlarm(alarmIds[0]);
      await phone.runInApp(() => deletion!.undo());
      expect(phone.getOutputs().trackTitle).toBe('2');
      expect(phone.getRingSession(alarmIds[0])?.state).toBe(
        snoozeCount > 0 ? 'snoozed' : 'scheduled',
      );
    },
  );

  it('keeps waiting when an unrelated alarm is deleted', async () => {
    const { phone, alarmIds } = await createPhoneWithAlarms({}, { minute: 2 }, { hour: 9 });
    await phone.advanceClockTo('2027-01-13T07:03');
    const expectedSessions = phone.getState().ringSessions;
    await phone.deleteAlarm(alarmIds[2]);
    expect(phone.getState().ringSessions).toEqual(expectedSessions);
  });

  it('goes before an older session whose snooze ends later', async () => {
    const { phone } = await createPhoneWithAlarms({}, { minute: 1 }, { minute: 2 });
    await phone.advanceClockTo('2027-01-13T07:00');
    await phone.snoozeAlarm();
    await phone.advanceClockTo('2027-01-13T07:06');
    await phone.dismissAlarm();
    expect(phone.getOutputs().trackTitle).toBe('3');
  });

  it('does not sound its fallback tone while the first still rings', async () => {
    const { phone } = await createPhoneWithAlarms({}, { minute: 2 });
    await phone.advanceClockTo('2027-01-13T07:03');
    expect(phone.fakes.scheduler.fallbackEntries.at(-1)?.triggerAtMs).toBe(
      phone.parseTime('2027-01-13T07:10:15'),
    );
  });
});

describe('the pre-actions of a later alarm', () => {
  const LATER_ALARM = { minute: 8, ...ALL_PRE_ACTIONS };

  it('play until the earlier alarm rings', async () => {
    const { phone } = await createPhoneWithAlarms({}, LATER_ALARM);
    await phone.advanceClockTo('2027-01-13T06:59:59');
    expect(phone.getOutputs().trackTitle).toBe(DEFAULT_MUSIC_TITLE);
  });

  it('are dropped by a dismissal if they are due by then', async () => {
    const { phone } = await createPhoneWithAlarms({}, LATER_ALARM);
    await phone.advanceClockTo('2027-01-13T07:01');
    await phone.dismissAlarm();
    await phone.advanceClockTo('2027-01-13T07:04');
    expect(phone.getOutputs()).toEqual({ ...NO_OUTPUTS, isTorchOn: true });
  });

  it('stay dropped while the later alarm rings', async () => {
    const { phone } = await createPhoneWithAlarms({}, LATER_ALARM);
    await phone.advanceClockTo('2027-01-13T07:01');
    await phone.dismissAlarm();
    await phone.advanceClockTo('2027-01-13T07:08');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: '2', brightness: null });
  });

  it('do not start during a snooze', async () => {
    const { phone } = await createPhoneWithAlarms(
      { dismissConfig: { snoozeMin: 30 } },
      { ...LATER_ALARM, minute: 20 },
    );
    await phone.advanceClockTo('2027-01-13T07:00');
    await phone.snoozeAlarm();
    await phone.advanceClockTo('2027-01-13T07:19');
    expect(phone.getOutputs()).toEqual(NO_OUTPUTS);
  });

  it('start from the start volume once the earlier alarm is missed', async () => {
    const { phone } = await createPhoneWithAlarms({}, { ...LATER_ALARM, minute: 15 });
    await phone.advanceClockTo('2027-01-13T07:10');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: DEFAULT_MUSIC_TITLE, volume: 0 });
  });
});
