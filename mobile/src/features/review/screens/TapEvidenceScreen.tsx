import { useNavigation } from '@react-navigation/native';
import type { PersonTap, TapEvidence } from '@tapak/core/api/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeskColumns,
  FlexColumn,
  ImageViewer,
  ListCard,
  Notice,
  Panel,
  QueryView,
  ScreenFrame,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { EarlierSelfiesPanel, SharedDevicePanel } from '../components/evidence/ComparisonPanels';
import { TapDecisionButtons } from '../components/evidence/TapDecisionButtons';
import { TapFactsPanel } from '../components/evidence/TapFactsPanel';
import { ReviewEntry } from '../components/ReviewEntry';
import { useGetTapEvidenceQuery } from '../services/reviewEndpoints';

function EvidenceContent({ evidence }: { evidence: TapEvidence }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const isOwnTap = useCurrentUser().id === evidence.userId;
  const [enlargedItem, setEnlargedItem] = useState<PersonTap | null>(null);
  const { tap, reviews } = evidence;
  return (
    <>
      {isOwnTap && <Notice message={t('evidence.ownTap')} />}
      {evidence.isMonthFinal && <Notice icon="lock-outline" message={t('evidence.monthFinal')} />}
      <DeskColumns>
        <FlexColumn>
          <TapFactsPanel item={evidence} onEnlarge={() => setEnlargedItem(evidence)} />
          {reviews.length > 0 && (
            <Panel divided>
              {reviews.map((review) => (
                <ReviewEntry key={review.id} review={review} timezone={tap.timezone} />
              ))}
            </Panel>
          )}
        </FlexColumn>
        <FlexColumn>
          {tap.flags.includes('shared_device') && (
            <SharedDevicePanel evidence={evidence} onEnlarge={setEnlargedItem} />
          )}
          {evidence.earlierTaps.length > 0 && (
            <EarlierSelfiesPanel evidence={evidence} onEnlarge={setEnlargedItem} />
          )}
          <ListCard
            icon="calendar-today-outline"
            title={t('evidence.openDay')}
            onPress={() => navigation.navigate('DayDetail', { userId: tap.userId, date: tap.date })}
          />
        </FlexColumn>
      </DeskColumns>
      {enlargedItem && (
        <ImageViewer
          mediaKey={enlargedItem.tap.selfieKey}
          title={enlargedItem.fullName}
          onClose={() => setEnlargedItem(null)}
        />
      )}
    </>
  );
}

export function TapEvidenceScreen({ route }: ScreenProps<'TapEvidence'>): ReactElement {
  const { t } = useTranslation('review');
  const query = useGetTapEvidenceQuery(route.params.tapId);
  const evidence = query.currentData;
  return (
    <ScreenFrame
      title={t('evidence.title')}
      width="wide"
      onRefresh={query.refetch}
      footer={
        evidence && evidence.allowedActions.length > 0 && <TapDecisionButtons evidence={evidence} />
      }
    >
      <QueryView query={query} skeletonHeights={[260, 220]}>
        {(data) => <EvidenceContent evidence={data} />}
      </QueryView>
    </ScreenFrame>
  );
}
