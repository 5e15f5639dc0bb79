/** Events that overlap, and content that has to appear alike on every screen. */
import { fireEvent, screen } from '@testing-library/react-native';

import { MAIN_TONE_TITLE } from '@/test/expected-outputs';

import { openNewAlarm } from './editor-steps';
import { typeText } from './editor/controls';
import { renderEmptyApp, type RenderedApp } from './render-app';
import { queryButton, renderMorning, slideDismissControl } from './wake-up/controls';

/** Presses twice before anything has rendered or been stored. */
function pressTwice(app: RenderedApp, name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  return app.run(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('double tap', () => {
  it('on Dismiss leaves a waiting alarm ringing', async () => {
    const { phone, app } = await renderMorning('07:00', { dismissConfig: { method: 'tap' } });
    const waitingAlarmId = await app.run(() => phone.addAlarm({ minute: 1 }));
    await app.advanceClockTo('2027-01-13T07:02');

    await pressTwice(app, 'Dismiss');

    expect(phone.getRingSession(waitingAlarmId)?.state).toBe('main');
  });

  it('on Snooze uses one snooze', async () => {
    const { app } = await renderMorning('07:00');
    await pressTwice(app, /^Snooze/);
    expect(screen.getByText('Snoozes left: 2')).toBeVisible();
  });

  it('on Snooze does not dismiss the countdown', async () => {
    const { phone, app, alarmId } = await renderMorning('07:00', {
      dismissConfig: { method: 'tap' },
    });

    await app.press(/^Snooze/);
    await app.press('Dismiss');

    expect(phone.getRingSession(alarmId)?.state).toBe('snoozed');
  });

  it('on Stop early chooses nothing in the sheet', async () => {
    const { phone, app } = await renderMorning('06:50', { screenLight: { enabled: true } });

    await app.press('Stop early');
    await app.press('Stop music and light');

    expect(phone.getOutputs().brightness).not.toBeNull();
  });
});

describe('an alarm that fires', () => {
  async function renderEditedAlarm() {
    const rendered = await renderMorning('06:59:50', { label: 'Work', repeatDays: [2] });
    await rendered.app.press(/^07:00 Work/);
    await typeText(rendered.app, 'Label', 'Gym');
    return rendered;
  }

  it('covers its editor, which keeps the draft', async () => {
    const { app } = await renderEditedAlarm();

    await app.advanceClockTo('2027-01-13T07:00:01');
    expect(screen.queryByLabelText('Label')).toBeNull();

    await slideDismissControl(app);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  it('covers an open dialog, which returns afterwards', async () => {
    const { app } = await renderEditedAlarm();
    await app.press('Delete alarm');

    await app.advanceClockTo('2027-01-13T07:00:01');
    expect(screen.queryByText('Delete this alarm?', { includeHiddenElements: true })).toBeNull();

    await slideDismissControl(app);
    expect(screen.getByText('Delete this alarm?')).toBeVisible();
  });

  it('interrupts a Test, and the draft outlives both', async () => {
    const { phone, app } = await renderEditedAlarm();
    await app.press('Test');
    expect(queryButton('Stop test')).toBeVisible();

    await app.advanceClockTo('2027-01-13T07:00:01');
    expect(queryButton('Stop test')).toBeNull();
    expect(phone.getOutputs().trackTitle).toBe(MAIN_TONE_TITLE);

    await slideDismissControl(app);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  it('stays on top when a link arrives above an unsaved draft', async () => {
    const { app } = await renderEditedAlarm();
    await app.advanceClockTo('2027-01-13T07:00:01');

    await app.openLink('/');

    expect(queryButton('Slide to dismiss')).toBeVisible();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('covers the Undo toast', async () => {
    const { phone, app } = await renderMorning('06:59:57');
    await app.run(() => phone.addAlarm({ hour: 9 }));
    await app.performAction(/^09:00/, 'delete');
    expect(queryButton('Undo')).toBeVisible();

    await app.advanceClockTo('2027-01-13T07:00');

    expect(queryButton('Undo')).toBeNull();
  });

  it('as it is saved closes the editor beneath the wake-up screen', async () => {
    const { app } = await renderEmptyApp('2027-01-13T07:50');
    await openNewAlarm(app, '08', '00');

    await app.press('Save');
    expect(screen.getByText('Alarm at 08:00')).toBeVisible();

    await app.advanceClockTo('2027-01-13T08:00:01');
    await slideDismissControl(app);
    expect(app.getPathname()).toBe('/');
  });
});

it.each([
  ['AM', '2027-01-12T23:00'],
  ['PM', '2027-01-13T11:00'],
])('shows 12:05 %s in the picker, list, banner and widget', async (period, initialTime) => {
  const { phone, app } = await renderEmptyApp(initialTime);
  await app.run(() => phone.updateSettings({ use24h: false }));
  await openNewAlarm(app, '12', '05');
  await app.press(/^Alarm time/);
  await app.press(period, 'radio');
  expect(queryButton('Hour, 12')).toBeVisible();
  expect(screen.getByRole('radio', { name: period })).toBeChecked();

  await app.press('OK');
  await app.press('Save');

  const time = `12:05 ${period}`;
  expect(queryButton(new RegExp(`^${time}`))).toBeVisible();
  expect(screen.getByText(new RegExp(`^Wednesday ${time}`))).toBeVisible();
  expect(phone.getWidget()).toEqual({ weekday: 'Wednesday', time });
});

it.each(['👨‍👩‍👧 Swim 🏊', 'صلاة الفجر', '<b>Work</b> &amp; "more"'])(
  'shows the label %s as typed in the list, the ring and the countdown',
  async (label) => {
    const { app } = await renderEmptyApp('2027-01-13T06:00');
    await openNewAlarm(app, '07', '00');
    await typeText(app, 'Label', label);

    await app.press('Save');
    expect(screen.getByText(label, { exact: false })).toBeVisible();

    await app.advanceClockTo('2027-01-13T07:00:01');
    expect(screen.getByText(label)).toBeVisible();

    await app.press(/^Snooze/);
    expect(screen.getByRole('heading', { name: `${label} · 07:00` })).toBeVisible();
  },
);
