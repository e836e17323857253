import type { Application } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Remark } from '../../../shared/components';

/** What a list must say beyond the application's status. */
export function ApplicationRemark({
  application,
}: {
  application: Application;
}): ReactElement | null {
  const { t } = useTranslation('applications');
  if (application.blocked) return <Remark text={t('needsApprover')} />;
  return application.resumesOn === null ? null : <Remark text={t('endedEarly')} />;
}
