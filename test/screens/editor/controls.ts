/** Opens and operates the editor as a finger or a screen reader does. */
import { fireEvent, screen } from '@testing-library/react-native';

import type { AlarmOverrides } from '@/test/alarm-overrides';
import { renderApp, type RenderedApp } from '@/test/screens/render-app';
import { createSimulatedPhone, type SimulatedPhone } from '@/test/simulated-phone';

/** Returns a phone at 23:00 on a Tuesday. */
export function createPhone(): Promise<SimulatedPhone> {
  return createSimulatedPhone({ initialTime: '2027-01-12T23:00' });
}

/** Adds an alarm, at 07:00 unless overridden, and opens it from a cold link. */
export async function renderEditor(overrides: AlarmOverrides = {}, existingPhone?: SimulatedPhone) {
  const phone = existingPhone ?? (await createPhone());
  const alarmId = await phone.addAlarm(overrides);
  const app = await renderApp(phone, { initialUrl: `/alarm/${alarmId}` });

  /** Presses Save and returns the stored alarm. */
  async function saveAlarm() {
    await app.press('Save');
    return phone.getAlarm(alarmId);
  }

  return { phone, app, alarmId, saveAlarm };
}

export function typeText(app: RenderedApp, label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return app.run(() => fireEvent.changeText(input, text));
}
