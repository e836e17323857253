import { formatError } from '@tapak/core/errors/catalog';
import type { LocationRefusal } from '@tapak/core/rules/geofence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntegritySignals } from '../../../ports';
import { Notice } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import type { Tone } from '../../../shared/theme';

export function getRefusalTone({ code }: LocationRefusal): Tone {
  return code === 'weak_gps' ? 'warning' : 'danger';
}

interface LocationRefusalNoticeProps {
  refusal: LocationRefusal;
  /** Supplies the labels of the refused mock apps. */
  signals: IntegritySignals;
}

export function LocationRefusalNotice({
  refusal,
  signals,
}: LocationRefusalNoticeProps): ReactElement {
  const { t } = useTranslation('attendance');
  const language = useLanguage();
  const apps = signals.mockApps
    .filter((app) => refusal.code === 'mock' && refusal.mockApps.includes(app.packageName))
    .map((app) => app.label)
    .join(', ');
  return (
    <Notice
      tone={getRefusalTone(refusal)}
      icon="map-marker-alert-outline"
      title={formatError(refusal.code, refusal, language)}
      message={
        apps ? t('location.advice.mockApps', { apps }) : t(`location.advice.${refusal.code}`)
      }
    />
  );
}
