import { parseRegionCode } from '@tapak/core/region-code';
import type { Column, TableLayout } from '../tables/layout';

/** The columns that name a village, in a list of any kind. */
export const VILLAGE_COLUMNS = {
  villageCode: {
    id: 'Kode Desa',
    en: 'Village code',
    aliases: [
      'Kode Desa/Kelurahan',
      'Kode Kemendagri',
      'Kode Wilayah',
      'Kode PUM',
      'Kd Desa',
      'Region code',
      'Kode',
      'Code',
    ],
    isRepeatable: true,
  },
  subdistrict: {
    id: 'Kecamatan',
    en: 'Sub-district',
    aliases: ['Nama Kecamatan', 'Sub-district name', 'District'],
    isRepeatable: true,
  },
  village: {
    id: 'Desa',
    en: 'Village',
    aliases: [
      'Nama Desa',
      'Desa/Kelurahan',
      'Kelurahan/Desa',
      'Nama Desa/Kelurahan',
      'Desa/Kel',
      'Village name',
    ],
    isRepeatable: true,
  },
} satisfies Record<string, Column>;
export type VillageField = keyof typeof VILLAGE_COLUMNS;

export const REGION_COLUMNS = {
  code: {
    id: 'Kode',
    en: 'Code',
    aliases: ['Kode Kemendagri', 'Kode Wilayah', 'Region code', 'ID'],
  },
  name: { id: 'Nama', en: 'Name', aliases: ['Nama Wilayah', 'Wilayah', 'Region name', 'Region'] },
  subdistrictCode: {
    id: 'Kode Kecamatan',
    en: 'Sub-district code',
    aliases: ['Kd Kecamatan'],
    isRepeatable: true,
  },
  ...VILLAGE_COLUMNS,
  urbanWard: { id: 'Kelurahan', en: 'Urban ward', aliases: ['Nama Kelurahan'] },
  villageType: { id: 'Status', en: 'Type', aliases: ['Status Pemerintahan', 'Jenis', 'Tipe'] },
  // Read only to recognize a staff list, whose "Nama" holds people.
  position: { id: 'Jabatan', en: 'Position', aliases: ['NIK', 'NIPD', 'Tanggal Lahir'] },
} satisfies Record<string, Column>;
export type RegionField = keyof typeof REGION_COLUMNS;

/** The index of the longest region code: a row can also hold its parent's code. */
export function findCodeIndex(cells: string[]): number {
  const lengths = cells.map((cell) => parseRegionCode(cell)?.code.length ?? 0);
  return lengths.indexOf(Math.max(1, ...lengths));
}

/** Either one region a row (code, name), or one village a row beside its sub-district. */
export const REGION_LAYOUT: TableLayout<RegionField> = {
  columns: REGION_COLUMNS,
  requiredGroups: [
    ['code', 'villageCode', 'subdistrictCode', 'subdistrict'],
    ['name', 'village', 'subdistrictCode'],
    ['name', 'village', 'subdistrict'],
  ],
  groupingFields: [['subdistrict', 'subdistrictCode']],
  inferColumns(cells) {
    const nameIndexes = cells.flatMap((cell, index) => (/\p{L}/u.test(cell) ? [index] : []));
    const [nameIndex = -1] = nameIndexes.length === 1 ? nameIndexes : [];
    return [
      ['code', findCodeIndex(cells)],
      ['name', nameIndex],
    ];
  },
};
