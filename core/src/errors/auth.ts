import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const authErrors = {
  incorrect_credentials: {
    status: 401,
    en: 'Incorrect credentials',
    id: 'ID atau kata sandi salah',
  },
  account_disabled: { status: 403, en: 'Account disabled', id: 'Akun dinonaktifkan' },
  temporary_password_expired: {
    status: 403,
    en: 'This temporary password has expired. Ask for a new one.',
    id: 'Kata sandi sementara ini sudah kedaluwarsa. Mintalah yang baru.',
  },
  password_change_required: {
    status: 403,
    en: 'Choose your own password first.',
    id: 'Buat kata sandi Anda sendiri terlebih dahulu.',
  },
} as const satisfies ErrorDefinitions;

export const authFieldIssues = {
  incorrect_password: { en: 'This is not your current password', id: 'Kata sandi saat ini salah' },
  common_password: {
    en: 'This password is too common',
    id: 'Kata sandi ini terlalu mudah ditebak',
  },
  unchanged_password: {
    en: 'Choose a password different from the current one',
    id: 'Pilih kata sandi yang berbeda dari yang sekarang',
  },
  password_mismatch: { en: 'The passwords differ', id: 'Kata sandi tidak sama' },
  malformed_reset_code: {
    en: 'Enter all the digits of the code in the e-mail',
    id: 'Masukkan semua angka kode dari e-mail',
  },
  invalid_reset_code: {
    en: 'This code is wrong or has expired',
    id: 'Kode ini salah atau sudah kedaluwarsa',
  },
} as const satisfies FieldIssueTexts;
