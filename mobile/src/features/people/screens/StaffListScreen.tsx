import { ACCOUNT_STATUSES, type DirectoryEntry } from '@tapak/core/api/people';
import { hasRole, SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, PagedList, ScreenFrame, SearchField } from '../../../shared/components';
import { useRegionLabels, useRouteSearch } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { PersonCard } from '../components/PersonCard';
import { useDirectoryColumns } from '../hooks/useDirectoryColumns';
import { directoryParamsSchema } from '../services/listParams';
import { useListDirectoryInfiniteQuery } from '../services/peopleEndpoints';

/** The directory of village staff. */
export function StaffListScreen({ route, navigation }: ScreenProps<'Directory'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const viewer = useCurrentUser();
  const { formatRegionName } = useRegionLabels();
  const isSupervisor = hasRole(viewer, SUPERVISOR_ROLES);
  const search = useRouteSearch();
  const { villageId, status = 'active' } = directoryParamsSchema.parse(route.params ?? {});
  const query = useListDirectoryInfiniteQuery({
    search: search.debouncedText,
    regionId: villageId,
    status,
  });
  const tone = status === 'active' ? 'primary' : 'neutral';
  const columns = useDirectoryColumns(tone);
  const villageName =
    viewer.villageName ?? (villageId && query.data?.pages[0]?.items[0]?.villageName);

  // Of a colleague, an Official sees the attendance but not the personnel record.
  function openEntry({ id: userId }: DirectoryEntry): void {
    if (isSupervisor || userId === viewer.id) navigation.navigate('PersonDetail', { userId });
    else navigation.navigate('PersonHistory', { userId });
  }

  return (
    <ScreenFrame
      title={t('directory.title')}
      subtitle={villageName ? formatRegionName('village', villageName) : undefined}
      scroll={false}
      width="wide"
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        header={
          <>
            <SearchField
              label={t('directory.search')}
              value={search.text}
              onChange={search.setText}
            />
            {isSupervisor && (
              <FilterChips
                label={t('fields.status')}
                options={ACCOUNT_STATUSES.map((value) => ({
                  value,
                  label: t(`directory.${value}.label`),
                }))}
                value={status}
                onChange={(value) => navigation.setParams({ status: value })}
              />
            )}
          </>
        }
        renderItem={(entry) => (
          <PersonCard person={entry} tone={tone} onPress={() => openEntry(entry)} />
        )}
        columns={columns}
        onPressRow={openEntry}
        empty={
          search.debouncedText
            ? {
                icon: 'account-search-outline',
                title: t('common:noMatches'),
                message: t('directory.noMatchesHint'),
              }
            : {
                icon: 'account-group-outline',
                title: t(`directory.${status}.emptyTitle`),
                message: t(`directory.${status}.emptyMessage`),
              }
        }
      />
    </ScreenFrame>
  );
}
