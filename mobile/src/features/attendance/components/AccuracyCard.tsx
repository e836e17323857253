import { findAccuracyRefusal } from '@tapak/core/rules/geofence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, StatusPill } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

function AccuracyPill({ accuracyM }: { accuracyM: number | null }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDistance } = useFormatters();
  if (accuracyM === null) return <StatusPill label={t('location.searching')} />;
  const accuracy = formatDistance(Math.ceil(accuracyM));
  return findAccuracyRefusal(accuracyM) ? (
    <StatusPill tone="warning" label={t('location.weak', { accuracy })} />
  ) : (
    <StatusPill tone="success" label={t('location.good', { accuracy })} />
  );
}

/** `accuracyM` is null until the first fix arrives. */
export function AccuracyCard({ accuracyM }: { accuracyM: number | null }): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <ListCard title={t('location.accuracy')} trailing={<AccuracyPill accuracyM={accuracyM} />} />
  );
}
