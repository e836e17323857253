import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../theme';
import { Toast } from './toastify';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export interface ToastContent {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  tone?: Tone;
  onPress?(): void;
}

export function postToast(title: string, options: Omit<ToastContent, 'title'> = {}): void {
  const { message, onPress, tone = 'success' } = options;
  const isPlainConfirmation = tone === 'success' && !message && !onPress;
  const visibilityTime = isPlainConfirmation ? SHORT_DURATION_MS : LONG_DURATION_MS;
  Toast.show({ type: 'default', visibilityTime, props: { title, ...options } });
  AccessibilityInfo.announceForAccessibility(title);
}
