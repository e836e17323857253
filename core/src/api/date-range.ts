import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import type { DateRange } from '../rules/facts';
import { countDays } from '../time';

/** Requires `endDate` to be on or after `startDate`, and the range to span at most `maxDays`. */
export function createDateRangeCheck(maxDays: number): z.core.$ZodCheck<DateRange> {
  return z.superRefine<DateRange>((range, context) => {
    const dayCount = countDays(range.startDate, range.endDate);
    if (dayCount >= 1 && dayCount <= maxDays) return;
    context.addIssue({
      code: 'custom',
      path: ['endDate'],
      message: toIssueMessage(dayCount < 1 ? 'end_before_start' : 'range_too_long'),
      params: { limit: maxDays },
    });
  });
}
