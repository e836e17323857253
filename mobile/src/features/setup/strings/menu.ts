import type { Translation } from '../../../shared/i18n/translation';

const en = {
  menuSection: {
    rollout: 'Getting started',
    regions: 'Regions',
    people: 'People',
    workingTime: 'Hours and deductions',
    regency: 'Regency',
  },
  menu: {
    Readiness: { title: 'Readiness', hint: 'What each village still lacks' },
    Import: { title: 'Import', hint: 'Regions, offices, staff and holidays' },
    Subdistricts: { title: 'Sub-districts', hint: 'Names, codes and signers' },
    Villages: { title: 'Villages', hint: 'Names, codes and addresses' },
    Offices: { title: 'Offices', hint: 'Pin, radius and start date' },
    PinProposals: { title: 'Pin proposals', hint: 'Sent from the villages' },
    Users: { title: 'Users', hint: 'Accounts and personnel records' },
    SignInSlips: { title: 'Sign-in slips', hint: 'Print IDs and first passwords' },
    ActingApprovers: { title: 'Acting approvers', hint: 'Cover for a Head or Secretary' },
    Schedules: { title: 'Schedules', hint: 'Work days, hours and grace' },
    SpecialHours: { title: 'Special hours', hint: 'Ramadan and other periods' },
    Holidays: { title: 'Holidays', hint: 'National, collective leave and local' },
    Dispensations: { title: 'Dispensations', hint: 'For an outage or a disaster' },
    DeductionRules: { title: 'Deduction Rules', hint: 'Rates and the monthly cap' },
    RegencySettings: { title: 'Regency settings', hint: 'Letterhead, logo and defaults' },
    AuditTrail: { title: 'Audit trail', hint: 'Who changed what, and when' },
    SystemStatus: { title: 'System status', hint: 'Close-out, e-mail and storage' },
  },
} as const;

const id: Translation<typeof en> = {
  menuSection: {
    rollout: 'Persiapan',
    regions: 'Wilayah',
    people: 'Perangkat dan akun',
    workingTime: 'Jam kerja dan potongan',
    regency: 'Kabupaten',
  },
  menu: {
    Readiness: { title: 'Kesiapan', hint: 'Yang masih kurang di tiap {{terms.villageNoun}}' },
    Import: { title: 'Impor', hint: 'Wilayah, kantor, perangkat, libur' },
    Subdistricts: { title: '{{terms.subdistrict}}', hint: 'Nama, kode, penanda tangan' },
    Villages: { title: '{{terms.village}}', hint: 'Nama, kode, alamat' },
    Offices: { title: 'Kantor', hint: 'Titik, radius, tanggal mulai' },
    PinProposals: { title: 'Usulan titik kantor', hint: 'Dikirim dari {{terms.villageNoun}}' },
    Users: { title: 'Pengguna', hint: 'Akun dan data kepegawaian' },
    SignInSlips: { title: 'Slip masuk', hint: 'Cetak ID dan kata sandi awal' },
    ActingApprovers: {
      title: 'Plh. dan Plt.',
      hint: 'Pengganti {{terms.headShort}} atau {{terms.secretaryShort}}',
    },
    Schedules: { title: 'Jadwal kerja', hint: 'Hari, jam, toleransi' },
    SpecialHours: { title: 'Jam khusus', hint: 'Ramadan dan periode lain' },
    Holidays: { title: 'Hari libur', hint: 'Nasional, cuti bersama, daerah' },
    Dispensations: { title: 'Dispensasi', hint: 'Saat gangguan atau bencana' },
    DeductionRules: { title: 'Aturan potongan', hint: 'Tarif dan batas bulanan' },
    RegencySettings: { title: 'Pengaturan kabupaten', hint: 'Kop surat, logo, sebutan' },
    AuditTrail: { title: 'Jejak audit', hint: 'Siapa mengubah apa, kapan' },
    SystemStatus: { title: 'Status sistem', hint: 'Tutup hari, e-mail, penyimpanan' },
  },
};

export const menuStrings = { en, id };
