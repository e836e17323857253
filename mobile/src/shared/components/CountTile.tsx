import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useIsCompact, useIsDesk, usePalette, useScaledWidth, type Tone } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The window width from which four tiles fit in one of a desk's two columns. */
const DESK_ROW_MIN_WIDTH = 1060;

interface CountTileProps {
  value: number | string;
  label: string;
  tone: Tone;
  onPress?(): void;
}

export function CountTile({ value, label, tone, onPress }: CountTileProps): ReactElement {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const isDesk = useIsDesk();
  const scaledWidth = useScaledWidth();
  const isHalfWidth = isDesk ? scaledWidth < DESK_ROW_MIN_WIDTH : isCompact;
  const isNarrow = !isDesk && !isCompact;
  const tileProps = {
    'aria-label': `${label}: ${value}`,
    style: [styles.tile, isHalfWidth && styles.halfWidth, { backgroundColor: palette.tints[tone] }],
  };
  const content = (
    <>
      <AppText variant="title" color={tone}>
        {value}
      </AppText>
      <AppText variant="caption" weight="semibold" color={tone} align="center">
        {/* Breaking at the first space makes a tile as narrow as its words allow. */}
        {isNarrow ? label.replace(' ', '\n') : label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} accessible role="group">
      {content}
    </View>
  );
}

/** Holds `CountTile`s: four in a row, or two on a narrow screen and with large text. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  halfWidth: { flexBasis: '45%' },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
});
