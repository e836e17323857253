import type { Review } from '@tapak/core/api/review';
import type { TimeZone } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, MenuRow } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { REVIEW_BADGES } from '../services/reviewState';

export function ReviewEntry({
  review,
  timezone,
}: {
  review: Review;
  timezone: TimeZone;
}): ReactElement {
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  return (
    <MenuRow
      {...REVIEW_BADGES[review.action]}
      title={t(`reviewedBy.${review.action}`, { name: review.reviewerName })}
      subtitle={formatDateTime(review.at, timezone)}
    >
      <AppText variant="small">{`“${review.note}”`}</AppText>
    </MenuRow>
  );
}
