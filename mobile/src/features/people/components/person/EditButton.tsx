import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../../shared/components';
import { SPACE } from '../../../../shared/theme';

/** For a `Panel`'s `trailing`. Its touch target overlaps the panel's padding. */
export function EditButton(
  props: Pick<ButtonProps, 'accessibilityLabel' | 'onPress'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      {...props}
      variant="text"
      size="small"
      icon="pencil-outline"
      label={t('edit')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -SPACE.md, marginRight: -SPACE.md } });
