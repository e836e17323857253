import type { PostingEntry } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconBadge, Row, StatusPill } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { SPACE, usePalette } from '../../../../shared/theme';
import { useWorkplaceName } from '../../hooks/useWorkplaceName';

const STATE_BADGES = {
  planned: { icon: 'calendar-clock-outline', tone: 'warning' },
  current: { icon: 'briefcase-outline', tone: 'success' },
  past: { icon: 'history', tone: 'neutral' },
} as const;

function PostingStep({
  posting,
  isLast,
}: {
  posting: PostingEntry;
  isLast: boolean;
}): ReactElement {
  const { state, startDate, endDate, scheduleName } = posting;
  const { t } = useTranslation(['people', 'common']);
  const { formatDate, formatDateRange } = useFormatters();
  const workplaceName = useWorkplaceName(posting);
  const palette = usePalette();

  function formatPeriod(): string {
    if (endDate === null) {
      return t(state === 'planned' ? 'posting.from' : 'posting.since', {
        date: formatDate(startDate),
      });
    }
    return endDate < startDate ? t('posting.neverStarted') : formatDateRange(startDate, endDate);
  }

  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <IconBadge {...STATE_BADGES[state]} size={32} />
        {!isLast && <View style={[styles.connector, { backgroundColor: palette.line }]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText weight="semibold">{posting.position}</AppText>
        <AppText variant="small">{workplaceName}</AppText>
        <AppText variant="small" color="secondary">
          {[t(`common:role.${posting.role}`), scheduleName].filter(Boolean).join(' · ')}
        </AppText>
        <Row wrap gap="sm">
          <AppText variant="small" color="secondary">
            {formatPeriod()}
          </AppText>
          {state === 'planned' && <StatusPill tone="warning" label={t('posting.planned')} />}
        </Row>
      </View>
    </Row>
  );
}

export function PostingTimeline({ postings }: { postings: PostingEntry[] }): ReactElement {
  return (
    <View>
      {postings.map((posting, index) => (
        <PostingStep key={posting.id} posting={posting} isLast={index === postings.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: SPACE.xs },
  text: { flex: 1, gap: 2, paddingTop: SPACE.xs },
  spaced: { paddingBottom: SPACE.lg },
});
