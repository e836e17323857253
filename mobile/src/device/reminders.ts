import type { Language, LocalizedText } from '@tapak/core/language';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderScheduler } from '../ports';

const CHANNEL_ID = 'reminders';
const CHANNEL_NAME: LocalizedText = { id: 'Pengingat absen', en: 'Attendance reminders' };
/** iOS keeps at most this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;

async function createChannel(language: Language): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME[language],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const earliestFirst = [...reminders].sort((first, second) => first.at - second.at);
  for (const { at, title, body } of earliestFirst.slice(0, MAX_REMINDER_COUNT)) {
    // iOS rejects a trigger in the past.
    if (at <= Date.now()) continue;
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

  return {
    async requestAccess() {
      // Android 13 shows the permission prompt only after a channel exists.
      await createChannel(language);
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    replaceReminders(reminders) {
      const replacement = previousReplacement.then(async () => {
        await createChannel(language);
        await Notifications.cancelAllScheduledNotificationsAsync();
        await scheduleReminders(reminders);
      });
      previousReplacement = replacement.catch(() => undefined);
      return replacement;
    },
  };
}
