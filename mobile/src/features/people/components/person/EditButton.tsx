import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../../shared/components';
import { SPACE, useIsCompact } from '../../../../shared/theme';

interface EditButtonProps {
  accessibilityLabel: string;
  onPress(): void;
}

/** For a `Panel`'s `trailing`. Its touch target overlaps the panel's padding. */
export function EditButton({ accessibilityLabel, onPress }: EditButtonProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      {isCompact ? (
        <IconButton
          icon="pencil-outline"
          color="primary"
          label={accessibilityLabel}
          onPress={onPress}
        />
      ) : (
        <Button
          variant="text"
          size="small"
          icon="pencil-outline"
          label={t('edit')}
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { margin: -SPACE.md } });
