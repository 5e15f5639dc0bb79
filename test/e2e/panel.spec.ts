import { expect, test } from '@playwright/test';

import { INITIAL_TIME } from './fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.evaluate((time) => window.frames[0]?.simulator.setTime(time), INITIAL_TIME);
  await page.getByRole('button', { name: 'Add sample alarms' }).click();
  await expect(page.frameLocator('iframe').getByRole('switch')).toHaveCount(3);
});

test('a revoked permission reaches the app', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Exact alarms' }).uncheck();

  await expect(page.frameLocator('iframe').getByText('Alarms can’t ring')).toBeVisible();
});

test('a reboot in the middle of a ramp resumes at the same volume', async ({ page }) => {
  await page.getByRole('button', { name: 'Jump to: Light starts' }).click();
  await expect(page.getByRole('meter', { name: 'Volume' })).toContainText('10 %');

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', { name: 'Reboot' }).click(),
  ]);

  await expect(page.getByRole('timer')).toHaveText('06:15:00');
  await expect(page.getByRole('meter', { name: 'Volume' })).toContainText('10 %');
});

test('a faster clock reaches the alarm, which its notification snoozes', async ({ page }) => {
  await page.evaluate(() => window.frames[0]?.simulator.setTime('2027-01-13T06:29:50'));
  await page.getByRole('button', { name: '10×' }).click();
  const notifications = page.getByRole('region', { name: 'Notifications' });

  await notifications.getByRole('button', { name: 'Snooze 5 min' }).click();

  await expect(notifications).toContainText('Snoozing');
  await expect(page.getByRole('meter', { name: 'Volume' })).toContainText('Silent');
});

test('a reset deletes the alarms', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Reset' }).click();

  await expect(page.frameLocator('iframe').getByText('No alarms yet')).toBeVisible();
});
