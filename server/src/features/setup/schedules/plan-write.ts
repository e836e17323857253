import { scheduleTermsSchema, type ScheduleDraft } from '@tapak/core/api/schedules';
import { validateInput } from '@tapak/core/errors/field-issues';
import { getDefaultEffectiveDate } from '@tapak/core/rules/effective-dates';
import type { ScheduleTerms } from '@tapak/core/rules/shift';
import { findOverlappingWeekday } from '@tapak/core/rules/shift-overlap';
import type { IsoDate } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '../../../api-error';
import { assertDateNotPast } from '../settings-change';
import type { ScheduleTarget, ScheduleWrite } from './store-schedules';

type WriteOptions = Pick<ScheduleDraft, 'isDefault' | 'effectiveFrom'>;

/** Checks the terms as a whole, and returns them without any other field of `input`. */
export function parseScheduleTerms(input: ScheduleTerms): ScheduleTerms {
  const result = validateInput(scheduleTermsSchema, input);
  if (!result.success) throw new ApiError('invalid_input', { fields: result.issues });

  const weekday = findOverlappingWeekday(input);
  if (weekday === undefined) return result.value;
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
