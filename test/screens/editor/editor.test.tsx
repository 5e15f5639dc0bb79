import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SECOND_MS } from '@/domain/durations';
import { WEEKDAYS } from '@/test/expected-outputs';
import { renderApp } from '@/test/screens/render-app';

import { createPhone, renderEditor, typeText } from './controls';

async function renderNewAlarm({ use24h = true } = {}) {
  const phone = await createPhone();
  await phone.updateSettings({ use24h });
  const app = await renderApp(phone);
  await app.press('Add alarm');
  return { phone, app };
}

describe('time picker', () => {
  it('sets a new alarm in five taps', async () => {
    const { phone, app } = await renderNewAlarm();
    for (const name of ['6 o’clock', '10 minutes', 'OK', 'Save']) await app.press(name);

    expect(phone.getState().alarms).toMatchObject([{ hour: 6, minute: 10, enabled: true }]);
    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Alarm set for 7 h 10 min from now')).toBeVisible();
  });

  it('updates the countdown with each choice', async () => {
    const { app } = await renderNewAlarm();
    await app.press('14 o’clock');
    expect(screen.getByText('Rings in 15 h')).toBeVisible();
  });

  it.each([
    ['AM', 0],
    ['PM', 12],
  ])('stores 12:05 %s as hour %d', async (period, expectedHour) => {
    const { phone, app } = await renderNewAlarm({ use24h: false });
    await app.press(period, 'radio');
    for (const name of ['12 o’clock', '5 minutes', 'OK', 'Save']) await app.press(name);
    expect(phone.getState().alarms).toMatchObject([{ hour: expectedHour, minute: 5 }]);
  });

  it('reaches a minute between two numbers by a drag', async () => {
    const { app } = await renderNewAlarm();
    await app.press('Minute, 00');
    await app.run(() =>
      fireGestureHandler(getByGestureTestId('time-dial'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.END, x: 230, y: 106 },
      ]),
    );
    expect(screen.getByRole('button', { name: 'Minute, 13' })).toBeVisible();
  });

  it('accepts a typed time', async () => {
    const { app } = await renderNewAlarm();
    await app.press('Type the time');
    await typeText(app, 'Hour', '5');
    await typeText(app, 'Minute', '47');
    await app.press('OK');
    expect(screen.getByText('Tomorrow, in 6 h 47 min')).toBeVisible();
  });

  it.each([
    [true, 'Hour', '24', 'Enter an hour from 0 to 23'],
    [false, 'Hour', '0', 'Enter an hour from 1 to 12'],
    [true, 'Minute', '', 'Enter a minute from 0 to 59'],
  ])('refuses use24h=%s %s="%s"', async (use24h, label, text, expectedMessage) => {
    const { app } = await renderNewAlarm({ use24h });
    await app.press('Type the time');
    await typeText(app, label, text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: 'OK' })).toBeDisabled();
  });
});

describe('schedule', () => {
  it('saves the label and the days', async () => {
    const { app, saveAlarm } = await renderEditor();
    await typeText(app, 'Label', 'Swim');
    await app.press('Friday', 'checkbox');
    await app.press('Monday', 'checkbox');
    expect(screen.getByText('Friday, in 2 d 8 h')).toBeVisible();
    expect(await saveAlarm()).toMatchObject({ label: 'Swim', repeatDays: [0, 4] });
  });

  it('skips the next occurrence of a repeating alarm', async () => {
    const { app, saveAlarm } = await renderEditor({ repeatDays: WEEKDAYS });
    await app.press('Skip next alarm', 'switch');
    expect(screen.getByText('Thursday, in 1 d 8 h')).toBeVisible();
    expect(await saveAlarm()).toMatchObject({ skippedDate: '2027-01-13' });
  });

  it('does not skip again when the skipped occurrence passes during the edit', async () => {
    const { app, saveAlarm } = await renderEditor({ repeatDays: WEEKDAYS, skipNext: true });
    await app.advanceClockTo('2027-01-13T07:01');
    expect(await saveAlarm()).toMatchObject({ skipNext: false, nextFireDate: '2027-01-14' });
  });

  it('shows a late start on the timeline', async () => {
    await renderEditor({
      hour: 23,
      minute: 18,
      enabled: false,
      preAlarm: { enabled: true, intervalMin: 20 },
      screenLight: { enabled: true, intervalMin: 15 },
    });
    expect(screen.getByLabelText('Timeline: music Now, light 23:03, alarm 23:18')).toBeVisible();
    expect(screen.getByText(/the music starts as soon as you save/)).toBeVisible();
  });
});

describe('saving', () => {
  it('keeps the draft after a failed save, and saves it on the next try', async () => {
    const { phone, app, saveAlarm } = await renderEditor();
    await typeText(app, 'Label', 'Swim');
    phone.fakes.storage.isWriteFailing = true;
    await saveAlarm();
    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();

    phone.fakes.storage.isWriteFailing = false;
    expect(await saveAlarm()).toMatchObject({ label: 'Swim' });
  });

  it('asks for a permission once on a double tap', async () => {
    const { phone, app } = await renderEditor();
    phone.fakes.permissions.status.granted.notifications = false;
    phone.fakes.permissions.promptAnswer = 'refuse';
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await app.run(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(phone.fakes.permissions.requestedNames).toEqual(['notifications']);
  });

  it('closes beneath the wake-up screen that a late start opens', async () => {
    const { phone, app, saveAlarm } = await renderEditor({
      hour: 23,
      minute: 10,
      enabled: false,
      screenLight: { enabled: true },
    });
    await saveAlarm();
    expect(app.getPathname()).toBe('/wake-up');

    await app.run(phone.dismissAlarm);
    expect(app.getPathname()).toBe('/');
  });

  it('keeps the draft through a Test, and stores nothing', async () => {
    const { phone, app, alarmId } = await renderEditor();
    await typeText(app, 'Label', 'Swim');
    await app.press('Test');
    expect(app.getPathname()).toBe('/wake-up');

    await app.advanceClockBy(31 * SECOND_MS);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Swim');
    expect(phone.getAlarm(alarmId)?.label).toBe('');
  });
});

describe('leaving', () => {
  it('closes at once without changes', async () => {
    const { app } = await renderEditor();
    await app.press('Cancel');
    expect(app.getPathname()).toBe('/');
  });

  it('discards changes after a confirmation', async () => {
    const { phone, app, alarmId } = await renderEditor();
    await typeText(app, 'Label', 'Swim');
    await app.press('Cancel');
    await app.press('Discard');
    expect(app.getPathname()).toBe('/');
    expect(phone.getAlarm(alarmId)?.label).toBe('');
  });

  it('asks before going back, and keeps the draft', async () => {
    const { app } = await renderEditor();
    await typeText(app, 'Label', 'Swim');
    await app.run(router.back);
    await app.press('Keep editing');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Swim');
  });

  it('deletes after a confirmation and offers Undo', async () => {
    const { phone, app } = await renderEditor();
    await app.press('Delete alarm');
    await app.press('Delete');
    expect(phone.getState().alarms).toEqual([]);
    expect(app.getPathname()).toBe('/');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });

  it('leads from a link to a deleted alarm back to the list', async () => {
    const app = await renderApp(await createPhone(), { initialUrl: '/alarm/deleted' });
    expect(screen.getByRole('heading', { name: 'Alarm not found' })).toBeVisible();
    await app.press('Back to alarms');
    expect(app.getPathname()).toBe('/');
  });
});
