import type { ErrorDefinitions, FieldIssueTexts } from './definition';

export const peopleErrors = {
  post_occupied: {
    status: 409,
    en: '{{holderName}} holds the post of {{postTitle}} in {{villageName}} during that time. First change their role or set their last day.',
    id: '{{holderName}} menjabat {{postTitle}} di {{villageName}} pada waktu itu. Ubah dahulu perannya atau tetapkan hari terakhirnya.',
  },
  last_admin: {
    status: 409,
    en: 'This would leave the regency without an Administrator. Add another one first.',
    id: 'Kabupaten tidak boleh tanpa Admin. Tambahkan Admin lain terlebih dahulu.',
  },
  account_inactive: {
    status: 409,
    en: 'This account is deactivated. It must be reactivated first.',
    id: 'Akun ini nonaktif dan harus diaktifkan kembali terlebih dahulu.',
  },
} as const satisfies ErrorDefinitions;

export const peopleFieldIssues = {
  invalid_employee_id: {
    en: 'An employee ID cannot contain @',
    id: 'ID pegawai tidak boleh memuat @',
  },
  duplicate_employee_id: {
    en: 'Another account has this employee ID',
    id: 'ID pegawai ini sudah dipakai akun lain',
  },
  duplicate_email: {
    en: 'Another account has this e-mail address',
    id: 'Alamat e-mail ini sudah dipakai akun lain',
  },
  invalid_digit_count: { en: 'Enter exactly {{limit}} digits', id: 'Harus tepat {{limit}} angka' },
  invalid_phone: {
    en: 'Enter a phone number such as 0812 3456 7890',
    id: 'Isi dengan nomor HP, misalnya 0812 3456 7890',
  },
  account_field: {
    en: 'Only the Administrator changes this, in the account',
    id: 'Hanya Admin yang dapat mengubahnya, melalui akun',
  },
  schedule_outside_village: {
    en: 'Choose a schedule of this person’s village',
    id: 'Pilih jadwal dari tempat tugas orang ini',
  },
  after_last_day: {
    en: 'This is after the person’s last day',
    id: 'Tanggal ini melewati hari terakhirnya',
  },
  start_date_passed: {
    en: 'Attendance is already being counted, so this date cannot change',
    id: 'Kehadiran sudah mulai dihitung, jadi tanggal ini tidak dapat diubah',
  },
} as const satisfies FieldIssueTexts;
