import type { AuditAction, AuditEntityType } from '@tapak/core/api/audit';
import type { AccountStatus } from '@tapak/core/api/people';
import type { Role } from '@tapak/core/rules/scope';

export type PeopleParams = {
  Users: { villageId?: string; role?: Role; status?: AccountStatus } | undefined;
  UserForm:
    { userId?: string; villageId?: string; subdistrictId?: string; role?: Role } | undefined;
  Directory: { villageId?: string } | undefined;
  PersonDetail: { userId: string };
  PersonnelForm: { userId: string };
  /** Changes the posting or, for a deactivated account, reactivates it. */
  PostingForm: { userId: string };
  AuditTrail:
    | {
        entityId?: string;
        entityType?: AuditEntityType;
        action?: AuditAction;
        startDate?: string;
        endDate?: string;
      }
    | undefined;
};
