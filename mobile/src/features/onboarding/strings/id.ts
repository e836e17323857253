import type { Translation } from '../../../shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  readiness: {
    title: 'Kesiapan',
    readyVillages: '{{ready}} dari {{total}} {{terms.villageNoun}} siap',
    readyHint:
      '{{terms.village}} siap jika sudah punya titik kantor, jadwal, tanggal mulai, {{terms.headShort}}, dan {{terms.secretaryShort}}.',
    emptyTitle: 'Mulai dari daftar {{terms.villageNoun}}',
    emptyMessage:
      'Impor daftar {{terms.subdistrictNoun}} dan {{terms.villageNoun}}. Setelah itu, layar ini menunjukkan apa yang masih kurang.',
    section: { villages: '{{terms.village}}', people: 'Pengguna', calendar: 'Kalender' },
    name: 'Nama',
    complete: 'Lengkap',
    completeMessage: 'Tidak ada lagi yang perlu dikerjakan di sini.',
    staff: 'Akun perangkat',
    noStaff: 'Belum ada',
    holidays: 'Hari libur {{year}}',
    holidayCount_one: '{{count}} hari',
    holidayCount_other: '{{count}} hari',
    noHolidays: 'Belum diisi',
    pendingPins: '{{total}} menunggu Anda',
  },
  check: {
    pin: {
      title: 'Titik kantor',
      gap: '{{terms.village}} tanpa titik kantor',
      advice:
        'Impor koordinatnya, atau minta {{terms.secretaryShort}} atau {{terms.headShort}} mengusulkan titik lewat aplikasi saat berada di kantor.',
    },
    schedule: {
      title: 'Jadwal',
      gap: '{{terms.village}} tanpa jadwal',
      advice:
        'Tanpa jadwal, tidak ada hari yang dihitung. Satu jadwal bisa dipakai semua {{terms.villageNoun}}.',
    },
    start_date: {
      title: 'Tanggal mulai',
      gap: '{{terms.village}} tanpa tanggal mulai',
      advice:
        'Tidak ada yang tercatat tanpa keterangan sebelum {{terms.villageNoun}}nya mulai. Tetapkan tanggalnya setelah slip dibagikan.',
    },
    head: {
      title: '{{terms.head}}',
      gap: '{{terms.village}} tanpa {{terms.headShort}}',
      advice:
        '{{terms.headShort}} memberi persetujuan akhir atas izin dan mengesahkan laporan bulanan.',
    },
    secretary: {
      title: '{{terms.secretary}}',
      gap: '{{terms.village}} tanpa {{terms.secretaryShort}}',
      advice:
        'Tanpa {{terms.secretaryShort}}, pengajuan langsung diteruskan ke {{terms.headShort}}.',
    },
    monitor: {
      title: 'Pemantau {{terms.subdistrict}}',
      gap: '{{terms.subdistrict}} tanpa pemantau',
      advice: 'Pilih {{terms.subdistrictNoun}} untuk membuat akun pemantaunya.',
    },
    staff_schedule: {
      title: 'Jadwal perangkat',
      gap: 'Orang tanpa jadwal',
      advice:
        'Perangkat mengikuti jadwal {{terms.villageNoun}}nya. Pilih satu nama untuk membuat jadwal {{terms.villageNoun}}nya.',
    },
    sign_in: {
      title: 'Masuk pertama kali',
      gap: 'Orang yang belum pernah masuk',
      advice: 'Masing-masing perlu slip berisi ID dan kata sandi sementara.',
    },
  },
  action: {
    importRegions: 'Impor wilayah',
    importOffices: 'Impor titik kantor',
    importStaff: 'Impor perangkat',
    scheduleAll: 'Buat jadwal untuk semua',
    startAll: 'Tetapkan tanggal mulai',
    printSlips: 'Cetak slip masuk',
  },
  start: {
    region: 'Wilayah',
    regionHint:
      'Berlaku untuk {{terms.villageNoun}} yang sudah punya titik kantor dan belum punya tanggal mulai.',
    date: 'Tanggal mulai',
    dateHint: 'Kehadiran dihitung sejak tanggal ini.',
    saved_one: 'Tanggal mulai ditetapkan untuk {{count}} {{terms.villageNoun}}',
    saved_other: 'Tanggal mulai ditetapkan untuk {{count}} {{terms.villageNoun}}',
    noOffices: 'Tidak ada {{terms.villageNoun}} bertitik kantor yang belum punya tanggal mulai',
  },
  slips: {
    title: 'Slip masuk',
    fileName: 'Slip masuk {{region}}.pdf',
    scope: 'Cetak untuk',
    introTitle: 'Satu slip untuk setiap orang baru',
    introMessage:
      'Isinya ID dan kata sandi sementara. Setiap {{terms.villageNoun}} mendapat halaman sendiri.',
    noStaff: 'Belum ada perangkat di sini',
    noStaffHint: 'Impor dahulu, atau pilih wilayah lain.',
    state: { needs_slip: 'Perlu slip', holds_slip: 'Punya slip', signed_in: 'Pernah masuk' },
    print_one: 'Cetak {{count}} slip',
    print_other: 'Cetak {{count}} slip',
    nothingToPrint: 'Tidak ada slip untuk dicetak',
    reprintTitle: 'Slip hilang atau lupa kata sandi?',
    reprintHint: 'Pilih siapa yang mendapat slip baru. Kata sandi lamanya tidak berlaku lagi.',
    allHolders: 'Semua yang slipnya belum dipakai ({{count}})',
    allHoldersHint: 'Jika berkasnya hilang atau gagal diunduh.',
    search: 'Cari nama',
    moreMatches: 'Gunakan pencarian untuk {{count}} orang lainnya.',
    printing: 'Pembuatan kata sandi bisa sampai satu menit. Biarkan layar ini terbuka.',
    printedTitle: 'Slip sudah siap',
    printedMessage:
      'Cetak atau simpan berkasnya sekarang. Tapak tidak menyimpan salinan kata sandi ini.',
    openAgain: 'Buka lagi berkasnya',
  },
  pins: {
    title: 'Usulan titik kantor',
    emptyTitle: 'Tidak ada usulan yang menunggu',
    emptyMessage:
      '{{terms.secretaryShort}} atau {{terms.headShort}} mengusulkan titik lewat aplikasi saat berada di kantor.',
    selectAll: 'Pilih semua ({{count}})',
    accuracy: 'Akurasi {{distance}}',
    firstPin: 'Titik pertama',
    moves: 'Bergeser {{distance}}',
    flag: {
      rooted: 'HP di-root',
      emulator: 'Bukan HP asli',
      signalUnreadable: 'HP tak terverifikasi',
    },
    showMap: 'Lihat {{village}} di peta',
    approve: 'Setujui',
    reject: 'Tolak',
    approveTitle_one: 'Setujui {{count}} titik',
    approveTitle_other: 'Setujui {{count}} titik',
    approveMessage: 'Jarak absen langsung diukur dari titik baru.',
    startHint: 'Hanya untuk {{terms.villageNoun}} yang belum mulai.',
    rejectTitle_one: 'Tolak {{count}} titik',
    rejectTitle_other: 'Tolak {{count}} titik',
    reason: 'Alasan',
    approved_one: '{{count}} titik disetujui',
    approved_other: '{{count}} titik disetujui',
    rejected_one: '{{count}} titik ditolak',
    rejected_other: '{{count}} titik ditolak',
  },
  propose: {
    title: 'Usulkan titik kantor',
    cardHint: 'Lakukan saat Anda berada di kantor',
    status: {
      pending: 'Dikirim {{date}}, menunggu Admin',
      approved: 'Usulan {{date}} sudah disetujui',
      rejected: 'Ditolak: {{comment}}',
    },
    readyTitle: 'Berdirilah di pintu depan kantor',
    readyMessage: 'Setelah disetujui Admin, jarak absen semua perangkat diukur dari titik ini.',
    submit: 'Usulkan titik ini',
    sent: 'Usulan terkirim ke Admin',
    phoneOnlyTitle: 'Gunakan aplikasi di HP',
    phoneOnlyMessage: 'Titik diambil dengan GPS HP saat berada di kantor.',
  },
};
