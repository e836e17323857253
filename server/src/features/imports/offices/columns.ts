import { findCodeIndex, VILLAGE_COLUMNS } from '../regions/columns';
import type { Column, TableLayout } from '../tables/layout';

export const OFFICE_COLUMNS = {
  ...VILLAGE_COLUMNS,
  village: {
    ...VILLAGE_COLUMNS.village,
    aliases: [
      ...VILLAGE_COLUMNS.village.aliases,
      'Nama',
      'Name',
      'Nama Wilayah',
      'Kantor Desa',
      'Nama Kantor',
    ],
  },
  lat: {
    id: 'Lintang',
    en: 'Latitude',
    aliases: ['Lat', 'Garis Lintang', 'Koordinat Lintang', 'Y'],
  },
  southLat: {
    id: 'Lintang Selatan',
    en: 'South latitude',
    aliases: ['Lintang (LS)', 'Latitude (LS)', 'Latitude (S)', 'LS'],
  },
  lng: {
    id: 'Bujur',
    en: 'Longitude',
    aliases: [
      'Lng',
      'Lon',
      'Long',
      'Longtitude',
      'Garis Bujur',
      'Koordinat Bujur',
      'Bujur Timur',
      'BT',
      'X',
    ],
  },
  coordinates: {
    id: 'Koordinat',
    en: 'Coordinates',
    aliases: ['Titik Koordinat', 'Titik Kantor', 'Lat/Long', 'Lat/Lng'],
  },
  radiusM: { id: 'Radius', en: 'Radius', aliases: ['Radius m', 'Radius meter', 'Radius Absen'] },
  timezone: { id: 'Zona Waktu', en: 'Time zone', aliases: ['Zona'], isRepeatable: true },
} satisfies Record<string, Column>;
export type OfficeField = keyof typeof OFFICE_COLUMNS;

export const OFFICE_LAYOUT: TableLayout<OfficeField> = {
  columns: OFFICE_COLUMNS,
  requiredGroups: [
    ['lat', 'southLat', 'coordinates'],
    ['lng', 'coordinates'],
  ],
  groupingFields: [['subdistrict']],
  // In Indonesia no latitude is also a longitude.
  inferColumns: (cells) => [
    ['villageCode', findCodeIndex(cells)],
    ['lat', cells.findIndex((cell) => /^-?(\d|1[01])[.,]\d{3,}$/.test(cell))],
    ['lng', cells.findIndex((cell) => /^(9\d|1[0-4]\d)[.,]\d{3,}$/.test(cell))],
  ],
};
