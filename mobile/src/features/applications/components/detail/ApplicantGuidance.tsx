import { useNavigation } from '@react-navigation/native';
import type { ApplicationDetail } from '@tapak/core/api/applications';
import { getCoveredRange, getPendingTier } from '@tapak/core/rules/application-state';
import { canNameActingApprover } from '@tapak/core/rules/approvers';
import { TIERS } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Notice } from '../../../../shared/components';
import { useOfficeToday } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../../store/hooks';

/** What the user's own leave means for their attendance, and for their queue if they have one. */
export function ApplicantGuidance({ leave }: { leave: ApplicationDetail }): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const today = useOfficeToday();
  const { startDate, endDate } = getCoveredRange(leave);
  const isPending = getPendingTier(leave.status) !== null;
  const isApproved = leave.status === 'approved';
  const hasStarted = startDate <= today;
  const hasEnded = endDate < today || endDate < startDate;
  const finalTier = leave.approvals.at(-1)?.tier ?? 'head';
  const holdsPost = TIERS.some((tier) => canNameActingApprover(role, tier));

  return (
    <>
      {isPending && hasStarted && <Notice message={t('guidance.pending')} />}
      {isApproved && hasStarted && !hasEnded && (
        <Notice message={t('guidance.earlyReturn', { post: t(`post.${finalTier}`) })} />
      )}
      {holdsPost && (isPending || isApproved) && !hasEnded && (
        <ListCard
          icon="account-switch-outline"
          title={t('guidance.actingTitle')}
          subtitle={t('acting.name')}
          onPress={() => navigation.navigate('ActingApprovers')}
        />
      )}
    </>
  );
}
