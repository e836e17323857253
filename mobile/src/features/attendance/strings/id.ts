import type { Translation } from '../../../shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  shift: 'Jam kerja',
  onTime: 'Tepat waktu',
  deviation: { in: 'Terlambat {{duration}}', out: 'Pulang cepat {{duration}}' },
  distanceFromOffice: '{{distance}} dari kantor',
  missingOut: 'Tidak absen pulang',
  disallowed: 'Absen tidak diakui',
  excused: 'Dikoreksi',
  greeting: {
    morning: 'Selamat pagi,',
    lateMorning: 'Selamat siang,',
    afternoon: 'Selamat siang,',
    lateAfternoon: 'Selamat sore,',
    evening: 'Selamat malam,',
  },
  today: {
    shift: 'Jam kerja hari ini',
    noSchedule: 'Belum ada jadwal',
    tapTime: { in: 'Jam masuk', out: 'Jam pulang' },
    remaining: '{{duration}} lagi sampai jam pulang',
    shiftEnded: 'Jam kerja selesai. Jangan lupa absen pulang.',
    lastTap: 'Terakhir: {{time}} · {{distance}} dari kantor',
    complete: 'Absen hari ini sudah lengkap',
    holidayHint: 'Hari ini libur. Tidak perlu absen.',
    leaveHint: 'Izin Anda sudah disetujui. Tidak perlu absen.',
    dayOffHint: 'Hari ini bukan hari kerja. Absen tetap disimpan dan tidak mengubah rekap.',
    usePhone: 'Absen lewat HP Anda',
    usePhoneHint:
      'Peramban tidak dapat mengenali lokasi palsu, jadi absen memerlukan aplikasi Tapak.',
    thisMonth: 'Bulan ini',
  },
  week: {
    title: 'Jadwal minggu ini',
    today: 'Hari ini',
    onTimeUntil: 'Toleransi sampai {{time}}',
    noScheduleHint: 'Minta admin mengatur jam kerja Anda.',
    approvedLeave: 'Izin disetujui',
    radius: 'Lakukan absen dalam radius {{radius}} dari kantor {{terms.villageNoun}}.',
    startsOn: 'Kehadiran di {{terms.villageNoun}} Anda dihitung mulai {{date}}.',
    notStarted:
      'Kehadiran di {{terms.villageNoun}} Anda belum dihitung. Admin akan menetapkan tanggal mulainya.',
  },
  location: {
    accuracy: 'Akurasi GPS',
    searching: 'Mencari',
    good: 'Baik · {{accuracy}}',
    weak: 'Lemah · {{accuracy}}',
    locating: 'Mencari lokasi Anda',
    locatingHint: 'Jika lama, pindahlah ke luar ruangan.',
    inside: 'Anda berada di kantor',
    checkAgain: 'Periksa lagi',
    advice: {
      mock: 'Matikan lokasi palsu, lalu periksa lagi. Percobaan ini dicatat.',
      mockApps: 'Hapus aplikasi {{apps}}, atau minta admin mengizinkannya. Percobaan ini dicatat.',
      no_office: 'Anda dapat absen setelah titik kantor diatur.',
      weak_gps: 'Tunggu sebentar di tempat terbuka. Posisi diperbarui otomatis.',
      outside_radius: 'Mendekatlah ke kantor. Posisi diperbarui otomatis.',
    },
    problem: {
      denied: {
        title: 'Izin lokasi diperlukan',
        message:
          'Lokasi dipakai untuk memastikan bahwa Anda berada di kantor. Tapak membacanya hanya selama layar ini terbuka.',
      },
      approximate: {
        title: 'Lokasi akurat diperlukan',
        message:
          'Tapak hanya menerima perkiraan lokasi, yang tidak cukup untuk menunjukkan bahwa Anda di kantor. Aktifkan lokasi akurat di Pengaturan.',
      },
      services_off: {
        title: 'GPS mati',
        message: 'Nyalakan Lokasi di pengaturan HP Anda, lalu periksa lagi.',
      },
      unavailable: {
        title: 'Lokasi Anda tidak terbaca',
        message: 'Pastikan GPS menyala, pindah ke luar ruangan, lalu periksa lagi.',
      },
    },
  },
  capture: {
    step: { location: 'Lokasi', selfie: 'Swafoto', confirm: 'Konfirmasi' },
    progress: 'Langkah {{number}} dari {{total}}: {{name}}',
    continue: 'Lanjut ke swafoto',
    faceHint: 'Posisikan wajah di dalam oval',
    takeSelfie: 'Ambil swafoto',
    yourSelfie: 'Swafoto Anda',
    retake: 'Foto ulang',
    selfieExpired: 'Swafoto ini sudah terlalu lama. Ambil yang baru.',
    submit: 'Kirim absen',
    offlineHint:
      'Anda dapat melanjutkan begitu ada sinyal. Jika tetap tidak ada, ajukan koreksi nanti dari Riwayat.',
    early: {
      title: 'Pulang sebelum waktunya?',
      message:
        'Jam kerja masih {{duration}} lagi. Absen sekarang dihitung pulang cepat dan dapat dikenai potongan. Absen tidak dapat dibatalkan.',
      confirm: 'Tetap pulang',
      cancel: 'Nanti saja',
    },
    recorded: { in: 'Absen masuk tercatat {{time}}', out: 'Absen pulang tercatat {{time}}' },
  },
  failure: {
    notRecorded: 'Absen tidak tercatat',
    offline: {
      title: 'Tidak ada koneksi, absen tidak tercatat',
      message: 'Coba lagi setelah ada sinyal.',
    },
    no_fix: {
      title: 'Absen tidak tercatat',
      message: 'Sinyal GPS hilang. Pindah ke luar ruangan, lalu coba lagi.',
    },
    unconfirmed: {
      title: 'Absen belum pasti tercatat',
      message: 'Server tidak menjawab. Coba lagi: absen tidak akan tercatat dua kali.',
    },
  },
  history: {
    empty: 'Belum ada riwayat kehadiran',
    emptyHint: 'Absen dan izin pada bulan ini akan tampil di sini.',
    column: { date: 'Tanggal', selfie: 'Swafoto', taps: 'Absen', status: 'Status' },
    lateOrEarly: 'Terlambat / pulang cepat',
    excusedLegend: '* Mendapat koreksi atau dispensasi',
  },
  figures: {
    title: 'Rekap bulanan',
    through: 'sampai {{date}}',
    final: 'Disahkan',
    pending: 'Angka tampil setelah hari pertama yang tercatat berakhir.',
    attendance: 'Kehadiran',
    deduction: 'Potongan',
    workDays: 'Hari kerja',
    term: {
      late: '{{eventCount}} terlambat × {{rate}}',
      early: '{{eventCount}} pulang cepat × {{rate}}',
      absent: '{{eventCount}} tanpa keterangan × {{rate}}',
    },
    capped: '{{equation}}, dibatasi {{cap}} sebulan',
    noRule: 'Tidak ada aturan potongan untuk bulan ini.',
  },
  day: {
    title: 'Rincian hari',
    onTimeUntil: 'Toleransi sampai',
    noRecord: 'Tidak ada catatan untuk tanggal ini',
    openSelfie: 'Lihat swafoto {{kind}}',
    missingOutHint: 'Hari tanpa absen pulang dihitung satu kali pulang cepat.',
    disallowedHint: 'Kehadiran hari itu dinilai tanpa absen ini.',
    excusedHint: {
      in: 'Jam masuk dihitung tepat waktu karena koreksi atau dispensasi.',
      out: 'Jam pulang dihitung tepat waktu karena koreksi atau dispensasi.',
      day: 'Sehari penuh dihitung hadir tepat waktu karena koreksi atau dispensasi.',
    },
  },
};
