import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const withoutMessagingAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return manifestConfig;
  });

/**
 * Undoes the remote push setup of expo-notifications, which Tapak uses for local reminders only.
 * Mods run in reverse order, so list this plugin before expo-notifications.
 */
const withoutRemotePush: ConfigPlugin = (config) =>
  withoutMessagingAutoInit(withoutPushEntitlement(config));

export default withoutRemotePush;
