import { type ConfigPlugin, withProjectBuildGradle } from 'expo/config-plugins';

const REPOSITORY_BLOCK = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") }
      }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

/**
 * Adds Notifee's local Maven directory as the only source of its core. Notifee requests version
 * `+`, for which Gradle would query every remote repository and fail if one of them times out.
 */
const withNotifeeRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (gradleConfig) => {
    const file = gradleConfig.modResults;
    if (!file.contents.includes(REPOSITORY_BLOCK)) file.contents += REPOSITORY_BLOCK;
    return gradleConfig;
  });

export default withNotifeeRepository;
