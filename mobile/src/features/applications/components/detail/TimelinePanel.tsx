import type { ApplicationDetail, TimelineEntry } from '@tapak/core/api/applications';
import { getPendingTier, type EventAction } from '@tapak/core/rules/application-state';
import type { TimeZone } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Panel, TimelineStep, type IconName } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { RADIUS, SPACE, usePalette, type Tone } from '../../../../shared/theme';

const EVENT_BADGES: Record<EventAction, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'check', tone: 'success' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  ended: { icon: 'calendar-end-outline', tone: 'primary' },
  rerouted: { icon: 'arrow-right', tone: 'primary' },
  transferred: { icon: 'swap-horizontal', tone: 'primary' },
  blocked: { icon: 'account-question-outline', tone: 'warning' },
  unblocked: { icon: 'account-check-outline', tone: 'primary' },
};

interface EventStepProps {
  entry: TimelineEntry;
  timezone: TimeZone;
  hasNext: boolean;
}

function EventStep({ entry, timezone, hasNext }: EventStepProps): ReactElement {
  const { t } = useTranslation('applications');
  const palette = usePalette();
  const { formatDate, formatDateTime } = useFormatters();
  const { action, note, comment, resumesOn, villageName } = entry;
  const tier = entry.tier ?? getPendingTier(entry.status);
  const post = tier ? t(`${entry.acting ? 'actingPost' : 'post'}.${tier}`) : '';
  const time = formatDateTime(entry.at, timezone);
  return (
    <TimelineStep
      {...EVENT_BADGES[action]}
      title={t(`timeline.${action}`, { post, villageName })}
      caption={entry.tier ? `${entry.actorName}\n${time}` : time}
      hasNext={hasNext}
    >
      {note && <AppText variant="small">{t(`timeline.note.${note}`)}</AppText>}
      {action === 'ended' && resumesOn !== null && (
        <AppText variant="small">{t('timeline.resumes', { date: formatDate(resumesOn) })}</AppText>
      )}
      {comment !== null && (
        <View style={[styles.comment, { backgroundColor: palette.page }]}>
          <AppText selectable variant="small">{`“${comment}”`}</AppText>
        </View>
      )}
    </TimelineStep>
  );
}

export function TimelinePanel({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation('applications');
  const { timeline, timezone, canDecide, decisionIsFinal, deciderNames } = application;
  const pendingTier = getPendingTier(application.status);
  const decisionCaption = t(decisionIsFinal ? 'timeline.finalDecision' : 'timeline.firstDecision');
  return (
    <Panel title={t('timeline.title')}>
      <View role="list">
        {timeline.map((entry, index) => (
          <EventStep
            key={entry.id}
            entry={entry}
            timezone={timezone}
            hasNext={pendingTier !== null || index < timeline.length - 1}
          />
        ))}
        {pendingTier && (
          <TimelineStep
            icon="timer-sand"
            tone="warning"
            title={
              canDecide
                ? t('timeline.waitingForYou')
                : t('timeline.waitingFor', { post: t(`post.${pendingTier}`) })
            }
            caption={canDecide ? decisionCaption : deciderNames.join(' · ')}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  comment: {
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
