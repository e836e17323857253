import { useNavigation } from '@react-navigation/native';
import type { Readiness, ReadinessCheck } from '@tapak/core/api/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DeskColumns,
  FlexColumn,
  ListCard,
  MenuRow,
  Panel,
  ProgressMeter,
  SectionTitle,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { ReadinessRow } from './ReadinessRow';

const VILLAGE_CHECKS: ReadinessCheck[] = ['pin', 'schedule', 'head', 'secretary', 'start_date'];
const STAFF_CHECKS: ReadinessCheck[] = ['staff_schedule', 'sign_in'];

function HolidayYearRow({ year, holidayCount }: Readiness['holidayYears'][number]): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const title = t('readiness.holidays', { year });
  return holidayCount > 0 ? (
    <MenuRow
      icon="check"
      tone="success"
      title={title}
      subtitle={t('readiness.holidayCount', { count: holidayCount })}
      onPress={() => navigation.navigate('Holidays')}
    />
  ) : (
    <MenuRow
      icon="calendar-alert"
      tone="warning"
      title={title}
      subtitle={t('readiness.noHolidays')}
      onPress={() => navigation.navigate('Import', { kind: 'holidays' })}
    />
  );
}

export function ReadinessChecklist({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { villageCount, readyVillageCount, pendingPinCount, gapCounts } = readiness;
  const summary = t('readiness.readyVillages', {
    ready: formatNumber(readyVillageCount),
    total: formatNumber(villageCount),
  });
  const renderCheck = (check: ReadinessCheck): ReactElement => (
    <ReadinessRow key={check} check={check} gapCount={gapCounts[check]} />
  );

  return (
    <>
      <Panel>
        <AppText variant="heading">{summary}</AppText>
        <ProgressMeter tone="success" label={summary} fraction={readyVillageCount / villageCount} />
        <AppText variant="small" color="secondary">
          {t('readiness.readyHint')}
        </AppText>
      </Panel>
      {pendingPinCount > 0 && (
        <ListCard
          icon="map-marker-plus-outline"
          title={t('pins.title')}
          subtitle={t('readiness.pendingPins', { total: formatNumber(pendingPinCount) })}
          onPress={() => navigation.navigate('PinProposals')}
        />
      )}
      <DeskColumns>
        <FlexColumn>
          <SectionTitle title={t('readiness.section.villages')} />
          <Panel divided>{VILLAGE_CHECKS.map(renderCheck)}</Panel>
        </FlexColumn>
        <FlexColumn>
          <SectionTitle title={t('readiness.section.people')} />
          <Panel divided>
            {readiness.staffCount > 0 ? (
              STAFF_CHECKS.map(renderCheck)
            ) : (
              <MenuRow
                icon="account-alert-outline"
                tone="warning"
                title={t('readiness.staff')}
                subtitle={t('readiness.noStaff')}
                onPress={() => navigation.navigate('Import', { kind: 'staff' })}
              />
            )}
            {renderCheck('monitor')}
          </Panel>
          <SectionTitle title={t('readiness.section.calendar')} />
          <Panel divided>
            {readiness.holidayYears.map((holidayYear) => (
              <HolidayYearRow key={holidayYear.year} {...holidayYear} />
            ))}
          </Panel>
        </FlexColumn>
      </DeskColumns>
    </>
  );
}
