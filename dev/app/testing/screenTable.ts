import type { Role } from '@tapak/core/rules/scope';
import type { RouteName, TabName } from '@tapak/mobile/src/shared/navigation/routeTypes';

export type ScreenViewer = Role | 'signedOut' | 'temporaryPassword' | 'firstSignIn';

type ScreenName = Exclude<RouteName, 'Tabs'> | TabName;

/**
 * Who opens each screen in e2e/screens.spec.ts, and at which path. `:name` stands for an id from
 * e2e/support/screen-records.ts. A route that is missing here fails the type check.
 */
export const SCREEN_TABLE: Record<ScreenName, [ScreenViewer, string]> = {
  SignIn: ['signedOut', '/sign-in'],
  ForgotPassword: ['signedOut', '/forgot-password'],
  ResetCode: ['signedOut', '/forgot-password/siti/code'],
  FirstPassword: ['temporaryPassword', '/welcome/password'],
  PrivacyIntroduction: ['firstSignIn', '/welcome/privacy'],

  Home: ['official', '/home'],
  TapCapture: ['official', '/tap/out'],
  WeekSchedule: ['official', '/schedule'],
  History: ['official', '/history?month=2027-02'],
  DayDetail: ['official', '/history/days/2027-02-02'],
  Leave: ['official', '/leave'],
  LeaveForm: ['official', '/leave/new'],
  CorrectionForm: ['official', '/corrections/new/2027-03-01'],
  Inbox: ['official', '/inbox'],
  Directory: ['official', '/directory'],
  Profile: ['official', '/profile'],
  ChangePassword: ['official', '/profile/password'],
  PrivacyNotice: ['official', '/profile/privacy'],

  Approvals: ['head', '/approvals'],
  ApplicationDetail: ['head', '/applications/:applicationId'],
  ActingApprovers: ['head', '/acting-approvers'],
  ActingTermForm: ['head', '/acting-approvers/:villageId/head'],
  Dashboard: ['head', '/dashboard?month=2027-02'],
  TodayNames: ['head', '/regions/:villageId/today/absent'],
  DayMatrix: ['head', '/matrix/:villageId?month=2027-02'],
  PersonHistory: ['head', '/people/:userId/history?month=2027-02'],
  PersonnelForm: ['head', '/people/:userId/edit'],
  ProposePin: ['head', '/propose-pin'],
  Export: ['head', '/export'],
  VillageReport: ['head', '/village-reports/:villageId?month=2027-02'],
  RegionReview: ['head', '/regions/:villageId/review'],
  VillageSelfies: ['head', '/review/selfies/:villageId'],
  TapEvidence: ['head', '/review/taps/:tapId'],
  MockAttempts: ['head', '/review/fake-locations/:userId'],

  Review: ['monitor', '/review'],
  Reports: ['monitor', '/reports?month=2027-02'],
  FinalReport: ['monitor', '/final-reports/:reportId'],

  RegionDashboard: ['admin', '/regions/:subdistrictId?month=2027-02'],
  RegionReports: ['admin', '/region-reports/:subdistrictId?month=2027-02'],
  Manage: ['admin', '/manage'],
  Users: ['admin', '/manage/users'],
  UserForm: ['admin', '/manage/users/edit'],
  PersonDetail: ['admin', '/people/:userId'],
  PostingForm: ['admin', '/manage/users/:userId/posting'],
  AuditTrail: ['admin', '/manage/audit-trail'],
  Import: ['admin', '/manage/import'],
  Readiness: ['admin', '/manage/readiness'],
  ReadinessGaps: ['admin', '/manage/readiness/pin'],
  SignInSlips: ['admin', '/manage/slips'],
  PinProposals: ['admin', '/manage/pin-proposals'],
  Subdistricts: ['admin', '/manage/subdistricts'],
  Villages: ['admin', '/manage/villages'],
  RegionForm: ['admin', '/manage/regions/edit?regionId=:villageId'],
  Offices: ['admin', '/manage/offices'],
  OfficeForm: ['admin', '/manage/offices/:villageId'],
  Schedules: ['admin', '/manage/schedules'],
  ScheduleForm: ['admin', '/manage/schedules/edit?villageId=:villageId'],
  SpecialHours: ['admin', '/manage/special-hours'],
  SpecialHoursForm: ['admin', '/manage/special-hours/new'],
  Holidays: ['admin', '/manage/holidays'],
  HolidayForm: ['admin', '/manage/holidays/edit'],
  DeductionRules: ['admin', '/manage/deduction-rules'],
  DeductionRuleForm: ['admin', '/manage/deduction-rules/edit'],
  Dispensations: ['admin', '/manage/dispensations'],
  DispensationForm: ['admin', '/manage/dispensations/new'],
  RegencySettings: ['admin', '/manage/settings'],
  SystemStatus: ['admin', '/manage/status'],
};
