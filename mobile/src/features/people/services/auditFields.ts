import type { Gender } from '@tapak/core/api/people';
import type { ExcusePart } from '@tapak/core/rules/day';
import type { PostingTerms } from '@tapak/core/rules/posting-terms';
import type { RegionType, Role } from '@tapak/core/rules/scope';
import { TIME_ZONES, type ClockTime, type IsoDate, type TimeZone } from '@tapak/core/time';
import type { TFunction } from 'i18next';
import { NO_VALUE, type Formatters } from '../../../shared/i18n/formatters';
import type { peopleStrings } from '../strings';

export interface AuditTextContext extends Formatters {
  t: TFunction<['people', 'common']>;
  /** `AuditEntry.names` */
  names: Record<string, string>;
}

export type AuditField = Exclude<keyof typeof peopleStrings.en.fields, 'status' | 'createdNames'>;

/** The audit trail stores a field's value with the type that the field has in the API. */
type ValueFormatter<Value> = (value: Value, context: AuditTextContext) => string;

const COORDINATE_DECIMALS = 7;

const formatText: ValueFormatter<string> = (text) => text;
const formatCount: ValueFormatter<number> = (count, { formatNumber }) => formatNumber(count);
const formatDay: ValueFormatter<IsoDate> = (date, { formatDate }) => formatDate(date);
const formatMonthName: ValueFormatter<string> = (month, { formatMonth }) => formatMonth(month);
const formatHour: ValueFormatter<ClockTime> = (time, { formatClockTime }) => formatClockTime(time);
const formatInstant: ValueFormatter<string> = (at, { formatDateTime }) => formatDateTime(at);
const formatRate: ValueFormatter<number> = (rate, context) => context.formatRate(rate);
const formatRadius: ValueFormatter<number> = (radiusM, context) => context.formatDistance(radiusM);
const formatZone: ValueFormatter<TimeZone> = (timezone) => TIME_ZONES[timezone].abbreviation;
const formatBoolean: ValueFormatter<boolean> = (value, { t }) =>
  t(value ? 'audit.yes' : 'audit.no');
const formatName: ValueFormatter<string> = (id, { names }) => names[id] ?? NO_VALUE;
const formatRole: ValueFormatter<Role> = (role, { t }) => t(`common:role.${role}`);
const formatCoordinate: ValueFormatter<number> = (degrees, { formatNumber }) =>
  formatNumber(degrees, COORDINATE_DECIMALS);

function createListFormatter<Item>(
  formatItem: ValueFormatter<Item>,
  separator = ', ',
): ValueFormatter<Item[]> {
  return (items, context) => items.map((item) => formatItem(item, context)).join(separator);
}

function formatDayHours(
  dayHours: Record<string, { startTime: ClockTime; endTime: ClockTime }>,
  { formatWeekday, formatClockTime }: AuditTextContext,
): string {
  const lines = Object.entries(dayHours).map(
    ([weekday, { startTime, endTime }]) =>
      `${formatWeekday(Number(weekday))} ${formatClockTime(startTime)} – ${formatClockTime(endTime)}`,
  );
  return lines.join('\n');
}

function formatPlannedPosting(
  posting: PostingTerms & { effectiveFrom: IsoDate },
  context: AuditTextContext,
): string {
  const names = [posting.villageId, posting.subdistrictId, posting.scheduleId].flatMap((id) =>
    id ? formatName(id, context) : [],
  );
  const terms = [posting.position, formatRole(posting.role, context), ...names].join(' · ');
  return `${context.formatDate(posting.effectiveFrom)}: ${terms}`;
}

/** Every field that a feature audits, in display order. Add a new one here and to `strings`. */
export const AUDIT_FORMATTERS: Record<AuditField, ValueFormatter<never>> = {
  name: formatText,
  fullName: formatText,
  type: (type: RegionType, { t }) => t(`common:regionType.${type}`),
  code: formatText,
  parentId: formatName,
  parentName: formatText,
  regionId: formatName,
  regionName: formatText,
  regionNames: createListFormatter(formatText),

  employeeId: formatText,
  email: formatText,
  role: formatRole,
  position: formatText,
  villageId: formatName,
  subdistrictId: formatName,
  scheduleId: formatName,
  active: formatBoolean,
  lastDay: formatDay,
  passwordExpiresAt: formatInstant,

  nik: formatText,
  nipd: formatText,
  nip: formatText,
  birthPlace: formatText,
  birthDate: formatDay,
  education: formatText,
  gender: (gender: Gender, { t }) => t(`gender.${gender}`),
  religion: formatText,
  rank: formatText,
  appointmentNumber: formatText,
  appointmentDate: formatDay,
  dismissalNumber: formatText,
  dismissalDate: formatDay,
  notes: formatText,
  phone: formatText,
  address: formatText,

  lat: formatCoordinate,
  lng: formatCoordinate,
  radiusM: formatRadius,
  timezone: formatZone,
  startsOn: formatDay,

  date: formatDay,
  startDate: formatDay,
  endDate: formatDay,
  part: (part: ExcusePart, { t }) => t(`common:excusePart.${part}`),
  workDays: createListFormatter<number>((day, { formatWeekday }) => formatWeekday(day, 'short')),
  startTime: formatHour,
  endTime: formatHour,
  graceMin: (minuteCount: number, { formatDuration }) => formatDuration(minuteCount),
  dayHours: formatDayHours,
  isDefault: formatBoolean,

  latePctPerEvent: formatRate,
  earlyPctPerEvent: formatRate,
  absentPctPerDay: formatRate,
  maxPctPerMonth: formatRate,

  defaultTimezone: formatZone,
  defaultRadiusM: formatRadius,
  letterhead: formatText,
  agencyName: formatText,
  logoFileName: formatText,
  paper: formatText,
  terms: (terms: Record<string, string>) => Object.values(terms).join(' · '),
  allowedMockApps: createListFormatter(formatText, '\n'),
  signerName: formatText,
  signerTitle: formatText,
  signerNip: formatText,

  month: formatMonthName,
  revision: formatCount,
  villageCount: formatCount,
  created: formatCount,
  updated: formatCount,
  slipCount: formatCount,
  resetUserIds: createListFormatter(formatName, '\n'),

  reason: formatText,
  comment: formatText,
  effectiveFrom: formatDay,
  effectiveMonth: formatMonthName,
  plannedPostings: createListFormatter(formatPlannedPosting, '\n'),
  withdrawnFrom: formatDay,
  withdrawnAt: formatInstant,
};
