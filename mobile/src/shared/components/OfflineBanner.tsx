import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../store/hooks';
import { SPACE, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { FlexRow } from './flexLayout';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useIsOnline()) return null;
  return (
    <FlexRow
      role="status"
      gap="sm"
      justify="center"
      style={[styles.banner, { backgroundColor: palette.tints.warning }]}
    >
      <Icon name="wifi-off" color="warning" size={16} />
      <AppText variant="caption" weight="semibold" color="warning">
        {t('failure.offlineBanner')}
      </AppText>
    </FlexRow>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACE.sm } });
