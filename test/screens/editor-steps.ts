/** The steps by which a user sets up an alarm, starting from the list. */
import { fireEvent, screen } from '@testing-library/react-native';

import { typeText } from './editor/controls';
import type { RenderedApp } from './render-app';

/** Adds an alarm and types its time. The editor stays open. */
export async function openNewAlarm(app: RenderedApp, hour: string, minute: string): Promise<void> {
  await app.press('Add alarm');
  await app.press('Type the time');
  await typeText(app, 'Hour', hour);
  await typeText(app, 'Minute', minute);
  await app.press('OK');
}

export function openSection(app: RenderedApp, title: string): Promise<void> {
  return app.press(new RegExp(`^${title},`));
}

export async function switchOff(app: RenderedApp, name: string): Promise<void> {
  await app.press(name, 'switch');
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
}

/** Steps the slider to `value` with the keys of a keyboard, by tens and then by ones. */
export async function setSliderValue(app: RenderedApp, name: string, value: number): Promise<void> {
  const slider = screen.getByRole('slider', { name });
  const distance = value - slider.props['aria-valuenow'];
  const [largeStepKey, smallStepKey] =
    distance > 0 ? ['PageUp', 'ArrowUp'] : ['PageDown', 'ArrowDown'];
  const keys = [
    ...Array<string>(Math.floor(Math.abs(distance) / 10)).fill(largeStepKey),
    ...Array<string>(Math.abs(distance) % 10).fill(smallStepKey),
  ];
  for (const key of keys) {
    await app.run(() =>
      fireEvent(slider, 'keyDown', { nativeEvent: { key }, preventDefault: jest.fn() }),
    );
  }
  expect(slider).toHaveAccessibilityValue({ now: value });
}
