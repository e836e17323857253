import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../theme';
import { Panel } from './Panel';

const PULSE_MS = 700;
const LIST_HEIGHTS = [72, 72, 72, 72];

interface SkeletonProps {
  /** The height of each placeholder card. */
  heights?: readonly number[];
}

export function Skeleton({ heights = LIST_HEIGHTS }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: usePalette().line };
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {heights.map((height, index) => (
        <Panel key={index} style={{ minHeight: height }}>
          <Animated.View style={[styles.row, { opacity }]}>
            <View style={[styles.circle, fill]} />
            <View style={styles.lines}>
              <View style={[styles.longLine, fill]} />
              <View style={[styles.shortLine, fill]} />
            </View>
          </Animated.View>
          {height > 120 && <Animated.View style={[styles.block, fill, { opacity }]} />}
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  circle: { width: 40, height: 40, borderRadius: RADIUS.round },
  lines: { flex: 1, gap: SPACE.sm },
  longLine: { width: '65%', height: 12, borderRadius: RADIUS.pill },
  shortLine: { width: '40%', height: 10, borderRadius: RADIUS.pill },
  block: { flexGrow: 1, borderRadius: RADIUS.field },
});
