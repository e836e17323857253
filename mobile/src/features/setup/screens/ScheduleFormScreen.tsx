import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { LoadingForm } from '../components/LoadingForm';
import { NewScheduleForm } from '../components/schedules/NewScheduleForm';
import { ScheduleChangeForm } from '../components/schedules/ScheduleChangeForm';
import { ScheduleRolloutForm } from '../components/schedules/ScheduleRolloutForm';
import { useGetVillageScheduleQuery } from '../services/scheduleEndpoints';

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>): ReactElement {
  const { t } = useTranslation('setup');
  const { scheduleId, villageId } = route.params ?? {};
  const query = useGetVillageScheduleQuery(scheduleId ?? skipToken);
  if (!scheduleId)
    return villageId ? <NewScheduleForm villageId={villageId} /> : <ScheduleRolloutForm />;
  if (!query.currentData) return <LoadingForm title={t('schedule.title')} query={query} />;
  return <ScheduleChangeForm key={scheduleId} schedule={query.currentData} />;
}
