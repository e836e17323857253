import type { PostingEntry } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FlexRow, StatusPill, TimelineStep } from '../../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../../shared/hooks';

const STATE_BADGES = {
  planned: { icon: 'calendar-clock-outline', tone: 'warning' },
  current: { icon: 'briefcase-outline', tone: 'success' },
  past: { icon: 'history', tone: 'neutral' },
} as const;

interface PostingStepProps {
  posting: PostingEntry;
  hasNext: boolean;
}

function PostingStep({ posting, hasNext }: PostingStepProps): ReactElement {
  const { state, startDate, endDate, scheduleName } = posting;
  const { t } = useTranslation(['people', 'common']);
  const { formatDate, formatDateRange } = useFormatters();
  const workplaceName = useRegionLabels().formatWorkplace(posting);

  function formatPeriod(): string {
    if (endDate === null) {
      return t(state === 'planned' ? 'posting.from' : 'posting.since', {
        date: formatDate(startDate),
      });
    }
    return endDate < startDate ? t('posting.neverStarted') : formatDateRange(startDate, endDate);
  }

  return (
    <TimelineStep
      {...STATE_BADGES[state]}
      title={posting.position}
      caption={workplaceName}
      hasNext={hasNext}
    >
      <AppText variant="small" color="secondary">
        {[t(`common:role.${posting.role}`), scheduleName].filter(Boolean).join(' · ')}
      </AppText>
      <FlexRow wrap gap="sm">
        <AppText variant="small" color="secondary">
          {formatPeriod()}
        </AppText>
        {state === 'planned' && <StatusPill tone="warning" label={t('posting.planned')} />}
      </FlexRow>
    </TimelineStep>
  );
}

export function PostingTimeline({ postings }: { postings: PostingEntry[] }): ReactElement {
  return (
    <View role="list">
      {postings.map((posting, index) => (
        <PostingStep key={posting.id} posting={posting} hasNext={index < postings.length - 1} />
      ))}
    </View>
  );
}
