import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { FieldFrame, useInputBoxStyle, type FieldLabels } from './FieldFrame';

export interface PickerOptions extends FieldLabels {
  placeholder?: string;
  disabled?: boolean;
  /** Adds a button that clears the value. */
  onClear?(): void;
}

interface PickerFieldProps extends PickerOptions {
  icon: IconName;
  valueText: string | null;
  isOpen: boolean;
  onOpen(): void;
}

/** A field that shows a value and opens a picker for it. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { icon, valueText, placeholder, disabled, isOpen, onOpen, onClear, ...labels } = props;
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle({ hasError: labels.error !== undefined, isActive: isOpen });
  const text = valueText ?? placeholder ?? t('choose');
  const isClearable = onClear !== undefined && valueText !== null && !disabled;
  return (
    <FieldFrame {...labels}>
      <View style={boxStyle}>
        <Touchable
          aria-label={`${labels.label}: ${text}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={styles.button}
        >
          <AppText color={valueText === null ? 'secondary' : 'text'} style={styles.text}>
            {text}
          </AppText>
          {!isClearable && <Icon name={icon} size={20} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="secondary"
            label={t('clear', { label: labels.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
});
