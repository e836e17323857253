import { parseBuildSettings } from './buildSettings';

const TAPAK_API_URL = 'https://tapak.example';

describe('parseBuildSettings', () => {
  it('removes the trailing slash of the API URL', () => {
    const settings = parseBuildSettings({ TAPAK_API_URL: 'https://tapak.example:8443/' });
    expect(settings.apiUrl).toBe('https://tapak.example:8443');
  });

  it.each(['', 'tapak.example', 'http://tapak.example', 'https://tapak.example/app'])(
    'rejects the API URL "%s"',
    (url) => {
      expect(() => parseBuildSettings({ TAPAK_API_URL: url })).toThrow('must be an https origin');
    },
  );

  it('treats an empty Maps key as unset', () => {
    const settings = parseBuildSettings({ TAPAK_API_URL, GOOGLE_MAPS_ANDROID_KEY: '' });
    expect(settings.android.mapsApiKey).toBeUndefined();
  });

  it('rejects an app id that Android would refuse', () => {
    expect(() => parseBuildSettings({ TAPAK_API_URL, TAPAK_APP_ID: 'id.go.kab-x' })).toThrow(
      'TAPAK_APP_ID',
    );
  });

  it('rejects a build number that is not an integer', () => {
    expect(() => parseBuildSettings({ TAPAK_API_URL, TAPAK_BUILD_NUMBER: '1.2' })).toThrow(
      'TAPAK_BUILD_NUMBER',
    );
  });
});
