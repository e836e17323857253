import { monthSchema } from '@tapak/core/api/fields';
import { getMonth, type IsoMonth } from '@tapak/core/time';
import { useToday } from '.';

/** The running month replaces a missing or malformed `param`, which can come from a typed URL. */
export function useMonthParam(param: string | undefined): IsoMonth {
  const runningMonth = getMonth(useToday());
  return monthSchema.safeParse(param).data ?? runningMonth;
}
