/** @jest-environment node */
import withCrashlytics from './withCrashlytics';

function listModifiedPlatforms(platformConfigs) {
  const config = { name: 'Tapak', slug: 'tapak', _internal: { projectRoot: __dirname } };
  const { mods } = withCrashlytics({ ...config, ...platformConfigs });
  return ['android', 'ios'].filter((platform) => Object.keys(mods[platform]).length > 0);
}

describe('withCrashlytics', () => {
  it('modifies no platform without a Firebase file', () => {
    expect(listModifiedPlatforms({})).toEqual([]);
  });

  it.each(['android', 'ios'])('modifies only %s if only it has a Firebase file', (platform) => {
    const platformConfigs = { [platform]: { googleServicesFile: './firebase-file' } };
    expect(listModifiedPlatforms(platformConfigs)).toEqual([platform]);
  });
});
