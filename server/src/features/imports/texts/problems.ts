import type { LocalizedText } from '@tapak/core/language';
import { FILE_PROBLEMS } from './file-problems';

export const PROBLEMS = {
  ...FILE_PROBLEMS,
  missing_value: { en: '{{column}} is empty.', id: '{{column}} belum diisi.' },
  invalid_value: {
    en: '{{column}} “{{value}}”: {{reason}}.',
    id: '{{column}} “{{value}}”: {{reason}}.',
  },
  damaged_text: {
    en: '{{column}} “{{value}}” is a formula error or has lost a character. Type it again.',
    id: '{{column}} “{{value}}” berisi galat rumus atau karakter yang rusak. Ketik ulang.',
  },
  damaged_number: {
    en: '{{column}} “{{value}}” was saved as a number, and Excel dropped its last digits. Format the column as Text and type it again from the document, or empty the cell.',
    id: '{{column}} “{{value}}” tersimpan sebagai angka, dan Excel membuang digit terakhirnya. Ubah format kolom menjadi Teks lalu ketik ulang dari dokumen aslinya, atau kosongkan sel.',
  },
  invalid_date: {
    en: '{{column}} “{{value}}” is not a date. Write the day first and the year in full, such as 17/08/2027.',
    id: '{{column}} “{{value}}” tidak terbaca. Tulis tanggal, bulan, lalu tahun lengkap, misalnya 17/08/2027.',
  },
  month_first_date: {
    en: '{{column}} “{{value}}” has the month first, so the other dates may too. Write the day first in the whole column, or save the file as .xlsx.',
    id: '{{column}} “{{value}}” ditulis dengan bulan di depan, dan tanggal lainnya mungkin juga. Tulis tanggal di depan pada seluruh kolom, atau simpan berkas sebagai .xlsx.',
  },
  repeated_value: {
    en: '{{column}} “{{value}}” is also in row {{otherRow}}, with other details.',
    id: '{{column}} “{{value}}” juga ada di baris {{otherRow}} dengan isian berbeda.',
  },

  invalid_code: {
    en: '“{{value}}” is not a Kemendagri code such as 35.24.01.2001. If Excel changed it, format the column as Text and type it again.',
    id: '“{{value}}” bukan kode Kemendagri seperti 35.24.01.2001. Jika diubah oleh Excel, ubah format kolom menjadi Teks lalu ketik ulang.',
  },
  bps_code: {
    en: '“{{value}}” is a BPS (statistics) code, which numbers places differently. Use Kemendagri codes.',
    id: '“{{value}}” adalah kode BPS, yang penomorannya berbeda. Gunakan kode Kemendagri.',
  },
  regency_code_unknown: {
    en: 'The file lists several regencies. Enter your regency’s code in its settings, then import again.',
    id: 'Berkas memuat beberapa kabupaten. Isi kode kabupaten Anda di pengaturan, lalu impor lagi.',
  },
  other_regency_file: {
    en: 'No code in the file belongs to your regency ({{code}}).',
    id: 'Tidak ada kode di berkas ini yang termasuk kabupaten Anda ({{code}}).',
  },
  staff_file_as_regions: {
    en: 'This file lists people, not places. Import it as Staff.',
    id: 'Berkas ini memuat daftar orang, bukan wilayah. Impor sebagai Perangkat.',
  },
  not_a_name: {
    en: '“{{value}}” is not a name. Check that the names are under the title {{column}}.',
    id: '“{{value}}” bukan nama. Pastikan kolom yang memuat nama berjudul {{column}}.',
  },
  code_differs: {
    en: '{{name}} already exists with the code {{code}}. Correct the code in the file or in Villages.',
    id: '{{name}} sudah terdaftar dengan kode {{code}}. Perbaiki kodenya di berkas atau di menu Desa.',
  },
  unknown_subdistrict: {
    en: 'Sub-district “{{value}}” is not in your regency. Import the sub-districts first.',
    id: 'Kecamatan “{{value}}” tidak ada di kabupaten Anda. Impor daftar kecamatan dahulu.',
  },
  unknown_village: {
    en: 'Village “{{value}}” is not in your regency. Check the spelling, or import the regions first.',
    id: 'Desa “{{value}}” tidak ada di kabupaten Anda. Periksa ejaannya, atau impor daftar wilayah dahulu.',
  },
  ambiguous_region: {
    en: '{{count}} places are called “{{value}}” ({{parentNames}}). Add the sub-district or the code.',
    id: 'Ada {{count}} wilayah bernama “{{value}}” ({{parentNames}}). Tambahkan kecamatan atau kodenya.',
  },
  code_name_mismatch: {
    en: 'The code {{code}} belongs to {{name}}, but the file says “{{value}}”.',
    id: 'Kode {{code}} adalah milik {{name}}, tetapi di berkas tertulis “{{value}}”.',
  },
  village_not_named: {
    en: 'No village is named in a column or in the title. Choose the village, or add a column for it.',
    id: 'Nama desa tidak ada di kolom maupun judul. Pilih desanya, atau tambahkan kolom Desa.',
  },
  several_title_villages: {
    en: 'The title names two villages, {{name}} and {{otherName}}. Keep only one.',
    id: 'Judul menyebut dua desa, {{name}} dan {{otherName}}. Sisakan satu saja.',
  },
  title_village_differs: {
    en: 'The title says {{titleName}}, but this row says {{name}}. If the column is a home address, rename it; otherwise correct the title.',
    id: 'Di judul tertulis {{titleName}}, tetapi di baris ini {{name}}. Jika kolom itu alamat rumah, ganti nama kolomnya; jika bukan, perbaiki judulnya.',
  },
  other_village_chosen: {
    en: 'The file says {{name}}, but you chose {{chosenName}}.',
    id: 'Di berkas tertulis {{name}}, tetapi Anda memilih {{chosenName}}.',
  },

  invalid_coordinate: {
    en: '{{column}} “{{value}}” is not a coordinate. Write degrees, such as -7.33671 and 112.08314.',
    id: '{{column}} “{{value}}” bukan koordinat. Tulis dalam derajat, misalnya -7,33671 dan 112,08314.',
  },
  invalid_time_zone: {
    en: 'Time zone “{{value}}” is not known. Write WIB, WITA or WIT.',
    id: 'Zona waktu “{{value}}” tidak dikenal. Tulis WIB, WITA, atau WIT.',
  },
  swapped_coordinates: {
    en: 'Latitude and longitude are swapped ({{value}}).',
    id: 'Lintang dan bujur tertukar ({{value}}).',
  },
  outside_indonesia: {
    en: 'The point {{value}} is outside Indonesia. Check the decimal marks; a latitude south of the equator needs a minus sign.',
    id: 'Titik {{value}} berada di luar Indonesia. Periksa tanda desimalnya; lintang selatan perlu tanda minus.',
  },
  wrong_hemisphere: {
    en: 'Latitude {{value}} is far from the other offices, across the equator. Check its minus sign.',
    id: 'Lintang {{value}} jauh dari kantor lain, di seberang khatulistiwa. Periksa tanda minusnya.',
  },

  invalid_range: {
    en: 'A holiday must end on or after its first day, and last at most {{limit}} days.',
    id: 'Hari libur harus berakhir pada atau sesudah hari pertamanya, paling lama {{limit}} hari.',
  },
  weekday_mismatch: {
    en: '“{{value}}” is read as {{date}}, but the file says {{weekday}}. Write the day before the month.',
    id: '“{{value}}” terbaca sebagai {{date}}, tetapi di berkas tertulis {{weekday}}. Tulis tanggal sebelum bulan.',
  },
  month_first_holiday: {
    en: '“{{value}}” is read as {{date}}, but fits {{name}} only with the month first. Write the day first in the whole column, or write the month’s name.',
    id: '“{{value}}” terbaca sebagai {{date}}, tetapi hanya cocok dengan {{name}} jika bulannya di depan. Tulis tanggal di depan pada seluruh kolom, atau tulis nama bulannya.',
  },
  recurring_event: {
    en: '“{{value}}” is a repeating event. List each of its dates as a separate event.',
    id: '“{{value}}” adalah acara berulang. Cantumkan setiap tanggalnya sebagai acara tersendiri.',
  },

  month_first_birth_date: {
    en: '{{column}} “{{value}}” matches the {{identifier}} only with the month first, so the other dates may have it first too. Write the day first in every date. If this one is right, write its month’s name.',
    id: '{{column}} “{{value}}” hanya cocok dengan {{identifier}} jika bulannya di depan, dan tanggal lainnya mungkin juga begitu. Tulis tanggal di depan pada semuanya. Jika yang ini sudah benar, tulis nama bulannya.',
  },
  invalid_gender: {
    en: 'Gender “{{value}}” is not known. Write L (male) or P (female).',
    id: 'Jenis kelamin “{{value}}” tidak dikenal. Tulis L atau P.',
  },
  identifier_taken: {
    en: '{{column}} “{{value}}” belongs to another person’s account.',
    id: '{{column}} “{{value}}” sudah dipakai akun orang lain.',
  },
  identifier_differs: {
    en: '{{name}} already has an account with another {{column}}. Correct the file or the account; add a namesake in Users.',
    id: '{{name}} sudah punya akun dengan {{column}} lain. Perbaiki berkas atau akunnya; orang lain yang senama ditambahkan di menu Pengguna.',
  },
  indistinct_namesakes: {
    en: '{{name}} is also in row {{otherRow}}, and nothing tells the two apart. Delete one row, or add their NIK or date of birth.',
    id: '{{name}} juga ada di baris {{otherRow}} tanpa pembeda. Hapus salah satu baris, atau isi NIK atau tanggal lahirnya.',
  },
  ambiguous_person: {
    en: 'Several people in this village are called {{name}}, and the row does not say which. Add the employee ID.',
    id: 'Ada beberapa orang bernama {{name}} di desa ini, dan baris ini tidak menunjuk salah satunya. Isi ID pegawainya.',
  },
  post_taken: {
    en: '{{village}} can have only one {{position}}, and {{name}} holds that post. Deactivate the former holder, or fill in their dismissal in the file.',
    id: '{{village}} hanya boleh punya satu {{position}}, dan jabatan itu dipegang {{name}}. Nonaktifkan pejabat lama, atau isi pemberhentiannya di berkas.',
  },
} as const satisfies Record<string, LocalizedText>;

export type ProblemCode = keyof typeof PROBLEMS;
