import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeskColumns, FlexColumn, QueryView, ScreenFrame } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useIsDesk } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';
import { AccountPanel } from '../components/person/AccountPanel';
import { CallButton } from '../components/person/CallButton';
import { PersonActions } from '../components/person/PersonActions';
import { PersonnelPanels } from '../components/person/PersonnelPanels';
import { PostingsPanel } from '../components/person/PostingsPanel';
import { PostingSummary } from '../components/person/PostingSummary';
import { useGetPersonQuery } from '../services/peopleEndpoints';

export function PersonScreen({ route }: ScreenProps<'PersonDetail'>): ReactElement {
  const { t } = useTranslation('people');
  const isDesk = useIsDesk();
  const isOwnRecord = useCurrentUser().id === route.params.userId;
  const query = useGetPersonQuery(route.params.userId);
  const phone = query.currentData?.personnel.phone;
  return (
    <ScreenFrame
      hero={{ content: query.currentData && <PostingSummary person={query.currentData} /> }}
      width="wide"
      title={query.currentData?.fullName ?? t('record.title')}
      actions={phone && !isOwnRecord && !isDesk ? <CallButton phone={phone} /> : null}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(person) => (
          <DeskColumns>
            <FlexColumn>
              <AccountPanel account={person} />
              <PersonActions person={person} />
              <PostingsPanel person={person} />
            </FlexColumn>
            <FlexColumn>
              <PersonnelPanels person={person} />
            </FlexColumn>
          </DeskColumns>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
