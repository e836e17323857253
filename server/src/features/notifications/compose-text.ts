import type { RegionTerms } from '@tapak/core/api/auth';
import type { NotificationEvent } from '@tapak/core/api/notifications';
import { fillTemplate, type Language } from '@tapak/core/language';
import { formatDateRange, formatDateWithWeekday, formatMonth } from '../../date-format';
import { APPLICATION_NAMES, NOTIFICATION_TEMPLATES, type NotificationText } from './templates';

/** The reader's language, and their regency's own words for a village and its posts. */
export interface ReaderLocale {
  language: Language;
  terms: RegionTerms;
}

const ENGLISH_POSTS = { secretary: 'Village Secretary', head: 'Village Head' };

function formatEventValues(
  event: NotificationEvent,
  { language, terms }: ReaderLocale,
): Record<string, string> {
  const values: Record<string, string> = { ...terms };
  if ('villageName' in event) values.villageName = event.villageName;
  if ('date' in event) values.date = formatDateWithWeekday(event.date, language);
  if ('month' in event) values.month = formatMonth(event.month, language);
  if ('startDate' in event) values.dates = formatDateRange(event, language);
  if ('applicationKind' in event) {
    values.application = APPLICATION_NAMES[event.applicationKind][language];
    values.applicantName = event.applicantName;
    if (event.resumesOn) values.resumesOn = formatDateWithWeekday(event.resumesOn, language);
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
