import { screen } from '@testing-library/react-native';

import type { AlarmOverrides } from '@/test/alarm-overrides';
import { renderApp } from '@/test/screens/render-app';
import { createSimulatedPhone } from '@/test/simulated-phone';

/** A Tuesday, 7 h 12 min before the default alarm time of 07:00. */
export const INITIAL_TIME = '2027-01-12T23:48';

export const getCard = (name: string | RegExp = /^07:00/) => screen.getByRole('button', { name });

/** Renders the list with one alarm. */
export async function renderList(overrides: AlarmOverrides = {}) {
  const phone = await createSimulatedPhone({ initialTime: INITIAL_TIME });
  const alarmId = await phone.addAlarm(overrides);
  return { phone, alarmId, app: await renderApp(phone) };
}
