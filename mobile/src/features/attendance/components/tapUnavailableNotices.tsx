import { formatError } from '@tapak/core/errors/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';

export function NoOfficeNotice(): ReactElement {
  return <Notice tone="warning" message={formatError('no_office', {}, useLanguage())} />;
}

/** For the desk console, which cannot tap. */
export function PhoneRequiredNotice(): ReactElement {
  const { t } = useTranslation('attendance');
  return <Notice icon="cellphone" title={t('today.usePhone')} message={t('today.usePhoneHint')} />;
}
