import { monthSchema } from '@tapak/core/api/fields';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import { useOfficeToday } from './useServerClock';

/** The current month replaces a missing or malformed `param`, which can come from a typed URL. */
export function useMonthParam(param: string | undefined): IsoMonth {
  const currentMonth = getMonth(useOfficeToday());
  return monthSchema.safeParse(param).data ?? currentMonth;
}
