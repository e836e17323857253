import { addMonths, getMonth, type IsoMonth } from '@tapak/core/time';
import { useOfficeToday } from './useServerClock';

/** The month whose report is due. */
export function usePreviousMonth(): IsoMonth {
  return addMonths(getMonth(useOfficeToday()), -1);
}
