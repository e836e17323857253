import type { User } from '@tapak/core/api/auth';
import type { PostingStage, PostingTerms } from '@tapak/core/rules/posting-terms';
import type { IsoDate } from '@tapak/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../../context';
import { recordAudit, type AuditChange } from '../../../records/audit';

type UserAuditChange = Pick<AuditChange, 'action' | 'before' | 'after'> & {
  entityType?: 'user' | 'personnel_record';
};

/** Records nothing where `before` equals `after`. `actor.id` is null for an operator command. */
export async function auditUserChange(
  tx: Transaction,
  actor: { id: string | null },
  user: Pick<User, 'id' | 'regencyId' | 'fullName'>,
  change: UserAuditChange,
): Promise<void> {
  if (isDeepStrictEqual(change.before, change.after)) return;
  await recordAudit(
    tx,
    { id: actor.id, regencyId: user.regencyId },
    { entityType: 'user', entityId: user.id, entityName: user.fullName, ...change },
  );
}

/** The stages that start after `date`, in the form that the audit trail stores. */
export function listStagesAfter(
  stages: PostingStage[],
  date: IsoDate,
): (PostingTerms & { effectiveFrom: IsoDate })[] {
  return stages
    .filter((stage) => stage.startDate > date)
    .map((stage) => ({ ...stage.terms, effectiveFrom: stage.startDate }));
}
