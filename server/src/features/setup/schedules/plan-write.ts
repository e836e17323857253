import { scheduleTermsSchema, type ScheduleDraft } from '@tapak/core/api/schedules';
import { getDefaultEffectiveDate } from '@tapak/core/rules/effective-dates';
import type { ScheduleTerms } from '@tapak/core/rules/shift';
import { findOverlappingWeekday } from '@tapak/core/rules/shift-overlap';
import type { IsoDate } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { createFieldError } from '../../../api-error';
import { assertDateNotPast, requireValidInput } from '../../../input-checks';
import type { ScheduleWrite } from './store-schedules';
import type { ScheduleTarget } from './targets';

type WriteOptions = Pick<ScheduleDraft, 'isDefault' | 'effectiveFrom'>;

/** Checks the terms as a whole, and returns them without any other field of `input`. */
export function parseScheduleTerms(input: ScheduleTerms): ScheduleTerms {
  const terms = requireValidInput(scheduleTermsSchema, input);

  const weekday = findOverlappingWeekday(input);
  if (weekday === undefined) return terms;
  const field = input.dayHours[weekday] ? `dayHours.${weekday}.endTime` : 'endTime';
  throw createFieldError(field, 'shift_overlaps_next');
}

function planDefaultDate(target: ScheduleTarget, options: WriteOptions): IsoDate | null {
  if (target.defaultFrom === null)
    return options.effectiveFrom ?? getDefaultEffectiveDate('first', target.today);

  // Another default gives the staff new hours, so it is dated like any other change of hours.
  const date = options.effectiveFrom ?? getDefaultEffectiveDate('change', target.today);
  if (target.scheduleId !== target.defaultScheduleId) return options.isDefault ? date : null;
  return options.isDefault && date < target.defaultFrom ? date : null;
}

export function planScheduleWrite(
  target: ScheduleTarget,
  options: WriteOptions,
): ScheduleWrite & { effectiveFrom: IsoDate } {
  const effectiveFrom =
    options.effectiveFrom ??
    getDefaultEffectiveDate(target.scheduleId ? 'change' : 'first', target.today);
  assertDateNotPast('effectiveFrom', effectiveFrom, target.today);
  return {
    id: target.scheduleId ?? randomUUID(),
    villageId: target.villageId,
    effectiveFrom,
    defaultFrom: planDefaultDate(target, options),
  };
}
