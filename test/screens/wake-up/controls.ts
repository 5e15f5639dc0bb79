/** Operates the wake-up screen as a finger or a screen reader does. */
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SECOND_MS } from '@/domain/durations';
import type { AlarmOverrides } from '@/test/alarm-overrides';
import { renderApp, type RenderedApp } from '@/test/screens/render-app';
import { createSimulatedPhone } from '@/test/simulated-phone';

export const TOUCH_GUARD_MS = SECOND_MS;
const TRACK_WIDTH = 342;

/** Opens the app at `localTime` on the morning of a 07:00 alarm, and waits out the touch guard. */
export async function renderMorning(localTime: string, overrides: AlarmOverrides = {}) {
  const phone = await createSimulatedPhone({ initialTime: '2027-01-13T06:00' });
  const alarmId = await phone.addAlarm({ hour: 7, minute: 0, ...overrides });
  await phone.advanceClockTo(`2027-01-13T${localTime}`);
  const app = await renderApp(phone);
  await app.advanceClockBy(TOUCH_GUARD_MS);
  return { phone, app, alarmId };
}

/** Drags the slider by `distance` dp and lets go. */
export async function slideDismissControl(app: RenderedApp, distance = TRACK_WIDTH): Promise<void> {
  const track = screen.getByRole('button', { name: 'Slide to dismiss' });
  await app.run(() => {
    fireEvent(track, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
    fireGestureHandler(getByGestureTestId('slide-to-dismiss'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: distance },
      { state: State.END, translationX: distance },
    ]);
  });
}

export async function holdDismissControl(app: RenderedApp, durationMs: number): Promise<void> {
  const control = screen.getByRole('button', { name: 'Hold 3 s to dismiss' });
  await app.run(() => fireEvent(control, 'pressIn'));
  await app.advanceClockBy(durationMs);
  const heldControl = screen.queryByRole('button', { name: 'Hold 3 s to dismiss' });
  if (heldControl) await app.run(() => fireEvent(heldControl, 'pressOut'));
}

/** Returns the answer to the sum, as a screen reader's user hears it. */
export function readExpectedAnswer(): number {
  const label: string = screen.getByLabelText(/^What is/).props['aria-label'];
  const [, firstOperand, secondOperand] = /(\d+) plus (\d+)/.exec(label) ?? [];
  return Number(firstOperand) + Number(secondOperand);
}

export async function submitAnswer(app: RenderedApp, answer: number): Promise<void> {
  for (const digit of String(answer)) await app.press(digit);
  await app.press('Check answer');
}

export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
