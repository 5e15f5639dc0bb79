import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/durations';
import { MAX_ALARM_COUNT } from '@/domain/limits';
import { WEEKDAYS } from '@/test/expected-outputs';
import { renderApp, type RenderedApp } from '@/test/screens/render-app';
import { createSimulatedPhone } from '@/test/simulated-phone';

import { getCard, INITIAL_TIME, renderList } from './render-list';

const getSwitch = () => screen.getByRole('switch', { name: 'Alarm 07:00' });

describe('banner', () => {
  it('counts down each minute', async () => {
    const { app } = await renderList();
    expect(screen.getByText('7 h 12 min')).toBeOnTheScreen();

    await app.advanceClockBy(MINUTE_MS);

    expect(screen.getByText('7 h 11 min')).toBeOnTheScreen();
  });

  it('names the day, the time and the first pre-action', async () => {
    await renderList({ preAlarm: { enabled: true }, screenLight: { enabled: true } });

    expect(screen.getByText('Wednesday 07:00 · music from 06:40')).toBeOnTheScreen();
  });

  it('says that no alarm is set while all are off', async () => {
    await renderList({ enabled: false });

    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  });
});

describe('card', () => {
  it('is ordered by time of day, with midnight and noon in the 12-hour format', async () => {
    const phone = await createSimulatedPhone({ initialTime: INITIAL_TIME });
    await phone.addAlarm({ hour: 12, minute: 5 });
    await phone.addAlarm({ hour: 0, minute: 5 });
    await phone.updateSettings({ use24h: false });

    await renderApp(phone);

    const names = screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual(['Alarm 12:05 AM', 'Alarm 12:05 PM']);
  });

  it('has a name that spells out its badges', async () => {
    await renderList({
      label: 'Work',
      repeatDays: WEEKDAYS,
      flashLight: { enabled: true },
      mainSound: { volume: 0, vibrate: false },
    });

    expect(getCard('07:00 Work, Mon–Fri, flash 2 min before, Silent')).toBeOnTheScreen();
  });

  it('opens the editor', async () => {
    const { app, alarmId } = await renderList();

    await app.press(/^07:00/);

    expect(app.getPathname()).toBe(`/alarm/${alarmId}`);
  });

  it('shows the date of a missed ring', async () => {
    const { app } = await renderList();

    await app.advanceClockTo('2027-01-13T07:11');

    expect(getCard(/Missed Wed 13 Jan/)).toBeOnTheScreen();
  });

  it('flags a track that failed to play', async () => {
    const phone = await createSimulatedPhone({ initialTime: INITIAL_TIME });
    const trackId = await phone.addTrack('Birdsong');
    await phone.addAlarm({ repeatDays: WEEKDAYS, mainSound: { trackIds: [trackId] } });
    await phone.deleteTrackFile(trackId);
    await phone.advanceClockTo('2027-01-13T07:01');
    await phone.dismissAlarm();

    await renderApp(phone);

    expect(getCard(/Track missing/)).toBeOnTheScreen();
  });
});

describe('snoozed card', () => {
  async function renderSnoozedList() {
    const phone = await createSimulatedPhone({ initialTime: INITIAL_TIME });
    const alarmId = await phone.addAlarm();
    await phone.advanceClockTo('2027-01-13T07:00');
    await phone.snoozeAlarm();
    await phone.runInApp(({ wakeUp }) => wakeUp.close());
    return { alarmId, app: await renderApp(phone) };
  }

  it('leads to the countdown', async () => {
    const { app } = await renderSnoozedList();

    await app.press(/^07:00, One time, Snoozed until 07:05/);

    expect(app.getPathname()).toBe('/wake-up');
  });

  it('keeps the editor reachable', async () => {
    const { app, alarmId } = await renderSnoozedList();

    await app.press('Edit alarm');

    expect(app.getPathname()).toBe(`/alarm/${alarmId}`);
  });
});

describe('switch', () => {
  it('says when an alarm that was switched on will ring', async () => {
    const { app } = await renderList({ enabled: false });

    await app.press('Alarm 07:00', 'switch');

    expect(screen.getByText('Alarm set for 7 h 12 min from now')).toBeOnTheScreen();
  });

  it('moves before the write has finished', async () => {
    const { app, phone } = await renderList();
    jest.spyOn(phone.fakes.storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await app.press('Alarm 07:00', 'switch');

    expect(getSwitch()).not.toBeChecked();
  });

  it('ends off if it is switched off while switching on awaits a permission', async () => {
    const { app, phone, alarmId } = await renderList({ enabled: false });
    const { status } = phone.fakes.permissions;
    let resolveStatus = (): void => undefined;
    jest
      .spyOn(phone.fakes.permissions, 'getStatus')
      .mockReturnValueOnce(new Promise((resolve) => (resolveStatus = () => resolve(status))));
    await app.press('Alarm 07:00', 'switch');
    await app.press('Alarm 07:00', 'switch');

    await app.run(resolveStatus);

    expect(phone.getAlarm(alarmId)?.enabled).toBe(false);
  });

  it('moves back and reports a failed write', async () => {
    const { app, phone } = await renderList();
    phone.fakes.storage.isWriteFailing = true;

    await app.press('Alarm 07:00', 'switch');

    expect(getSwitch()).toBeChecked();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('menu', () => {
  const openMenu = (app: RenderedApp) => app.run(() => fireEvent(getCard(), 'longPress'));

  it('skips the next occurrence', async () => {
    const { app } = await renderList({ repeatDays: WEEKDAYS });
    await openMenu(app);

    await app.press('Skip next');

    expect(getCard(/Skips Wed 13 Jan/)).toBeOnTheScreen();
    expect(screen.getByText('Thursday 07:00')).toBeOnTheScreen();
  });

  it('cancels a skip', async () => {
    const { app } = await renderList({ repeatDays: WEEKDAYS, skipNext: true });
    await openMenu(app);

    await app.press('Don’t skip');

    expect(screen.getByText('Wednesday 07:00')).toBeOnTheScreen();
  });

  it('offers no skip for a one-time alarm', async () => {
    const { app } = await renderList();

    await openMenu(app);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skip next' })).toBeNull();
  });
});

describe('add button', () => {
  it('refuses an alarm beyond the limit', async () => {
    const phone = await createSimulatedPhone({ initialTime: INITIAL_TIME });
    for (let count = 0; count < MAX_ALARM_COUNT; count++) await phone.addAlarm({ enabled: false });
    const app = await renderApp(phone);

    await app.press('Add alarm');

    expect(screen.getByText(/You can keep up to 200 alarms/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});
