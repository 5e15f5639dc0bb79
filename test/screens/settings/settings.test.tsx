import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/durations';
import { renderApp, renderEmptyApp } from '@/test/screens/render-app';
import { createSimulatedPhone } from '@/test/simulated-phone';

async function renderSettings() {
  const { phone, app } = await renderEmptyApp();
  await app.press('Settings');
  return { phone, app };
}

it('returns to the list from a deep link', async () => {
  const phone = await createSimulatedPhone({ initialTime: '2027-01-12T23:00' });
  const app = await renderApp(phone, { initialUrl: '/settings' });

  await app.press('Back');

  expect(app.getPathname()).toBe('/');
});

describe('permissions', () => {
  it('opens the system page of each row, also while it is granted', async () => {
    const { app, phone } = await renderSettings();

    for (const row of screen.getAllByRole('button', { name: /, Allowed$/ })) {
      await app.run(() => fireEvent.press(row));
    }

    expect(phone.fakes.permissions.openedPages).toEqual([
      'exactAlarms',
      'notifications',
      'lockScreen',
      'camera',
      'batteryExemption',
    ]);
  });

  it('shows Fix until the app returns with the permission granted', async () => {
    const { app, phone } = await renderSettings();
    const { granted } = phone.fakes.permissions.status;
    granted.batteryExemption = false;
    await app.returnToApp();
    await app.press(/^Fix Battery optimisation/);
    granted.batteryExemption = true;

    await app.returnToApp();

    expect(screen.queryByRole('button', { name: /^Fix/ })).toBeNull();
    expect(screen.getByText('All allowed')).toBeOnTheScreen();
  });

  it('reports a system page that cannot be opened', async () => {
    const { app, phone } = await renderSettings();
    jest.spyOn(phone.fakes.permissions, 'openSystemSettings').mockRejectedValue(new Error());

    await app.press(/^Exact alarms/);

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('omits the camera on a phone without a torch', async () => {
    const phone = await createSimulatedPhone({ initialTime: '2027-01-12T23:00' });
    phone.fakes.torch.isPresent = false;
    phone.fakes.permissions.status.granted.camera = false;

    await renderApp(phone, { initialUrl: '/settings' });

    expect(screen.queryByText('Camera for flash')).toBeNull();
    expect(screen.getByText('All allowed')).toBeOnTheScreen();
  });
});

describe('battery guard', () => {
  it('stores the switch', async () => {
    const { app, phone } = await renderSettings();

    await app.press('Battery guard', 'switch');

    expect(phone.getState().settings.batteryGuardEnabled).toBe(false);
  });

  it('stores the level', async () => {
    const { app, phone } = await renderSettings();

    await app.performAction('Battery level', 'increment', 'slider');

    expect(phone.getState().settings.batteryThresholdPct).toBe(21);
  });

  it('reverts and reports a failed write', async () => {
    const { app, phone } = await renderSettings();
    phone.fakes.storage.isWriteFailing = true;

    await app.press('Battery guard', 'switch');

    expect(screen.getByRole('switch', { name: 'Battery guard' })).toBeChecked();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('display', () => {
  it.each([
    ['12-hour', { use24h: false }],
    ['Dark', { themeMode: 'dark' }],
  ])('stores the option "%s"', async (optionName, expectedSettings) => {
    const { app, phone } = await renderSettings();
    await app.press(/^Display,/);

    await app.press(optionName, 'radio');

    expect(phone.getState().settings).toMatchObject(expectedSettings);
  });
});

describe('defaults for new alarms', () => {
  async function renderDefaults() {
    const { app, phone } = await renderSettings();
    await app.press(/^Defaults for new alarms/);
    return { app, phone };
  }

  it('writes a series of slider steps once', async () => {
    const { app, phone } = await renderDefaults();
    await app.press(/^Main sound/);
    phone.fakes.storage.writtenKeys = [];

    for (let step = 0; step < 3; step++) await app.performAction('Volume', 'increment', 'slider');
    await app.advanceClockBy(SECOND_MS);

    expect(phone.fakes.storage.writtenKeys).toEqual(['dawnsong.settings']);
    expect(app.services.alarms.createDraft().mainSound.volume).toBe(83);
  });

  it('stores a change that is followed at once by Back', async () => {
    const { app } = await renderDefaults();
    await app.press('Pre-alarm sound', 'switch');

    await app.press('Back');

    expect(screen.getByText('Light 15 min')).toBeOnTheScreen();
  });

  it('stores a pending change when the app state changes', async () => {
    const { app, phone } = await renderDefaults();
    await app.press('Pre-alarm sound', 'switch');

    await app.returnToApp();

    expect(phone.getState().settings.defaults.preAlarm.enabled).toBe(false);
  });

  it('reports a failed write and repeats it on leaving', async () => {
    const { app, phone } = await renderDefaults();
    phone.fakes.storage.isWriteFailing = true;
    await app.press('Pre-alarm sound', 'switch');
    await app.advanceClockBy(SECOND_MS);
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    phone.fakes.storage.isWriteFailing = false;

    await app.press('Back');

    expect(phone.getState().settings.defaults.preAlarm.enabled).toBe(false);
  });
});

describe('about', () => {
  it('shows the version and the privacy statement', async () => {
    const { app } = await renderSettings();

    await app.press('About, Dawnsong 1.0.0');

    expect(screen.getByText(/stay on this phone/)).toBeOnTheScreen();
  });

  it('shows the notice and the terms of a license', async () => {
    const { app } = await renderSettings();
    await app.press(/^About/);
    await app.press('Open-source licenses');

    await app.press(/^MIT License/);

    expect(screen.getByText(/Cole Bemis/)).toBeOnTheScreen();
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
