import type { Application } from '@tapak/core/api/applications';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, IconBadge, Panel, Touchable } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RADIUS } from '../../../shared/theme';
import { useApplicationLabels } from '../hooks/useApplicationLabels';
import { getApplicationIcon } from './applicationIcons';

interface ApplicationCardProps {
  application: Application;
  /** Titles the card with the applicant's name, for a list of other people's applications. */
  showApplicant?: boolean;
  pill: ReactNode;
  onPress(): void;
}

export function ApplicationCard({
  application,
  showApplicant = false,
  pill,
  onPress,
}: ApplicationCardProps): ReactElement {
  const { t } = useTranslation('applications');
  const { formatTitle, formatPeriod } = useApplicationLabels();
  const title = formatTitle(application);
  const { formatDateRange } = useFormatters();
  // Non-breaking spaces keep each date on one line.
  const dates = formatDateRange(application.startDate, application.endDate).replace(
    /\b \b/g,
    '\u00A0',
  );
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Panel>
        <FlexRow align="flex-start">
          <IconBadge icon={getApplicationIcon(application)} />
          <View style={styles.body}>
            <FlexRow wrap gap="xs" justify="space-between">
              <AppText weight="semibold" style={styles.title}>
                {showApplicant ? application.applicantName : title}
              </AppText>
              {pill}
            </FlexRow>
            <AppText variant="small" weight="medium">
              {showApplicant ? `${title} · ${dates}` : formatPeriod(application)}
            </AppText>
            <AppText variant="small" color="secondary" numberOfLines={1}>
              {application.reason}
            </AppText>
            {(application.blocked || application.resumesOn !== null) && (
              <AppText variant="caption" weight="semibold" color="warning">
                {t(application.blocked ? 'needsApprover' : 'endedEarly')}
              </AppText>
            )}
          </View>
        </FlexRow>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.card },
  body: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
});
