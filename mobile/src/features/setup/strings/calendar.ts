import type { Translation } from '../../../shared/i18n/translation';

const en = {
  holiday: {
    title: 'Holiday',
    add: 'Add holiday',
    since: 'Since {{year}}',
    emptyTitle: 'No holidays yet',
    emptyMessage:
      'A holiday that is not entered counts as a work day. Add them, or import the year’s calendar.',
    pastWarning:
      'Attendance on this date is counted again, and a holiday on today or a past date cannot be withdrawn. Check the date and region.',
    startedHint: 'From its date on, a holiday can only be renamed.',
    withdraw: 'Withdraw holiday',
    withdrawn: 'This holiday was withdrawn',
    withdrawTitle: 'Withdraw this holiday?',
    withdrawMessage: 'Staff will follow their usual schedule on {{date}}.',
  },
  dispensation: {
    title: 'Dispensation',
    add: 'New dispensation',
    grant: 'Grant dispensation',
    granted: 'Dispensation granted',
    search: 'Reason or region',
    emptyTitle: 'No dispensations yet',
    emptyMessage:
      'When the signal is down or a flood keeps people away, excuse the whole region at once.',
    part: 'Excuses',
    partOption: { in: 'In', out: 'Out', day: 'All day' },
    partHint: {
      in: 'Nobody is late. A day with no tap at all counts as present.',
      out: 'Nobody leaves early. Tapping in is still required.',
      day: 'Everyone due at work counts as present and on time.',
    },
    reason: 'Reason',
    reasonHint: 'Printed on the monthly report.',
    createdAt: 'Granted',
    preview: {
      title: 'What it covers',
      people: 'People',
      workDays: 'Days',
      excused_one:
        '{{dayCount}} of these days now shows a lateness, early leave or absence that will be excused.',
      excused_other:
        '{{dayCount}} of these days now show a lateness, early leave or absence that will be excused.',
      nothingExcused: 'Nothing recorded so far changes.',
    },
    withdrawTitle: 'Withdraw this dispensation?',
    withdrawMessage:
      'Its days are judged by their taps again, so deductions may rise. Final reports do not change.',
  },
} as const;

const id: Translation<typeof en> = {
  holiday: {
    title: 'Hari libur',
    add: 'Tambah hari libur',
    since: 'Sejak {{year}}',
    emptyTitle: 'Belum ada hari libur',
    emptyMessage:
      'Hari libur yang belum dicatat dihitung sebagai hari kerja. Tambahkan, atau impor kalender setahun.',
    pastWarning:
      'Kehadiran pada tanggal ini dihitung ulang, dan libur hari ini atau yang sudah lewat tidak dapat dicabut. Periksa tanggal dan wilayahnya.',
    startedHint: 'Sejak tanggalnya tiba, hanya nama yang dapat diubah.',
    withdraw: 'Cabut hari libur',
    withdrawn: 'Hari libur ini sudah dicabut',
    withdrawTitle: 'Cabut hari libur ini?',
    withdrawMessage: 'Perangkat akan mengikuti jadwal biasa pada {{date}}.',
  },
  dispensation: {
    title: 'Dispensasi',
    add: 'Dispensasi baru',
    grant: 'Berikan dispensasi',
    granted: 'Dispensasi diberikan',
    search: 'Cari alasan atau wilayah',
    emptyTitle: 'Belum ada dispensasi',
    emptyMessage:
      'Saat sinyal mati atau banjir menghalangi absen, bebaskan satu wilayah sekaligus.',
    part: 'Yang dibebaskan',
    partOption: { in: 'Masuk', out: 'Pulang', day: 'Sehari' },
    partHint: {
      in: 'Tidak ada yang terlambat. Hari tanpa absen sama sekali dihitung hadir.',
      out: 'Tidak ada yang pulang cepat. Absen masuk tetap wajib.',
      day: 'Semua yang terjadwal dihitung hadir tepat waktu.',
    },
    reason: 'Alasan',
    reasonHint: 'Dicetak pada laporan bulanan.',
    createdAt: 'Diberikan',
    preview: {
      title: 'Cakupan',
      people: 'Orang',
      workDays: 'Hari',
      excused_one:
        '{{dayCount}} hari di antaranya kini tercatat terlambat, pulang cepat, atau tanpa keterangan, dan akan dibebaskan.',
      excused_other:
        '{{dayCount}} hari di antaranya kini tercatat terlambat, pulang cepat, atau tanpa keterangan, dan akan dibebaskan.',
      nothingExcused: 'Catatan yang sudah ada tidak berubah.',
    },
    withdrawTitle: 'Cabut dispensasi ini?',
    withdrawMessage:
      'Hari-harinya dinilai kembali menurut absen, sehingga potongan dapat bertambah. Laporan yang sudah disahkan tidak berubah.',
  },
};

export const calendarStrings = { en, id };
