import { requireNativeModule } from 'expo';

interface ExactAlarmsModule {
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

/** False from Android 14 until the user allows "Alarms & reminders". Rejects except on Android. */
export async function canScheduleExactAlarms(): Promise<boolean> {
  return requireNativeModule<ExactAlarmsModule>('ExactAlarms').canScheduleExactAlarms();
}

/** Opens the app's "Alarms & reminders" setting. Rejects except on Android 12 and later. */
export async function openExactAlarmSettings(): Promise<void> {
  return requireNativeModule<ExactAlarmsModule>('ExactAlarms').openExactAlarmSettings();
}
