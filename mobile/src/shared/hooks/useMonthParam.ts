import { monthSchema } from '@tapak/core/api/fields';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import { useToday } from './useServerClock';

/** The current month replaces a missing or malformed `param`, which can come from a typed URL. */
export function useMonthParam(param: string | undefined): IsoMonth {
  const currentMonth = getMonth(useToday());
  return monthSchema.safeParse(param).data ?? currentMonth;
}
