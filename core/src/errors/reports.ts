import type { ErrorDefinitions } from './definition';

export const reportErrors = {
  report_empty: {
    status: 422,
    en: 'There is no attendance data for that month in this region. Choose another month.',
    id: 'Tidak ada data kehadiran untuk bulan itu di wilayah ini. Pilih bulan lain.',
  },
  register_empty: {
    status: 422,
    en: 'No officials have been entered for this region yet.',
    id: 'Belum ada perangkat yang terdaftar di wilayah ini.',
  },
  export_expired: {
    status: 410,
    en: 'This file has expired. Export it again.',
    id: 'Berkas ini sudah kedaluwarsa. Silakan ekspor lagi.',
  },
  export_failed: {
    status: 500,
    en: 'The file could not be made. Export it again.',
    id: 'Berkas gagal dibuat. Silakan ekspor lagi.',
  },
  month_not_closed: {
    status: 409,
    en: 'A month can be finalised only after its last day has closed.',
    id: 'Rekap baru dapat disahkan setelah hari terakhir bulan itu berakhir.',
  },
  applications_undecided: {
    status: 409,
    en: 'Decide this month’s applications first. Still waiting: {{applicationCount}}.',
    id: 'Putuskan dulu pengajuan bulan ini. Masih menunggu: {{applicationCount}}.',
  },
  report_changed: {
    status: 409,
    en: 'The figures changed while you were reviewing them. Check them again, then finalise.',
    id: 'Angka rekap berubah saat Anda memeriksanya. Periksa lagi, lalu sahkan.',
  },
  month_not_final: {
    status: 409,
    en: 'There is no final report to reopen for that month.',
    id: 'Tidak ada rekap yang sudah disahkan untuk dibuka kembali pada bulan itu.',
  },
} as const satisfies ErrorDefinitions;
