import * as Application from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';
import { listMockApps } from '../../modules/mock-apps';
import type { IntegritySource } from '../ports';
import { collectSignals, type SignalReaders } from './collectSignals';

/** A hash of the system's id for this app on this phone, which clearing app data does not reset. */
async function readDeviceId(): Promise<string> {
  const systemId =
    Platform.OS === 'ios' ? await Application.getIosIdForVendorAsync() : Application.getAndroidId();
  if (!systemId) throw new Error('The system returned no device id');
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, systemId);
}

/** expo-location reports a mocked fix on Android only. */
async function readSimulatedFlag(): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  // Imported here because react-native.config.js links this library on iOS only.
  const { isMockingLocation } = await import('react-native-turbo-mock-location-detector');
  return (await isMockingLocation()).isLocationMocked;
}

const SIGNAL_READERS: SignalReaders = {
  deviceId: readDeviceId,
  simulated: readSimulatedFlag,
  mockApps: async () => (Platform.OS === 'android' ? listMockApps() : []),
  rooted: Device.isRootedExperimentalAsync,
  emulator: async () => !Device.isDevice,
};

export const deviceIntegrity: IntegritySource = {
  // A constant fallback id would make unrelated phones look like one shared phone.
  readSignals: () => collectSignals(SIGNAL_READERS, randomUUID()),
};
