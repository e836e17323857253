import type { Account } from '@tapak/core/api/people';
import { useTranslation } from 'react-i18next';
import { TwoLineCell, type TableColumn } from '../../../shared/components';
import { useCurrentUser } from '../../../store/hooks';
import { AccountStatusPill } from '../components/accounts/AccountStatusPill';
import { PersonCell } from '../components/PersonCell';

export function useAccountColumns(): TableColumn<Account>[] {
  const { t } = useTranslation(['people', 'common']);
  const { regencyName } = useCurrentUser();
  return [
    {
      key: 'name',
      title: t('fields.name'),
      flex: 1.5,
      renderCell: ({ fullName, employeeId, active }) => (
        <PersonCell
          fullName={fullName}
          subtitle={employeeId}
          tone={active ? 'primary' : 'neutral'}
        />
      ),
    },
    {
      key: 'position',
      title: t('users.positionAndRole'),
      renderCell: ({ position, role }) => (
        <TwoLineCell title={position} subtitle={t(`common:role.${role}`)} />
      ),
    },
    {
      key: 'region',
      title: t('fields.regionName'),
      renderCell: ({ villageName, subdistrictName }) => (
        <TwoLineCell
          title={villageName ?? subdistrictName ?? regencyName}
          subtitle={villageName && subdistrictName}
        />
      ),
    },
    {
      key: 'status',
      title: t('fields.status'),
      renderCell: (account) => <AccountStatusPill account={account} />,
    },
  ];
}
