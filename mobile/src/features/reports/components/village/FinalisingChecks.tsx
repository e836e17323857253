import { useNavigation } from '@react-navigation/native';
import type { UnexcusedDay, VillageReport } from '@tapak/core/api/reports';
import { hasRole, TIERS } from '@tapak/core/rules/scope';
import { getLastDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialsAvatar, MenuRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../../store/hooks';
import { ReportStatePill } from '../ReportStatePill';

function PassedCheck({ title }: { title: string }): ReactElement {
  return <MenuRow icon="check" tone="success" title={title} />;
}

function UnexcusedDayRow({ day }: { day: UnexcusedDay }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { userId, fullName, date, kind } = day;
  return (
    <MenuRow
      leading={<InitialsAvatar fullName={fullName} />}
      title={fullName}
      subtitle={`${formatDate(date, 'weekdayAndDate')} · ${t(`village.unexcused.${kind}`)}`}
      onPress={() => navigation.navigate('DayDetail', { date, userId })}
    />
  );
}

export function FinalisingChecks({ report }: { report: VillageReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isApprover = hasRole(useCurrentUser(), TIERS);
  const { region, month, undecidedApplicationCount, uncheckedCount, recentUnexcusedDays } = report;
  const openApprovals = (): void =>
    navigation.navigate('Tabs', { screen: 'Approvals' }, { pop: true });

  return (
    <Panel title={t('village.checks')} trailing={<ReportStatePill state={report.state} />} divided>
      {report.isMonthClosed ? (
        <PassedCheck title={t('village.monthClosed')} />
      ) : (
        <MenuRow
          icon="timer-sand"
          tone="warning"
          title={t('village.monthOpen')}
          subtitle={t('village.monthOpenHint', {
            date: formatDate(getLastDate(month), 'long'),
          })}
        />
      )}
      {undecidedApplicationCount === 0 ? (
        <PassedCheck title={t('village.applicationsDecided')} />
      ) : (
        <MenuRow
          icon="timer-sand"
          tone="warning"
          title={t('village.applicationsWaiting', { count: undecidedApplicationCount })}
          subtitle={t('village.applicationsHint')}
          onPress={isApprover ? openApprovals : undefined}
        />
      )}
      {uncheckedCount === 0 ? (
        <PassedCheck title={t('village.allChecked')} />
      ) : (
        <MenuRow
          icon="flag-outline"
          tone="warning"
          title={t('village.unchecked', { count: uncheckedCount })}
          subtitle={t('village.uncheckedHint')}
          onPress={() => navigation.navigate('RegionReview', { regionId: region.id, month })}
        />
      )}
      {recentUnexcusedDays.length === 0 ? (
        <PassedCheck title={t('village.recentClear')} />
      ) : (
        <MenuRow
          icon="alert-outline"
          tone="warning"
          title={t('village.recentDays')}
          subtitle={t('village.recentDaysHint')}
        />
      )}
      {recentUnexcusedDays.map((day) => (
        <UnexcusedDayRow key={`${day.userId} ${day.date}`} day={day} />
      ))}
    </Panel>
  );
}
