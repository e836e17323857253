import type { DayRecord } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Remark } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';

/** What explains the day's status, one line each. */
export function DayRemarks({ day }: { day: DayRecord }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const { lateMin, earlyMin, missingOut, inTap, outTap, excused } = day;
  return (
    <>
      {lateMin > 0 && <Remark text={t('deviation.in', { duration: formatDuration(lateMin) })} />}
      {missingOut && <Remark text={t('missingOut')} />}
      {!missingOut && earlyMin > 0 && (
        <Remark text={t('deviation.out', { duration: formatDuration(earlyMin) })} />
      )}
      {(inTap?.disallowed || outTap?.disallowed) && <Remark tone="danger" text={t('disallowed')} />}
      {excused && <Remark tone="primary" text={`* ${t('excused')}`} />}
    </>
  );
}
