import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { AppText, Icon } from '../../../shared/components';
import { usePorts } from '../../../shared/hooks';
import { RADIUS, SPACE, usePalette } from '../../../shared/theme';

interface SwipeToReadProps {
  enabled: boolean;
  onRead(): void;
  /** Must be opaque, because the action lies beneath it. */
  children(isSwiping: boolean): ReactNode;
}

/** A card that calls `onRead` and closes again when it is swiped to the left. */
export function SwipeToRead({ enabled, onRead, children }: SwipeToReadProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { playHaptic } = usePorts();
  const palette = usePalette();
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      enabled={enabled}
      containerStyle={[
        styles.card,
        { backgroundColor: palette.card, boxShadow: palette.cardShadow },
      ]}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => playHaptic('success')}
      onSwipeableOpen={(_direction, swipeable) => {
        swipeable.close();
        onRead();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: palette.primary }]}>
          <Icon name="check-all" color="onPrimary" />
          <AppText variant="caption" weight="bold" color="onPrimary" align="center">
            {t('markRead')}
          </AppText>
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  action: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
  },
});
