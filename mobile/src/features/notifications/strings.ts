import type { Translation } from '../../shared/i18n/translation';

const en = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{unreadCount}} unread',
  unread: 'Unread',
  unreadCount: '{{unreadCount}} unread',
  arrivals: '{{arrivalCount}} new notifications',
  markRead: 'Mark read',
  markAllRead: 'Mark all read',
  askForCorrection: 'Ask for a correction',
  today: 'Today',
  yesterday: 'Yesterday',
  empty: {
    title: 'No notifications yet',
    message: 'News about applications and attendance will appear here.',
  },
  toggle: {
    onWithReminders: 'E-mails, alerts and tap reminders',
    on: 'E-mails and alerts',
    off: 'Silenced. Your inbox still receives them.',
  },
} as const;

const id: Translation<typeof en> = {
  title: 'Notifikasi',
  titleWithUnread: 'Notifikasi, {{unreadCount}} belum dibaca',
  unread: 'Belum dibaca',
  unreadCount: '{{unreadCount}} belum dibaca',
  arrivals: '{{arrivalCount}} notifikasi baru',
  markRead: 'Tandai dibaca',
  markAllRead: 'Tandai semua dibaca',
  askForCorrection: 'Ajukan koreksi',
  today: 'Hari ini',
  yesterday: 'Kemarin',
  empty: {
    title: 'Belum ada notifikasi',
    message: 'Kabar tentang pengajuan dan kehadiran akan muncul di sini.',
  },
  toggle: {
    onWithReminders: 'E-mail, kabar baru, dan pengingat absen',
    on: 'E-mail dan kabar baru',
    off: 'Disenyapkan. Daftar notifikasi tetap terisi.',
  },
};

export const notificationStrings = { en, id };
