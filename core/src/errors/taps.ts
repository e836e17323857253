import type { ErrorDefinitions } from './definition';

export const tapErrors = {
  mock: { status: 422, en: 'Fake location detected', id: 'Lokasi palsu terdeteksi' },
  no_office: {
    status: 422,
    en: 'Your village has no office pin yet. Contact your administrator.',
    id: 'Titik kantor Anda belum diatur. Hubungi admin.',
  },
  weak_gps: {
    status: 422,
    en: 'Weak GPS, move outdoors',
    id: 'Sinyal GPS lemah, pindah ke luar ruangan',
  },
  outside_radius: {
    status: 422,
    en: 'You are {{distanceM}} m from the office; allowed {{radiusM}} m',
    id: 'Anda berada {{distanceM}} m dari kantor; batasnya {{radiusM}} m',
  },
  leave_or_holiday: {
    status: 422,
    en: 'No tap is needed on a holiday or a day of approved leave.',
    id: 'Tidak perlu absen pada hari libur atau saat izin sudah disetujui.',
  },
  duplicate: {
    status: 409,
    en: 'This tap is already recorded for today.',
    id: 'Absen ini sudah tercatat untuk hari ini.',
  },
  no_in_tap: {
    status: 422,
    en: 'Tap in before you tap out.',
    id: 'Absen masuk dahulu sebelum absen pulang.',
  },
} as const satisfies ErrorDefinitions;
