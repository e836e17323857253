import type { Translation } from '../../../shared/i18n/translation';

const en = {
  settings: {
    reports: 'Letterhead and paper',
    logo: 'Logo',
    logoHint: 'PNG or JPEG, up to {{maxMb}}\u00A0MB. It is saved at once.',
    chooseLogo: 'Choose a logo',
    replaceLogo: 'Replace',
    removeLogo: 'Remove the logo',
    letterhead: 'First line',
    letterheadHint: 'If empty: PEMERINTAH KABUPATEN and the regency’s name.',
    agencyName: 'Agency',
    agencyNameHint: 'Printed on the regency’s report.',
    paper: 'Paper',
    signers: 'Signers and addresses',
    regencySignerHint: 'The head of the agency',
    subdistrictSignerHint: 'The Camat of each one',
    terms: 'Local words',
    termsHint:
      'Reports and Indonesian screens use these, such as Gampong and Keuchik, or Nagari and Wali Nagari.',
    term: {
      village: 'Word for village',
      subdistrict: 'Word for sub-district',
      head: 'Word for head',
      secretary: 'Word for secretary',
    },
    officeDefaults: 'Defaults for new offices',
    mockApps: 'Allowed mock-capable apps',
    mockAppsExplanation:
      'A phone with an app that can fake its location cannot tap. List harmless ones here, such as a maker’s built-in tool. A faked location is still refused.',
    packageNames: 'Package names',
    packageNamesHint: 'One on each line, as shown with refused attempts under Review.',
  },
  status: {
    healthy: 'Normal',
    overdue: 'Overdue',
    failing: 'Failing',
    notConfigured: 'Not set up',
    closeOut: 'Daily close-out',
    closeOutExplanation: 'Each night it records absences and missing out-taps.',
    lastRun: 'Last run',
    never: 'Not yet',
    overdueVillages_one:
      '{{total}} village has a day that should have closed. Tell the server’s operator; no tap is lost.',
    overdueVillages_other:
      '{{total}} villages have a day that should have closed. Tell the server’s operator; no tap is lost.',
    mail: 'E-mail',
    mailHealthy: 'No message is failing.',
    mailNotConfigured:
      'The server sends no e-mail, so nobody can reset a password with a mailed code. Its operator can set this up.',
    failingMail_one:
      '{{total}} message could not be sent. Ask the server’s operator to check the mail server.',
    failingMail_other:
      '{{total}} messages could not be sent. Ask the server’s operator to check the mail server.',
    failingSince: 'Since',
    media: 'Selfies and files',
    mediaSize: 'Stored',
    fileCount: 'Files',
    recentGrowth: 'Last 30 days',
    yearlyGrowth: 'A year at this rate',
  },
} as const;

const id: Translation<typeof en> = {
  settings: {
    reports: 'Kop surat dan kertas',
    logo: 'Logo',
    logoHint: 'PNG atau JPEG, paling besar {{maxMb}}\u00A0MB. Langsung tersimpan.',
    chooseLogo: 'Pilih logo',
    replaceLogo: 'Ganti',
    removeLogo: 'Lepas logo',
    letterhead: 'Baris pertama',
    letterheadHint: 'Jika kosong: PEMERINTAH KABUPATEN dan nama kabupaten.',
    agencyName: 'Nama dinas',
    agencyNameHint: 'Dicetak pada laporan kabupaten.',
    paper: 'Ukuran kertas',
    signers: 'Penanda tangan dan alamat',
    regencySignerHint: 'Kepala dinas',
    subdistrictSignerHint: 'Pimpinan tiap {{terms.subdistrictNoun}}',
    terms: 'Sebutan daerah',
    termsHint:
      'Dipakai di aplikasi dan laporan, misalnya Gampong dan Keuchik, atau Nagari dan Wali Nagari.',
    term: {
      village: 'Sebutan desa',
      subdistrict: 'Sebutan kecamatan',
      head: 'Sebutan kepala desa',
      secretary: 'Sebutan sekretaris',
    },
    officeDefaults: 'Bawaan untuk kantor baru',
    mockApps: 'Aplikasi yang diizinkan',
    mockAppsExplanation:
      'HP yang berisi aplikasi pemalsu lokasi tidak dapat absen. Daftarkan di sini aplikasi yang aman, misalnya bawaan pabrik. Lokasi palsu tetap ditolak.',
    packageNames: 'Nama paket',
    packageNamesHint:
      'Satu per baris, seperti yang tertera pada absen yang ditolak di menu Tinjauan.',
  },
  status: {
    healthy: 'Normal',
    overdue: 'Tertunda',
    failing: 'Gagal',
    notConfigured: 'Belum diatur',
    closeOut: 'Tutup hari',
    closeOutExplanation:
      'Setiap malam mencatat siapa yang tanpa keterangan atau tidak absen pulang.',
    lastRun: 'Terakhir',
    never: 'Belum pernah',
    overdueVillages_one:
      '{{total}} {{terms.villageNoun}} memiliki hari yang seharusnya sudah ditutup. Hubungi pengelola server; tidak ada absen yang hilang.',
    overdueVillages_other:
      '{{total}} {{terms.villageNoun}} memiliki hari yang seharusnya sudah ditutup. Hubungi pengelola server; tidak ada absen yang hilang.',
    mail: 'E-mail',
    mailHealthy: 'Tidak ada pesan yang gagal terkirim.',
    mailNotConfigured:
      'Server tidak mengirim e-mail, jadi kata sandi tidak dapat diatur ulang lewat kode. Pengelola server dapat mengaturnya.',
    failingMail_one:
      '{{total}} pesan gagal terkirim. Minta pengelola server memeriksa server e-mail.',
    failingMail_other:
      '{{total}} pesan gagal terkirim. Minta pengelola server memeriksa server e-mail.',
    failingSince: 'Sejak',
    media: 'Swafoto dan berkas',
    mediaSize: 'Tersimpan',
    fileCount: 'Jumlah berkas',
    recentGrowth: '30 hari terakhir',
    yearlyGrowth: 'Perkiraan setahun',
  },
};

export const regencyStrings = { en, id };
