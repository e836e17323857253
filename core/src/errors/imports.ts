import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const importErrors = {
  too_many_rows: {
    status: 413,
    en: 'The file has more than {{limit}} rows. Split it into smaller files.',
    id: 'Berkas berisi lebih dari {{limit}} baris. Pecah menjadi beberapa berkas.',
  },
  too_many_columns: {
    status: 413,
    en: 'The file has more than {{limit}} columns. Delete the ones that are not needed.',
    id: 'Berkas berisi lebih dari {{limit}} kolom. Hapus kolom yang tidak diperlukan.',
  },
  unpacked_too_large: {
    status: 413,
    en: 'The workbook is larger than {{limit}} MB once unpacked. Split it into smaller files.',
    id: 'Isi berkas melebihi {{limit}} MB setelah diekstrak. Pecah menjadi beberapa berkas.',
  },
  no_slips_due: {
    status: 409,
    en: 'Everyone here has signed in or holds a valid slip. Choose who needs a new one.',
    id: 'Semua sudah pernah masuk atau memegang slip yang berlaku. Pilih siapa yang perlu slip baru.',
  },
} as const satisfies ErrorDefinitions;

export const importFieldIssues = {
  village_or_subdistrict_required: {
    en: 'Choose a village or a sub-district',
    id: 'Pilih wilayah di bawah kabupaten',
  },
} as const satisfies FieldIssueTexts;
