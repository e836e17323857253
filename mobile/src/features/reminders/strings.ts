import type { Translation } from '../../shared/i18n/translation';

const en = {
  in: {
    title: 'Time to tap in',
    body: 'Your shift starts at {{time}}. Tap in when you reach the office.',
  },
  out: {
    title: 'Time to tap out',
    body: 'Your shift ended at {{time}}. Tap out before you leave the office.',
  },
  denied: {
    title: 'Reminders are blocked',
    message: 'Allow notifications for Tapak in your phone’s settings.',
  },
  inexact: {
    title: 'Reminders may not be on time',
    message: 'They can be up to an hour early or late. Allow “Alarms & reminders” for Tapak.',
  },
} as const;

const id: Translation<typeof en> = {
  in: {
    title: 'Waktunya absen masuk',
    body: 'Jam masuk Anda pukul {{time}}. Absen masuk setiba di kantor.',
  },
  out: {
    title: 'Waktunya absen pulang',
    body: 'Jam pulang Anda pukul {{time}}. Absen pulang sebelum meninggalkan kantor.',
  },
  denied: {
    title: 'Pengingat diblokir',
    message: 'Izinkan notifikasi Tapak di pengaturan HP Anda.',
  },
  inexact: {
    title: 'Pengingat bisa tidak tepat waktu',
    message:
      'Bisa lebih awal atau terlambat hingga satu jam. Izinkan “Alarm & pengingat” untuk Tapak.',
  },
};

export const reminderStrings = { en, id };
