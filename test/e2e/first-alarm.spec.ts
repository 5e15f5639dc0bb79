/** A new user's first alarm, through the real screens, the simulator panel and the real player. */
import { expect, test, type Page } from '@playwright/test';

import { collectConsoleProblems, INITIAL_TIME } from './fixtures';
import { getBoundingBox } from './page-steps';
import { expandPreAlarmSection, importTracks, readMediaFixture } from './track-import';

test.use({ viewport: { width: 1440, height: 900 } });

/** Returns what the audio element in the phone's frame is playing. */
function getPlayback(page: Page) {
  return page.evaluate(() => window.frames[0]?.simulator.getPlayback());
}

async function expectAudible(page: Page, title: string, volume: number): Promise<void> {
  await expect
    .poll(() => getPlayback(page))
    .toMatchObject({ title, volume: expect.closeTo(volume, 0), isBlocked: false });
  await expect.poll(async () => (await getPlayback(page))?.positionSec).toBeGreaterThan(0);
}

test('an alarm with an imported track rises, rings, snoozes and is dismissed', async ({ page }) => {
  const consoleProblems = collectConsoleProblems(page);
  const app = page.frameLocator('iframe');
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const pressPanelButton = (name: string) => panel.getByRole('button', { name }).click();
  await page.goto('/');
  await pressPanelButton('Pause');
  await page.evaluate((time) => window.frames[0]?.simulator.setTime(time), INITIAL_TIME);

  await test.step('create a 07:00 alarm with a 0 to 100 ramp of an imported track', async () => {
    await app.getByRole('button', { name: 'Add alarm' }).click();
    await app.getByRole('button', { name: 'OK' }).click();
    await expandPreAlarmSection(app);
    await app.getByRole('slider', { name: 'End volume' }).press('End');
    await importTracks(page, app, [{ name: 'My song.mp3', buffer: readMediaFixture('tone.mp3') }]);
    await expect(app.getByRole('group', { name: /^My song/ })).toBeVisible();
    for (const title of ['First Light', 'Still Water', 'Open Meadow']) {
      await app.getByRole('button', { name: `Remove ${title}` }).click();
    }
    await app.getByRole('button', { name: 'Save' }).click();
    await expect(app.getByRole('switch', { name: /^Alarm 07:00/ })).toBeChecked();
  });

  await test.step('the music starts at 0 and is at 50 after 10 of 20 min', async () => {
    await pressPanelButton('Jump to: Music starts');
    await expectAudible(page, 'My song', 0);
    await pressPanelButton('+10 min');
    await expectAudible(page, 'My song', 50);
    await expect(panel.getByRole('meter', { name: 'Volume' })).toContainText('50 %');
  });

  await test.step('the main sound plays at 07:00', async () => {
    await pressPanelButton('Jump to: Alarm rings');
    await expect(panel.getByRole('timer')).toHaveText('07:00:00');
    await expectAudible(page, 'Daybreak', 80);
  });

  await test.step('a snooze is silent for 5 min', async () => {
    await app.getByRole('button', { name: /^Snooze 5 min/ }).click();
    await expect.poll(() => getPlayback(page)).toBeNull();
    await pressPanelButton('Jump to: Snooze ends');
    await expect(panel.getByRole('timer')).toHaveText('07:05:00');
    await expectAudible(page, 'Daybreak', 80);
  });

  await test.step('a slide dismisses the alarm', async () => {
    const slideControl = app.getByRole('button', { name: 'Slide to dismiss' });
    await slideControl.hover({ position: { x: 36, y: 30 } });
    const track = await getBoundingBox(slideControl);
    await page.mouse.down();
    await page.mouse.move(track.x + track.width, track.y + 30, { steps: 20 });
    await page.mouse.up();
    await expect(app.getByRole('switch', { name: /^Alarm 07:00/ })).not.toBeChecked();
    expect(await getPlayback(page)).toBeNull();
  });

  expect(consoleProblems).toEqual([]);
});
