import type { Translation } from '../../../shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  flagsAndPay:
    'Tanda hanya meminta pemeriksaan. Tanda saja tidak mengubah kehadiran atau potongan.',
  selfieOf: 'Swafoto {{name}}, {{time}}',
  tapKind: { in: 'Masuk', out: 'Pulang' },
  state: {
    unchecked: 'Belum diperiksa',
    checked: 'Sudah diperiksa',
    disallowed: 'Tidak diakui',
    restored: 'Diakui kembali',
  },
  reviewedBy: {
    checked: 'Diperiksa oleh {{name}}',
    disallowed: 'Tidak diakui oleh {{name}}',
    restored: 'Diakui kembali oleh {{name}}',
  },
  flagTitle: {
    clock_skew: 'Jam HP salah',
    shared_device: 'HP bersama',
    rooted: 'HP di-root',
    emulator: 'Bukan HP asli',
    signal_unreadable: 'HP tak terverifikasi',
    selfie_reused: 'Swafoto berulang',
    coordinates_reused: 'Posisi sama persis',
    outside_shift: 'Di luar jam kerja',
  },
  flagReason: {
    clock_skew:
      'HP menunjukkan {{deviceTime}}, selisih lebih dari 5 menit. Yang dicatat adalah jam server.',
    shared_device: 'Orang lain juga absen dari HP yang sama. Bisa jadi HP itu dipinjam.',
    rooted: 'Sistem HP telah diubah, sehingga lokasi palsu dapat disembunyikan.',
    emulator: 'Aplikasi dijalankan di emulator, yang lokasinya dapat diisi sesuka hati.',
    signal_unreadable: 'Salah satu pemeriksaan keamanan HP tidak dapat dibaca.',
    selfie_reused: 'Berkas foto yang sama persis pernah dikirim pada absen sebelumnya.',
    coordinates_reused:
      'Posisinya sama persis dengan absen pada hari lain. GPS asli biasanya selalu sedikit berbeda.',
    outside_shift:
      'Absen masuk dilakukan setelah jam pulang, atau lebih dari 3 jam sebelum jam masuk.',
  },
  column: {
    selfie: 'Swafoto',
    name: 'Nama',
    time: 'Absen',
    reason: 'Alasan',
    lastAttempt: 'Percobaan terakhir',
    attempts: 'Ditolak',
  },
  queue: {
    kind: 'Yang ditinjau',
    filter: 'Tampilkan',
    flaggedTaps: 'Ditandai',
    nothingToCheck: 'Tidak ada yang perlu diperiksa pada bulan ini',
    noFlaggedTaps: 'Tidak ada absen yang ditandai pada bulan ini',
    flaggedTapsHint:
      'Absen tampil di sini bila ada yang tidak biasa, misalnya satu HP dipakai dua orang.',
  },
  mock: {
    title: 'Lokasi palsu',
    none: 'Tidak ada lokasi palsu',
    hint: 'Nama tampil di sini bila absennya ditolak karena lokasi palsu.',
    explanation: 'Semua percobaan ini ditolak, jadi tidak tercatat sebagai kehadiran.',
    attemptCount_one: '{{count}} percobaan',
    attemptCount_other: '{{count}} percobaan',
    source: { tap: 'Mencoba absen', pin_proposal: 'Mencoba mengusulkan titik kantor' },
    mockedFix: 'HP melaporkan bahwa posisinya tiruan.',
    apps: 'Aplikasi terpasang yang dapat memalsukan lokasi: {{apps}}',
  },
  selfies: {
    title: 'Swafoto harian',
    date: 'Tanggal',
    previousDay: 'Hari sebelumnya',
    nextDay: 'Hari berikutnya',
    emptyTitle: 'Tidak ada swafoto pada tanggal ini',
    emptyMessage: 'Belum ada yang absen. Pilih tanggal lain.',
  },
  evidence: {
    title: 'Tinjau absen',
    enlargeSelfie: 'Perbesar swafoto',
    sameDevice: 'Dari HP yang sama',
    otherUserOutOfScope:
      'Orang itu bertugas di luar wilayah Anda, jadi swafotonya tidak ditampilkan.',
    earlierSelfies: 'Swafoto sebelumnya',
    openDay: 'Lihat rincian hari',
    ownTap: 'Ini absen Anda sendiri, jadi orang lain yang memeriksanya.',
    monthFinal:
      'Laporan bulan ini sudah disahkan. Pengakuan absen baru dapat diubah setelah admin membukanya kembali.',
  },
  action: {
    checked: {
      label: 'Tandai diperiksa',
      title: 'Tandai sudah diperiksa',
      note: 'Catatan',
      confirm: 'Simpan',
      done: 'Ditandai sudah diperiksa',
    },
    disallowed: {
      label: 'Jangan akui',
      title: 'Absen ini tidak diakui?',
      note: 'Alasan',
      confirm: 'Jangan akui',
      done: 'Absen tidak diakui',
    },
    restored: {
      label: 'Akui kembali absen ini',
      title: 'Akui kembali absen ini?',
      note: 'Alasan',
      confirm: 'Akui kembali',
      done: 'Absen diakui kembali',
    },
  },
  effect: {
    checked: 'Tuliskan hasil pemeriksaan Anda. Kehadiran dan potongan tidak berubah.',
    disallowed: {
      in: 'Tanpa absen masuk, hari kerja dihitung tanpa keterangan dan dapat dikenai potongan. {{name}} diberi tahu dan dapat membaca alasan Anda. Keputusan ini dapat dicabut.',
      out: 'Tanpa absen pulang, hari kerja dihitung pulang cepat dan dapat dikenai potongan. {{name}} diberi tahu dan dapat membaca alasan Anda. Keputusan ini dapat dicabut.',
    },
    restored: 'Absen ini dihitung lagi, dan {{name}} diberi tahu.',
  },
};
