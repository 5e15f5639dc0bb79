import type { Page } from '@playwright/test';

import type { AlarmOverrides } from '@/test/alarm-overrides';

import { defineStates } from '../catalogue';
import { openApp } from '../fixtures';
import { expectText, LONGEST_LABEL, set12HourFormat } from '../page-steps';

const LONG_FILE_NAME = 'Nocturne_in_E-flat_major_Op_9_No_2_remastered_live_recording_1998_final';
const WORK_ALARM: AlarmOverrides = {
  label: 'Work',
  repeatDays: [0, 1, 2, 3, 4],
  preAlarm: { enabled: true, endVolume: 60 },
  screenLight: { enabled: true },
  flashLight: { enabled: true },
};

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

async function openEditor(page: Page, overrides: AlarmOverrides = {}): Promise<void> {
  const alarm = { ...WORK_ALARM, ...overrides };
  await page.evaluate((fields) => window.simulator.addAlarm(fields), alarm);
  await page.getByRole('button', { name: new RegExp(`^\\d.* ${alarm.label}`) }).click();
  await expectText(page, 'Edit alarm');
}

/** Expands the section and scrolls it to the top. */
async function openSection(page: Page, title: string): Promise<void> {
  const header = page.getByRole('button', { name: new RegExp(`^${title},`) });
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
  await header.evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
}

async function openTimePicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Add alarm/ }).click();
  await expectText(page, 'Rings in');
}

async function openTrackList(page: Page, title = 'Morning piano'): Promise<void> {
  const trackIds = await page.evaluate(async (trackTitle) => {
    const { addTrack } = window.simulator;
    const importedIds = [
      await addTrack(trackTitle),
      await addTrack('Forest rain', { isMissing: true }),
    ];
    return ['builtin:first-light', ...importedIds];
  }, title);
  await openEditor(page, { preAlarm: { ...WORK_ALARM.preAlarm, trackIds, nextTrackIndex: 1 } });
  await openSection(page, 'Pre-alarm sound');
  await expectText(page, 'File not found');
}

async function openImageMode(page: Page, imageUri: string | null): Promise<void> {
  await openEditor(page, { screenLight: { enabled: true, imageUri } });
  await openSection(page, 'Screen light');
  await page.getByRole('radio', { name: 'Image' }).click();
}

defineStates({
  'editor-alarm': (page) => openEditor(page),

  'editor-longest-content': async (page) => {
    await set12HourFormat(page);
    await openEditor(page, {
      hour: 12,
      minute: 48,
      label: LONGEST_LABEL,
      mainSound: { volume: 0, vibrate: false },
      preAlarm: { enabled: true, intervalMin: 60, startVolume: 100, endVolume: 100 },
    });
  },

  'editor-late-start': async (page) => {
    await openEditor(page, { hour: 23, minute: 10, repeatDays: [], enabled: false });
    await expectText(page, 'as soon as you save');
  },

  'editor-no-torch': async (page) => {
    await page.evaluate(() => (window.simulator.fakes.torch.isPresent = false));
    await openEditor(page, { preAlarm: { enabled: false }, screenLight: { enabled: false } });
    await expectText(page, 'No music or light');
  },

  'editor-time-picker': openTimePicker,

  'editor-time-picker-12-hour': async (page) => {
    await set12HourFormat(page);
    await openTimePicker(page);
    await pressButton(page, '12 o’clock');
    await pressButton(page, '35 minutes');
  },

  'editor-time-keyboard': async (page) => {
    await openTimePicker(page);
    await pressButton(page, 'Type the time');
    await page.getByRole('textbox', { name: 'Hour' }).fill('25');
    await expectText(page, 'Enter an hour from 0 to 23');
  },

  'editor-main-sound': async (page) => {
    await openEditor(page, { mainSound: { volume: 0, vibrate: false } });
    await openSection(page, 'Main sound');
  },

  'editor-pre-alarm': (page) => openTrackList(page),

  'editor-long-file-name': async (page) => {
    await openTrackList(page, LONG_FILE_NAME);
    await page.getByRole('button', { name: 'Add tracks' }).scrollIntoViewIfNeeded();
  },

  'editor-track-sheet': async (page) => {
    await openTrackList(page, LONG_FILE_NAME);
    await pressButton(page, 'Add tracks');
    await expectText(page, 'From this phone');
  },

  'editor-import-failures': async (page) => {
    await openEditor(page);
    await openSection(page, 'Main sound');
    await page.evaluate((name) => {
      window.simulator.mediaFiles.nextSelection = [
        new File([], 'Empty.mp3'),
        new File(['not audio'], `${name}.mp3`),
      ];
    }, LONG_FILE_NAME);
    await pressButton(page, 'Add tracks');
    await pressButton(page, 'From this phone');
    await expectText(page, '2 files weren’t added');
  },

  'editor-light-color': async (page) => {
    await openEditor(page);
    await openSection(page, 'Screen light');
  },

  'editor-light-custom-color': async (page) => {
    await openEditor(page, { screenLight: { enabled: true, colorHex: '#FF9ECB' } });
    await openSection(page, 'Screen light');
    await expectText(page, 'Color strength');
  },

  'editor-light-image': async (page) => {
    await openImageMode(page, await page.evaluate(() => window.simulator.addImage()));
    await expectText(page, 'Change image');
  },

  'editor-light-no-image': async (page) => {
    await openImageMode(page, null);
    await expectText(page, 'No image yet');
  },

  'editor-light-image-missing': async (page) => {
    const imageUri = await page.evaluate(() => window.simulator.addImage());
    await page.evaluate((uri) => window.simulator.mediaFiles.deleteFile(uri), imageUri);
    await openImageMode(page, imageUri);
    await expectText(page, 'Image not found');
  },

  'editor-flash-and-dismiss': async (page) => {
    await openEditor(page, { skipNext: true, dismissConfig: { maxSnoozes: 0 } });
    await openSection(page, 'Dismiss and snooze');
    await openSection(page, 'Flash light');
  },

  'editor-camera-refused': async (page) => {
    await page.evaluate(() =>
      window.simulator.setPermissions({ camera: false, isCameraRefused: true }),
    );
    await openEditor(page);
    await expectText(page, 'Camera access is off');
    await openSection(page, 'Flash light');
  },

  'editor-discard': async (page) => {
    await openEditor(page);
    await page.getByRole('checkbox', { name: 'Saturday' }).click();
    await pressButton(page, 'Cancel');
    await expectText(page, 'Discard your changes?');
  },

  'editor-delete': async (page) => {
    await openEditor(page);
    await pressButton(page, 'Delete alarm');
    await expectText(page, 'Delete this alarm?');
  },

  'editor-not-found': async (page) => {
    await openApp(page, '/alarm/deleted');
    await expectText(page, 'Alarm not found');
  },
});
