import { test as baseTest, expect, type Page } from '@playwright/test';

import type {} from '@/dev/simulator/create-simulator';

/** A Tuesday evening. The clock is paused there when a test starts. */
export const INITIAL_TIME = '2027-01-12T23:00';

export interface PreviewOptions {
  fontScale: number;
  /** If set, each state of the catalogue is saved as a screenshot instead of checked. */
  screenshotDirectory: string | null;
}

/** Starts the app anew at `path`. Its data and the simulated device's settings are kept. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.waitForFunction(() => window.simulator !== undefined);
}

/** Returns a list that receives each later error and warning of `page`. */
export function collectConsoleProblems(page: Page): string[] {
  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
  });

  return consoleProblems;
}

/** `page` shows the empty alarm list. A console error or warning fails the test. */
export const test = baseTest.extend<PreviewOptions>({
  fontScale: [1, { option: true }],
  screenshotDirectory: [null, { option: true }],

  page: async ({ page, fontScale }, runTest) => {
    const consoleProblems = collectConsoleProblems(page);
    // Against `npm run dev`, an edit during the run would otherwise refresh the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

    await openApp(page);
    await page.evaluate(async (time) => {
      window.simulator.setSpeed(0);
      await window.simulator.setTime(time);
    }, INITIAL_TIME);
    if (fontScale !== 1) {
      await page.evaluate((scale) => window.simulator.setFontScale(scale), fontScale);
      await openApp(page);
    }

    await runTest(page);

    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});
