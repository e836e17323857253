import type { Translation } from '../../../shared/i18n/translation';

const en = {
  rule: {
    title: 'Deduction rule',
    add: 'Add rule',
    emptyTitle: 'No deduction rule yet',
    emptyMessage: 'Without a rule, nobody’s pay is deducted.',
    rates: 'Percentage of pay',
    label: {
      latePctPerEvent: 'Each late arrival',
      earlyPctPerEvent: 'Each early leave',
      absentPctPerDay: 'Each day absent',
      maxPctPerMonth: 'Monthly cap',
    },
    shortLabel: {
      latePctPerEvent: 'Late',
      earlyPctPerEvent: 'Early leave',
      absentPctPerDay: 'Absent',
      maxPctPerMonth: 'Monthly cap',
    },
    example: {
      title: 'Worked example',
      month: 'One official’s month:',
      capped: 'Deduction, at the cap',
      invalid: 'Enter numbers from 0 to 100 to see the example.',
      deduction: 'Deduction',
    },
    regionHint: 'A village follows its own rule, else its sub-district’s, else the regency’s.',
    newMonthHint:
      'A region’s first rule applies to all of this month, and a later one from next month.',
    changeMonthHint: 'Earlier months keep the rates that they had.',
    thisMonthWarning:
      'This month’s deductions are counted again with these rates, from its first day.',
    saved: 'Saved. Applies from {{month}}',
    since: 'Since {{month}}',
    startsIn: 'Starts {{month}}',
    changesIn: 'Changes {{month}}',
  },
} as const;

const id: Translation<typeof en> = {
  rule: {
    title: 'Aturan potongan',
    add: 'Tambah aturan',
    emptyTitle: 'Belum ada aturan potongan',
    emptyMessage: 'Tanpa aturan, tidak ada penghasilan yang dipotong.',
    rates: 'Persentase dari penghasilan',
    label: {
      latePctPerEvent: 'Setiap terlambat',
      earlyPctPerEvent: 'Setiap pulang cepat',
      absentPctPerDay: 'Setiap hari tanpa keterangan',
      maxPctPerMonth: 'Batas per bulan',
    },
    shortLabel: {
      latePctPerEvent: 'Terlambat',
      earlyPctPerEvent: 'Pulang cepat',
      absentPctPerDay: 'Tanpa keterangan',
      maxPctPerMonth: 'Batas per bulan',
    },
    example: {
      title: 'Contoh perhitungan',
      month: 'Seorang perangkat dalam sebulan:',
      capped: 'Potongan, sesuai batas',
      invalid: 'Isi angka 0 sampai 100 untuk melihat contohnya.',
      deduction: 'Potongan',
    },
    regionHint:
      '{{terms.village}} memakai aturannya sendiri; jika tidak ada, aturan {{terms.subdistrictNoun}}, lalu kabupaten.',
    newMonthHint:
      'Aturan pertama suatu wilayah berlaku untuk seluruh bulan ini; aturan berikutnya mulai bulan depan.',
    changeMonthHint: 'Bulan-bulan sebelumnya tetap memakai tarif lama.',
    thisMonthWarning: 'Potongan bulan ini dihitung ulang dengan tarif ini, sejak tanggal 1.',
    saved: 'Tersimpan. Berlaku mulai {{month}}',
    since: 'Sejak {{month}}',
    startsIn: 'Mulai {{month}}',
    changesIn: 'Berubah {{month}}',
  },
};

export const deductionStrings = { en, id };
