import type { Role } from '@tapak/core/rules/scope';

export type PeopleParams = {
  Users: { villageId?: string } | undefined;
  UserForm:
    { userId?: string; villageId?: string; subdistrictId?: string; role?: Role } | undefined;
  Directory: { villageId?: string } | undefined;
  PersonDetail: { userId: string };
  AuditTrail: undefined;
};
