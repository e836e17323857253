import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';
const LAUNCHER_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': LAUNCHER_CATEGORY } }],
};

/** Makes launcher apps visible to modules/mock-apps without the QUERY_ALL_PACKAGES permission. */
const withLauncherQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { queries } = manifestConfig.modResults.manifest;
    // A prebuild without --clean finds the intent from the previous run.
    const otherIntents = (queries[0]?.intent ?? []).filter(
      (intent) => intent.category?.[0]?.$['android:name'] !== LAUNCHER_CATEGORY,
    );
    queries[0] = { ...queries[0], intent: [...otherIntents, LAUNCHER_INTENT] };
    return manifestConfig;
  });

export default withLauncherQuery;
