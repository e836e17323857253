import type { LocalizedText } from '@tapak/core/language';

export const FILE_PROBLEMS = {
  not_utf8: {
    en: 'The file’s text encoding is not UTF-8, so names would be garbled. In Excel, use Save As and choose “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
    id: 'Pengodean (encoding) teks berkas ini bukan UTF-8, sehingga nama bisa rusak. Di Excel, pilih Simpan Sebagai lalu “Excel Workbook (.xlsx)” atau “CSV UTF-8”.',
  },
  legacy_workbook: {
    en: 'This is an Excel 97–2003 or password-protected workbook. Save it as .xlsx without a password.',
    id: 'Ini berkas Excel 97–2003 atau berkas yang dikunci kata sandi. Simpan sebagai .xlsx tanpa kata sandi.',
  },
  damaged_workbook: {
    en: 'The file is damaged or is not an Excel workbook. Open it and save it again as .xlsx.',
    id: 'Berkas rusak atau bukan berkas Excel. Buka lalu simpan ulang sebagai .xlsx.',
  },
  damaged_calendar: {
    en: 'The calendar file is damaged or incomplete. Export it again as .ics.',
    id: 'Berkas kalender rusak atau tidak lengkap. Ekspor ulang sebagai .ics.',
  },
  unsupported_format: {
    en: 'This type of file cannot be imported here. Use .xlsx or .csv.',
    id: 'Jenis berkas ini tidak dapat diimpor di sini. Gunakan .xlsx atau .csv.',
  },
  unclosed_quote: {
    en: 'A quotation mark (") is not closed properly, so the rows after it cannot be read.',
    id: 'Ada tanda petik (") yang tidak ditutup dengan benar, sehingga baris sesudahnya tidak terbaca.',
  },
  cell_too_long: {
    en: 'A cell has more than 2,000 characters.',
    id: 'Ada sel yang berisi lebih dari 2.000 karakter.',
  },
  no_header: {
    en: 'No header row was found. The file needs column titles such as: {{columns}}. The template shows them.',
    id: 'Baris judul kolom tidak ditemukan. Berkas perlu judul kolom seperti: {{columns}}. Lihat templat.',
  },
  missing_column: {
    en: 'The header row has no column “{{column}}”.',
    id: 'Baris judul tidak memuat kolom “{{column}}”.',
  },
  duplicate_column: {
    en: 'Two columns are titled “{{column}}”. Rename or delete one.',
    id: 'Ada dua kolom berjudul “{{column}}”. Ganti judul atau hapus salah satunya.',
  },
  data_above_header: {
    en: 'This data row is above the header row. Move the header to the top.',
    id: 'Baris data ini berada di atas judul kolom. Pindahkan judul kolom ke paling atas.',
  },
  data_below_footer: {
    en: 'This row looks like data but follows a signature or a note. Delete the signature or the note.',
    id: 'Baris ini mirip data tetapi berada di bawah tanda tangan atau catatan. Hapus tanda tangan atau catatannya.',
  },
  no_rows: { en: 'The file has no data rows.', id: 'Berkas tidak berisi baris data.' },
  extra_cells: {
    en: 'This row has more cells than the header. Put quotation marks around a value that contains a comma, or save the file as .xlsx.',
    id: 'Sel di baris ini lebih banyak daripada judul kolom. Beri tanda petik pada isian yang memuat koma, atau simpan sebagai .xlsx.',
  },
} as const satisfies Record<string, LocalizedText>;
