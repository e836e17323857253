import { groupByKey } from '@tapak/core/grouping';
import type { TapFlag, TapKind } from '@tapak/core/rules/tap';
import { getDayOfMonth, TIME_ZONES } from '@tapak/core/time';
import type { RecapData, TapLogEntry } from '../data/report-data';
import { createTable, type Column, type Table } from './document';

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

interface TappedDay {
  /** Every tapped day has one, because an out-tap needs an earlier in-tap. */
  inTap: TapLogEntry;
  outTap: TapLogEntry | undefined;
  /** As in the day matrix, so that late minutes which an excuse or leave covers are explained. */
  mark: string;
}

function describeReview(tap: TapLogEntry | undefined): string[] {
  if (!tap) return [];
  const labels = tap.flags.map((flag) => FLAG_LABELS[flag]);
  if (tap.isDisallowed) labels.unshift('Tidak diakui');
  return labels.length > 0 ? [`${KIND_LABELS[tap.kind]}: ${labels.join('; ')}.`] : [];
}

const TAP_COLUMNS: Column<TappedDay>[] = [
  { title: 'Tanggal', type: 'date', width: 12, getValue: ({ inTap }) => inTap.date },
  { title: 'Nama', type: 'label', width: 34, getValue: ({ inTap }) => inTap.fullName },
  { title: 'ID Pegawai', type: 'label', width: 18, getValue: ({ inTap }) => inTap.employeeId },
  { title: 'Masuk', type: 'time', width: 9, getValue: ({ inTap }) => inTap.time },
  { title: 'Pulang', type: 'time', width: 9, getValue: ({ outTap }) => outTap?.time ?? null },
  {
    title: 'Zona',
    type: 'label',
    width: 7,
    getValue: ({ inTap }) => TIME_ZONES[inTap.timezone].abbreviation,
  },
  {
    title: 'Terlambat',
    caption: '(menit)',
    type: 'count',
    width: 12,
    getValue: ({ inTap }) => inTap.lateMin || null,
  },
  {
    title: 'Pulang cepat',
    caption: '(menit)',
    type: 'count',
    width: 14,
    getValue: ({ outTap }) => outTap?.earlyMin || null,
  },
  {
    title: 'Jarak masuk',
    caption: '(m)',
    type: 'count',
    width: 14,
    getValue: ({ inTap }) => inTap.distanceM,
  },
  {
    title: 'Jarak pulang',
    caption: '(m)',
    type: 'count',
    width: 14,
    getValue: ({ outTap }) => outTap?.distanceM ?? null,
  },
  { title: 'Dihitung', type: 'identifier', width: 10, getValue: ({ mark }) => mark },
  {
    title: 'Catatan',
    type: 'text',
    width: 44,
    getValue: ({ inTap, outTap }) => [inTap, outTap].flatMap(describeReview).join(' '),
  },
];

/** One row for each person and day. In `taps`, a day's in-tap comes before its out-tap. */
export function createTapLogTable({ taps, villages }: RecapData): Table {
  const officials = villages.flatMap((village) => village.officials);
  const marksByEmployeeId = new Map(officials.map(({ employeeId, marks }) => [employeeId, marks]));
  const getMark = ({ employeeId, date }: TapLogEntry): string =>
    marksByEmployeeId.get(employeeId)?.[getDayOfMonth(date) - 1] ?? '';

  const tapsByDay = groupByKey(taps, (tap) => `${tap.date} ${tap.employeeId}`);
  const days = [...tapsByDay.values()].map(([inTap, outTap]) => ({
    inTap,
    outTap,
    mark: getMark(inTap),
  }));
  return createTable(TAP_COLUMNS, days);
}
