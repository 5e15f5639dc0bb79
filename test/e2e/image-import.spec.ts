/** Real images through a real decoder: each one is shown, or is refused by name with the cause. */
import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { readMediaFixture } from './track-import';

async function chooseImage(page: Page, name: string, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add alarm' }).click();
  await page.getByRole('button', { name: 'OK' }).click();
  await page.getByRole('button', { name: /^Screen light,/ }).click();
  await page.getByRole('radio', { name: 'Image' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose image' }).click(),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'image/jpeg' });
}

for (const [name, fixtureName] of [
  ['Dawn #1 100%.JPG', 'picture.jpg'],
  ['🌅.png', 'picture.png'],
  ['No extension', 'picture.webp'],
]) {
  test(`${fixtureName} is accepted as "${name}"`, async ({ page }) => {
    await chooseImage(page, name, readMediaFixture(fixtureName));

    await expect(page.getByRole('button', { name: 'Change image' })).toBeVisible();
  });
}

// Android decodes HEIC and Chromium does not, so here it stands for any format a device lacks.
for (const [name, buffer] of [
  ['Unsupported.heic', readMediaFixture('picture.heic')],
  ['Header only.jpg', readMediaFixture('picture.jpg').subarray(0, 20)],
] as const) {
  test(`"${name}" is refused by name, and leaves no copy`, async ({ page }) => {
    await chooseImage(page, name, buffer);

    await expect(page.getByText(`${name}This file can’t be shown.`)).toBeVisible();
    expect(await page.evaluate(() => window.simulator.mediaFiles.listFileUris())).toEqual([]);
  });
}
