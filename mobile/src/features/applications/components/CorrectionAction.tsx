import { useNavigation } from '@react-navigation/native';
import type { DayRecord } from '@tapak/core/api/attendance';
import { getPendingTier } from '@tapak/core/rules/application-state';
import { listCorrectableParts } from '@tapak/core/rules/correctable-parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Notice, Panel } from '../../../shared/components';
import { useListApplicationsInfiniteQuery } from '../services/applicationEndpoints';
import { ApplicationCard } from './ApplicationCard';
import { CORRECTION_ICON } from './applicationIcons';
import { ApplicationStatusPill } from './ApplicationStatusPill';

interface CorrectionActionProps {
  day: DayRecord;
  isMonthFinal: boolean;
}

/** In the user's own Day Detail: the applications that cover `day`, and the way to start one. */
export function CorrectionAction({ day, isMonthFinal }: CorrectionActionProps): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const { date } = day;
  const query = useListApplicationsInfiniteQuery({ fromDate: date, toDate: date });
  const applications = query.currentData?.pages[0]?.items ?? [];

  const [part] = listCorrectableParts(day);
  const isRequested = applications.some(
    (application) =>
      getPendingTier(application.status) !== null &&
      (application.kind === 'leave' || application.part === 'day' || application.part === part),
  );
  return (
    <>
      {applications.map((application) => (
        <ApplicationCard
          key={application.id}
          application={application}
          pill={<ApplicationStatusPill status={application.status} />}
          onPress={() => navigation.navigate('ApplicationDetail', { id: application.id })}
        />
      ))}
      {part && isMonthFinal && (
        <Notice tone="neutral" icon="lock-outline" message={t('corrections.monthFinal')} />
      )}
      {part && !isMonthFinal && !isRequested && (
        <Panel divided>
          <MenuRow
            icon={CORRECTION_ICON}
            title={t('corrections.title')}
            subtitle={t('corrections.prompt')}
            onPress={() => navigation.navigate('CorrectionForm', { date, part })}
          />
          {(day.status === null || day.status === 'absent') && (
            <MenuRow
              icon="file-document-edit-outline"
              title={t('form.title')}
              subtitle={t('corrections.leavePrompt')}
              onPress={() => navigation.navigate('LeaveForm', { date })}
            />
          )}
        </Panel>
      )}
    </>
  );
}
