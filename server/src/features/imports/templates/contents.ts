import type { ImportKind } from '@tapak/core/api/imports';
import type { LocalizedText } from '@tapak/core/language';
import { HOLIDAY_COLUMNS } from '../holidays/columns';
import { OFFICE_COLUMNS } from '../offices/columns';
import { REGION_COLUMNS, VILLAGE_COLUMNS } from '../regions/columns';
import { STAFF_COLUMNS } from '../staff/columns';
import type { Column } from '../tables/layout';

type TemplateColumn = [column: Column, example: string, advice: LocalizedText];

export const TEMPLATE_NAMES: Record<ImportKind, LocalizedText> = {
  regions: { en: 'Regions', id: 'Wilayah' },
  offices: { en: 'Offices', id: 'Kantor' },
  staff: { en: 'Staff', id: 'Perangkat' },
  holidays: { en: 'Holidays', id: 'Libur' },
};

export const GUIDE_NAME: LocalizedText = { en: 'Guide', id: 'Petunjuk' };
export const GUIDE_TITLES: LocalizedText[] = [
  { en: 'Column', id: 'Kolom' },
  { en: 'Example', id: 'Contoh' },
  { en: 'How to fill it in', id: 'Cara mengisi' },
];

const REQUIRED = { en: 'Required.', id: 'Wajib diisi.' };
const OPTIONAL = { en: 'Optional.', id: 'Boleh kosong.' };
const REGENCY_DEFAULT = {
  en: 'Optional. A new office takes the regency’s default.',
  id: 'Boleh kosong. Kantor baru memakai bawaan kabupaten.',
};
const WITHOUT_CODE = { en: 'Required if the code is empty.', id: 'Wajib jika kode kosong.' };

const VILLAGE_TEMPLATE_COLUMNS: TemplateColumn[] = [
  [
    VILLAGE_COLUMNS.villageCode,
    '35.24.01.2001',
    {
      en: 'The Kemendagri code, with or without dots.',
      id: 'Kode Kemendagri, dengan atau tanpa titik.',
    },
  ],
  [VILLAGE_COLUMNS.subdistrict, 'Sukorame', WITHOUT_CODE],
  [VILLAGE_COLUMNS.village, 'Sembung', WITHOUT_CODE],
];

export const TEMPLATE_COLUMNS: Record<ImportKind, TemplateColumn[]> = {
  regions: [
    [
      REGION_COLUMNS.code,
      '35.24.01.2001',
      {
        en: 'The Kemendagri code. List each sub-district (35.24.01) and each village in its own row.',
        id: 'Kode Kemendagri. Tulis setiap kecamatan (35.24.01) dan setiap desa di barisnya sendiri.',
      },
    ],
    [REGION_COLUMNS.name, 'Sembung', REQUIRED],
  ],
  offices: [
    ...VILLAGE_TEMPLATE_COLUMNS,
    [
      OFFICE_COLUMNS.lat,
      '-7.33671',
      {
        en: 'With a minus sign south of the equator. A row with no coordinates is skipped.',
        id: 'Lintang selatan diberi tanda minus. Baris tanpa koordinat dilewati.',
      },
    ],
    [
      OFFICE_COLUMNS.lng,
      '112.08314',
      { en: 'Use five decimals.', id: 'Gunakan lima angka desimal.' },
    ],
    [OFFICE_COLUMNS.radiusM, '100 m', REGENCY_DEFAULT],
    [OFFICE_COLUMNS.timezone, 'WIB', REGENCY_DEFAULT],
  ],
  staff: [
    ...VILLAGE_TEMPLATE_COLUMNS,
    [STAFF_COLUMNS.name, 'Hj. Siti Aminah, S.E.', REQUIRED],
    [
      STAFF_COLUMNS.position,
      'Kaur Keuangan',
      {
        en: 'Required. Kepala Desa and Sekretaris Desa get those roles.',
        id: 'Wajib diisi. Kepala Desa dan Sekretaris Desa mendapat peran tersebut.',
      },
    ],
    [
      STAFF_COLUMNS.employeeId,
      'siti4821',
      {
        en: 'Optional. Tapak makes one if it is empty.',
        id: 'Boleh kosong. Tapak membuatkannya jika kosong.',
      },
    ],
    [STAFF_COLUMNS.nik, '3524014502800001', OPTIONAL],
    [STAFF_COLUMNS.nipd, '2001.004', OPTIONAL],
    [STAFF_COLUMNS.nip, '19800205 200906 2 001', OPTIONAL],
    [
      STAFF_COLUMNS.gender,
      'P',
      { en: 'Optional. L (male) or P (female).', id: 'Boleh kosong. L atau P.' },
    ],
    [STAFF_COLUMNS.birthPlace, 'Lamongan', OPTIONAL],
    [STAFF_COLUMNS.birthDate, '25/02/1980', OPTIONAL],
    [STAFF_COLUMNS.religion, 'Islam', OPTIONAL],
    [STAFF_COLUMNS.rank, 'III/a', OPTIONAL],
    [STAFF_COLUMNS.education, 'S1', OPTIONAL],
    [STAFF_COLUMNS.appointmentNumber, '141/04/2020', OPTIONAL],
    [STAFF_COLUMNS.appointmentDate, '16/03/2020', OPTIONAL],
    [STAFF_COLUMNS.phone, '081234567890', OPTIONAL],
    [STAFF_COLUMNS.email, 'siti@example.com', OPTIONAL],
    [STAFF_COLUMNS.address, 'RT 001/RW 002', OPTIONAL],
  ],
  holidays: [
    [
      HOLIDAY_COLUMNS.date,
      '17/08/2027',
      { en: 'Required. Day, month, year.', id: 'Wajib diisi. Tanggal, bulan, tahun.' },
    ],
    [HOLIDAY_COLUMNS.name, 'Proklamasi Kemerdekaan', REQUIRED],
    [
      HOLIDAY_COLUMNS.endDate,
      '18/08/2027',
      { en: 'Only for a holiday of several days.', id: 'Hanya untuk libur beberapa hari.' },
    ],
  ],
};
