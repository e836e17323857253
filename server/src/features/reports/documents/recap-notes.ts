import { groupByKey } from '@tapak/core/grouping';
import type { ExcusePart } from '@tapak/core/rules/day';
import type { DeductionRates } from '@tapak/core/rules/recap';
import { isAwaitingFinalisation } from '@tapak/core/rules/report-state';
import { getLastDate, getLocalDate } from '@tapak/core/time';
import { formatDate } from '../../../date-format';
import { getRegionTitle } from '../../../print/region-titles';
import type { RecapData, VillageContent } from '../data/report-data';
import type { Note } from './document';
import { formatNumber, formatPeriod } from './format';
import { sumVillages } from './recap-columns';

// Each function returns no note where it has nothing to say.

const EXCUSE_PART_LABELS: Record<ExcusePart, string> = {
  in: 'absen masuk',
  out: 'absen pulang',
  day: 'sehari penuh',
};

export const LEGEND_NOTE: Note = {
  label: 'Keterangan',
  paragraphs: [
    'H = hadir; I = izin; S = sakit; DL = dinas luar; TK = tanpa keterangan; L = libur atau belum mulai; TL = terlambat; PC = pulang cepat atau tidak absen pulang.',
    '* = hari dengan koreksi atau dispensasi, dihitung pada kolom Koreksi. Kotak kosong = hari belum berakhir atau di luar masa tugas.',
  ],
};

export const FORMULA_NOTE: Note = {
  label: 'Kehadiran',
  paragraphs: [
    '(H + I + S + DL) ÷ hari kerja × 100. Hari terlambat (TL) dan pulang cepat (PC) tetap dihitung hadir.',
  ],
};

function createNotes(label: string, paragraphs: string[]): Note[] {
  return paragraphs.length > 0 ? [{ label, paragraphs }] : [];
}

/** One entry for each sub-district, such as `Kecamatan Tanjung: Mekarsari; Sukamaju`. */
function listVillageNames({ issuer }: RecapData, villages: VillageContent[]): string[] {
  return [...groupByKey(villages, (village) => village.subdistrictId).values()].map((group) => {
    const subdistrict = getRegionTitle('subdistrict', group[0].subdistrictName, issuer.terms);
    return `${subdistrict}: ${group.map((village) => village.name).join('; ')}`;
  });
}

function describeRates(rates: DeductionRates | null): string {
  if (!rates) return 'Belum ada aturan potongan, sehingga potongan 0%.';
  return [
    `Terlambat ${formatNumber(rates.latePctPerEvent)}% per kejadian`,
    `pulang cepat ${formatNumber(rates.earlyPctPerEvent)}% per kejadian`,
    `tanpa keterangan ${formatNumber(rates.absentPctPerDay)}% per hari`,
    `paling banyak ${formatNumber(rates.maxPctPerMonth)}% per bulan.`,
  ].join('; ');
}

/** States the most common rates, then names the villages that have others. */
export function createRateNotes(data: RecapData): Note[] {
  const staffedVillages = data.villages.filter((village) => village.officials.length > 0);
  const groups = [...groupByKey(staffedVillages, (village) => describeRates(village.rates))];
  groups.sort(([, first], [, second]) => second.length - first.length);
  const paragraphs = groups.map(([description, villages], index) =>
    index === 0
      ? description
      : `Kecuali di ${listVillageNames(data, villages).join(' dan ')}. ${description}`,
  );
  return createNotes('Potongan', paragraphs);
}

export function createPeriodNotes({ month, villages, createdAt, issuer }: RecapData): Note[] {
  const { throughDate } = sumVillages(villages);
  const hasMonthEnded = getLocalDate(createdAt.getTime(), issuer.timezone) > getLastDate(month);
  if (throughDate === getLastDate(month) || (throughDate === null && hasMonthEnded)) return [];
  return createNotes('Periode', [
    throughDate
      ? `Angka dihitung sampai dengan ${formatDate(throughDate, 'id')}.`
      : 'Belum ada hari yang berakhir pada bulan ini.',
  ]);
}

/** Above the village level, names the villages that are not final and those that were revised. */
export function createVillageStateNotes(data: RecapData): Note[] {
  if (data.issuer.type === 'village') return [];
  const awaitedVillages = data.villages.filter((village) => isAwaitingFinalisation(village.state));
  const revisedVillages = data.villages.filter(
    ({ state, revision }) => state === 'final' && revision !== 0,
  );
  return [
    ...createNotes('Belum disahkan', listVillageNames(data, awaitedVillages)),
    ...createNotes('Direvisi', listVillageNames(data, revisedVillages)),
  ];
}

export function createNotStartedNotes({ issuer, villages }: RecapData): Note[] {
  const officials = villages
    .flatMap((village) => village.officials)
    .filter((official) => !official.hasStarted);
  if (officials.length === 0) return [];
  const subject =
    issuer.type === 'village'
      ? officials.map((official) => official.fullName).join('; ')
      : `${formatNumber(officials.length)} orang, ditandai pada rincian`;
  return createNotes('Belum mulai', [
    `Belum mulai absen, sehingga hari kerjanya belum dihitung: ${subject}`,
  ]);
}

export function createHolidayNotes({ holidays }: RecapData): Note[] {
  const descriptions = holidays.map(({ date, name }) => `${formatDate(date, 'id')}: ${name}`);
  return createNotes('Hari libur', descriptions.length > 0 ? [descriptions.join('; ')] : []);
}

export function createDispensationNotes({ issuer, villages }: RecapData): Note[] {
  const dispensationsById = groupByKey(
    villages.flatMap((village) => village.dispensations),
    ({ id }) => id,
  );
  const paragraphs = [...dispensationsById.values()].map(([dispensation]) => {
    const { startDate, endDate, part, regionType, regionName, reason } = dispensation;
    const region = getRegionTitle(regionType, regionName, issuer.terms);
    return `${formatPeriod(startDate, endDate)}, ${EXCUSE_PART_LABELS[part]}, ${region}: ${reason}`;
  });
  return createNotes('Dispensasi', paragraphs);
}

export function createRevisionNotes({ revisionDetails }: RecapData): Note[] {
  if (!revisionDetails) return [];
  const isUnchanged = revisionDetails.changes.length === 0;
  return [
    ...createNotes('Alasan revisi', [revisionDetails.reason]),
    ...createNotes(
      'Perubahan',
      isUnchanged ? ['Tidak ada hari atau angka yang berubah dari laporan sebelumnya.'] : [],
    ),
  ];
}
