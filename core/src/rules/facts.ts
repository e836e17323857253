import type { Instant, IsoDate, IsoMonth, TimeZone } from '../time';
import type { ExcusePart, LeaveType, TapFact } from './day';
import type { Geofence } from './geofence';
import type { DeductionRates } from './recap';
import type { ScheduleTerms, WeeklyHours } from './shift';
import type { TapKind } from './tap';

/** Both dates are included. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

interface OfficeFact extends Geofence {
  id: string;
  startsOn: IsoDate | null;
  enteredOn: IsoDate;
  /** When the office or its start date was entered. */
  enteredAt: Instant;
}

export interface ScheduleVersionFact {
  scheduleId: string;
  effectiveFrom: IsoDate;
  enteredAt: Instant;
}

/**
 * The settings of a village and of the regions above it.
 * Each list is in order of precedence: nearest region first, then latest version first.
 */
export interface VillageFacts {
  id: string;
  timezone: TimeZone;
  office: OfficeFact | null;
  allowedMockApps: string[];
  defaultSchedules: ScheduleVersionFact[];
  scheduleVersions: (ScheduleTerms & ScheduleVersionFact)[];
  specialHours: (WeeklyHours & DateRange)[];
  holidays: { date: IsoDate; name: string }[];
  dispensations: (DateRange & { part: ExcusePart })[];
  deductionRules: { effectiveMonth: IsoMonth; rates: DeductionRates }[];
}

export interface PostingFact {
  village: VillageFacts;
  scheduleId: string | null;
  startDate: IsoDate;
  endDate: IsoDate | null;
  enteredOn: IsoDate;
  startsAt: Instant;
  replacedAt: Instant | null;
  accessEndsAt: Instant | null;
}

/** Approved leave, which has a `type`, or an approved correction, which has a `part`. */
interface ApprovedApplicationFact extends DateRange {
  type: LeaveType | null;
  part: ExcusePart | null;
}

/** Everything that decides one person's days in a date range. */
export interface PersonFacts {
  userId: string;
  startsOn: IsoDate | null;
  startsOnChangedAt: Instant | null;
  firstSignInAt: Instant | null;
  /** The person's village postings, latest first. */
  postings: [PostingFact, ...PostingFact[]];
  taps: (TapFact & { date: IsoDate; kind: TapKind; timezone: TimeZone })[];
  applications: ApprovedApplicationFact[];
}
