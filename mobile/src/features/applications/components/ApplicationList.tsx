import { useNavigation } from '@react-navigation/native';
import type { Application } from '@tapak/core/api/applications';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  PagedList,
  TwoLineCell,
  type MessageViewProps,
  type PagedQuery,
  type TableColumn,
} from '../../../shared/components';
import { useApplicationLabels } from '../hooks/useApplicationLabels';
import { ApplicationAgePill } from './ApplicationAgePill';
import { ApplicationCard } from './ApplicationCard';
import { ApplicationRemark } from './ApplicationRemark';
import { ApplicationStatusPill } from './ApplicationStatusPill';

interface ApplicationListProps {
  /** `own` omits the applicant, and `queue` shows the age in place of the status. */
  variant: 'own' | 'village' | 'queue';
  query: PagedQuery<Application>;
  header: ReactNode;
  empty: MessageViewProps;
}

export function ApplicationList({ variant, ...listProps }: ApplicationListProps): ReactElement {
  const { t } = useTranslation('applications');
  const { formatTitle, formatPeriod } = useApplicationLabels();
  const navigation = useNavigation();
  const openDetail = ({ id }: Application): void =>
    navigation.navigate('ApplicationDetail', { id });

  function renderPill(application: Application): ReactElement {
    if (variant === 'queue') return <ApplicationAgePill application={application} />;
    return <ApplicationStatusPill status={application.status} />;
  }

  const applicantColumn: TableColumn<Application> = {
    key: 'applicant',
    title: t('fields.applicant'),
    renderCell: (item) => (
      <TwoLineCell title={item.applicantName} subtitle={item.applicantPosition} />
    ),
  };
  const columns: TableColumn<Application>[] = [
    {
      key: 'type',
      title: t('detail.title'),
      renderCell: (item) => (
        <>
          <TwoLineCell title={formatTitle(item)} subtitle={formatPeriod(item)} />
          <ApplicationRemark application={item} />
        </>
      ),
    },
    {
      key: 'reason',
      title: t('fields.reason'),
      flex: 1.6,
      renderCell: (item) => (
        <AppText variant="small" numberOfLines={2}>
          {item.reason}
        </AppText>
      ),
    },
    {
      key: 'status',
      title: t(variant === 'queue' ? 'fields.submitted' : 'fields.status'),
      width: 160,
      renderCell: renderPill,
    },
  ];

  return (
    <PagedList
      {...listProps}
      getKey={(application) => application.id}
      columns={variant === 'own' ? columns : [applicantColumn, ...columns]}
      onPressRow={openDetail}
      renderItem={(application) => (
        <ApplicationCard
          application={application}
          showApplicant={variant !== 'own'}
          pill={renderPill(application)}
          onPress={() => openDetail(application)}
        />
      )}
    />
  );
}
