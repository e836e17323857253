import { EXCUSED_SUFFIX, type DayMark } from '@tapak/core/rules/day-mark';

/** The app's light palette, with rules dark enough to survive a photocopy. */
export const COLORS = {
  text: '#0D2240',
  secondary: '#55667F',
  rule: '#B9C3D3',
  headerFill: '#E9EEF6',
  sectionFill: '#F2F4F9',
  primary: '#1B62C4',
  primaryTint: '#E6EFFC',
  success: '#0B7358',
  successTint: '#DFF5EC',
  warning: '#8F5400',
  warningTint: '#FFF0D4',
  danger: '#B92A2A',
  dangerTint: '#FDE7E7',
  dayOffFill: '#DFE5EE',
};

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
  const style = MARK_STYLES[mark.replace(EXCUSED_SUFFIX, '') as DayMark | ''];
  return mark.endsWith(EXCUSED_SUFFIX) ? { ...style, isBold: true } : style;
}
