import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Maps a project file to the path under `app/src/main` at which native code reads it. */
const NATIVE_RESOURCES = {
  'assets/audio/daybreak.ogg': 'assets/fallback-tone.ogg',
  'assets/images/notification-icon.png': 'res/drawable-xxxhdpi/notification_icon.png',
};

/** Copies the files that are needed while no JavaScript runs. */
const withAlarmResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [source, destination] of Object.entries(NATIVE_RESOURCES)) {
        await cp(join(projectRoot, source), join(platformProjectRoot, 'app/src/main', destination));
      }
      return modConfig;
    },
  ]);

export default withAlarmResources;
