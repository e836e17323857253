import { useNavigation } from '@react-navigation/native';
import type { ReportProgress } from '@tapak/core/api/reports';
import { hasRole } from '@tapak/core/rules/scope';
import { getLastDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';
import { useCurrentUser } from '../../../../store/hooks';

/** Says why the file will be a draft, and leads a Head to finalising once the month has ended. */
export function DraftNotice({ progress }: { progress: ReportProgress }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isHead = hasRole(useCurrentUser(), ['head']);
  const { region, month, throughDate, startedCount, finalCount } = progress;
  const lastDate = getLastDate(month);
  const hasMonthEnded = useOfficeToday() > lastDate;
  const awaitedCount = hasMonthEnded && region.type !== 'village' ? startedCount - finalCount : 0;

  const sentences: string[] = [
    awaitedCount > 0 ? t('export.draftRegion', { count: awaitedCount }) : t('export.draft'),
  ];
  if (throughDate && throughDate < lastDate) {
    sentences.push(t('export.throughDate', { date: formatDate(throughDate, 'long') }));
  }
  const finaliseAction = {
    label: t('export.openFinalising'),
    onPress: () =>
      navigation.navigate('VillageReport', { villageId: region.id, month }, { pop: true }),
  };
  return (
    <Notice
      title={t('state.draft')}
      message={sentences.join(' ')}
      action={isHead && hasMonthEnded ? finaliseAction : undefined}
    />
  );
}
