import type { PersonTap } from '@tapak/core/api/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, PrivateImage, Touchable } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { RADIUS, SPACE } from '../../../../shared/theme';

interface SelfieFigureProps {
  item: PersonTap;
  showName?: boolean;
  onPress(): void;
}

/** A selfie as wide as its parent, with its date and time below it. */
export function SelfieFigure({
  item: { tap, fullName },
  showName = false,
  onPress,
}: SelfieFigureProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatDate, formatTime } = useFormatters();
  const time = `${formatDate(tap.date, 'short')}, ${formatTime(tap.serverTime, tap.timezone)}`;
  return (
    <Touchable
      aria-label={t('selfieOf', { name: fullName, time })}
      onPress={onPress}
      style={styles.figure}
    >
      <PrivateImage mediaKey={tap.selfieKey} label="" style={styles.selfie} />
      <View>
        {showName && (
          <AppText variant="small" weight="bold" align="center">
            {fullName}
          </AppText>
        )}
        <AppText variant="caption" color="secondary" align="center">
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACE.sm, borderRadius: RADIUS.field },
  selfie: { width: '100%', aspectRatio: 3 / 4, borderRadius: RADIUS.field },
});
