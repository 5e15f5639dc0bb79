import { expect, type Locator, type Page } from '@playwright/test';

import { defineStates } from '../catalogue';
import { openApp } from '../fixtures';
import { getBoundingBox } from '../page-steps';

const getWorkCard = (page: Page): Locator => page.getByRole('button', { name: /^06:30 Work/ });
const expectText = (page: Page, text: string): Promise<void> =>
  expect(page.getByText(text)).toBeVisible();

async function addSampleAlarms(page: Page): Promise<void> {
  await page.evaluate(() => window.simulator.addSampleAlarms());
  await expect(getWorkCard(page)).toBeVisible();
}

/** Drags the card `distance` dp to the left and keeps the pointer down. */
async function dragWorkCard(page: Page, distance: number): Promise<void> {
  await getWorkCard(page).hover({ position: { x: 200, y: 30 } });
  const box = await getBoundingBox(getWorkCard(page));
  await page.mouse.down();
  await page.mouse.move(box.x + 200 - distance, box.y + 30, { steps: 8 });
}

async function addRefusedAlarm(page: Page): Promise<void> {
  await page.evaluate(async () => {
    window.simulator.fakes.permissions.promptAnswer = 'refuse';
    window.simulator.setPermissions({ notifications: false });
    await window.simulator.addAlarm({ label: 'Work', repeatDays: [0, 1, 2, 3, 4] });
  });
  await expectText(page, 'Alarms can’t ring');
}

defineStates({
  'list-empty': (page) => expectText(page, 'No alarms yet'),

  'list-full': addSampleAlarms,

  'list-all-off': async (page) => {
    await page.evaluate(() => window.simulator.addAlarm({ label: 'Nap', enabled: false }));
    await expectText(page, 'All alarms are off');
  },

  'list-longest-content': async (page) => {
    await page.evaluate(async () => {
      const { simulator } = window;
      await simulator.services.updateSettings({ use24h: false });
      await simulator.addAlarm({
        hour: 12,
        minute: 48,
        label: 'Wednesday morning swim with my teammates',
        repeatDays: [0, 2, 3, 4, 5, 6],
        skipNext: true,
        mainSound: {
          volume: 0,
          vibrate: false,
          trackIds: [await simulator.addTrack('Birdsong', { isMissing: true })],
        },
        preAlarm: { enabled: true, intervalMin: 60 },
        screenLight: { enabled: true, colorHex: '#BFE3FF' },
        flashLight: { enabled: true },
      });
    });
    await expectText(page, 'Track missing');
  },

  'list-menu': async (page) => {
    await addSampleAlarms(page);
    await getWorkCard(page).click({ delay: 900 });
    await expectText(page, 'Skip next');
  },

  'list-swiping': async (page) => {
    await addSampleAlarms(page);
    await dragWorkCard(page, 96);
    await expect(getWorkCard(page)).not.toBeInViewport({ ratio: 1 });
  },

  'list-undo': async (page) => {
    await addSampleAlarms(page);
    await dragWorkCard(page, 180);
    await page.mouse.up();
    await expectText(page, '06:30 alarm deleted');
  },

  'list-music-playing': async (page) => {
    await addSampleAlarms(page);
    await page.evaluate(() => window.simulator.setTime('2027-01-13T06:12'));
    await expectText(page, 'Stop early');
  },

  'list-snoozed': async (page) => {
    await page.evaluate(async () => {
      const { simulator } = window;
      await simulator.addAlarm({ label: 'Work', repeatDays: [0, 1, 2, 3, 4] });
      await simulator.setTime('2027-01-13T07:00');
      const { wakeUp, getSnapshot } = simulator.services;
      await wakeUp.snooze(getSnapshot().wakeUpView?.session.occurrenceId ?? '');
      await wakeUp.close();
    });
    await expectText(page, 'Snoozed until 07:05');
  },

  'list-missed': async (page) => {
    await addSampleAlarms(page);
    await page.evaluate(() => window.simulator.setTime('2027-01-13T06:45'));
    await expectText(page, 'Missed Wed 13 Jan');
  },

  'list-permission-refused': addRefusedAlarm,

  'list-permission-granted': async (page) => {
    await addRefusedAlarm(page);
    await page.evaluate(() => window.simulator.setPermissions({ notifications: true }));
    await expectText(page, 'Alarms can ring now');
  },

  'list-system-warnings': async (page) => {
    await addSampleAlarms(page);
    await page.evaluate(() =>
      window.simulator.setPermissions({
        lockScreen: false,
        isAlarmChannelBlocked: true,
        isDoNotDisturbBlockingAlarms: true,
      }),
    );
    await expectText(page, 'Do Not Disturb blocks alarms');
  },

  'list-low-battery': async (page) => {
    await addSampleAlarms(page);
    await page.evaluate(() => window.simulator.setBattery({ levelPct: 12 }));
    await expectText(page, 'Battery is below 20');
  },

  'list-storage-damaged': async (page) => {
    await page.evaluate(() => localStorage.setItem('dawnsong.alarms', '{"version":'));
    await openApp(page);
    await expectText(page, 'Your alarms couldn’t be read');
  },

  'list-storage-unavailable': async (page) => {
    await page.evaluate(() => (window.simulator.fakes.storage.isReadFailing = true));
    await openApp(page);
    await expectText(page, 'Your alarms couldn’t be loaded');
  },
});
