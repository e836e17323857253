import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../shared/components';
import { useRegionLabels, useSearchText } from '../../../shared/hooks';
import { useSearchSupervisedVillagesQuery } from '../services/overviewEndpoints';

interface VillagePickerSheetProps {
  /** Without it, the user's own region. */
  regionId?: string;
  onSelect(villageId: string): void;
  onClose(): void;
}

export function VillagePickerSheet({
  regionId,
  onSelect,
  onClose,
}: VillagePickerSheetProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatRegionName } = useRegionLabels();
  const search = useSearchText();
  const query = useSearchSupervisedVillagesQuery({ regionId, search: search.debouncedText });
  const options = (query.currentData?.items ?? []).map((village) => ({
    value: village.id,
    label: village.name,
    description: formatRegionName('subdistrict', village.subdistrictName),
  }));
  return (
    <OptionSheet
      title={t('chooseVillage')}
      value={null}
      options={options}
      query={query}
      onSearch={search.setText}
      onSelect={(option) => {
        onClose();
        onSelect(option.value);
      }}
      onClose={onClose}
    />
  );
}
