import { VILLAGE_COLUMNS } from '../regions/columns';
import type { DataRow } from '../tables/data-row';
import type { Column, TableLayout } from '../tables/layout';

export const STAFF_COLUMNS = {
  ...VILLAGE_COLUMNS,
  name: {
    id: 'Nama',
    en: 'Name',
    aliases: [
      'Nama Lengkap',
      'Full name',
      'Nama Perangkat',
      'Nama Perangkat Desa',
      'Employee name',
    ],
    keyPattern:
      /^nama(lengkap|(dan|dengan)?gelar|sesuai|(dan)?nip|(kepaladesa|kades)?(dan)?(perangkat|aparat|pegawai|pejabat|pamong|staf))/,
    keepsDash: true,
  },
  position: {
    id: 'Jabatan',
    en: 'Position',
    aliases: ['Nama Jabatan', 'Jenis Jabatan', 'Posisi', 'Job title'],
    keyPattern: /^jabatan(saatini|sekarang|terakhir|didesa|perangkat)/,
    isRepeatable: true,
  },
  employeeId: {
    id: 'ID Pegawai',
    en: 'Employee ID',
    aliases: ['Nomor Pegawai', 'No Pegawai', 'ID Pengguna', 'Username', 'ID'],
  },
  email: { id: 'E-mail', en: 'E-mail', aliases: ['Alamat E-mail', 'E-mail address', 'Surel'] },
  nik: {
    id: 'NIK',
    en: 'NIK',
    aliases: ['Nomor Induk Kependudukan', 'National ID'],
    keyPattern: /^((no|nomor)?(nik|e?ktp)){1,2}$/,
  },
  nip: { id: 'NIP', en: 'NIP', aliases: ['Nomor Induk Pegawai'] },
  nipd: {
    id: 'NIPD',
    en: 'NIPD',
    aliases: ['NIAP', 'NIAP/NIPD', 'NIPD/NIAP', 'Nomor Induk Perangkat Desa'],
  },
  gender: { id: 'Jenis Kelamin', en: 'Gender', aliases: ['JK', 'L/P', 'Kelamin', 'Sex'] },
  birth: {
    id: 'Tempat dan Tanggal Lahir',
    en: 'Place and date of birth',
    aliases: ['Tempat Tanggal Lahir', 'Tempat Tgl Lahir', 'TTL'],
  },
  birthPlace: { id: 'Tempat Lahir', en: 'Place of birth', aliases: ['Birthplace'] },
  birthDate: {
    id: 'Tanggal Lahir',
    en: 'Date of birth',
    aliases: ['Tgl Lahir', 'Birth date', 'DOB'],
  },
  religion: { id: 'Agama', en: 'Religion', aliases: [], isRepeatable: true },
  rank: {
    id: 'Pangkat/Golongan',
    en: 'Rank',
    aliases: ['Pangkat dan Golongan', 'Pangkat/Gol', 'Golongan', 'Pangkat'],
  },
  education: {
    id: 'Pendidikan Terakhir',
    en: 'Education',
    aliases: ['Pendidikan'],
    isRepeatable: true,
  },
  appointment: {
    id: 'Nomor dan Tanggal Keputusan Pengangkatan',
    en: 'Appointment decree',
    aliases: ['Nomor dan Tanggal SK Pengangkatan', 'SK Pengangkatan', 'Nomor dan Tanggal SK'],
  },
  appointmentNumber: {
    id: 'Nomor SK Pengangkatan',
    en: 'Appointment number',
    aliases: [
      'Nomor Keputusan Pengangkatan',
      'No SK Pengangkatan',
      'Nomor Pengangkatan',
      'Nomor SK',
      'No SK',
    ],
  },
  appointmentDate: {
    id: 'Tanggal SK Pengangkatan',
    en: 'Appointment date',
    aliases: [
      'Tanggal Keputusan Pengangkatan',
      'Tgl SK Pengangkatan',
      'Tanggal Pengangkatan',
      'Tanggal SK',
      'Tgl SK',
      'TMT SK',
      'TMT',
    ],
  },
  dismissal: {
    id: 'Nomor dan Tanggal Keputusan Pemberhentian',
    en: 'Dismissal decree',
    aliases: ['Nomor dan Tanggal SK Pemberhentian', 'SK Pemberhentian'],
  },
  dismissalNumber: {
    id: 'Nomor SK Pemberhentian',
    en: 'Dismissal number',
    aliases: ['Nomor Keputusan Pemberhentian', 'No SK Pemberhentian', 'Nomor Pemberhentian'],
  },
  dismissalDate: {
    id: 'Tanggal SK Pemberhentian',
    en: 'Dismissal date',
    aliases: [
      'Tanggal Keputusan Pemberhentian',
      'Tgl SK Pemberhentian',
      'Tanggal Pemberhentian',
      'Tgl Pemberhentian',
      'Tanggal Berhenti',
    ],
  },
  phone: {
    id: 'No. HP',
    en: 'Phone',
    aliases: [
      'Nomor HP',
      'HP',
      'No HP/WA',
      'No WA',
      'Nomor Telepon',
      'No Telepon',
      'No Telp',
      'Telepon',
      'Telp',
      'Phone number',
      'Mobile',
      'WhatsApp',
    ],
    keyPattern:
      /^((no|nomor|nomer)?(hp|handphone|ponsel|telepon|telp|tlp|wa|whatsapp|kontak)){1,3}(aktif)?$/,
  },
  address: {
    id: 'Alamat',
    en: 'Address',
    aliases: ['Alamat Rumah', 'Alamat Lengkap'],
    isRepeatable: true,
  },
  status: {
    id: 'Status',
    en: 'Status',
    aliases: ['Status Aktif', 'Status Keaktifan', 'Status Pegawai', 'Aktif', 'Active'],
  },
  notes: { id: 'Keterangan', en: 'Notes', aliases: ['Ket', 'Catatan', 'Remarks'] },
} satisfies Record<string, Column>;
export type StaffField = keyof typeof STAFF_COLUMNS;
export type StaffValues = DataRow<StaffField>['values'];

export const STAFF_LAYOUT: TableLayout<StaffField> = {
  columns: STAFF_COLUMNS,
  // A list that only updates people needs no position.
  requiredGroups: [['name'], ['position', 'employeeId', 'nik', 'phone', 'email']],
  groupingFields: [['subdistrict'], ['village', 'villageCode']],
};
