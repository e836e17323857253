import type { Person } from '@tapak/core/api/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Panel, postToast } from '../../../../shared/components';
import { useCurrentUser } from '../../../../store/hooks';
import {
  useReactivateUserMutation,
  useWithdrawPlannedPostingsMutation,
} from '../../services/peopleEndpoints';
import { PostingTimeline } from './PostingTimeline';

/** The history of postings. The Administrator can withdraw what has not taken effect. */
export function PostingsPanel({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const isAdmin = useCurrentUser().role === 'admin';
  const [withdrawPostings] = useWithdrawPlannedPostingsMutation();
  const [reactivateUser] = useReactivateUserMutation();
  const [withdrawalTarget, setWithdrawalTarget] = useState<'postings' | 'lastDay' | null>(null);

  async function confirmWithdrawal(): Promise<void> {
    if (withdrawalTarget === 'postings') await withdrawPostings(person.id).unwrap();
    else await reactivateUser({ userId: person.id }).unwrap();
    postToast(t('common:saved'));
  }

  return (
    <Panel title={t('posting.history')}>
      <PostingTimeline postings={person.postings} />
      {isAdmin && person.postings.some((posting) => posting.state === 'planned') && (
        <Button
          variant="tonal"
          size="small"
          label={t('withdrawal.postings.action')}
          onPress={() => setWithdrawalTarget('postings')}
        />
      )}
      {isAdmin && person.active && person.lastDay !== null && (
        <Button
          variant="tonal"
          size="small"
          label={t('withdrawal.lastDay.action')}
          onPress={() => setWithdrawalTarget('lastDay')}
        />
      )}
      {withdrawalTarget && (
        <ConfirmDialog
          title={t(`withdrawal.${withdrawalTarget}.action`)}
          message={t(`withdrawal.${withdrawalTarget}.message`, { name: person.fullName })}
          confirmLabel={t('withdrawal.confirm')}
          cancelLabel={t('common:back')}
          onConfirm={confirmWithdrawal}
          onClose={() => setWithdrawalTarget(null)}
        />
      )}
    </Panel>
  );
}
