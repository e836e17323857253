import { type Instant, TIME_ZONES, type TimeZone } from '@tapak/core/time';

export const PANEL_TIME_ZONE: TimeZone = 'Asia/Jakarta';

const formatter = new Intl.DateTimeFormat('en-GB', {
  timeZone: PANEL_TIME_ZONE,
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

export function formatPanelTime(time: Instant | string): string {
  return `${formatter.format(new Date(time))} ${TIME_ZONES[PANEL_TIME_ZONE].abbreviation}`;
}
