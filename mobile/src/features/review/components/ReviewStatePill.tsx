import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import { REVIEW_BADGES, type ReviewState } from '../services/reviewState';

export function ReviewStatePill({ state }: { state: ReviewState | null }): ReactElement | null {
  const { t } = useTranslation('review');
  return state && <StatusPill {...REVIEW_BADGES[state]} label={t(`state.${state}`)} />;
}
