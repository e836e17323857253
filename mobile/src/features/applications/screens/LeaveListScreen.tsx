import { useNavigation } from '@react-navigation/native';
import { STATUS_FILTERS } from '@tapak/core/api/applications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ScreenFrame } from '../../../shared/components';
import { ApplicationList } from '../components/ApplicationList';
import { useListApplicationsInfiniteQuery } from '../services/applicationEndpoints';

const LEAVE_LIST_FILTERS = ['all', ...STATUS_FILTERS] as const;

export function LeaveListScreen(): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof LEAVE_LIST_FILTERS)[number]>('all');
  const status = filter === 'all' ? undefined : filter;
  const query = useListApplicationsInfiniteQuery({ status });
  const options = LEAVE_LIST_FILTERS.map((value) => ({
    value,
    label: value === 'all' ? t('common:all') : t(`status.${value}`),
  }));

  return (
    <ScreenFrame
      title={t('common:tabs.Leave')}
      scroll={false}
      width="wide"
      floatingAction={{
        label: t('list.new'),
        icon: 'plus',
        onPress: () => navigation.navigate('LeaveForm'),
      }}
    >
      <ApplicationList
        variant="own"
        query={query}
        header={
          <FilterChips
            label={t('fields.status')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={{
          icon: 'file-document-edit-outline',
          title: t(status ? 'list.noMatchTitle' : 'list.emptyTitle'),
          message: t(status ? 'list.noMatchMessage' : 'list.emptyMessage'),
        }}
      />
    </ScreenFrame>
  );
}
