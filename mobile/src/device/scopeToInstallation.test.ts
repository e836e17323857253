import { createMemoryPlatform } from '../../../dev/app/testing/memoryPorts';
import { scopeToInstallation } from './scopeToInstallation';

function launchApp({ ports }) {
  return scopeToInstallation(ports.tokenStorage, ports.preferenceStorage);
}

describe('scopeToInstallation', () => {
  it('restores the token of an earlier launch', async () => {
    const platform = createMemoryPlatform();
    await launchApp(platform).writeToken('token-1');

    expect(await launchApp(platform).readToken()).toBe('token-1');
  });

  it('discards the token of an earlier installation', async () => {
    const platform = createMemoryPlatform({ token: 'token-1' });

    expect(await launchApp(platform).readToken()).toBeNull();
    expect(platform.device.token).toBeNull();
  });
});
