/** What only a real layout shows: pointer drags and the list's recycling of cells. */
import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './fixtures';
import { getCenter } from './page-steps';

const ALARM_COUNT = 30;
/** The screen margin plus the card's border, in dp. */
const RESTING_X = 17;

const getCard = (page: Page, time: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${time}`) });

async function swipeLeft(page: Page, target: Locator, distance: number): Promise<void> {
  const { x, y } = await getCenter(target);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 10 });
  await page.mouse.up();
}

function listCardOffsets(page: Page): Promise<number[]> {
  return page
    .getByRole('button', { name: /^07:/ })
    .evaluateAll((cards) => [...new Set(cards.map((card) => card.getBoundingClientRect().x))]);
}

test.beforeEach(async ({ page }) => {
  await page.evaluate(async (alarmCount) => {
    for (let minute = 0; minute < alarmCount; minute++) await window.simulator.addAlarm({ minute });
  }, ALARM_COUNT);
});

test('leaves no recycled card displaced after a deletion and its undo', async ({ page }) => {
  await swipeLeft(page, getCard(page, '07:01'), 180);
  await expect(getCard(page, '07:01')).toHaveCount(0);
  await expect.poll(() => listCardOffsets(page)).toEqual([RESTING_X]);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getCard(page, '07:01')).toBeInViewport();
  await expect.poll(() => listCardOffsets(page)).toEqual([RESTING_X]);
});

test('does not toggle the switch on which a short swipe starts', async ({ page }) => {
  const alarmSwitch = page.getByRole('switch', { name: 'Alarm 07:01' });

  await swipeLeft(page, alarmSwitch, 40);

  await expect.poll(() => listCardOffsets(page)).toEqual([RESTING_X]);
  await expect(alarmSwitch).toBeChecked();
});
