import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListCard, PagedList, SectionTitle } from '../../../../shared/components';
import { useApplicationLabels } from '../../hooks/useApplicationLabels';
import { useListBlockedApplicationsInfiniteQuery } from '../../services/actingEndpoints';
import { ApplicationAgePill } from '../ApplicationAgePill';

interface BlockedApplicationListProps {
  header: ReactNode;
  onSelectVillage(villageId: string): void;
}

export function BlockedApplicationList({
  header,
  onSelectVillage,
}: BlockedApplicationListProps): ReactElement {
  const { t } = useTranslation('applications');
  const { formatTitle } = useApplicationLabels();
  const query = useListBlockedApplicationsInfiniteQuery();
  const totalCount = query.currentData?.pages[0]?.totalCount ?? 0;
  return (
    <PagedList
      query={query}
      getKey={(application) => application.id}
      header={
        <>
          {header}
          {totalCount > 0 && <SectionTitle title={t('acting.blockedTitle')} />}
        </>
      }
      renderItem={(application) => (
        <ListCard
          icon="account-question-outline"
          tone="warning"
          title={application.villageName}
          subtitle={application.subdistrictName}
          trailing={<ApplicationAgePill application={application} />}
          onPress={() => onSelectVillage(application.villageId)}
        >
          <AppText variant="small">{`${application.applicantName} · ${formatTitle(application)}`}</AppText>
        </ListCard>
      )}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('acting.chooseVillageTitle'),
        message: t('acting.chooseVillageMessage'),
      }}
    />
  );
}
