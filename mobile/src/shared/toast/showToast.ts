import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../theme';
import { Toast } from './toastify';

const VISIBLE_MS = 3500;

export interface ToastContent {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  tone?: Tone;
  onPress?(): void;
}

export function showToast(title: string, options: Omit<ToastContent, 'title'> = {}): void {
  Toast.show({ type: 'default', visibilityTime: VISIBLE_MS, props: { title, ...options } });
  AccessibilityInfo.announceForAccessibility(title);
}
