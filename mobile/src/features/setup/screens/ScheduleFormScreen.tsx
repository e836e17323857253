import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallback } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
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
  if (!query.currentData) return <FormFallback title={t('schedule.title')} query={query} />;
  return <ScheduleChangeForm key={scheduleId} schedule={query.currentData} />;
}
