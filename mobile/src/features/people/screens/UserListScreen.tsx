import { ACCOUNT_STATUSES, type Account } from '@tapak/core/api/people';
import { ROLES } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, ScreenFrame, SelectField } from '../../../shared/components';
import { useRouteSearch } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ImportButton } from '../../imports/components/ImportButton';
import { RegionField } from '../../setup/components/RegionField';
import { AccountStatusPill } from '../components/accounts/AccountStatusPill';
import { FilterBar } from '../components/FilterBar';
import { PersonCard } from '../components/PersonCard';
import { useAccountColumns } from '../hooks/useAccountColumns';
import { userListParamsSchema } from '../services/listParams';
import { useListUsersInfiniteQuery } from '../services/peopleEndpoints';

export function UserListScreen({ route, navigation }: ScreenProps<'Users'>): ReactElement {
  const { villageId, role, status } = userListParamsSchema.parse(route.params ?? {});
  const { t } = useTranslation(['people', 'common']);
  const search = useRouteSearch();
  const query = useListUsersInfiniteQuery({
    search: search.debouncedText,
    regionId: villageId,
    role,
    status,
  });
  const columns = useAccountColumns();
  const openPerson = (account: Account): void =>
    navigation.navigate('PersonDetail', { userId: account.id });

  const filterBar = (
    <FilterBar
      searchLabel={t('users.search')}
      search={search.text}
      onSearch={search.setText}
      activeFilterCount={[villageId, role, status].filter(Boolean).length}
      onClearFilters={() => navigation.replaceParams({})}
    >
      <RegionField
        type="village"
        label={t('fields.villageId')}
        placeholder={t('common:all')}
        value={villageId ?? null}
        onChange={(value) => navigation.setParams({ villageId: value })}
        onClear={() => navigation.setParams({ villageId: undefined })}
      />
      <SelectField
        label={t('fields.role')}
        placeholder={t('common:all')}
        options={ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
        value={role ?? null}
        onChange={(value) => navigation.setParams({ role: value })}
        onClear={() => navigation.setParams({ role: undefined })}
      />
      <SelectField
        label={t('fields.status')}
        placeholder={t('common:all')}
        options={ACCOUNT_STATUSES.map((value) => ({ value, label: t(`accountState.${value}`) }))}
        value={status ?? null}
        onChange={(value) => navigation.setParams({ status: value })}
        onClear={() => navigation.setParams({ status: undefined })}
      />
    </FilterBar>
  );

  return (
    <ScreenFrame
      title={t('users.title')}
      actions={<ImportButton kind="staff" />}
      scroll={false}
      width="wide"
      floatingAction={{
        label: t('users.new'),
        onPress: () => navigation.navigate('UserForm', { villageId, role }),
      }}
    >
      <PagedList
        query={query}
        getKey={(account) => account.id}
        header={filterBar}
        renderItem={(account) => (
          <PersonCard
            person={account}
            tone={account.active ? 'primary' : 'neutral'}
            onPress={() => openPerson(account)}
          >
            <AccountStatusPill account={account} hidesActiveState />
          </PersonCard>
        )}
        columns={columns}
        onPressRow={openPerson}
        empty={{
          icon: 'account-search-outline',
          title: t('common:noMatches'),
          message: t('filters.noMatchesHint'),
        }}
      />
    </ScreenFrame>
  );
}
