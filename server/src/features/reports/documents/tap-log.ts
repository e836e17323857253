import type { TapFlag, TapKind } from '@tapak/core/rules/tap';
import { TIME_ZONES } from '@tapak/core/time';
import type { TapLogEntry } from '../data/report-data';
import { createTable, type Column, type Table } from './document';
import { NAME_COLUMN } from './recap-columns';

const KIND_LABELS: Record<TapKind, string> = { in: 'Masuk', out: 'Pulang' };
const FLAG_LABELS: Record<TapFlag, string> = {
  clock_skew: 'Jam HP tidak sesuai',
  shared_device: 'Satu HP dipakai beberapa orang',
  rooted: 'HP di-root',
  emulator: 'Emulator',
  signal_unreadable: 'Pemeriksaan HP tidak terbaca',
  selfie_reused: 'Swafoto pernah dipakai',
  coordinates_reused: 'Koordinat sama persis dengan hari lain',
  outside_shift: 'Jauh di luar jam kerja',
};

function describeReview({ isDisallowed, flags }: TapLogEntry): string {
  const labels = flags.map((flag) => FLAG_LABELS[flag]);
  return (isDisallowed ? ['Dinyatakan tidak sah', ...labels] : labels).join('; ');
}

const TAP_COLUMNS: Column<TapLogEntry>[] = [
  { title: 'Tanggal', type: 'date', width: 12, getValue: (tap) => tap.date },
  { ...NAME_COLUMN, type: 'label' },
  { title: 'ID Pegawai', type: 'label', width: 18, getValue: (tap) => tap.employeeId },
  { title: 'Absen', type: 'label', width: 9, getValue: (tap) => KIND_LABELS[tap.kind] },
  { title: 'Jam', type: 'time', width: 8, getValue: (tap) => tap.time },
  {
    title: 'Zona',
    type: 'label',
    width: 7,
    getValue: (tap) => TIME_ZONES[tap.timezone].abbreviation,
  },
  {
    title: 'Terlambat',
    caption: '(menit)',
    type: 'count',
    width: 11,
    getValue: (tap) => tap.lateMin || null,
  },
  {
    title: 'Pulang cepat',
    caption: '(menit)',
    type: 'count',
    width: 13,
    getValue: (tap) => tap.earlyMin || null,
  },
  { title: 'Jarak', caption: '(m)', type: 'count', width: 9, getValue: (tap) => tap.distanceM },
  { title: 'Akurasi', caption: '(m)', type: 'count', width: 9, getValue: (tap) => tap.accuracyM },
  { title: 'Catatan', type: 'text', width: 44, getValue: describeReview },
];

export function createTapLogTable(taps: TapLogEntry[]): Table {
  return createTable(TAP_COLUMNS, taps);
}
