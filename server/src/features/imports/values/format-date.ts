import type { LocalizedText } from '@tapak/core/language';
import type { IsoDate } from '@tapak/core/time';
import dayjs from 'dayjs';
import 'dayjs/locale/id.js';

export function localizeDate(date: IsoDate, pattern = 'D MMMM YYYY'): LocalizedText {
  return { en: dayjs(date).format(pattern), id: dayjs(date).locale('id').format(pattern) };
}

export function localizeDateWithWeekday(date: IsoDate): LocalizedText {
  return localizeDate(date, 'dddd, D MMMM YYYY');
}
