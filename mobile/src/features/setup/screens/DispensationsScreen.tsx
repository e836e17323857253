import type { Dispensation } from '@tapak/core/api/dispensations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, StatusPill, TwoLineCell } from '../../../shared/components';
import { useFormatters, useRegionLabels, useRouteSearch } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { DispensationSheet } from '../components/dispensations/DispensationSheet';
import { SettingsList } from '../components/SettingsList';
import { useListDispensationsInfiniteQuery } from '../services/dispensationEndpoints';

function renderReason({ reason }: Dispensation): ReactElement {
  return (
    <AppText variant="small" numberOfLines={2}>
      {reason}
    </AppText>
  );
}

export function DispensationsScreen({ navigation }: ScreenProps<'Dispensations'>): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { formatDateRange } = useFormatters();
  const { formatSettingRegion } = useRegionLabels();
  const search = useRouteSearch();
  const query = useListDispensationsInfiniteQuery({ search: search.debouncedText });
  const [selectedDispensation, setSelectedDispensation] = useState<Dispensation | null>(null);

  function getHeading(dispensation: Dispensation): { title: string; subtitle: string } {
    return {
      title: formatDateRange(dispensation.startDate, dispensation.endDate),
      subtitle: formatSettingRegion(dispensation),
    };
  }

  function renderPart({ part, withdrawnAt }: Dispensation): ReactElement {
    if (withdrawnAt) return <StatusPill tone="danger" label={t('period.withdrawn')} />;
    return <StatusPill tone="success" label={t(`common:excusePart.${part}`)} />;
  }

  return (
    <>
      <SettingsList<Dispensation>
        title={t('menu.Dispensations.title')}
        addAction={{
          label: t('dispensation.add'),
          onPress: () => navigation.navigate('DispensationForm'),
        }}
        search={search}
        searchLabel={t('dispensation.search')}
        query={query}
        getCard={(dispensation) => ({
          ...getHeading(dispensation),
          children: renderReason(dispensation),
          trailing: renderPart(dispensation),
        })}
        columns={[
          {
            key: 'dates',
            title: t('field.dates'),
            renderCell: (dispensation) => <TwoLineCell {...getHeading(dispensation)} />,
          },
          { key: 'reason', title: t('dispensation.reason'), flex: 2, renderCell: renderReason },
          { key: 'part', title: t('dispensation.part'), width: 150, renderCell: renderPart },
        ]}
        onPressItem={setSelectedDispensation}
        empty={{
          icon: 'hand-heart-outline',
          title: t('dispensation.emptyTitle'),
          message: t('dispensation.emptyMessage'),
        }}
      />
      {selectedDispensation && (
        <DispensationSheet
          dispensation={selectedDispensation}
          onClose={() => setSelectedDispensation(null)}
        />
      )}
    </>
  );
}
