import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, MenuRow, Panel, QueryView } from '../../../shared/components';
import { useCurrentUser } from '../../../store/hooks';
import { usePersonnelRows } from '../hooks/usePersonnelRows';
import { useGetPersonQuery } from '../services/peopleEndpoints';

const MAX_SUMMARY_ROWS = 4;

/** In Profile: a summary of the user's personnel record, and the link to the directory. */
export function PersonnelSection(): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { id: userId } = useCurrentUser();
  const query = useGetPersonQuery(userId);
  const listRows = usePersonnelRows();
  return (
    <QueryView query={query} skeletonHeights={[280]}>
      {({ personnel }) => (
        <Panel divided title={t('record.title')}>
          {Object.values(listRows(personnel))
            .flat()
            .filter((row) => row.value !== null)
            .slice(0, MAX_SUMMARY_ROWS)
            .map((row) => (
              <DetailRow key={row.label} {...row} />
            ))}
          <MenuRow
            icon="card-account-details-outline"
            title={t('record.open')}
            onPress={() => navigation.navigate('PersonDetail', { userId })}
          />
          <MenuRow
            icon="account-group-outline"
            title={t('directory.title')}
            onPress={() => navigation.navigate('Directory')}
          />
        </Panel>
      )}
    </QueryView>
  );
}
