import { parseDayMark, type DayMark } from '@tapak/core/rules/day-mark';
import { COLORS } from '../../../print/print-colors';

export interface MarkStyle {
  color: string;
  fill?: string;
  /** Tells an exception from an ordinary day on a black-and-white print. */
  isBold: boolean;
}

const WARNING_STYLE: MarkStyle = { color: COLORS.warning, fill: COLORS.warningTint, isBold: true };
const LEAVE_STYLE: MarkStyle = { color: COLORS.primary, fill: COLORS.primaryTint, isBold: true };

export const MARK_STYLES: Record<DayMark | '', MarkStyle> = {
  '': { color: COLORS.text, isBold: false },
  H: { color: COLORS.text, isBold: false },
  L: { color: COLORS.secondary, fill: COLORS.dayOffFill, isBold: false },
  TK: { color: COLORS.danger, fill: COLORS.dangerTint, isBold: true },
  TL: WARNING_STYLE,
  PC: WARNING_STYLE,
  'TL/PC': WARNING_STYLE,
  I: LEAVE_STYLE,
  S: LEAVE_STYLE,
  DL: LEAVE_STYLE,
};

/** `mark` is a result of `formatDayMark`. */
export function getMarkStyle(mark: string): MarkStyle {
  const parsedMark = parseDayMark(mark);
  const style = MARK_STYLES[parsedMark?.mark ?? ''];
  return parsedMark?.isExcused ? { ...style, isBold: true } : style;
}
