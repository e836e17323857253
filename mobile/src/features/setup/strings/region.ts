import type { Translation } from '../../../shared/i18n/translation';

const en = {
  region: {
    search: 'Search name or code',
    add: { subdistrict: 'Add sub-district', village: 'Add village' },
    empty: {
      subdistrict: 'No sub-districts yet',
      village: 'No villages yet',
      message: 'Add them one by one, or import the whole regency from a file.',
    },
    nameHint: {
      regency: 'The name only, without “Kabupaten”.',
      subdistrict: 'The name only, without “{{terms.subdistrict}}”.',
      village: 'The name only, without “{{terms.village}}”.',
    },
    noOptions: 'There are none yet. Add or import regions under Manage first.',
    code: 'Kemendagri code',
    codeHint: 'Such as {{example}}, with or without dots.',
    codeChangeHint: 'The codes below it change with it.',
    address: 'Address',
    addressHint: 'Printed on the letterhead of its reports.',
    signer: 'Report signer',
    signerName: 'Signer’s name',
    signerTitle: 'Title',
    signerTitleHint: {
      regency: 'Such as Kepala Dinas PMD.',
      subdistrict: 'Such as Camat or Plt. Camat.',
    },
  },
  office: {
    title: 'Office',
    emptyMessage: 'Each village has one office. Add a village first.',
    noneLeft: { missing: 'No village lacks a pin', not_started: 'No office lacks a start date' },
    status: {
      missing: 'No pin',
      not_started: 'Not started',
      planned: 'Starts {{date}}',
      started: 'Active',
    },
    pin: 'Office pin',
    coordinates: 'Coordinates',
    coordinatesHint: 'Paste them from a map, such as -7.1203, 112.4156.',
    dragHint: 'Hold the pin, then drag it onto the office.',
    moved: 'The pin moves {{distance}}. This applies to taps as soon as you save.',
    useMyPosition: 'Use my position',
    positionHint: 'Stand at the office, under open sky if you can.',
    placePinHere: 'Put the pin here',
    weakPosition:
      'This position is not accurate enough. Move outdoors, or paste the coordinates instead.',
    radius: 'Radius',
    radiusAndZone: 'Radius and zone',
    radiusHint: 'From {{min}} to {{max}} m.',
    timezone: 'Time zone',
    startsOn: 'Start date',
    startsOnHint:
      'Attendance and deductions count from this date. Leave it empty until the village is ready.',
  },
} as const;

const id: Translation<typeof en> = {
  region: {
    search: 'Cari nama atau kode',
    add: {
      subdistrict: 'Tambah {{terms.subdistrictNoun}}',
      village: 'Tambah {{terms.villageNoun}}',
    },
    empty: {
      subdistrict: 'Belum ada {{terms.subdistrictNoun}}',
      village: 'Belum ada {{terms.villageNoun}}',
      message: 'Tambahkan satu per satu, atau impor seluruh kabupaten dari berkas.',
    },
    nameHint: {
      regency: 'Namanya saja, tanpa kata “Kabupaten”.',
      subdistrict: 'Namanya saja, tanpa kata “{{terms.subdistrict}}”.',
      village: 'Namanya saja, tanpa kata “{{terms.village}}”.',
    },
    noOptions: 'Belum ada pilihan. Tambahkan atau impor wilayah dahulu di menu Kelola.',
    code: 'Kode Kemendagri',
    codeHint: 'Misalnya {{example}}, dengan atau tanpa titik.',
    codeChangeHint: 'Jika diubah, kode wilayah di bawahnya ikut berubah.',
    address: 'Alamat',
    addressHint: 'Dicetak pada kop laporan.',
    signer: 'Penanda tangan laporan',
    signerName: 'Nama pejabat',
    signerTitle: 'Jabatan',
    signerTitleHint: {
      regency: 'Misalnya Kepala Dinas PMD.',
      subdistrict: 'Misalnya Camat atau Plt. Camat.',
    },
  },
  office: {
    title: 'Kantor',
    emptyMessage:
      'Setiap {{terms.villageNoun}} memiliki satu kantor. Tambahkan {{terms.villageNoun}}nya dahulu.',
    noneLeft: {
      missing: 'Tidak ada {{terms.villageNoun}} tanpa titik kantor',
      not_started: 'Tidak ada kantor tanpa tanggal mulai',
    },
    status: {
      missing: 'Tanpa titik',
      not_started: 'Belum mulai',
      planned: 'Mulai {{date}}',
      started: 'Aktif',
    },
    pin: 'Titik kantor',
    coordinates: 'Koordinat',
    coordinatesHint: 'Tempel dari peta, misalnya -7.1203, 112.4156.',
    dragHint: 'Tekan lama pin, lalu geser ke gedung kantor.',
    moved: 'Titik bergeser {{distance}} dan langsung berlaku untuk absen setelah disimpan.',
    useMyPosition: 'Pakai posisi saya',
    positionHint: 'Berdirilah di kantor {{terms.villageNoun}}, sebaiknya di tempat terbuka.',
    placePinHere: 'Pasang titik di sini',
    weakPosition: 'Posisi ini kurang akurat. Pindah ke luar ruangan, atau tempel koordinatnya.',
    radius: 'Radius absen',
    radiusAndZone: 'Radius dan zona',
    radiusHint: 'Antara {{min}} dan {{max}} m.',
    timezone: 'Zona waktu',
    startsOn: 'Tanggal mulai',
    startsOnHint:
      'Kehadiran dan potongan dihitung mulai tanggal ini. Biarkan kosong sampai {{terms.villageNoun}} siap.',
  },
};

export const regionStrings = { en, id };
