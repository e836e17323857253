import type { ApplicationStatus } from '@tapak/core/rules/application-state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  pending_secretary: 'warning',
  pending_head: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function ApplicationStatusPill({ status }: { status: ApplicationStatus }): ReactElement {
  const { t } = useTranslation('applications');
  return <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
