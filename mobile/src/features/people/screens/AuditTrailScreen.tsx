import { AUDIT_ACTIONS, AUDIT_ENTITY_TYPES, type AuditEntry } from '@tapak/core/api/audit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, PagedList, ScreenFrame, SelectField } from '../../../shared/components';
import { useRouteSearch } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { AuditEntryCard } from '../components/audit/AuditEntryCard';
import { AuditEntrySheet } from '../components/audit/AuditEntrySheet';
import { FilterBar } from '../components/FilterBar';
import { useAuditColumns } from '../hooks/useAuditColumns';
import { auditTrailParamsSchema } from '../services/listParams';
import { useListAuditEntriesInfiniteQuery } from '../services/peopleEndpoints';

export function AuditTrailScreen({ route, navigation }: ScreenProps<'AuditTrail'>): ReactElement {
  const filters = auditTrailParamsSchema.parse(route.params ?? {});
  const { entityId, entityType, action, startDate, endDate } = filters;
  const { t } = useTranslation(['people', 'common']);
  const search = useRouteSearch();
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry | null>(null);
  const query = useListAuditEntriesInfiniteQuery({ ...filters, search: search.debouncedText });
  const columns = useAuditColumns();
  const activeFilterCount = [entityType, action, startDate, endDate].filter(Boolean).length;

  const filterBar = (
    <FilterBar
      searchLabel={t('audit.search')}
      search={search.text}
      onSearch={search.setText}
      activeFilterCount={activeFilterCount}
      onClearFilters={() => navigation.replaceParams({ entityId })}
    >
      <SelectField
        label={t('audit.recordType')}
        placeholder={t('common:all')}
        options={AUDIT_ENTITY_TYPES.map((value) => ({
          value,
          label: t(`audit.entityTypes.${value}`),
        }))}
        value={entityType ?? null}
        onChange={(value) => navigation.setParams({ entityType: value })}
        onClear={() => navigation.setParams({ entityType: undefined })}
      />
      <SelectField
        label={t('audit.action')}
        placeholder={t('common:all')}
        options={AUDIT_ACTIONS.map((value) => ({ value, label: t(`audit.actions.${value}`) }))}
        value={action ?? null}
        onChange={(value) => navigation.setParams({ action: value })}
        onClear={() => navigation.setParams({ action: undefined })}
      />
      <DateTimeField
        mode="date"
        label={t('audit.startDate')}
        value={startDate ?? null}
        maxDate={endDate}
        onChange={(value) => navigation.setParams({ startDate: value })}
        onClear={() => navigation.setParams({ startDate: undefined })}
      />
      <DateTimeField
        mode="date"
        label={t('audit.endDate')}
        value={endDate ?? null}
        minDate={startDate}
        onChange={(value) => navigation.setParams({ endDate: value })}
        onClear={() => navigation.setParams({ endDate: undefined })}
      />
    </FilterBar>
  );

  return (
    <ScreenFrame
      title={t('audit.title')}
      subtitle={entityId && query.data?.pages[0]?.items[0]?.entityName}
      scroll={false}
      width="wide"
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        header={filterBar}
        renderItem={(entry) => (
          <AuditEntryCard entry={entry} onPress={() => setSelectedEntry(entry)} />
        )}
        columns={columns}
        onPressRow={(entry) => setSelectedEntry(entry)}
        empty={
          search.debouncedText || activeFilterCount > 0
            ? {
                icon: 'text-search',
                title: t('common:noMatches'),
                message: t('filters.noMatchesHint'),
              }
            : { icon: 'history', title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }
        }
      />
      {selectedEntry && (
        <AuditEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </ScreenFrame>
  );
}
