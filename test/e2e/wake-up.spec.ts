/** What the test renderer cannot show: real pointer gestures, hit testing and layout. */
import { expect, type Locator, type Page } from '@playwright/test';

import type { DismissMethod } from '@/domain/alarm';

import { test } from './fixtures';
import { getCenter } from './page-steps';

/** Rings an alarm and moves the pointer onto the control `name`, once that accepts touches. */
async function ringAlarm(page: Page, method: DismissMethod, name: string): Promise<Locator> {
  await page.evaluate(
    async (dismissConfig) => {
      await window.simulator.addAlarm({ label: 'Work', dismissConfig });
      await window.simulator.setTime('2027-01-13T07:00');
    },
    { method },
  );
  const control = page.getByRole('button', { name, exact: true });
  await control.hover({ position: { x: 36, y: 30 } });
  return control;
}

const expectDismissed = (page: Page): Promise<void> =>
  expect(page.getByRole('switch', { name: /^Alarm 07:00/ })).not.toBeChecked();

test('a slide to the end of the track dismisses', async ({ page }) => {
  const { x, y } = await getCenter(await ringAlarm(page, 'slide', 'Slide to dismiss'));

  await page.mouse.down();
  await page.mouse.move(x + 150, y, { steps: 10 });
  await page.mouse.up();

  await expectDismissed(page);
});

test('a hold dismisses although the finger drifts', async ({ page }) => {
  const { x, y } = await getCenter(await ringAlarm(page, 'hold', 'Hold 3 s to dismiss'));

  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 5 });

  await expectDismissed(page);
});

test('the second tap on Dismiss does not reach the add button beneath', async ({ page }) => {
  const { x, y } = await getCenter(await ringAlarm(page, 'tap', 'Dismiss'));
  const addButton = page.getByRole('button', { name: 'Add alarm' });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(x, y);
  const addButtonCenter = await getCenter(addButton);
  await page.mouse.click(addButtonCenter.x, addButtonCenter.y);
  await page.clock.resume();

  await expectDismissed(page);
  await addButton.click({ trial: true });
  await expect(page).toHaveURL('/');
});

test.describe('at 320 × 568 with 200 % text', () => {
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

  test('Snooze and the whole keypad are on the screen', async ({ page }) => {
    const submitKey = await ringAlarm(page, 'math', 'Check answer');

    await expect(submitKey).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: /^Snooze/ })).toBeInViewport({ ratio: 1 });
  });
});
