import {
  READINESS_CHECKS,
  type ReadinessCheck,
  type ReadinessGap,
} from '@tapak/core/api/onboarding';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  Notice,
  PagedList,
  ScreenFrame,
  type ButtonAction,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { StartDateSheet } from '../components/StartDateSheet';
import { useListReadinessGapsInfiniteQuery } from '../services/onboardingEndpoints';

type Props = ScreenProps<'ReadinessGaps'>;

function openFix(navigation: Props['navigation'], check: ReadinessCheck, gap: ReadinessGap): void {
  const villageId = gap.villageId ?? gap.id;
  switch (check) {
    case 'pin':
    case 'start_date':
      return navigation.navigate('OfficeForm', { villageId });
    case 'schedule':
    case 'staff_schedule':
      return navigation.navigate('ScheduleForm', { villageId });
    case 'head':
    case 'secretary':
      return navigation.navigate('UserForm', { villageId, role: check });
    case 'monitor':
      return navigation.navigate('UserForm', { subdistrictId: gap.id, role: check });
    case 'sign_in':
      return navigation.navigate('SignInSlips', { regionId: villageId });
  }
}

/** The regions above a person, a village or a sub-district. */
function describeParents({
  id,
  villageId,
  villageName,
  subdistrictName,
}: ReadinessGap): string | null {
  if (villageId === null) return null;
  return id === villageId ? subdistrictName : `${villageName}, ${subdistrictName}`;
}

export function ReadinessGapsScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const { regencyName } = useCurrentUser();
  const check = READINESS_CHECKS.find((candidate) => candidate === route.params.check) ?? 'pin';
  const query = useListReadinessGapsInfiniteQuery(check);
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);

  const scheduleAll = {
    label: t('action.scheduleAll'),
    onPress: () => navigation.navigate('ScheduleForm'),
  };
  const importStaff = {
    label: t('action.importStaff'),
    onPress: () => navigation.navigate('Import', { kind: 'staff' }),
  };
  const bulkFixes: Record<ReadinessCheck, ButtonAction | null> = {
    pin: {
      label: t('action.importOffices'),
      onPress: () => navigation.navigate('Import', { kind: 'offices' }),
    },
    schedule: scheduleAll,
    start_date: { label: t('action.startAll'), onPress: () => setIsStartSheetOpen(true) },
    head: importStaff,
    secretary: importStaff,
    monitor: null,
    staff_schedule: scheduleAll,
    sign_in: { label: t('action.printSlips'), onPress: () => navigation.navigate('SignInSlips') },
  };
  const bulkFix = bulkFixes[check];
  const hasGaps = Boolean(query.currentData?.pages[0]?.items.length);

  return (
    <ScreenFrame
      title={t(`check.${check}.title`)}
      subtitle={t(`check.${check}.gap`)}
      scroll={false}
      footer={hasGaps && bulkFix && <Button {...bulkFix} />}
    >
      <PagedList
        query={query}
        getKey={(gap) => gap.id}
        header={hasGaps && <Notice message={t(`check.${check}.advice`)} />}
        renderItem={(gap) => (
          <ListCard
            title={gap.name}
            subtitle={describeParents(gap)}
            onPress={() => openFix(navigation, check, gap)}
          />
        )}
        columns={[
          { key: 'name', title: t('readiness.name'), renderCell: (gap) => gap.name },
          {
            key: 'region',
            title: t('start.region'),
            renderCell: (gap) => describeParents(gap) ?? regencyName,
          },
        ]}
        onPressRow={(gap) => openFix(navigation, check, gap)}
        empty={{
          icon: 'check',
          tone: 'success',
          title: t('readiness.complete'),
          message: t('readiness.completeMessage'),
        }}
      />
      {isStartSheetOpen && <StartDateSheet onClose={() => setIsStartSheetOpen(false)} />}
    </ScreenFrame>
  );
}
