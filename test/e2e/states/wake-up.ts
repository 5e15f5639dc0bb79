import { expect, type Page } from '@playwright/test';

import type { AlarmOverrides } from '@/test/alarm-overrides';

import { defineStates } from '../catalogue';
import { openApp } from '../fixtures';
import { expectText, LONGEST_LABEL, set12HourFormat } from '../page-steps';

const LONG_TRACK_TITLE = 'Morning piano in a quiet room with rain on the window (2019 remaster)';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Adds a 07:00 alarm with 15 min of light, moves to `localTime` and waits for the fill's animation. */
async function enterAlarmAt(
  page: Page,
  localTime: string,
  overrides: AlarmOverrides = {},
): Promise<void> {
  const alarm = {
    label: 'Work',
    ...overrides,
    screenLight: { enabled: true, ...overrides.screenLight },
  };
  await page.evaluate((draft) => window.simulator.addAlarm(draft), alarm);
  await page.evaluate((time) => window.simulator.setTime(`2027-01-13T${time}`), localTime);
  // The trial waits for the 1 s touch guard, which lasts as long as one step of the fill.
  await getButton(page, /Stop early|Snooze|dismiss/i)
    .first()
    .click({ trial: true });
}

async function enterImageAlarmAt(page: Page, localTime: string): Promise<void> {
  const imageUri = await page.evaluate(() => window.simulator.addImage());
  await enterAlarmAt(page, localTime, { screenLight: { mode: 'image', imageUri } });
  await expect(page.getByTestId('light-image')).toBeVisible();
}

async function snoozeAlarm(page: Page, overrides: AlarmOverrides = {}): Promise<void> {
  await enterAlarmAt(page, '07:00', overrides);
  await getButton(page, /^Snooze/).click();
  await page.evaluate(() => window.simulator.advanceTime(68_000));
  await expectText(page, 'Rings again at');
}

async function startTest(page: Page, elapsedMs: number, overrides: AlarmOverrides): Promise<void> {
  await page.evaluate(
    async ({ durationMs, dismissConfig }) => {
      const { services, advanceTime } = window.simulator;
      const draft = services.alarms.createDraft();
      await services.wakeUp.startTest({
        ...draft,
        dismissConfig: { ...draft.dismissConfig, ...dismissConfig },
      });
      await advanceTime(durationMs);
    },
    { durationMs: elapsedMs, dismissConfig: overrides.dismissConfig },
  );
  await expectText(page, 'Stop test');
}

defineStates({
  'wake-up-light-early': async (page) => {
    await enterAlarmAt(page, '06:47', { preAlarm: { enabled: true } });
    await expectText(page, 'Alarm at 07:00');
  },

  'wake-up-light-late-longest-content': async (page) => {
    await set12HourFormat(page);
    const trackId = await page.evaluate(
      (title) => window.simulator.addTrack(title),
      LONG_TRACK_TITLE,
    );
    const preAlarm = { enabled: true, trackIds: [trackId] };
    await enterAlarmAt(page, '06:55', { label: LONGEST_LABEL, preAlarm });
    await expectText(page, LONG_TRACK_TITLE);
  },

  'wake-up-stop-early': async (page) => {
    await enterAlarmAt(page, '06:51');
    await getButton(page, 'Stop early').click();
    await expectText(page, 'Stop music and light');
  },

  'wake-up-dismiss-early': async (page) => {
    await enterAlarmAt(page, '06:51');
    await getButton(page, 'Stop early').click();
    await getButton(page, 'Dismiss alarm').click();
    await expectText(page, 'Keep alarm');
  },

  'wake-up-slide': (page) => enterAlarmAt(page, '07:00'),

  'wake-up-tap-white': (page) =>
    enterAlarmAt(page, '07:00', {
      screenLight: { colorHex: '#FFFFFF' },
      dismissConfig: { method: 'tap', maxSnoozes: 0 },
    }),

  'wake-up-hold-dark-blue': (page) =>
    enterAlarmAt(page, '07:00', {
      screenLight: { colorHex: '#1A2FB0' },
      dismissConfig: { method: 'hold' },
    }),

  'wake-up-sum': async (page) => {
    await enterAlarmAt(page, '07:00', { dismissConfig: { method: 'math' } });
    await getButton(page, /^7$/).click();
  },

  'wake-up-image-dim': (page) => enterImageAlarmAt(page, '06:50'),

  'wake-up-image': (page) => enterImageAlarmAt(page, '07:00'),

  'wake-up-night': (page) => enterAlarmAt(page, '07:00', { screenLight: { enabled: false } }),

  'wake-up-battery-deferred': async (page) => {
    await set12HourFormat(page);
    await page.evaluate(() => window.simulator.setBattery({ levelPct: 12 }));
    await enterAlarmAt(page, '07:00', {
      preAlarm: { enabled: true },
      screenLight: { colorHex: '#C9B8FF' },
    });
    await expectText(page, 'The battery was low');
  },

  'wake-up-snoozed': (page) => snoozeAlarm(page),

  'wake-up-snoozed-sum': (page) =>
    snoozeAlarm(page, { label: LONGEST_LABEL, dismissConfig: { method: 'math', snoozeMin: 30 } }),

  'wake-up-test-light': (page) => startTest(page, 14_000, {}),

  'wake-up-test-sum': (page) => startTest(page, 25_000, { dismissConfig: { method: 'math' } }),

  'unknown-route': async (page) => {
    await openApp(page, '/no-such-screen');
    await expectText(page, 'Nothing here');
  },

  'crash-screen': async (page) => {
    await page.evaluate(async () => {
      const { services, addAlarm, setTime } = window.simulator;
      // React and the app both log the error that this state is about.
      console.error = () => undefined;
      services.wakeUp.refreshScreen = () => {
        throw new Error('Simulated crash of the wake-up screen');
      };
      await addAlarm();
      await setTime('2027-01-13T07:00');
    });
    await expectText(page, 'Something went wrong');
  },
});
