import type { Translation } from '../../shared/i18n/translation';

const en = {
  title: 'Forgot your password?',
  request: {
    title: 'Get a code by e-mail',
    message: 'If your account has an e-mail address, we send a code there.',
    submit: 'Send code',
    hasCode: 'I already have a code',
  },
  contacts: {
    titleWithMail: 'No e-mail address?',
    titleWithoutMail: 'Ask for a temporary password',
    titleWithoutCode: 'No code arrived?',
    message:
      'These people can give you a temporary password. Sign in with it, then choose your own.',
    village: 'Village Secretary or Village Head',
    villageScope: 'For the officials of their village',
    admin: 'Regency Administrator',
    adminScope: 'For every account',
  },
  code: {
    title: 'Enter the code',
    sentTitle: 'Check your e-mail',
    sentMessage: 'If this account has an e-mail address, a code is on its way. Look in Spam too.',
    label: 'Code',
    hint: '{{length}} digits, valid for {{lifetimeMin}} minutes',
    resend: 'Send a new code',
    resent: 'New code requested',
    resentMessage: 'Only the newest code works.',
    changedMessage: 'Sign in with your new password.',
  },
} as const;

const id: Translation<typeof en> = {
  title: 'Lupa kata sandi?',
  request: {
    title: 'Terima kode lewat e-mail',
    message: 'Jika akun Anda memiliki alamat e-mail, kode dikirim ke sana.',
    submit: 'Kirim kode',
    hasCode: 'Saya sudah punya kode',
  },
  contacts: {
    titleWithMail: 'Tidak punya e-mail?',
    titleWithoutMail: 'Minta kata sandi sementara',
    titleWithoutCode: 'Kode tidak sampai?',
    message:
      'Pejabat berikut dapat memberi Anda kata sandi sementara. Gunakan untuk masuk, lalu buat kata sandi sendiri.',
    village: 'Sekretaris Desa atau Kepala Desa',
    villageScope: 'Untuk perangkat di desanya',
    admin: 'Admin Kabupaten',
    adminScope: 'Untuk semua akun',
  },
  code: {
    title: 'Masukkan kode',
    sentTitle: 'Periksa e-mail Anda',
    sentMessage: 'Jika akun ini memiliki e-mail, kode sedang dikirim. Periksa juga folder Spam.',
    label: 'Kode',
    hint: '{{length}} angka, berlaku {{lifetimeMin}} menit',
    resend: 'Kirim kode baru',
    resent: 'Kode baru sudah diminta',
    resentMessage: 'Hanya kode terbaru yang berlaku.',
    changedMessage: 'Silakan masuk dengan kata sandi baru.',
  },
};

export const passwordResetStrings = { en, id };
