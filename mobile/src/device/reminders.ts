import type { Language, LocalizedText } from '@tapak/core/language';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openExactAlarmSettings } from '../../modules/exact-alarms';
import type { Reminder, ReminderAccess, ReminderScheduler } from '../ports';
import { planReminders } from './planReminders';

const CHANNEL_ID = 'reminders';
const CHANNEL_NAME: LocalizedText = { id: 'Pengingat absen', en: 'Attendance reminders' };
/** On iOS a trigger is truncated to whole seconds, and is rejected if it is then in the past. */
const MIN_LEAD_MS = 2000;

async function createChannel(language: Language): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME[language],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Without exact alarms, expo-notifications falls back to inexact ones and does not report it. */
async function checkExactTiming(): Promise<boolean> {
  return Platform.OS !== 'android' || canScheduleExactAlarms();
}

async function checkAccess(): Promise<ReminderAccess> {
  // From Android 13, only `status`, and not `granted`, reflects `areNotificationsEnabled`.
  const { status } = await Notifications.getPermissionsAsync();
  const isGranted = status === Notifications.PermissionStatus.GRANTED;
  if (!isGranted || (await isChannelBlocked())) return 'denied';
  return (await checkExactTiming()) ? 'granted' : 'inexact';
}

async function showPermissionPrompt(language: Language): Promise<void> {
  // Android 13 shows the prompt only after a channel exists.
  await createChannel(language);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const isTimingExact = await checkExactTiming();
  for (const { at, title, body } of planReminders(reminders, { now: Date.now(), isTimingExact })) {
    if (at < Date.now() + MIN_LEAD_MS) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createReminderScheduler(language: Language): ReminderScheduler {
  // Without a handler, a reminder that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Replacements run in sequence: two interleaved ones would leave duplicate reminders.
  let previousReplacement: Promise<unknown> = Promise.resolve();
  let promptPromise: Promise<void> | undefined;

  return {
    async requestAccess() {
      if ((await checkAccess()) === 'granted') return 'granted';
      promptPromise ??= showPermissionPrompt(language);
      await promptPromise;
      return checkAccess();
    },
    checkAccess,
    openTimingSettings: Platform.OS === 'android' ? openExactAlarmSettings : undefined,
    replaceReminders(reminders) {
      const replacement = previousReplacement.then(async () => {
        await createChannel(language);
        await Notifications.cancelAllScheduledNotificationsAsync();
        await scheduleReminders(reminders);
        // A delivered reminder would otherwise stay in the tray after its tap, or after sign-out.
        await Notifications.dismissAllNotificationsAsync();
      });
      previousReplacement = replacement.catch(() => undefined);
      return replacement;
    },
  };
}
