import { expect, type Locator, type Page } from '@playwright/test';

/** Has `MAX_LABEL_LENGTH` characters. */
export const LONGEST_LABEL = 'Wednesday morning swim with my teammates';

/** Checks the last match, because a covered screen can hold the same text. */
export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}

export function set12HourFormat(page: Page): Promise<void> {
  return page.evaluate(() => window.simulator.services.updateSettings({ use24h: false }));
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator=${locator} has no bounding box`);
  return box;
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = await getBoundingBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}
