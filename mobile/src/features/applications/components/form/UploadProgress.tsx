import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, ProgressMeter, Row } from '../../../../shared/components';

/** Renders nothing for a null `fraction`. */
export function UploadProgress({ fraction }: { fraction: number | null }): ReactElement | null {
  const { t } = useTranslation('applications');
  if (fraction === null) return null;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <AppText variant="small" color="secondary">
          {t('form.uploading')}
        </AppText>
        <AppText variant="small" weight="semibold">{`${Math.round(fraction * 100)}%`}</AppText>
      </Row>
      <ProgressMeter fraction={fraction} label={t('form.uploading')} />
    </Column>
  );
}
