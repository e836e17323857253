import type { Column, TableLayout } from '../tables/layout';
import { parseDates } from '../values/date-lists';
import { parseWeekday } from '../values/dates';

export const HOLIDAY_COLUMNS = {
  date: {
    id: 'Tanggal',
    en: 'Date',
    aliases: [
      'Tanggal Libur',
      'Hari/Tanggal',
      'Hari dan Tanggal',
      'Tgl',
      'Tanggal Mulai',
      'Mulai',
      'Dari',
      'Holiday date',
      'Start date',
      'Start',
      'From',
    ],
  },
  endDate: {
    id: 'Tanggal Selesai',
    en: 'End date',
    aliases: ['Tanggal Akhir', 'Sampai Tanggal', 'Selesai', 'Sampai', 'End', 'To', 'Until'],
  },
  name: {
    id: 'Nama',
    en: 'Name',
    aliases: [
      'Nama Hari Libur',
      'Nama Libur',
      'Hari Libur',
      'Libur',
      'Holiday name',
      'Holiday',
      'Keterangan',
      'Uraian',
      'Ket',
      'Summary',
      'Subject',
      'Description',
    ],
    isRepeatable: true,
  },
  weekday: { id: 'Hari', en: 'Day', aliases: ['Weekday'] },
  month: { id: 'Bulan', en: 'Month', aliases: [], isRepeatable: true },
  year: { id: 'Tahun', en: 'Year', aliases: [], isRepeatable: true },
  category: {
    id: 'Jenis',
    en: 'Type',
    aliases: ['Is national holiday', 'Is holiday', 'Jenis Libur', 'Kategori', 'Category', 'Status'],
  },
} satisfies Record<string, Column>;
export type HolidayField = keyof typeof HOLIDAY_COLUMNS;

export const HOLIDAY_LAYOUT: TableLayout<HolidayField> = {
  columns: HOLIDAY_COLUMNS,
  requiredGroups: [['date'], ['name']],
  inferColumns(cells) {
    const [dateIndex = -1, endDateIndex = -1] = cells.flatMap((cell, index) =>
      parseDates(cell) ? [index] : [],
    );
    return [
      ['date', dateIndex],
      ['endDate', endDateIndex],
      [
        'name',
        cells.findIndex((cell) => /\p{L}/u.test(cell) && !parseWeekday(cell) && !parseDates(cell)),
      ],
    ];
  },
};
