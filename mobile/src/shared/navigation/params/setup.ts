export type SetupParams = {
  Subdistricts: undefined;
  Villages: { subdistrictId?: string } | undefined;
  /** Without `regionId`, adds a region of `type`. */
  RegionForm:
    { regionId?: string; type?: 'subdistrict' | 'village'; parentId?: string } | undefined;
  Offices: undefined;
  OfficeForm: { villageId: string };
  Schedules: { villageId?: string } | undefined;
  /** With neither id, applies a schedule to many villages. */
  ScheduleForm: { villageId?: string; scheduleId?: string } | undefined;
  SpecialHours: undefined;
  SpecialHoursForm: undefined;
  Holidays: undefined;
  HolidayForm: { holidayId?: string } | undefined;
  DeductionRules: undefined;
  DeductionRuleForm: { ruleId?: string } | undefined;
  Dispensations: undefined;
  DispensationForm: undefined;
  RegencySettings: undefined;
  SystemStatus: undefined;
};
