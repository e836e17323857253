import type { IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RADIUS, SPACE, usePalette } from '../../../shared/theme';

export function DateBadge({
  date,
  highlighted,
}: {
  date: IsoDate;
  highlighted: boolean;
}): ReactElement {
  const palette = usePalette();
  const { formatDate } = useFormatters();
  return (
    <View
      accessible
      style={[styles.badge, { backgroundColor: highlighted ? palette.primary : palette.page }]}
    >
      <AppText variant="caption" weight="medium" color={highlighted ? 'onPrimary' : 'secondary'}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="subheading" color={highlighted ? 'onPrimary' : 'text'}>
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 50, alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS.field },
});
