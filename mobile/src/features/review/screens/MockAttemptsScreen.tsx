import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PagedList, ScreenFrame } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ReviewDialog } from '../components/ReviewDialog';
import { SecurityEventCard } from '../components/SecurityEventCard';
import {
  useCheckSecurityEventMutation,
  useListSecurityEventsInfiniteQuery,
} from '../services/reviewEndpoints';

export function MockAttemptsScreen({ route }: ScreenProps<'MockAttempts'>): ReactElement {
  const { t } = useTranslation('review');
  const query = useListSecurityEventsInfiniteQuery({ userId: route.params.userId });
  const [checkSecurityEvent] = useCheckSecurityEventMutation();
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const firstEvent = query.currentData?.pages[0]?.items[0];
  return (
    <ScreenFrame title={t('mock.title')} subtitle={firstEvent?.fullName} scroll={false}>
      <PagedList
        query={query}
        getKey={(event) => event.id}
        header={firstEvent && <Notice message={t('mock.explanation')} />}
        renderItem={(event) => (
          <SecurityEventCard event={event} onCheck={() => setSelectedEventId(event.id)} />
        )}
        empty={{ icon: 'map-marker-check-outline', tone: 'success', title: t('mock.none') }}
      />
      {selectedEventId && (
        <ReviewDialog
          action="checked"
          message={t('effect.checked')}
          onSubmit={(note) => checkSecurityEvent({ eventId: selectedEventId, note }).unwrap()}
          onClose={() => setSelectedEventId(null)}
        />
      )}
    </ScreenFrame>
  );
}
