import type { Translation } from '../../../shared/i18n/translation';

const en = {
  withdraw: 'Withdraw',
  remove: 'Remove {{name}}',
  searchRegion: 'Search region',
  searchNameOrRegion: 'Search name or region',
  fixedByAttendance: 'Fixed, because attendance has been counted in this village.',
  villageCount_one: '{{count}} village',
  villageCount_other: '{{count}} villages',
  field: {
    name: 'Name',
    region: 'Region',
    status: 'Status',
    date: 'Date',
    dates: 'Dates',
    hours: 'Hours',
    effectiveFrom: 'Applies from',
    automatic: 'Automatic',
  },
  period: { upcoming: 'Upcoming', current: 'In force', past: 'Past', withdrawn: 'Withdrawn' },
  versions: {
    title: 'Versions',
    from: 'From {{start}}',
    loaded: 'The form now shows the version from {{start}}',
    laterVersion:
      'The change planned for {{start}} still follows. To edit it, choose it under Versions.',
  },
  finalMonths: {
    title: 'Final reports stay as they are',
    message: 'To apply this to the months below, reopen them under Reports.',
    showAll: 'Show all villages',
  },
} as const;

const id: Translation<typeof en> = {
  withdraw: 'Cabut',
  remove: 'Keluarkan {{name}}',
  searchRegion: 'Cari wilayah',
  searchNameOrRegion: 'Cari nama atau wilayah',
  fixedByAttendance: 'Terkunci, karena kehadiran di {{terms.villageNoun}} ini sudah dihitung.',
  villageCount_one: '{{count}} {{terms.villageNoun}}',
  villageCount_other: '{{count}} {{terms.villageNoun}}',
  field: {
    name: 'Nama',
    region: 'Wilayah',
    status: 'Status',
    date: 'Tanggal',
    dates: 'Tanggal',
    hours: 'Jam kerja',
    effectiveFrom: 'Berlaku mulai',
    automatic: 'Otomatis',
  },
  period: { upcoming: 'Mendatang', current: 'Berlaku', past: 'Sudah lewat', withdrawn: 'Dicabut' },
  versions: {
    title: 'Riwayat perubahan',
    from: 'Mulai {{start}}',
    loaded: 'Formulir kini berisi versi mulai {{start}}',
    laterVersion:
      'Perubahan yang direncanakan mulai {{start}} tetap berlaku. Untuk mengubahnya, pilih di Riwayat perubahan.',
  },
  finalMonths: {
    title: 'Laporan yang sudah disahkan tidak berubah',
    message: 'Agar berlaku juga untuk bulan di bawah ini, buka kembali laporannya di menu Laporan.',
    showAll: 'Tampilkan semua {{terms.villageNoun}}',
  },
};

export const generalStrings = { en, id };
