import type { DailyStatus } from '@tapak/core/rules/day';
import type { Tone } from './palette';

export const DAY_STATUS_TONES: Record<DailyStatus, Tone> = {
  present: 'success',
  late: 'warning',
  early: 'warning',
  late_early: 'warning',
  absent: 'danger',
  leave: 'primary',
  holiday: 'neutral',
  off: 'neutral',
};
