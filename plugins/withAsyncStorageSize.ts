import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import type { ExpoConfig } from 'expo/config';

const DATABASE_SIZE_MB = 256;

/** Raises the limit of AsyncStorage on Android. Years of sessions exceed the default of 6 MB. */
export default function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
}
