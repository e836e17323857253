import { calendarStrings } from './calendar';
import { deductionStrings } from './deduction';
import { generalStrings } from './general';
import { menuStrings } from './menu';
import { regencyStrings } from './regency';
import { regionStrings } from './region';
import { scheduleStrings } from './schedule';

export const setupStrings = {
  en: {
    ...calendarStrings.en,
    ...deductionStrings.en,
    ...generalStrings.en,
    ...menuStrings.en,
    ...regencyStrings.en,
    ...regionStrings.en,
    ...scheduleStrings.en,
  },
  id: {
    ...calendarStrings.id,
    ...deductionStrings.id,
    ...generalStrings.id,
    ...menuStrings.id,
    ...regencyStrings.id,
    ...regionStrings.id,
    ...scheduleStrings.id,
  },
};
