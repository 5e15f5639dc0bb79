import { screen } from '@testing-library/react-native';

import { GENTLE_TRACK_IDS } from '@/constants/built-in-tracks';
import { SECOND_MS } from '@/domain/durations';
import { WEEKDAYS } from '@/test/expected-outputs';
import { createAudioFile, createImageFile } from '@/test/fakes/media-files';
import { openSection } from '@/test/screens/editor-steps';

import { createPhone, renderEditor } from './controls';

const [FIRST_LIGHT, STILL_WATER, OPEN_MEADOW] = GENTLE_TRACK_IDS;
const FULL_TRACK_IDS = Array.from({ length: 100 }, (_, index) => `track-${index}`);

async function renderSection(title: string, ...editorArgs: Parameters<typeof renderEditor>) {
  const editor = await renderEditor(...editorArgs);
  await openSection(editor.app, title);
  return editor;
}

describe('tracks', () => {
  it('adds a built-in track from the sheet', async () => {
    const { app, saveAlarm } = await renderSection('Main sound');
    await app.press('Add tracks');
    await app.press('Still Water', 'checkbox');
    await app.press('Done');
    expect((await saveAlarm())?.mainSound.trackIds).toEqual(['builtin:daybreak', STILL_WATER]);
  });

  it('names each refused file and imports the rest', async () => {
    const { phone, app } = await renderSection('Main sound');
    phone.fakes.mediaFiles.nextSelection = [
      createAudioFile('Empty.mp3', { sizeBytes: 0 }),
      createAudioFile('Piano.mp3'),
      createAudioFile('Concert.wav', { sizeBytes: 300_000_000 }),
    ];
    await app.press('Add tracks');
    await app.press('From this phone');
    for (const text of ['Empty.mp3', 'This file is empty.', 'Concert.wav', /under 200 MB/]) {
      expect(screen.getByText(text)).toBeVisible();
    }

    await app.press('OK');
    expect(screen.getByRole('button', { name: 'Play Piano' })).toBeVisible();
    expect(screen.getByText('4:12')).toBeVisible();
  });

  it('shows the progress of an import, and offers Save only after it', async () => {
    const { phone, app } = await renderSection('Main sound');
    phone.fakes.mediaFiles.nextSelection = [
      createAudioFile('Piano.mp3'),
      createAudioFile('Slow.mp3', { content: 'hanging' }),
    ];
    await app.press('Add tracks');
    await app.press('From this phone');
    expect(screen.getByText('Adding tracks… 1 done')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

    await app.advanceClockBy(11 * SECOND_MS);
    await app.press('OK');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('deletes an imported file when the draft is discarded', async () => {
    const { phone, app } = await renderSection('Main sound');
    phone.fakes.mediaFiles.nextSelection = [createAudioFile('Piano.mp3')];
    for (const name of ['Add tracks', 'From this phone', 'Cancel', 'Discard'])
      await app.press(name);
    expect(phone.fakes.mediaFiles.storedFiles.size).toBe(0);
  });

  it('refuses more tracks for a full list', async () => {
    const { app } = await renderSection('Main sound', { mainSound: { trackIds: FULL_TRACK_IDS } });
    await app.press('Add tracks');
    expect(screen.getByText('This list is full')).toBeVisible();
    expect(screen.getByLabelText('From this phone')).toBeDisabled();
  });

  it('shows a long list page by page', async () => {
    const { app } = await renderSection('Main sound', { mainSound: { trackIds: FULL_TRACK_IDS } });
    expect(screen.getAllByLabelText(/^Remove/)).toHaveLength(10);
    await app.press('Show 15 of 90 more');
    expect(screen.getAllByLabelText(/^Remove/)).toHaveLength(25);
  });

  it('keeps Next on its track when an accessibility action moves it', async () => {
    const { app, saveAlarm } = await renderSection('Pre-alarm sound');
    await app.performAction(/^Reorder First Light/, 'moveDown');
    expect((await saveAlarm())?.preAlarm).toMatchObject({
      trackIds: [STILL_WATER, FIRST_LIGHT, OPEN_MEADOW],
      nextTrackIndex: 1,
    });
  });

  it('says what plays once the last track is removed', async () => {
    const { app } = await renderSection('Main sound');
    await app.press('Remove Daybreak');
    expect(screen.getByText('With no tracks, the built-in Daybreak plays.')).toBeVisible();
  });

  it('moves Next off a track that turns out to be missing', async () => {
    const phone = await createPhone();
    const trackId = await phone.addTrack('Rain');
    await phone.deleteTrackFile(trackId);
    const mainSound = { trackIds: [trackId, 'builtin:daybreak'] };
    const { app } = await renderSection('Main sound', { mainSound }, phone);
    await app.press('Play Rain');
    expect(screen.getByLabelText(/^Rain, Missing/)).toBeVisible();
    expect(screen.getByLabelText(/^Daybreak, Next/)).toBeVisible();
  });

  it('keeps the draft and advances Next when the alarm rings during the edit', async () => {
    const { phone, app } = await renderSection('Pre-alarm sound', {
      hour: 23,
      minute: 2,
      repeatDays: WEEKDAYS,
      preAlarm: { enabled: true, intervalMin: 1 },
    });
    await app.press('Remove Still Water');
    await app.advanceClockTo('2027-01-12T23:02');
    await app.run(phone.dismissAlarm);
    expect(screen.getByLabelText(/^Open Meadow, Next/)).toBeVisible();
  });

  it.each(['Stop First Light', 'Remove First Light', /^Pre-alarm sound,/, 'Cancel'])(
    'stops the preview on a press of %s',
    async (name) => {
      const { phone, app } = await renderSection('Pre-alarm sound');
      await app.press('Play First Light');
      expect(phone.getOutputs().trackTitle).toBe('First Light');
      await app.press(name);
      expect(phone.getOutputs().trackTitle).toBeNull();
    },
  );

  it('stops the preview when the app leaves the foreground', async () => {
    const { phone, app } = await renderSection('Pre-alarm sound');
    await app.press('Play First Light');
    await app.leaveApp();
    expect(phone.getOutputs().trackTitle).toBeNull();
  });
});

describe('parameters', () => {
  it.each([
    ['Main sound', 'Volume', { mainSound: { volume: 79 } }],
    ['Pre-alarm sound', 'Starts before the alarm', { preAlarm: { intervalMin: 19 } }],
    ['Pre-alarm sound', 'End volume', { preAlarm: { endVolume: 39 } }],
    ['Screen light', 'Max brightness', { screenLight: { maxBrightness: 99 } }],
    ['Flash light', 'Starts before the alarm', { flashLight: { intervalMin: 1 } }],
    ['Dismiss and snooze', 'Snooze length', { dismissConfig: { snoozeMin: 4 } }],
    ['Dismiss and snooze', 'Max snoozes', { dismissConfig: { maxSnoozes: 2 } }],
  ])('saves the slider of %s named %s', async (title, name, expectedFields) => {
    const { app, saveAlarm } = await renderSection(title);
    await app.performAction(name, 'decrement', 'slider');
    expect(await saveAlarm()).toMatchObject(expectedFields);
  });

  it.each([
    ['Screen light', 'Sky', { screenLight: { colorHex: '#BFE3FF' } }],
    ['Flash light', 'Blink', { flashLight: { pattern: 'blink' } }],
    ['Dismiss and snooze', 'Solve sum', { dismissConfig: { method: 'math' } }],
    ['Dismiss and snooze', 'Dismiss', { dismissConfig: { volumeKeyAction: 'dismiss' } }],
  ])('saves the option of %s named %s', async (title, name, expectedFields) => {
    const { app, saveAlarm } = await renderSection(title);
    await app.press(name, 'radio');
    expect(await saveAlarm()).toMatchObject(expectedFields);
  });

  it('shows the Silent badge without volume and vibration', async () => {
    const { app } = await renderSection('Main sound', { mainSound: { volume: 0 } });
    expect(screen.queryByText('Silent')).toBeNull();
    await app.press('Vibration', 'switch');
    expect(screen.getByText('Silent')).toBeVisible();
  });
});

describe('screen light', () => {
  it('saves a custom color', async () => {
    const screenLight = { colorHex: '#FF0000' };
    const { app, saveAlarm } = await renderSection('Screen light', { screenLight });
    await app.performAction('Hue', 'increment', 'slider');
    expect((await saveAlarm())?.screenLight.colorHex).toBe('#FF0400');
  });

  it('saves a picked image', async () => {
    const { phone, app, saveAlarm } = await renderSection('Screen light');
    phone.fakes.mediaFiles.nextSelection = [createImageFile('Beach.jpg')];
    await app.press('Image', 'radio');
    await app.press('Choose image');
    const alarm = await saveAlarm();
    const [imageUri] = phone.fakes.mediaFiles.storedFiles.keys();
    expect(alarm?.screenLight).toMatchObject({ mode: 'image', imageUri });
  });

  it('says that the image is gone', async () => {
    await renderSection('Screen light', { screenLight: { mode: 'image', imageUri: 'file:///a' } });
    expect(screen.getByText('Image not found')).toBeVisible();
  });
});

describe('flash light', () => {
  async function switchFlashOn(promptAnswer: 'allow' | 'refuse') {
    const phone = await createPhone();
    phone.fakes.permissions.status.granted.camera = false;
    phone.fakes.permissions.promptAnswer = promptAnswer;
    const editor = await renderEditor({}, phone);
    await editor.app.press('Flash light', 'switch');
    return editor;
  }

  it('is hidden without a torch', async () => {
    const phone = await createPhone();
    phone.fakes.torch.isPresent = false;
    await renderEditor({}, phone);
    expect(screen.queryByText('Flash light')).toBeNull();
  });

  it('switches on once the camera is allowed', async () => {
    const { phone, saveAlarm } = await switchFlashOn('allow');
    expect(phone.fakes.permissions.requestedNames).toEqual(['camera']);
    expect((await saveAlarm())?.flashLight.enabled).toBe(true);
  });

  it('is disabled with a way to system settings once the camera is refused', async () => {
    const { phone, app } = await switchFlashOn('refuse');
    expect(screen.getByRole('switch', { name: 'Flash light', checked: false })).toBeDisabled();
    await app.press('Fix');
    expect(phone.fakes.permissions.openedPages).toEqual(['camera']);
  });

  it('is saved as off while the camera is refused', async () => {
    const phone = await createPhone();
    phone.fakes.permissions.status.isCameraRefused = true;
    const { saveAlarm } = await renderEditor({ flashLight: { enabled: true } }, phone);
    expect((await saveAlarm())?.flashLight.enabled).toBe(false);
  });
});
