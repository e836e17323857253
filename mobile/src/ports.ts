import type { Language } from '@tapak/core/language';
import type { Coordinates, Geofence } from '@tapak/core/rules/geofence';
import type { Instant } from '@tapak/core/time';
import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface PreferenceStorage {
  readValue(key: string): string | null;
  writeValue(key: string, value: string): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again after each change. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'services_off';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  mocked: boolean;
}

export interface LocationSource {
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Never prompts, so it is safe to call on return to the foreground. */
  checkAccess(): Promise<LocationAccess>;
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Unsubscribe;
}

export interface IntegritySignals {
  deviceId: string;
  /** The system reports a simulated location apart from the fix's own flag, as iOS does. */
  simulated: boolean;
  mockApps: { packageName: string; label: string }[];
  rooted: boolean;
  emulator: boolean;
  /** The platform offers a signal that could not be read. */
  signalUnreadable: boolean;
}

export interface IntegritySource {
  /** Never rejects: a failed read sets `signalUnreadable`. Takes up to 15 s on iOS. */
  readSignals(): Promise<IntegritySignals>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'front' | 'back';
  onReady(): void;
  onError(): void;
}

export type CameraAccess = 'granted' | 'denied';

export interface CameraSource {
  requestAccess(): Promise<CameraAccess>;
  checkAccess(): Promise<CameraAccess>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

export type FetchFileResult =
  | { kind: 'saved'; file: LocalFile }
  | { kind: 'http_error'; status: number }
  | { kind: 'timeout' }
  | { kind: 'network_error' };

export interface FileAccess {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: { mimeTypes: string[]; multiple: boolean }): Promise<LocalFile[]>;
  /** Re-encodes as JPEG without metadata. `quality` is 0 to 1. Never enlarges the picture. */
  shrinkImage(file: LocalFile, options: { maxSidePx: number; quality: number }): Promise<LocalFile>;
  addFormPart(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Downloads to temporary storage, and times out after 15 s without progress. */
  fetchFile(request: DownloadRequest): Promise<FetchFileResult>;
  /** Writes a response that is already in memory to temporary storage. */
  writeFile(bytes: Uint8Array, options: { name: string; mimeType: string }): Promise<LocalFile>;
  /** Opens the share sheet on a phone, and saves a download in a browser. */
  shareFile(file: LocalFile): Promise<void>;
  /** Deletes temporary files and cached pictures. Called at sign-out. */
  clearTemporaryFiles(): Promise<void>;
}

export interface TextSharing {
  /** `share` opens the share sheet, and `copy` writes to the clipboard. */
  method: 'share' | 'copy';
  shareText(text: string): Promise<void>;
}

export interface OfficeMapProps {
  office: Geofence;
  position: Coordinates | null;
  /** Makes the office pin draggable. */
  onMovePin?(coordinates: Coordinates): void;
}

/** The picker is open while it is mounted. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode, as is the confirmed value. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface PdfPreviewProps {
  file: LocalFile;
  onError(): void;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Resolves to the token to store as `pushToken`, or to null if permission is refused. */
  register(): Promise<string | null>;
  onNotification(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface Reminder {
  /** By the device's own clock. */
  at: Instant;
  /** Where timing is inexact, the reminder is then delivered before `at` instead of after it. */
  allowsEarlyDelivery: boolean;
  title: string;
  body: string;
}

/** With `inexact`, the system shows reminders but can delay them by up to an hour. */
export type ReminderAccess = 'granted' | 'inexact' | 'denied';

export interface ReminderScheduler {
  /** Shows the system prompt at most once for each launch of the app. */
  requestAccess(): Promise<ReminderAccess>;
  checkAccess(): Promise<ReminderAccess>;
  /** Opens the setting that turns `inexact` into `granted`, on a system that has one. */
  openTimingSettings?(): Promise<void>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}

/** Everything that touches the outside. An entry passes these to `createApp`. */
export interface Ports {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
  /** Null in a browser, which always loads the current version. */
  appVersion: string | null;
  /** The path under which screens have browser addresses, such as `/app`. Null on a phone. */
  basePath: string | null;
  deviceLanguage: Language;
  /** Tells a browser the language in use, for screen readers and its offer to translate. */
  setDocumentLanguage?(language: Language): void;
  /** Makes a browser ask before it reloads or closes the page. */
  preventUnload?(): Unsubscribe;
  /** Asset ids by font family, for a browser. A phone build links the icon font natively. */
  iconFonts?: Record<string, number>;
  tokenStorage: TokenStorage;
  /** Holds the token of a sign-out that the server has not confirmed. It opens no session. */
  pendingSignOutStorage: TokenStorage;
  preferenceStorage: PreferenceStorage;
  connectivity: Connectivity;
  location: LocationSource;
  /** Null where a fake location cannot be detected. The app then offers no tap. */
  integrity: IntegritySource | null;
  camera: CameraSource | null;
  files: FileAccess;
  textSharing: TextSharing;
  /** Fills its parent. Null where there is no map; the app then draws a plan. */
  OfficeMap: ComponentType<OfficeMapProps> | null;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  /** Fills its parent. Null where the system opens downloaded PDFs itself. */
  PdfPreview: ComponentType<PdfPreviewProps> | null;
  pushGateway: PushGateway | null;
  reminders: ReminderScheduler | null;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => void) | null;
  /** The device's own clock, which a tap reports as `deviceTime`. */
  getDeviceTime(): Instant;
  createId(): string;
  playHaptic(kind: 'success' | 'error'): void;
  /** Sends an error to crash reporting. Its message must hold no personal data. */
  reportError(error: Error): void;
  /** Called once the first screen can be drawn. */
  hideSplash(): void;
}
