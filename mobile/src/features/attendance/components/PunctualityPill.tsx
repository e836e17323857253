import type { TapKind } from '@tapak/core/rules/tap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

interface PunctualityPillProps {
  kind: TapKind;
  /** The minutes late for an in-tap, or early for an out-tap. */
  deviationMin: number;
}

export function PunctualityPill({ kind, deviationMin }: PunctualityPillProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  return deviationMin === 0 ? (
    <StatusPill tone="success" label={t('onTime')} />
  ) : (
    <StatusPill
      tone="warning"
      label={t(`deviation.${kind}`, { duration: formatDuration(deviationMin) })}
    />
  );
}
