import type { LocalizedText } from '@tapak/core/language';

/** Texts of the preview that do not block an import: reasons for skips, and notices. */
export const NOTES = {
  urban_ward: {
    en: 'A kelurahan has no village government.',
    id: 'Kelurahan bukan pemerintahan desa.',
  },
  other_regency: { en: 'Outside your regency.', id: 'Di luar kabupaten Anda.' },
  repeated_row: { en: 'Repeats row {{otherRow}}.', id: 'Mengulang baris {{otherRow}}.' },
  repeated_date: {
    en: 'Row {{otherRow}} already makes this date a holiday.',
    id: 'Tanggal ini sudah diliburkan oleh baris {{otherRow}}.',
  },
  no_coordinates: { en: 'No coordinates yet.', id: 'Koordinat belum diisi.' },
  pin_moved: {
    en: 'The pin moves {{distanceM}}\u00a0m.',
    id: 'Titik bergeser {{distanceM}}\u00a0m.',
  },
  distant_pins: {
    en: 'Pins over 200 km from the other offices, to check on the map: {{list}}',
    id: 'Titik yang lebih dari 200 km dari kantor lain, perlu diperiksa di peta: {{list}}',
  },
  shared_pins: {
    en: 'Pins that repeat another village’s, to check on the map: {{list}}',
    id: 'Titik yang sama dengan desa lain, perlu diperiksa di peta: {{list}}',
  },
  withdrawn_holiday: {
    en: 'This holiday was withdrawn. Add it in Holidays to bring it back.',
    id: 'Hari libur ini pernah ditarik. Tambahkan di menu Hari libur untuk memulihkannya.',
  },
  not_a_day_off: {
    en: 'The file marks this as cancelled or as not a day off.',
    id: 'Berkas menandainya sebagai batal atau bukan hari libur.',
  },
  vacant_post: { en: 'The post is vacant.', id: 'Jabatan ini kosong.' },
  other_institution: {
    en: 'Members of the BPD, RT, RW and similar bodies are not village officials. If this person should tap in, add them in Users.',
    id: 'Pengurus BPD, RT, RW, dan lembaga sejenis bukan perangkat desa. Jika orang ini perlu absen, tambahkan di menu Pengguna.',
  },
  dismissed: {
    en: 'No longer in office. No account is made or deactivated.',
    id: 'Sudah tidak menjabat. Tidak ada akun yang dibuat atau dinonaktifkan.',
  },
  deactivated: {
    en: 'This account is deactivated. Reactivate it in Users.',
    id: 'Akun ini nonaktif. Aktifkan kembali di menu Pengguna.',
  },
  posted_elsewhere: {
    en: 'This person is posted elsewhere. Transfer them in Users.',
    id: 'Orang ini bertugas di tempat lain. Pindahkan di menu Pengguna.',
  },
  position_kept: {
    en: 'The position stays {{position}}. Change it, with the role, in Users.',
    id: 'Jabatan tetap {{position}}. Ubah bersama perannya di menu Pengguna.',
  },
  kept_positions: {
    en: 'Positions that only Users can change: {{list}}',
    id: 'Jabatan yang hanya dapat diubah di menu Pengguna: {{list}}',
  },
  ignored_sheets: { en: 'Sheets not read: {{list}}', id: 'Lembar yang tidak dibaca: {{list}}' },
  hidden_sheets: {
    en: 'Hidden sheets not read: {{list}}',
    id: 'Lembar tersembunyi yang tidak dibaca: {{list}}',
  },
  ignored_columns: { en: 'Columns not read: {{list}}', id: 'Kolom yang tidak dibaca: {{list}}' },
  ignored_rows: {
    en: 'Rows taken as headings, totals or signatures: {{list}}',
    id: 'Baris yang dianggap judul, jumlah, atau tanda tangan: {{list}}',
  },
  final_months: {
    en: 'Final reports that stay as they are: {{list}}',
    id: 'Laporan sah yang tidak ikut berubah: {{list}}',
  },
  male: { en: 'Male', id: 'Laki-laki' },
  female: { en: 'Female', id: 'Perempuan' },
} as const satisfies Record<string, LocalizedText>;

export type NoteCode = keyof typeof NOTES;
