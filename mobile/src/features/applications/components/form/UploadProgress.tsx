import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledProgress } from '../../../../shared/components';

/** Renders nothing for a null `fraction`. */
export function UploadProgress({ fraction }: { fraction: number | null }): ReactElement | null {
  const { t } = useTranslation('applications');
  if (fraction === null) return null;
  return <LabelledProgress label={t('form.uploading')} fraction={fraction} />;
}
