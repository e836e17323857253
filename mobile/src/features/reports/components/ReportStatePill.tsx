import type { FinalReport } from '@tapak/core/api/reports';
import type { ReportState } from '@tapak/core/rules/report-state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';

const STATE_TONES: Record<ReportState, Tone> = {
  not_started: 'neutral',
  draft: 'warning',
  reopened: 'warning',
  final: 'success',
};
const STATUS_TONES: Record<FinalReport['status'], Tone> = {
  current: 'success',
  reopened: 'warning',
  superseded: 'neutral',
};

export function ReportStatePill({ state }: { state: ReportState }): ReactElement {
  const { t } = useTranslation('reports');
  return <StatusPill label={t(`state.${state}`)} tone={STATE_TONES[state]} />;
}

export function RevisionStatusPill({ status }: Pick<FinalReport, 'status'>): ReactElement {
  const { t } = useTranslation('reports');
  return <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
