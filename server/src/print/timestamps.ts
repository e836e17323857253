import { getLocalDate, getLocalTime, TIME_ZONES, type TimeZone } from '@tapak/core/time';
import { formatDate } from '../date-format';

// Official documents are always in Indonesian, whatever the language of the user who exports them.

/** `1 Maret 2027` */
export function formatLocalDate(timestamp: Date, timezone: TimeZone): string {
  return formatDate(getLocalDate(timestamp.getTime(), timezone), 'id');
}

/** `1 Maret 2027, 08.05 WIB` */
export function formatTimestamp(timestamp: Date, timezone: TimeZone): string {
  const date = formatLocalDate(timestamp, timezone);
  const time = getLocalTime(timestamp.getTime(), timezone).replace(':', '.');
  return `${date}, ${time} ${TIME_ZONES[timezone].abbreviation}`;
}
