import { type ConfigPlugin, withMainApplication } from 'expo/config-plugins';

const GUARD = 'if (Application.getProcessName().endsWith(":alarm")) return';
const GUARDED_AFTER = ['super.onCreate()', 'super.onConfigurationChanged(newConfig)'];

function insertGuard(source: string, statement: string): string {
  if (!source.includes(statement)) {
    throw new Error(`Cannot guard MainApplication: statement="${statement}" was not found`);
  }
  return source.replace(statement, `${statement}\n    ${GUARD}`);
}

/**
 * Keeps React Native out of the `:alarm` process, where it would crash on credential-protected
 * storage before the first unlock.
 */
const withAlarmProcessGuard: ConfigPlugin = (config) =>
  withMainApplication(config, (applicationConfig) => {
    const file = applicationConfig.modResults;
    if (!file.contents.includes(GUARD)) {
      file.contents = GUARDED_AFTER.reduce(insertGuard, file.contents);
    }
    return applicationConfig;
  });

export default withAlarmProcessGuard;
