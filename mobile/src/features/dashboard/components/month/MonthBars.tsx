import type { MonthPoint } from '@tapak/core/api/dashboard';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText, Touchable } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { NO_VALUE } from '../../../../shared/i18n/formatters';
import { RADIUS, SPACE, useIsDesk, usePalette } from '../../../../shared/theme';

const PLOT_HEIGHTS = { phone: 96, desk: 112 };
const BAR_SHAPE = { x: '16%', width: '68%', rx: 7 };
const UNSELECTED_OPACITY = 0.3;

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
  const { formatMonth, formatNumber, formatPercent } = useFormatters();
  const plotHeight = useIsDesk() ? PLOT_HEIGHTS.desk : PLOT_HEIGHTS.phone;
  // The axis starts at 0, so a small difference between months is not exaggerated.
  const barHeight = (plotHeight * (attendancePct ?? 0)) / 100;
  const spokenValue = attendancePct === null ? t('month.noFigures') : formatPercent(attendancePct);
  const labelProps = {
    variant: 'caption',
    align: 'center',
    weight: isSelected ? 'bold' : 'medium',
    color: isSelected ? 'primary' : 'secondary',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month)}: ${spokenValue}`}
      onPress={onPress}
      style={styles.column}
    >
      <AppText {...labelProps}>
        {attendancePct === null ? NO_VALUE : formatNumber(attendancePct)}
      </AppText>
      <Svg aria-hidden width="100%" height={plotHeight}>
        <Rect {...BAR_SHAPE} height={plotHeight} fill={palette.page} />
        <Rect
          {...BAR_SHAPE}
          y={plotHeight - barHeight}
          height={barHeight}
          fill={palette.primary}
          fillOpacity={isSelected ? 1 : UNSELECTED_OPACITY}
        />
      </Svg>
      <AppText {...labelProps}>{formatMonth(month, 'short')}</AppText>
    </Touchable>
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
    <View role="radiogroup" aria-label={t('month.title')} style={styles.chart}>
      {points.map((point) => (
        <MonthBar
          key={point.month}
          point={point}
          isSelected={point.month === selectedMonth}
          onPress={() => onSelect(point.month)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACE.sm },
  column: { flex: 1, gap: SPACE.xs, borderRadius: RADIUS.pill },
});
