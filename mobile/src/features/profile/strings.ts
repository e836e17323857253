import type { Translation } from '../../shared/i18n/translation';

const en = {
  employeeId: 'Employee ID',
  email: 'E-mail',
  actingAs: 'Acting {{post}}',
  display: 'Display',
  language: 'Language',
  colorMode: { label: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  textSize: { label: 'Text size', normal: 'Normal', large: 'Large', largest: 'Largest' },
  signOutTitle: 'Sign out of Tapak?',
  signOutMessage: 'You will need your employee ID and password to sign in again.',
  version: 'Tapak Desa, version {{version}}',
} as const;

const id: Translation<typeof en> = {
  employeeId: 'ID pegawai',
  email: 'E-mail',
  actingAs: 'Plh./Plt. {{post}}',
  display: 'Tampilan',
  language: 'Bahasa',
  colorMode: { label: 'Tema', system: 'Otomatis', light: 'Terang', dark: 'Gelap' },
  textSize: { label: 'Ukuran huruf', normal: 'Biasa', large: 'Besar', largest: 'Terbesar' },
  signOutTitle: 'Keluar dari Tapak?',
  signOutMessage: 'Untuk masuk lagi, Anda memerlukan ID pegawai dan kata sandi.',
  version: 'Tapak Desa, versi {{version}}',
};

export const profileStrings = { en, id };
