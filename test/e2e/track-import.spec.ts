/** Real files through the real player: each one plays, or is refused by name with the cause. */
import { expect, type Page } from '@playwright/test';

import { openApp, test } from './fixtures';
import { expandPreAlarmSection, importTracks, readMediaFixture } from './track-import';

const FORMATS = ['mp3', 'm4a', 'ogg', 'opus', 'flac', 'wav'];
const MP3 = readMediaFixture('tone.mp3');
const UNDECODABLE_TEXT = 'This file can’t be played. It is damaged or isn’t audio.';

async function expectPlayable(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: `Play ${title}`, exact: true }).click();
  await page.waitForFunction((expectedTitle) => {
    const playback = window.simulator.getPlayback();
    return playback?.title === expectedTitle && playback.positionSec > 0;
  }, title);
}

test.beforeEach(async ({ page }) => {
  await page.getByRole('button', { name: 'Add alarm' }).click();
  await page.getByRole('button', { name: 'OK' }).click();
  await expandPreAlarmSection(page);
});

test('every supported format plays', async ({ page }) => {
  const files = FORMATS.map((format) => ({
    name: `Tone ${format}.${format}`,
    buffer: readMediaFixture(`tone.${format}`),
  }));

  await importTracks(page, page, files);

  for (const format of FORMATS) await expectPlayable(page, `Tone ${format}`);
});

test('an unusual file name becomes the title unchanged', async ({ page }) => {
  const titles = ['朝の歌 🌅', '100% #1 ?&', '<b>bold & "quoted"', '..\\..\\tone', 'Op. 9.2'];
  const files = titles.map((title) => ({ name: `${title}.MP3`, buffer: MP3 }));

  await importTracks(page, page, files);

  for (const title of titles) await expectPlayable(page, title);
});

test('audio with a wrong extension, with none, or with its end cut off plays', async ({ page }) => {
  await importTracks(page, page, [
    { name: 'Mislabelled.mp3', buffer: readMediaFixture('tone.flac') },
    { name: 'No extension', buffer: MP3 },
    { name: 'Half.mp3', buffer: MP3.subarray(0, MP3.length / 2) },
  ]);

  for (const title of ['Mislabelled', 'No extension', 'Half']) await expectPlayable(page, title);
});

test('each unplayable file is refused by name, and the playable one is kept', async ({ page }) => {
  await importTracks(page, page, [
    { name: 'Empty.mp3', buffer: Buffer.alloc(0) },
    { name: 'Header only.m4a', buffer: readMediaFixture('tone.m4a').subarray(0, 100) },
    { name: 'Playable.mp3', buffer: MP3 },
    { name: 'Picture.mp3', buffer: readMediaFixture('picture.png') },
  ]);

  await expect(page.getByText('3 files weren’t added')).toBeVisible();
  await expect(page.getByText('Empty.mp3This file is empty.')).toBeVisible();
  await expect(page.getByText(`Header only.m4a${UNDECODABLE_TEXT}`)).toBeVisible();
  await expect(page.getByText(`Picture.mp3${UNDECODABLE_TEXT}`)).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();
  await expectPlayable(page, 'Playable');
  expect(await page.evaluate(() => window.simulator.mediaFiles.listFileUris())).toHaveLength(1);
});

test('a saved track plays after a restart', async ({ page }) => {
  await importTracks(page, page, [{ name: 'Kept.mp3', buffer: MP3 }]);
  await expect(page.getByRole('group', { name: /^Kept/ })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('switch', { name: /^Alarm 07:00/ })).toBeVisible();

  await openApp(page);

  await page.getByRole('button', { name: /^07:00/ }).click();
  await expandPreAlarmSection(page);
  await expectPlayable(page, 'Kept');
});
