import type { AuditAction, AuditEntityType } from '@tapak/core/api/audit';
import type { AccountStatus } from '@tapak/core/api/people';
import type { Role } from '@tapak/core/rules/scope';
import type { ListParams } from './list';

export type PeopleParams = {
  Users: ListParams<{ villageId?: string; role?: Role; status?: AccountStatus }>;
  UserForm:
    { userId?: string; villageId?: string; subdistrictId?: string; role?: Role } | undefined;
  Directory: ListParams<{ villageId?: string; status?: AccountStatus }>;
  PersonDetail: { userId: string };
  PersonnelForm: { userId: string };
  /** Changes the posting or, for a deactivated account, reactivates it. */
  PostingForm: { userId: string };
  AuditTrail: ListParams<{
    entityId?: string;
    entityType?: AuditEntityType;
    action?: AuditAction;
    startDate?: string;
    endDate?: string;
  }>;
};
