import { useNavigation } from '@react-navigation/native';
import type { ApplicationFilter } from '@tapak/core/api/applications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FilterChips,
  IconButton,
  ScreenFrame,
  type ButtonAction,
} from '../../../shared/components';
import { useOfficeToday } from '../../../shared/hooks';
import { useIsDesk } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';
import { ApplicationList } from '../components/ApplicationList';
import {
  useListApplicationsInfiniteQuery,
  useListApprovalQueueInfiniteQuery,
} from '../services/applicationEndpoints';

const VIEWS = ['waiting', 'current', 'all'] as const;

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const villageId = useCurrentUser().villageId ?? undefined;
  const [view, setView] = useState<(typeof VIEWS)[number]>('waiting');
  const isQueue = view === 'waiting';

  const currentLeave: ApplicationFilter = {
    kind: 'leave',
    status: 'approved',
    fromDate: useOfficeToday(),
  };
  const filter = view === 'current' ? { villageId, ...currentLeave } : { villageId };
  const villageQuery = useListApplicationsInfiniteQuery(filter, { skip: isQueue });
  const queueQuery = useListApprovalQueueInfiniteQuery();
  const options = VIEWS.map((value) => ({
    value,
    label: value === 'all' ? t('common:all') : t(`queue.${value}`),
  }));
  const actingAction: Required<ButtonAction> = {
    icon: 'account-switch-outline',
    label: t('acting.title'),
    onPress: () => navigation.navigate('ActingApprovers'),
  };

  return (
    <ScreenFrame
      title={t('common:tabs.Approvals')}
      scroll={false}
      width="wide"
      actions={
        isDesk ? (
          <Button variant="tonal" size="small" {...actingAction} />
        ) : (
          <IconButton variant="filled" {...actingAction} />
        )
      }
    >
      <ApplicationList
        variant={isQueue ? 'queue' : 'village'}
        query={isQueue ? queueQuery : villageQuery}
        header={
          <FilterChips
            label={t('queue.filter')}
            options={options}
            value={view}
            onChange={setView}
          />
        }
        empty={{
          icon: isQueue ? 'check-all' : 'file-document-outline',
          tone: isQueue ? 'success' : 'primary',
          title: t(`queue.empty.${view}.title`),
          message: t(`queue.empty.${view}.message`),
          action: isQueue
            ? { ...actingAction, variant: 'text', label: t('acting.prompt') }
            : undefined,
        }}
      />
    </ScreenFrame>
  );
}
