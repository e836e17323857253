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
  blocked: {
    title: 'Reminders are blocked',
    message: 'Allow notifications for Tapak in your phone’s settings.',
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
  blocked: {
    title: 'Pengingat diblokir',
    message: 'Izinkan notifikasi Tapak di pengaturan HP Anda.',
  },
};

export const reminderStrings = { en, id };
