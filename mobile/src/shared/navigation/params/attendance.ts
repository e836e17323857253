import type { TapKind } from '@tapak/core/rules/tap';
import type { IsoDate, IsoMonth } from '@tapak/core/time';

export type AttendanceParams = {
  TapCapture: { kind: TapKind };
  WeekSchedule: undefined;
  PersonHistory: { userId: string; month?: IsoMonth };
  /** Without `userId`, the signed-in user's day. */
  DayDetail: { date: IsoDate; userId?: string };
};
