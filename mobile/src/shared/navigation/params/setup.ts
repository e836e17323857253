import type { ListParams } from './list';

export type SetupParams = {
  Subdistricts: ListParams;
  Villages: ListParams<{ subdistrictId?: string }>;
  /** Without `regionId`, adds a region of `type`. */
  RegionForm:
    { regionId?: string; type?: 'subdistrict' | 'village'; parentId?: string } | undefined;
  Offices: ListParams<{ filter?: 'all' | 'missing' | 'not_started' }>;
  OfficeForm: { villageId: string };
  Schedules: ListParams<{ villageId?: string }>;
  /** With neither id, applies a schedule to many villages. */
  ScheduleForm: { villageId?: string; scheduleId?: string } | undefined;
  SpecialHours: ListParams;
  SpecialHoursForm: undefined;
  Holidays: ListParams<{ filter?: 'fromThisYear' | 'upcoming' | 'all' }>;
  HolidayForm: { holidayId?: string } | undefined;
  DeductionRules: ListParams;
  DeductionRuleForm: { ruleId?: string } | undefined;
  Dispensations: ListParams;
  DispensationForm: undefined;
  RegencySettings: undefined;
  SystemStatus: undefined;
};
