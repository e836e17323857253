import type {
  CameraAccess,
  DateTimeDialogProps,
  FileAccess,
  IntegritySignals,
  LocalFile,
  LocationAccess,
  LocationFix,
  Ports,
  Reminder,
  ReminderAccess,
  ViewfinderProps,
} from '@tapak/mobile/src/ports';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createFakeApi, type FakeApi } from './fakeApi';

/** What the ports read and write. A test assigns the inputs and asserts on the outputs. */
export interface MemoryDevice {
  token: string | null;
  pendingSignOutToken: string | null;
  locationAccess: LocationAccess;
  /** The first fix of each watch. Null while there is no signal. */
  fix: LocationFix | null;
  signals: IntegritySignals;
  cameraAccess: CameraAccess;
  filesToPick: LocalFile[];
  sharedFiles: LocalFile[];
  reminderAccess: ReminderAccess;
  reminders: Reminder[];
  reportedErrors: Error[];
  openSettingsCount: number;
  /** The props of the open date or time dialog: call `onConfirm` to choose a value. */
  openDialog: DateTimeDialogProps | null;
}

export interface MemoryPlatform {
  ports: Ports;
  api: FakeApi;
  device: MemoryDevice;
  setOnline(isOnline: boolean): void;
  emitFix(fix: LocationFix): void;
}

function createMemoryFile(name: string, mimeType: string, byteCount = 40_000): LocalFile {
  return { uri: `memory://${name}`, name, mimeType, byteCount };
}

function createMemoryDevice(): MemoryDevice {
  return {
    token: null,
    pendingSignOutToken: null,
    locationAccess: 'granted',
    fix: null,
    signals: {
      deviceId: 'test-device',
      simulated: false,
      mockApps: [],
      rooted: false,
      emulator: false,
      signalUnreadable: false,
    },
    cameraAccess: 'granted',
    filesToPick: [],
    sharedFiles: [],
    reminderAccess: 'granted',
    reminders: [],
    reportedErrors: [],
    openSettingsCount: 0,
    openDialog: null,
  };
}

function createMemoryFiles(device: MemoryDevice): FileAccess {
  return {
    pickFiles: async () => device.filesToPick,
    shrinkImage: async (file) => createMemoryFile(file.name, 'image/jpeg'),
    addFormPart: async (form, fieldName, file) => form.append(fieldName, file.uri),
    fetchFile: async ({ name, mimeType }) => ({
      kind: 'saved',
      file: createMemoryFile(name, mimeType),
    }),
    writeFile: async (bytes, { name, mimeType }) => createMemoryFile(name, mimeType, bytes.length),
    shareFile: async (file) => void device.sharedFiles.push(file),
    clearTemporaryFiles: async () => undefined,
  };
}

function MemoryViewfinder({ ref, onReady }: ViewfinderProps): null {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => void reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => createMemoryFile('photo.jpg', 'image/jpeg'),
  }));
  return null;
}

/** Ports for Jest, in English, with no DOM and no native module. */
export function createMemoryPlatform(initialState: Partial<MemoryDevice> = {}): MemoryPlatform {
  const api = createFakeApi();
  const device = { ...createMemoryDevice(), ...initialState };
  const preferences = new Map<string, string>();
  const connectionListeners = new Set<(isOnline: boolean) => void>();
  const fixListeners = new Set<(fix: LocationFix) => void>();
  let isConnected = true;
  let idCount = 0;

  function updateDevice(change: Partial<MemoryDevice>): void {
    Object.assign(device, change);
  }

  function MemoryDateTimeDialog(props: DateTimeDialogProps): null {
    useEffect(() => {
      updateDevice({ openDialog: props });
      return () => updateDevice({ openDialog: null });
    }, [props]);
    return null;
  }

  const ports: Ports = {
    apiUrl: 'https://tapak.test',
    httpAdapter: api.adapter,
    appVersion: '1.0.0',
    basePath: null,
    deviceLanguage: 'en',
    tokenStorage: {
      readToken: async () => device.token,
      writeToken: async (token) => updateDevice({ token }),
      clearToken: async () => updateDevice({ token: null }),
    },
    pendingSignOutStorage: {
      readToken: async () => device.pendingSignOutToken,
      writeToken: async (token) => updateDevice({ pendingSignOutToken: token }),
      clearToken: async () => updateDevice({ pendingSignOutToken: null }),
    },
    preferenceStorage: {
      readValue: (key) => preferences.get(key) ?? null,
      writeValue: (key, value) => void preferences.set(key, value),
    },
    connectivity: {
      watchConnection(listener) {
        connectionListeners.add(listener);
        listener(isConnected);
        return () => connectionListeners.delete(listener);
      },
    },
    location: {
      requestAccess: async () => device.locationAccess,
      checkAccess: async () => device.locationAccess,
      watchPosition(onFix) {
        fixListeners.add(onFix);
        if (device.fix) onFix(device.fix);
        return () => fixListeners.delete(onFix);
      },
    },
    integrity: { readSignals: async () => device.signals },
    camera: {
      requestAccess: async () => device.cameraAccess,
      checkAccess: async () => device.cameraAccess,
      Viewfinder: MemoryViewfinder,
    },
    files: createMemoryFiles(device),
    textSharing: { method: 'share', shareText: async () => undefined },
    OfficeMap: null,
    DateTimeDialog: MemoryDateTimeDialog,
    PdfPreview: null,
    pushGateway: null,
    reminders: {
      requestAccess: async () => device.reminderAccess,
      checkAccess: async () => device.reminderAccess,
      replaceReminders: async (reminders) => updateDevice({ reminders }),
    },
    openSettings: () => updateDevice({ openSettingsCount: device.openSettingsCount + 1 }),
    getDeviceTime: () => Date.now(),
    createId: () => `test-id-${++idCount}`,
    playHaptic: () => undefined,
    reportError: (error) => void device.reportedErrors.push(error),
    hideSplash: () => undefined,
  };

  return {
    ports,
    api,
    device,
    setOnline(isOnline) {
      isConnected = isOnline;
      for (const listener of connectionListeners) listener(isOnline);
    },
    emitFix(fix) {
      updateDevice({ fix });
      for (const listener of fixListeners) listener(fix);
    },
  };
}
