import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { IconBadge, type IconName } from './Icon';
import { FlexRow } from './flexLayout';

interface TimelineStepProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  /** Draws the line down to the next step. */
  hasNext?: boolean;
  children?: ReactNode;
}

export function TimelineStep({
  icon,
  tone,
  title,
  caption,
  hasNext = false,
  children,
}: TimelineStepProps): ReactElement {
  const palette = usePalette();
  return (
    <FlexRow role="listitem" align="stretch">
      <View style={styles.marker}>
        <IconBadge icon={icon} tone={tone} size={34} />
        {hasNext && <View style={[styles.connector, { backgroundColor: palette.line }]} />}
      </View>
      <View style={[styles.body, hasNext && styles.bodyBeforeNext]}>
        <AppText weight="semibold">{title}</AppText>
        {caption !== '' && (
          <AppText variant="small" color="secondary">
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: SPACE.xs, borderRadius: 1 },
  body: { flex: 1, gap: 2, paddingTop: SPACE.xs },
  bodyBeforeNext: { paddingBottom: SPACE.lg },
});
