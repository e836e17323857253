import { type ConfigPlugin, type ExportedConfig, withPlugins } from 'expo/config-plugins';

/**
 * Applies Firebase's plugins only to the platforms that have a `googleServicesFile`. The plugins
 * add mods to both platforms, and those mods fail without the file.
 */
const withCrashlytics: ConfigPlugin = (config: ExportedConfig): ExportedConfig => {
  // Copied, because a plugin changes `config.mods` in place.
  const previousMods = { android: { ...config.mods?.android }, ios: { ...config.mods?.ios } };
  const firebaseConfig: ExportedConfig = withPlugins(config, [
    // Firebase's Swift packages cannot be linked into static frameworks; its pods can.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ]);
  const { android, ios, mods } = firebaseConfig;

  return {
    ...firebaseConfig,
    mods: {
      android: android?.googleServicesFile ? mods?.android : previousMods.android,
      ios: ios?.googleServicesFile ? mods?.ios : previousMods.ios,
    },
  };
};

export default withCrashlytics;
