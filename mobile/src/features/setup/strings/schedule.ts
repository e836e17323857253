import type { Translation } from '../../../shared/i18n/translation';

const en = {
  hours: {
    startTime: 'Start time',
    endTime: 'End time',
    nextDay: 'On the next day',
    addDay: 'Day with other hours',
    removeDay: 'Use the usual hours on {{day}}',
    todayWarning:
      'Today’s taps will be judged by the changed hours. If staff were not told in time, grant a dispensation too.',
  },
  schedule: {
    title: 'Schedule',
    add: 'Add schedule',
    emptyTitle: 'No schedules yet',
    emptyMessage:
      'No day counts without a schedule. You can give one to every village in one step.',
    name: 'Schedule name',
    nameHint: 'Such as Office hours or Night watch.',
    workDays: 'Work days',
    grace: 'Grace period',
    graceShort: 'Grace',
    graceHint: 'A tap within this time after the start is on time.',
    minutes: 'min',
    newDateHint: 'A village’s first schedule applies from today, and new hours from tomorrow.',
    changeDateHint: 'Earlier days keep the hours that they had.',
    isDefault: 'Default schedule',
    defaultHint:
      'Staff follow it unless given another. A village’s first schedule is always its default.',
    defaultLockedHint: 'To change this, make another schedule the default.',
    default: 'Default',
    defaultFrom: 'Default from {{date}}',
    startsOn: 'Starts {{date}}',
    changesOn: 'Changes {{date}}',
  },
  rollout: {
    defaultName: 'Office hours',
    targets: 'Applies to',
    targetsHint: 'The whole regency, or any sub-districts and villages.',
    addRegion: 'Choose a region',
    nameHint: 'Where a village has a schedule of this name, its hours are changed.',
    apply_one: 'Apply to {{count}} village',
    apply_other: 'Apply to {{count}} villages',
    applied_one: 'Applied to {{count}} village',
    applied_other: 'Applied to {{count}} villages',
  },
  specialHours: {
    add: 'Add special hours',
    emptyTitle: 'No special hours yet',
    emptyMessage:
      'Set other hours for a period such as Ramadan. The usual hours return by themselves.',
    nameHint: 'Such as Ramadan.',
    explanation:
      'These replace the hours of day shifts. Work days, grace and night shifts stay the same.',
    withdrawTitle: 'Withdraw these special hours?',
    withdrawMessage: 'Days before this date keep the special hours.',
    withdrawnFrom: 'Usual hours from',
  },
} as const;

const id: Translation<typeof en> = {
  hours: {
    startTime: 'Jam masuk',
    endTime: 'Jam pulang',
    nextDay: 'Keesokan harinya',
    addDay: 'Hari dengan jam lain',
    removeDay: 'Pakai jam biasa pada hari {{day}}',
    todayWarning:
      'Absen hari ini akan dinilai dengan jam yang baru. Jika perangkat belum diberi tahu, berikan juga dispensasi.',
  },
  schedule: {
    title: 'Jadwal kerja',
    add: 'Tambah jadwal',
    emptyTitle: 'Belum ada jadwal',
    emptyMessage:
      'Tanpa jadwal, kehadiran tidak dihitung. Satu jadwal dapat diterapkan ke semua {{terms.villageNoun}} sekaligus.',
    name: 'Nama jadwal',
    nameHint: 'Misalnya Jam kerja kantor atau Piket malam.',
    workDays: 'Hari kerja',
    grace: 'Toleransi keterlambatan',
    graceShort: 'Toleransi',
    graceHint: 'Absen dalam batas ini masih dihitung tepat waktu.',
    minutes: 'menit',
    newDateHint:
      'Jadwal pertama suatu {{terms.villageNoun}} berlaku mulai hari ini; perubahan jam mulai besok.',
    changeDateHint: 'Hari-hari sebelumnya tetap memakai jam lama.',
    isDefault: 'Jadwal utama',
    defaultHint:
      'Diikuti perangkat yang tidak diberi jadwal lain. Jadwal pertama {{terms.villageNoun}} selalu menjadi jadwal utama.',
    defaultLockedHint: 'Untuk menggantinya, jadikan jadwal lain sebagai jadwal utama.',
    default: 'Utama',
    defaultFrom: 'Utama mulai {{date}}',
    startsOn: 'Mulai {{date}}',
    changesOn: 'Berubah {{date}}',
  },
  rollout: {
    defaultName: 'Jam kerja kantor',
    targets: 'Berlaku untuk',
    targetsHint:
      'Seluruh kabupaten, atau beberapa {{terms.subdistrictNoun}} dan {{terms.villageNoun}}.',
    addRegion: 'Pilih wilayah',
    nameHint:
      'Jika {{terms.villageNoun}} sudah punya jadwal bernama sama, jam jadwal itu yang diubah.',
    apply_one: 'Terapkan ke {{count}} {{terms.villageNoun}}',
    apply_other: 'Terapkan ke {{count}} {{terms.villageNoun}}',
    applied_one: 'Diterapkan ke {{count}} {{terms.villageNoun}}',
    applied_other: 'Diterapkan ke {{count}} {{terms.villageNoun}}',
  },
  specialHours: {
    add: 'Tambah jam khusus',
    emptyTitle: 'Belum ada jam khusus',
    emptyMessage:
      'Atur jam lain untuk suatu periode, misalnya Ramadan. Setelah itu jam biasa berlaku lagi dengan sendirinya.',
    nameHint: 'Misalnya Ramadan.',
    explanation: 'Menggantikan jam sif siang. Hari kerja, toleransi, dan sif malam tidak berubah.',
    withdrawTitle: 'Cabut jam khusus ini?',
    withdrawMessage: 'Hari sebelum tanggal ini tetap memakai jam khusus.',
    withdrawnFrom: 'Jam biasa mulai',
  },
};

export const scheduleStrings = { en, id };
