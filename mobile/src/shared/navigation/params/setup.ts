export type SetupParams = {
  Subdistricts: undefined;
  Villages: { subdistrictId?: string } | undefined;
  Offices: undefined;
  OfficeForm: { villageId: string };
  Schedules: { villageId?: string } | undefined;
  ScheduleForm: { villageId?: string; scheduleId?: string } | undefined;
  Holidays: undefined;
  DeductionRules: undefined;
  Dispensations: undefined;
  RegencySettings: undefined;
};
