import { useNavigation } from '@react-navigation/native';
import type { ReadinessCheck } from '@tapak/core/api/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MenuRow } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { RADIUS, SPACE, usePalette } from '../../../shared/theme';

interface ReadinessRowProps {
  check: ReadinessCheck;
  gapCount: number;
}

export function ReadinessRow({ check, gapCount }: ReadinessRowProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { formatNumber } = useFormatters();
  const palette = usePalette();
  const navigation = useNavigation();
  if (gapCount === 0) {
    return (
      <MenuRow
        icon="check"
        tone="success"
        title={t(`check.${check}.title`)}
        subtitle={t('readiness.complete')}
      />
    );
  }
  const count = (
    <View style={[styles.count, { backgroundColor: palette.tints.warning }]}>
      <AppText variant="small" weight="bold" color="warning">
        {formatNumber(gapCount)}
      </AppText>
    </View>
  );
  return (
    <MenuRow
      leading={count}
      title={t(`check.${check}.gap`)}
      onPress={() => navigation.navigate('ReadinessGaps', { check })}
    />
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
  },
});
