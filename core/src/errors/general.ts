import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const generalErrors = {
  invalid_input: {
    status: 400,
    en: 'Check what you entered. {{summary}}',
    id: 'Periksa kembali isian Anda. {{summary}}',
  },
  malformed_request: {
    status: 400,
    en: 'The request was incomplete or unreadable. Nothing was saved.',
    id: 'Permintaan tidak lengkap atau tidak terbaca. Tidak ada yang tersimpan.',
  },
  session_ended: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    id: 'Sesi Anda telah berakhir. Silakan masuk lagi.',
  },
  forbidden: {
    status: 403,
    en: 'Your role does not allow this.',
    id: 'Peran Anda tidak dapat melakukan ini.',
  },
  not_found: { status: 404, en: 'Not found.', id: 'Data tidak ditemukan.' },
  request_timeout: {
    status: 408,
    en: 'The upload was too slow. Nothing was saved.',
    id: 'Pengiriman terlalu lambat. Tidak ada yang tersimpan.',
  },
  conflict: {
    status: 409,
    en: 'Someone else changed this first. Reload and check.',
    id: 'Data ini sudah diubah orang lain. Muat ulang dan periksa.',
  },
  month_final: {
    status: 409,
    en: 'The report for that month is final. Ask the administrator to reopen it.',
    id: 'Laporan bulan itu sudah disahkan. Minta admin membukanya kembali.',
  },
  body_too_large: {
    status: 413,
    en: 'The request is larger than {{maxKb}} KB.',
    id: 'Ukuran permintaan melebihi {{maxKb}} KB.',
  },
  file_too_large: {
    status: 413,
    en: 'The file is larger than {{maxMb}} MB.',
    id: 'Ukuran berkas melebihi {{maxMb}} MB.',
  },
  too_many_files: {
    status: 400,
    en: 'Too many files: the limit is {{maxCount}}.',
    id: 'Berkas terlalu banyak: paling banyak {{maxCount}}.',
  },
  invalid_image: {
    status: 400,
    en: 'The picture is damaged or is not a JPEG or PNG.',
    id: 'Gambar rusak atau bukan JPEG atau PNG.',
  },
  image_too_large: {
    status: 413,
    en: 'The picture has more than {{maxMegapixels}} megapixels.',
    id: 'Gambar melebihi {{maxMegapixels}} megapiksel.',
  },
  app_outdated: {
    status: 426,
    en: 'This version of Tapak is too old. Update to version {{minVersion}} or later.',
    id: 'Versi Tapak ini terlalu lama. Perbarui ke versi {{minVersion}} atau yang lebih baru.',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many attempts. Try again in {{retryAfterSeconds}} s.',
    id: 'Terlalu banyak percobaan. Coba lagi dalam {{retryAfterSeconds}} detik.',
  },
  server_error: {
    status: 500,
    en: 'The server had a problem. Try again.',
    id: 'Server sedang bermasalah. Silakan coba lagi.',
  },
  unavailable: {
    status: 503,
    en: 'The server is briefly unavailable. Try again.',
    id: 'Server sedang tidak tersedia. Silakan coba lagi.',
  },
} as const satisfies ErrorDefinitions;

export const generalFieldIssues = {
  required: { en: 'This is required', id: 'Wajib diisi' },
  invalid_value: { en: 'This value is not valid', id: 'Isian ini tidak sah' },
  invalid_option: { en: 'Choose one of the options', id: 'Pilih salah satu' },
  invalid_characters: {
    en: 'This contains characters that cannot be stored',
    id: 'Ada karakter yang tidak dapat disimpan',
  },
  invalid_number: { en: 'Enter a number', id: 'Isi dengan angka' },
  invalid_integer: { en: 'Enter a whole number', id: 'Isi dengan bilangan bulat' },
  invalid_date: { en: 'Enter a valid date', id: 'Isi dengan tanggal yang benar' },
  invalid_month: { en: 'Enter a month such as 2027-03', id: 'Isi dengan bulan, misalnya 2027-03' },
  invalid_time: { en: 'Enter a time such as 08:00', id: 'Isi dengan jam, misalnya 08.00' },
  invalid_email: { en: 'Enter a valid e-mail address', id: 'Isi dengan alamat e-mail yang benar' },
  too_short: { en: 'Use at least {{limit}} characters', id: 'Paling sedikit {{limit}} karakter' },
  too_long: { en: 'Use at most {{limit}} characters', id: 'Paling banyak {{limit}} karakter' },
  too_small: { en: 'Must be {{limit}} or more', id: 'Paling kecil {{limit}}' },
  too_big: { en: 'Must be {{limit}} or less', id: 'Paling besar {{limit}}' },
  too_few: { en: 'Choose at least {{limit}}', id: 'Pilih paling sedikit {{limit}}' },
  too_many: { en: 'Choose at most {{limit}}', id: 'Pilih paling banyak {{limit}}' },
  end_before_start: {
    en: 'The end date is before the start date',
    id: 'Tanggal selesai lebih awal dari tanggal mulai',
  },
  date_in_past: {
    en: 'Choose today or a later date',
    id: 'Pilih hari ini atau tanggal sesudahnya',
  },
  range_too_long: { en: 'Choose at most {{limit}} days', id: 'Paling lama {{limit}} hari' },
} as const satisfies FieldIssueTexts;
