import type { Translation } from '../../../shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  export: 'Ekspor',
  chooseVillage: 'Pilih {{terms.villageNoun}}',
  notStarted: 'Belum mulai',
  invalidMonth: 'Bulan pada alamat ini tidak ada, jadi yang ditampilkan {{month}}.',
  outOfScope: {
    title: 'Wilayah ini tidak dapat Anda buka',
    message: 'Wilayah ini di luar wewenang Anda, atau alamatnya salah.',
  },
  category: {
    present: 'Hadir',
    late: 'Terlambat',
    absent: 'Tanpa keterangan',
    notYet: 'Belum absen',
    leave: 'Izin',
  },
  today: {
    title: 'Hari ini',
    scheduled_one: '{{number}} orang',
    scheduled_other: '{{number}} orang',
    nobodyScheduled: 'Tidak ada yang dijadwalkan bekerja hari ini.',
  },
  names: {
    excused: 'Dikoreksi',
    dueAt: 'Jadwal {{time}}',
    emptyMessage: 'Pilih status lain di atas.',
    empty: {
      present: 'Belum ada yang absen masuk',
      late: 'Tidak ada yang terlambat',
      absent: 'Tidak ada yang tanpa keterangan',
      notYet: 'Tidak ada lagi yang ditunggu',
      leave: 'Tidak ada yang izin',
    },
  },
  shortcut: {
    selfies: 'Swafoto',
    matrix: 'Harian',
    directory: 'Perangkat',
    unchecked: '{{label}}: {{number}} belum diperiksa',
  },
  month: {
    title: 'Kehadiran bulanan',
    upTo: 'Sampai {{date}}',
    complete: 'Sebulan penuh',
    noFigures: 'Belum ada angka',
    noFiguresHint:
      'Belum ada hari kerja yang dihitung pada bulan ini. Hari dihitung setelah berakhir.',
  },
  column: {
    name: 'Nama',
    position: 'Jabatan',
    status: 'Status',
    attendance: '% Hadir',
    deduction: 'Potongan',
    workDays: 'Hari kerja',
    presentDays: 'Hadir',
    leaveDays: 'Izin',
    absentDays: 'Tanpa ket.',
    lateCount: 'Terlambat',
    earlyCount: 'Pulang cepat',
    excusedDays: 'Koreksi',
  },
  officials: {
    title: 'Rekap perangkat',
    noRule: 'Tidak ada aturan potongan pada bulan ini, jadi semua potongan 0.',
    emptyTitle: 'Tidak ada data kehadiran {{month}}',
    emptyMessage: 'Saat itu belum ada perangkat yang terdaftar di sini. Pilih bulan lain.',
  },
  regions: {
    subdistricts: '{{terms.subdistrict}}',
    villages: '{{terms.village}}',
    presentToday: '{{present}} dari {{scheduled}} hadir hari ini',
    villageCount_one: '{{count}} {{terms.villageNoun}}',
    villageCount_other: '{{count}} {{terms.villageNoun}}',
    emptyTitle: 'Belum ada {{terms.villageNoun}}',
    emptyMessage:
      'Kehadiran tampil di sini setelah {{terms.villageNoun}}, kantor, dan akun disiapkan.',
    setUp: 'Mulai menyiapkan',
  },
  attention: {
    title: 'Perlu perhatian',
    villages_one: '{{count}} {{terms.villageNoun}} perlu diperiksa',
    villages_other: '{{count}} {{terms.villageNoun}} perlu diperiksa',
    no_taps_today: 'Belum ada yang hadir',
    mock_attempts: 'Lokasi palsu',
    low_attendance: 'Di bawah {{limit}}%',
  },
  report: {
    final: 'Disahkan',
    draft: 'Belum disahkan',
    progress: '{{finalVillageCount}} dari {{startedVillageCount}} disahkan',
  },
  matrix: {
    title: 'Kehadiran harian',
    footnote:
      '{{suffix}} Mendapat koreksi atau dispensasi. Hari ini baru dihitung setelah berakhir.',
  },
};
