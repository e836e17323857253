import type { Translation } from '../../shared/i18n/translation';

const en = {
  tagline: 'Attendance for village government',
  signOut: 'Sign out',
  signIn: {
    title: 'Sign in',
    identifier: 'Employee ID or e-mail',
    password: 'Password',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    accountDisabled: 'Account disabled, contact your administrator',
  },
  password: {
    title: 'Change password',
    forcedTitle: 'Choose your password',
    note: 'Changing your password signs you out on your other devices.',
    forcedNote: 'The password that you were given is temporary. Choose one that only you know.',
    current: 'Current password',
    temporary: 'Temporary password',
    new: 'New password',
    repeat: 'Type it again',
    hint: 'At least {{minLength}} characters. A few words are easy to remember.',
    submit: 'Save password',
    changed: 'Password changed',
  },
  privacy: {
    eyebrow: 'Before you start',
    title: 'Privacy notice',
    acknowledge: 'I understand',
    recorded: {
      title: 'What is recorded',
      text: 'At each tap: the time, your position, a selfie, an identifier of your phone, and whether the phone is modified or has a fake-location app. An attempt with a fake location is recorded too. Tapak also keeps your applications and your personnel record.',
    },
    location: {
      title: 'When your location is read',
      text: 'Only while you tap or propose an office pin. Tapak never follows you in the background.',
    },
    viewers: {
      title: 'Who sees it',
      text: 'You, your Village Secretary and Village Head (or whoever acts for them), and the Regency Administrator. The Sub-district Monitor sees attendance and selfies, but not your NIK, leave reasons or attachments. Colleagues in your village see only your name, position, day statuses and attendance figures.',
    },
    retention: {
      title: 'How long it is kept',
      text: 'These are official records and cannot be deleted. If a day is wrong, open it in History and ask for a correction.',
    },
    thirdParties: {
      title: 'Outside services',
      text: 'Records stay on your regency’s server. The map on a phone comes from Google, which learns the area shown. Error reports go to Firebase and hold no personal data.',
    },
  },
} as const;

const id: Translation<typeof en> = {
  tagline: 'Kehadiran aparat pemerintah desa',
  signOut: 'Keluar',
  signIn: {
    title: 'Masuk',
    identifier: 'ID pegawai atau e-mail',
    password: 'Kata sandi',
    submit: 'Masuk',
    forgotPassword: 'Lupa kata sandi?',
    accountDisabled: 'Akun dinonaktifkan, hubungi admin',
  },
  password: {
    title: 'Ganti kata sandi',
    forcedTitle: 'Buat kata sandi',
    note: 'Setelah kata sandi diganti, akun Anda keluar dari HP dan komputer lain.',
    forcedNote: 'Kata sandi yang Anda terima hanya sementara. Buat yang hanya Anda ketahui.',
    current: 'Kata sandi saat ini',
    temporary: 'Kata sandi sementara',
    new: 'Kata sandi baru',
    repeat: 'Ketik sekali lagi',
    hint: 'Paling sedikit {{minLength}} karakter. Gabungan beberapa kata mudah diingat.',
    submit: 'Simpan kata sandi',
    changed: 'Kata sandi sudah diganti',
  },
  privacy: {
    eyebrow: 'Sebelum memulai',
    title: 'Pemberitahuan privasi',
    acknowledge: 'Saya mengerti',
    recorded: {
      title: 'Apa yang dicatat',
      text: 'Setiap kali absen: waktu, posisi Anda, swafoto, tanda pengenal HP, dan apakah HP dimodifikasi atau memiliki aplikasi lokasi palsu. Percobaan dengan lokasi palsu juga dicatat. Tapak juga menyimpan pengajuan dan data kepegawaian Anda.',
    },
    location: {
      title: 'Kapan lokasi dibaca',
      text: 'Hanya saat Anda absen atau mengusulkan titik kantor. Tapak tidak pernah melacak Anda di latar belakang.',
    },
    viewers: {
      title: 'Siapa yang dapat melihat',
      text: 'Anda, {{terms.secretary}} dan {{terms.head}} (atau pelaksananya), serta Admin Kabupaten. Pemantau {{terms.subdistrict}} melihat kehadiran dan swafoto, tetapi tidak NIK, alasan izin, atau lampiran. Rekan satu {{terms.villageNoun}} hanya melihat nama, jabatan, status harian, dan angka kehadiran Anda.',
    },
    retention: {
      title: 'Berapa lama disimpan',
      text: 'Ini catatan resmi dan tidak dapat dihapus. Jika ada hari yang keliru, buka di Riwayat lalu ajukan koreksi.',
    },
    thirdParties: {
      title: 'Layanan pihak lain',
      text: 'Catatan tersimpan di server kabupaten Anda. Peta di HP berasal dari Google, yang mengetahui wilayah yang ditampilkan. Laporan galat dikirim ke Firebase tanpa data pribadi.',
    },
  },
};

export const authStrings = { en, id };
