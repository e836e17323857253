import type { MonthPoint } from '@tapak/core/api/dashboard';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';
import { AppText, RadioGroup, RadioOption } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { RADIUS, SPACE, useIsDesk, usePalette } from '../../../../shared/theme';

const EMPTY_BAR_HEIGHT_PCT = 2;
const UNSELECTED_OPACITY = 0.3;

function getBarShape(heightPct: number): RectProps {
  return { x: '18%', y: `${100 - heightPct}%`, width: '64%', height: `${heightPct}%`, rx: 7 };
}

interface MonthBarProps {
  point: MonthPoint;
  isSelected: boolean;
  onPress(): void;
}

function MonthBar({
  point: { month, attendancePct },
  isSelected,
  onPress,
}: MonthBarProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const palette = usePalette();
  const { formatMonth, formatPercent } = useFormatters();
  const isDesk = useIsDesk();
  const percentText = formatPercent(attendancePct);
  const accessibleValue = attendancePct === null ? t('month.noFigures') : percentText;
  const labelProps = {
    variant: 'caption',
    align: 'center',
    weight: isSelected ? 'bold' : 'medium',
    color: isSelected ? 'primary' : 'secondary',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <RadioOption
      checked={isSelected}
      aria-label={`${formatMonth(month)}: ${accessibleValue}`}
      onPress={onPress}
      style={styles.column}
    >
      <AppText {...labelProps}>{isDesk ? percentText : percentText.replace('%', '')}</AppText>
      <View aria-hidden style={styles.plot}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {/* The axis starts at 0, so a small difference between months is not exaggerated. */}
          {attendancePct ? (
            <Rect
              {...getBarShape(attendancePct)}
              fill={palette.primary}
              fillOpacity={isSelected ? 1 : UNSELECTED_OPACITY}
            />
          ) : (
            <Rect {...getBarShape(EMPTY_BAR_HEIGHT_PCT)} rx={1} fill={palette.line} />
          )}
        </Svg>
      </View>
      <AppText {...labelProps}>{formatMonth(month, 'short')}</AppText>
    </RadioOption>
  );
}

interface MonthBarsProps {
  points: MonthPoint[];
  selectedMonth: IsoMonth;
  onSelect(month: IsoMonth): void;
}

/** The attendance percentage of each month. Pressing a bar selects its month. */
export function MonthBars({ points, selectedMonth, onSelect }: MonthBarsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <RadioGroup
      label={t('month.title')}
      hasSelection={points.some(({ month }) => month === selectedMonth)}
      style={styles.chart}
    >
      {points.map((point) => (
        <MonthBar
          key={point.month}
          point={point}
          isSelected={point.month === selectedMonth}
          onPress={() => onSelect(point.month)}
        />
      ))}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  plot: { flexGrow: 1, minHeight: 96 },
  chart: { flexGrow: 1, flexDirection: 'row', marginHorizontal: -SPACE.sm },
  column: { flex: 1, gap: SPACE.xs, borderRadius: RADIUS.pill },
});
