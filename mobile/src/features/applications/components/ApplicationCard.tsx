import type { Application } from '@tapak/core/api/applications';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, IconBadge, Panel, Touchable } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RADIUS } from '../../../shared/theme';
import { useApplicationLabels } from '../hooks/useApplicationLabels';
import { getApplicationIcon } from './applicationIcons';
import { ApplicationRemark } from './ApplicationRemark';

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
  const { formatTitle, formatPeriod } = useApplicationLabels();
  const { formatDateRange } = useFormatters();
  const title = formatTitle(application);
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Panel>
        <FlexRow align="flex-start">
          <IconBadge icon={getApplicationIcon(application)} />
          <View style={styles.body}>
            <FlexRow wrap gap="xs" justify="space-between">
              <AppText weight="semibold" style={styles.shrink}>
                {showApplicant ? application.applicantName : title}
              </AppText>
              {pill}
            </FlexRow>
            <FlexRow wrap gap="xs" style={styles.period}>
              {showApplicant && <AppText variant="small" weight="medium">{`${title} ·`}</AppText>}
              <AppText variant="small" weight="medium" style={styles.shrink}>
                {showApplicant
                  ? formatDateRange(application.startDate, application.endDate)
                  : formatPeriod(application)}
              </AppText>
            </FlexRow>
            <AppText variant="small" color="secondary" numberOfLines={1}>
              {application.reason}
            </AppText>
            <ApplicationRemark application={application} />
          </View>
        </FlexRow>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.card },
  body: { flex: 1, gap: 2 },
  shrink: { flexShrink: 1 },
  period: { rowGap: 0 },
});
