import { Asset } from 'expo-asset';

import sampleAudioAsset from '@/assets/audio/open-meadow.ogg';
import sampleImageAsset from '@/assets/images/adaptive-icon-background.png';
import type { Services } from '@/services/create-services';
import type { AlarmOverrides } from '@/test/alarm-overrides';
import { importSelectedTrack, saveNewAlarm } from '@/test/app-setup';

import type { BrowserMediaFiles } from './browser-media-files';

const SAMPLE_ALARMS: AlarmOverrides[] = [
  {
    hour: 6,
    minute: 30,
    label: 'Work',
    repeatDays: [0, 1, 2, 3, 4],
    preAlarm: { enabled: true },
    screenLight: { enabled: true },
    flashLight: { enabled: true },
  },
  {
    hour: 8,
    minute: 45,
    label: 'Weekend',
    repeatDays: [5, 6],
    preAlarm: { enabled: true, intervalMin: 30 },
    dismissConfig: { method: 'hold' },
  },
  { hour: 4, minute: 50, label: 'Flight', dismissConfig: { method: 'math' }, enabled: false },
];

export interface SampleData {
  /** Resolves to the id. The base is the defaults, with all three pre-actions off. */
  addAlarm(overrides?: AlarmOverrides): Promise<string>;
  /** Imports a playable file and resolves to the track's id. `isMissing` then deletes the file. */
  addTrack(title: string, options?: { isMissing?: boolean }): Promise<string>;
  /** Imports a picture and resolves to its URI, for `screenLight.imageUri`. */
  addImage(): Promise<string>;
  /** Adds a weekday alarm at 06:30, a weekend alarm at 08:45 and a disabled one at 04:50. */
  addSampleAlarms(): Promise<void>;
}

export function createSampleData(services: Services, mediaFiles: BrowserMediaFiles): SampleData {
  const { media, trackPreview } = services;

  /** The import is retained until the next reload, as if by an editor that stays open. */
  async function selectAsset(asset: number, fileName: string): Promise<void> {
    const response = await fetch(Asset.fromModule(asset).uri);
    mediaFiles.nextSelection = [new File([await response.blob()], fileName)];
    media.retainFiles();
  }

  async function addAlarm(overrides: AlarmOverrides = {}): Promise<string> {
    const alarmId = await saveNewAlarm(services, overrides);
    await services.reconcile();
    return alarmId;
  }

  return {
    addAlarm,
    addTrack: async (title, { isMissing } = {}) => {
      await selectAsset(sampleAudioAsset, `${title}.ogg`);
      const track = await importSelectedTrack(services);
      if (isMissing) {
        await mediaFiles.deleteFile(track.uri);
        // The app flags a track once it fails to play.
        await new Promise<void>((resolve) => trackPreview.start(track, resolve));
        await services.reconcile();
      }
      return track.id;
    },
    addImage: async () => {
      await selectAsset(sampleImageAsset, 'Sunrise.png');
      const result = await media.importImage();
      if (result.status !== 'imported') throw new Error(`Cannot import: status=${result.status}`);
      return result.uri;
    },
    addSampleAlarms: async () => {
      for (const overrides of SAMPLE_ALARMS) await addAlarm(overrides);
    },
  };
}
