import { useNavigation } from '@react-navigation/native';
import type { ReviewSummary } from '@tapak/core/api/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../../shared/components';
import { VillagePickerSheet } from '../../../dashboard/components/VillagePickerSheet';

/** Opens a village's selfies of the day. For any other region, it first asks for the village. */
export function SelfiesLink({
  region,
}: {
  region: ReviewSummary['region'] | undefined;
}): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openSelfies(villageId: string): void {
    navigation.navigate('VillageSelfies', { villageId });
  }

  return (
    <>
      <ListCard
        icon="account-box-multiple-outline"
        title={t('selfies.title')}
        onPress={() =>
          region?.type === 'village' ? openSelfies(region.id) : setIsPickerOpen(true)
        }
      />
      {isPickerOpen && (
        <VillagePickerSheet
          regionId={region?.id}
          onSelect={openSelfies}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
