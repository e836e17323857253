import type { Language } from '@tapak/core/language';
import type { DateRange } from '@tapak/core/rules/facts';
import { getFirstDate, type IsoDate, type IsoMonth } from '@tapak/core/time';

export const LOCALES: Record<Language, string> = { id: 'id-ID', en: 'en-GB' };

// An ISO date parses as midnight UTC, so formatting it in UTC keeps the date.
function createFormats(options: Intl.DateTimeFormatOptions): Record<Language, Intl.DateTimeFormat> {
  return {
    id: new Intl.DateTimeFormat(LOCALES.id, { ...options, timeZone: 'UTC' }),
    en: new Intl.DateTimeFormat(LOCALES.en, { ...options, timeZone: 'UTC' }),
  };
}

const FORMATS = {
  date: createFormats({ dateStyle: 'long' }),
  weekday: createFormats({ weekday: 'long' }),
  shortWeekday: createFormats({ weekday: 'short' }),
  monthName: createFormats({ month: 'long' }),
  monthAndYear: createFormats({ month: 'long', year: 'numeric' }),
};

/** `8 Februari 2027` in the default `style`. */
export function formatDate(
  date: IsoDate,
  language: Language,
  style: keyof typeof FORMATS = 'date',
): string {
  return FORMATS[style][language].format(new Date(date));
}

/** `Senin, 8 Februari 2027`. The comma is explicit, because ICU versions differ on it in English. */
export function formatDateWithWeekday(date: IsoDate, language: Language): string {
  return `${formatDate(date, language, 'weekday')}, ${formatDate(date, language)}`;
}

/** `8–9 Februari 2027` */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  return FORMATS.date[language].formatRange(new Date(startDate), new Date(endDate));
}

/** `Februari 2027` */
export function formatMonth(month: IsoMonth, language: Language): string {
  return formatDate(getFirstDate(month), language, 'monthAndYear');
}
