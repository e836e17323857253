import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FlexColumn, FlexRow, ProgressMeter } from '../../../../shared/components';

/** Renders nothing for a null `fraction`. */
export function UploadProgress({ fraction }: { fraction: number | null }): ReactElement | null {
  const { t } = useTranslation('applications');
  if (fraction === null) return null;
  return (
    <FlexColumn gap="xs">
      <FlexRow justify="space-between">
        <AppText variant="small" color="secondary">
          {t('form.uploading')}
        </AppText>
        <AppText variant="small" weight="semibold">{`${Math.round(fraction * 100)}%`}</AppText>
      </FlexRow>
      <ProgressMeter fraction={fraction} label={t('form.uploading')} />
    </FlexColumn>
  );
}
