import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const setupErrors = {
  office_exists: {
    status: 409,
    en: 'This village already has an office. Change that one instead.',
    id: 'Wilayah ini sudah memiliki kantor. Ubah kantor yang sudah ada.',
  },
  holiday_started: {
    status: 409,
    en: 'A holiday can be withdrawn or moved only before its date, because taps were refused on it.',
    id: 'Hari libur hanya dapat dicabut atau dipindah sebelum tanggalnya, karena absen ditolak pada hari itu.',
  },
  special_hours_ended: {
    status: 409,
    en: 'These special hours end before that date, so there is nothing to withdraw.',
    id: 'Jam khusus ini berakhir sebelum tanggal itu, jadi tidak ada yang perlu dicabut.',
  },
  setting_withdrawn: {
    status: 409,
    en: 'This has already been withdrawn.',
    id: 'Data ini sudah dicabut.',
  },
} as const satisfies ErrorDefinitions;

export const setupFieldIssues = {
  immutable_field: { en: 'This cannot be changed', id: 'Isian ini tidak dapat diubah' },
  invalid_region_code: {
    en: 'Enter the Kemendagri code for this level: 35.24, 35.24.01 or 35.24.01.2001',
    id: 'Isi kode Kemendagri sesuai tingkatnya: 35.24, 35.24.01, atau 35.24.01.2001',
  },
  region_code_outside_parent: {
    en: 'The code must begin with the code of the region above',
    id: 'Kode harus diawali kode wilayah di atasnya',
  },
  region_code_not_prefix: {
    en: 'The codes of the regions below do not begin with this code. Correct this one or those',
    id: 'Kode wilayah di bawahnya tidak diawali kode ini. Perbaiki kode ini atau kode-kode tersebut',
  },
  region_code_taken: {
    en: 'Another region already has this code',
    id: 'Kode ini sudah dipakai wilayah lain',
  },
  invalid_parent_region: {
    en: 'A village belongs to a sub-district, and a sub-district to the regency',
    id: 'Pilih wilayah induk yang tepat satu tingkat di atasnya',
  },
  attendance_already_counted: {
    en: 'Attendance has already been counted in this village, so this cannot be changed',
    id: 'Kehadiran di wilayah ini sudah dihitung, jadi isian ini tidak dapat diubah',
  },
  unreadable_coordinates: {
    en: 'Enter latitude and longitude, such as -7.1203, 112.4156',
    id: 'Isi lintang dan bujur, misalnya -7.1203, 112.4156',
  },
  pin_outside_indonesia: {
    en: 'This point is outside Indonesia. Put latitude first, with a minus sign south of the equator',
    id: 'Titik ini di luar Indonesia. Tulis lintang dahulu, dengan tanda minus untuk lintang selatan',
  },
  end_time_equals_start: {
    en: 'The end time must differ from the start time',
    id: 'Jam pulang harus berbeda dari jam masuk',
  },
  end_time_not_after_start: {
    en: 'The end time must be after the start time',
    id: 'Jam pulang harus sesudah jam masuk',
  },
  shift_overlaps_next: {
    en: 'This overnight shift ends after the next day’s shift starts',
    id: 'Sif malam ini berakhir setelah sif hari berikutnya dimulai',
  },
  default_schedule_required: {
    en: 'Make another schedule the default instead',
    id: 'Jadikan jadwal lain sebagai jadwal utama',
  },
  no_villages_in_regions: {
    en: 'There is no village in these regions yet',
    id: 'Wilayah yang dipilih masih kosong',
  },
  holiday_exists: {
    en: 'This region already has a holiday on that date',
    id: 'Wilayah ini sudah memiliki hari libur pada tanggal itu',
  },
  month_in_past: {
    en: 'Choose this month or a later one',
    id: 'Pilih bulan ini atau bulan sesudahnya',
  },
  too_many_decimals: {
    en: 'Use at most {{limit}} decimals',
    id: 'Paling banyak {{limit}} angka di belakang koma',
  },
  invalid_package_name: {
    en: 'Enter a package name such as com.example.app',
    id: 'Isi nama paket, misalnya com.contoh.aplikasi',
  },
} as const satisfies FieldIssueTexts;
