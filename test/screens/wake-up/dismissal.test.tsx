import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  holdDismissControl,
  queryButton,
  readExpectedAnswer,
  renderMorning,
  slideDismissControl,
  submitAnswer,
  TOUCH_GUARD_MS,
} from './controls';

const renderRinging = (method: 'tap' | 'slide' | 'hold' | 'math') =>
  renderMorning('07:00', { dismissConfig: { method } });

beforeEach(() => jest.clearAllMocks());

describe('tap', () => {
  it('dismisses, with a haptic effect, and returns to the list', async () => {
    const { phone, app } = await renderRinging('tap');

    await app.press('Dismiss');

    expect(phone.getOutputs().trackTitle).toBeNull();
    expect(phone.fakes.haptics.playedEffects).toEqual(['success']);
    expect(app.getPathname()).toBe('/');
  });
});

describe('slide', () => {
  it('dismisses at the end of the track', async () => {
    const { phone, app } = await renderRinging('slide');
    await slideDismissControl(app);
    expect(phone.getWakeUpView()).toBeNull();
    expect(phone.fakes.haptics.playedEffects).toEqual(['selection', 'success']);
  });

  it('keeps ringing when released halfway', async () => {
    const { phone, app } = await renderRinging('slide');
    await slideDismissControl(app, 130);
    expect(phone.getWakeUpView()?.session.state).toBe('main');
  });
});

describe('hold', () => {
  it('dismisses after 3 s, with a haptic effect each second', async () => {
    const { phone, app } = await renderRinging('hold');
    await holdDismissControl(app, 3000);
    expect(phone.getWakeUpView()).toBeNull();
    expect(phone.fakes.haptics.playedEffects).toEqual([
      'selection',
      'selection',
      'selection',
      'success',
    ]);
  });

  it('does not add up shorter holds', async () => {
    const { phone, app } = await renderRinging('hold');

    await holdDismissControl(app, 2900);
    await holdDismissControl(app, 2900);
    await app.advanceClockBy(5000);

    expect(phone.getWakeUpView()?.session.state).toBe('main');
  });
});

describe('sum', () => {
  it('dismisses on the correct answer', async () => {
    const { phone, app } = await renderRinging('math');
    await submitAnswer(app, readExpectedAnswer());
    expect(phone.getWakeUpView()).toBeNull();
  });

  it('keeps ringing and clears a wrong answer', async () => {
    const { phone, app } = await renderRinging('math');

    await submitAnswer(app, readExpectedAnswer() + 1);

    expect(screen.getByText('Not quite. Try again')).toBeVisible();
    expect(screen.queryByLabelText(/Your answer/)).toBeNull();
    expect(phone.fakes.haptics.playedEffects.at(-1)).toBe('error');
    expect(phone.getWakeUpView()?.session.state).toBe('main');
  });

  it('deletes the last digit', async () => {
    const { app } = await renderRinging('math');
    for (const name of ['4', '2', 'Delete digit']) await app.press(name);
    expect(screen.getByLabelText(/Your answer: 4$/)).toBeVisible();
  });
});

describe.each([
  ['slide', 'Slide to dismiss'],
  ['hold', 'Hold 3 s to dismiss'],
] as const)('%s with a screen reader', (method, name) => {
  it('ignores a tap', async () => {
    const { phone, app } = await renderRinging(method);
    await app.press(name);
    expect(phone.getWakeUpView()?.session.state).toBe('main');
  });

  it('dismisses through the named action', async () => {
    const { phone, app } = await renderRinging(method);
    await app.performAction(name, 'dismissAlarm');
    expect(phone.getWakeUpView()).toBeNull();
  });

  it('dismisses on a double tap only after a confirmation', async () => {
    const { phone, app } = await renderRinging(method);

    await app.performAction(name, 'activate');
    expect(phone.getWakeUpView()?.session.state).toBe('main');

    await app.press('Dismiss alarm');
    expect(phone.getWakeUpView()).toBeNull();
  });
});

describe('announcements', () => {
  it('focuses Snooze, once', async () => {
    const { app } = await renderRinging('slide');
    await app.advanceClockBy(60_000);

    const { calls } = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock;
    expect(calls.map(([, eventType]) => eventType)).toEqual(['focus']);
    expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(/^Snooze 5 min/);
  });

  it('reads the sum aloud, and nothing else while the clock runs', async () => {
    const { app } = await renderRinging('math');
    await app.advanceClockBy(120_000);

    const spokenSum = screen.getByLabelText(/^What is/).props['aria-label'];
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      [`Solve to dismiss. ${spokenSum}`],
    ]);
  });
});

describe('touch guard', () => {
  it('ignores Dismiss for 1 s after it replaces Stop early', async () => {
    const { phone, app } = await renderMorning('06:59', {
      screenLight: { enabled: true },
      dismissConfig: { method: 'tap' },
    });
    await app.advanceClockTo('2027-01-13T07:00');

    await app.advanceClockBy(TOUCH_GUARD_MS - 1);
    await app.press('Dismiss');
    expect(phone.getWakeUpView()?.session.state).toBe('main');

    await app.advanceClockBy(1);
    await app.press('Dismiss');
    expect(phone.getWakeUpView()).toBeNull();
  });

  it('ignores Dismiss when a waiting alarm has just taken over', async () => {
    const { phone, app } = await renderRinging('tap');
    await app.run(() =>
      phone.addAlarm({ minute: 1, label: 'Second', dismissConfig: { method: 'tap' } }),
    );
    await app.advanceClockTo('2027-01-13T07:02');

    await app.press('Dismiss');
    await app.press('Dismiss');

    expect(screen.getByText('Second')).toBeVisible();
    expect(phone.getOutputs().trackTitle).not.toBeNull();
  });
});

describe('Stop early', () => {
  async function chooseStop(choice: string) {
    const rendered = await renderMorning('06:51', {
      preAlarm: { enabled: true },
      screenLight: { enabled: true },
    });
    for (const name of ['Stop early', choice]) {
      await rendered.app.press(name);
      await rendered.app.advanceClockBy(TOUCH_GUARD_MS);
    }
    return rendered;
  }

  it('stops the music and light, and still rings at the main time', async () => {
    const { phone, app } = await chooseStop('Stop music and light');
    expect(phone.getOutputs()).toMatchObject({ trackTitle: null, brightness: null });

    await app.advanceClockTo('2027-01-13T07:00');
    expect(queryButton('Slide to dismiss')).toBeVisible();
  });

  it('dismisses only by the dismiss method', async () => {
    const { phone, app, alarmId } = await chooseStop('Dismiss alarm');
    expect(phone.getAlarm(alarmId)?.enabled).toBe(true);

    await slideDismissControl(app);
    expect(phone.getAlarm(alarmId)?.enabled).toBe(false);
  });

  it('goes back on Keep alarm', async () => {
    const { app } = await chooseStop('Dismiss alarm');
    await app.press('Keep alarm');
    expect(queryButton('Stop early')).toBeVisible();
    expect(queryButton('Slide to dismiss')).toBeNull();
  });

  it('closes its sheet at the main time', async () => {
    const { app } = await renderMorning('06:59', { screenLight: { enabled: true } });
    await app.press('Stop early');

    await app.advanceClockTo('2027-01-13T07:00');

    expect(queryButton('Stop music and light')).toBeNull();
    expect(queryButton('Slide to dismiss')).toBeVisible();
  });
});
