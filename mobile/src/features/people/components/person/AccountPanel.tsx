import { useNavigation } from '@react-navigation/native';
import type { Account } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../../store/hooks';
import { AccountStatusPill } from '../accounts/AccountStatusPill';
import { EditButton } from './EditButton';

export function AccountPanel({ account }: { account: Account }): ReactElement {
  const { email, startsOn, firstSignInAt, lastDay } = account;
  const { t } = useTranslation(['people', 'common']);
  const { formatDate, formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const editButton = useCurrentUser().role === 'admin' && (
    <EditButton
      accessibilityLabel={t('account.edit')}
      onPress={() => navigation.navigate('UserForm', { userId: account.id })}
    />
  );
  return (
    <Panel divided title={t('account.title')} trailing={editButton}>
      <DetailRow label={t('fields.status')} value={<AccountStatusPill account={account} />} />
      <DetailRow label={t('fields.role')} value={t(`common:role.${account.role}`)} />
      <DetailRow label={t('fields.employeeId')} value={account.employeeId} />
      {email !== null && <DetailRow label={t('fields.email')} value={email} />}
      {startsOn === null ? (
        <DetailRow
          label={t('account.firstSignIn')}
          value={firstSignInAt ? formatDateTime(firstSignInAt) : t('account.notYet')}
        />
      ) : (
        <DetailRow label={t('fields.startsOn')} value={formatDate(startsOn)} />
      )}
      {lastDay !== null && <DetailRow label={t('fields.lastDay')} value={formatDate(lastDay)} />}
    </Panel>
  );
}
