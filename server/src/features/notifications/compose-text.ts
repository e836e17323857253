import type { RegionTerms } from '@tapak/core/api/auth';
import type { NotificationEvent } from '@tapak/core/api/notifications';
import { fillTemplate, type Language } from '@tapak/core/language';
import { APPLICATION_NAMES, NOTIFICATION_TEMPLATES, type NotificationText } from './templates';

/** The reader's language, and their regency's own words for a village and its posts. */
export interface ReaderLocale {
  language: Language;
  terms: RegionTerms;
}

// An ISO date parses as midnight UTC, so formatting it in UTC keeps the date.
function createDateFormats(
  options: Intl.DateTimeFormatOptions,
): Record<Language, Intl.DateTimeFormat> {
  return {
    id: new Intl.DateTimeFormat('id-ID', { ...options, timeZone: 'UTC' }),
    en: new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' }),
  };
}

const DAY_FORMATS = createDateFormats({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
const RANGE_FORMATS = createDateFormats({ dateStyle: 'long' });
const MONTH_FORMATS = createDateFormats({ month: 'long', year: 'numeric' });
const ENGLISH_POSTS = { secretary: 'Village Secretary', head: 'Village Head' };

function formatEventValues(
  event: NotificationEvent,
  { language, terms }: ReaderLocale,
): Record<string, string> {
  const values: Record<string, string> = { ...terms };
  if ('villageName' in event) values.villageName = event.villageName;
  if ('date' in event) values.date = DAY_FORMATS[language].format(new Date(event.date));
  if ('month' in event) values.month = MONTH_FORMATS[language].format(new Date(event.month));
  if ('startDate' in event) {
    values.dates = RANGE_FORMATS[language].formatRange(
      new Date(event.startDate),
      new Date(event.endDate),
    );
  }
  if ('applicationKind' in event) {
    values.application = APPLICATION_NAMES[event.applicationKind][language];
    values.applicantName = event.applicantName;
    if (event.resumesOn) values.resumesOn = DAY_FORMATS[language].format(new Date(event.resumesOn));
  }
  if ('tier' in event) values.post = (language === 'id' ? terms : ENGLISH_POSTS)[event.tier];
  return values;
}

export function composeNotificationText(
  event: NotificationEvent,
  locale: ReaderLocale,
): NotificationText {
  const template = NOTIFICATION_TEMPLATES[event.kind][locale.language];
  const values = formatEventValues(event, locale);
  return { title: fillTemplate(template.title, values), body: fillTemplate(template.body, values) };
}
