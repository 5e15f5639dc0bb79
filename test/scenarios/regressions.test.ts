import { MAIN_TONE_TITLE, NO_OUTPUTS } from '@/test/expected-outputs';
import { createSimulatedPhone } from '@/test/simulated-phone';

const BEFORE_SEVEN = { initialTime: '2027-01-13T06:50' };

describe('undoing the deletion of a ringing alarm', () => {
  it('waits for the alarm that started ringing in the meantime', async () => {
    const phone = await createSimulatedPhone(BEFORE_SEVEN);
    const firstId = await phone.addAlarm({ mainSound: { volume: 90 } });
    await phone.addAlarm({ minute: 1, mainSound: { volume: 30 } });
    await phone.advanceClockTo('2027-01-13T07:02');
    const deletion = await phone.deleteAlarm(firstId);

    await phone.runInApp(() => deletion?.undo());
    expect(phone.getOutputs().volume).toBe(30);

    await phone.dismissAlarm();
    expect(phone.getOutputs().volume).toBe(90);
  });

  it('rings the fallback tone within 20 s of T if the player has stopped working', async () => {
    const phone = await createSimulatedPhone(BEFORE_SEVEN);
    const alarmId = await phone.addAlarm();
    await phone.advanceClockTo('2027-01-13T07:00:05');
    const deletion = await phone.deleteAlarm(alarmId);
    phone.fakes.audio.isFailing = true;

    await phone.runInApp(() => deletion?.undo());
    await phone.advanceClockTo('2027-01-13T07:00:20');

    expect(phone.getOutputs().trackTitle).toBe(MAIN_TONE_TITLE);
  });
});

describe('stopping the fallback tone', () => {
  it('brings silence, although the music of another alarm is due', async () => {
    const phone = await createSimulatedPhone(BEFORE_SEVEN);
    await phone.addAlarm();
    await phone.addAlarm({ minute: 15, preAlarm: { enabled: true, intervalMin: 15 } });
    phone.fakes.audio.isFailing = true;
    await phone.advanceClockTo('2027-01-13T07:01');
    phone.fakes.audio.isFailing = false;

    await phone.stopFallbackTone();

    expect(phone.getOutputs()).toEqual(NO_OUTPUTS);
  });
});

describe('editing a track list that is in use', () => {
  it('does not ring with a track that was removed after it had been preloaded', async () => {
    const phone = await createSimulatedPhone(BEFORE_SEVEN);
    const trackIds = [await phone.addTrack('A'), await phone.addTrack('B')];
    const alarmId = await phone.addAlarm({ mainSound: { trackIds } });
    await phone.advanceClockTo('2027-01-13T06:59:50');

    await phone.updateAlarm(alarmId, { mainSound: { trackIds: trackIds.slice(1) } });
    await phone.advanceClockTo('2027-01-13T07:00');

    expect(phone.getPlayedTitles()).toEqual(['B']);
  });

  it('does not fall back to a track that was removed while the music played', async () => {
    const phone = await createSimulatedPhone(BEFORE_SEVEN);
    const truncatedId = await phone.addTrack('A', { content: 'truncated' });
    const [removedId, keptId] = [await phone.addTrack('B'), await phone.addTrack('C')];
    const alarmId = await phone.addAlarm({
      preAlarm: { enabled: true, trackIds: [truncatedId, removedId, keptId] },
    });

    await phone.updateAlarm(alarmId, { preAlarm: { trackIds: [truncatedId, keptId] } });
    await phone.advanceClockTo('2027-01-13T06:51');

    expect(phone.getPlayedTitles()).toEqual(['A', 'C']);
  });
});
