import { expect, type Page } from '@playwright/test';

import { defineStates } from '../catalogue';

async function pressButtons(page: Page, names: RegExp[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).click();
}

defineStates({
  settings: async (page) => {
    await page.evaluate(() => window.simulator.setPermissions({ batteryExemption: false }));
    await pressButtons(page, [/^Settings/]);
    await expect(page.getByText('1 needs attention')).toBeVisible();
  },

  'settings-permissions-refused': async (page) => {
    await page.evaluate(() =>
      window.simulator.setPermissions({
        exactAlarms: false,
        notifications: false,
        lockScreen: false,
        camera: false,
        batteryExemption: false,
      }),
    );
    await pressButtons(page, [/^Settings/]);
    await expect(page.getByText('5 need attention')).toBeVisible();
  },

  'settings-display-and-about': async (page) => {
    await pressButtons(page, [
      /^Settings/,
      /^Permissions/,
      /^Battery guard/,
      /^Display,/,
      /^About/,
    ]);
    await page.getByText('Open-source licenses').scrollIntoViewIfNeeded();
  },

  'settings-defaults': async (page) => {
    await pressButtons(page, [/^Settings/, /^Defaults for new alarms/]);
    await expect(page.getByText('Every new alarm starts like this')).toBeVisible();
  },

  'settings-licenses': async (page) => {
    await pressButtons(page, [/^Settings/, /^About/, /^Open-source licenses/, /^SIL Open Font/]);
    await expect(page.getByText('The Outfit Project Authors')).toBeVisible();
  },
});
