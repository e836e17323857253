import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, SPACE, TEXT_VARIANTS, useAppearance } from '../../theme';
import { AppText, MAX_TEXT_SCALE } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { FieldFrame, useInputBoxStyle, type FieldLabels } from './FieldFrame';

export interface TextFieldProps extends FieldLabels, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  value: string;
  icon?: IconName;
  /** A button, or a string for a unit such as `%`. */
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  hideLabel?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, optional, hideLabel, icon, trailing, characterLimit, ...inputProps } =
    props;
  const { palette, isDark, textScale } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: error !== undefined, isActive: isFocused });
  const characterCount = inputProps.value.trim().length;
  const counter = characterLimit !== undefined && (
    <AppText variant="caption" color={characterCount > characterLimit ? 'danger' : 'secondary'}>
      {`${characterCount}/${characterLimit}`}
    </AppText>
  );

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      optional={optional}
      hideLabel={hideLabel}
      counter={counter}
    >
      <View style={[boxStyle, icon && styles.boxWithIcon]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
          placeholderTextColor={palette.secondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text, fontSize: TEXT_VARIANTS.body.fontSize * textScale },
          ]}
        />
        {typeof trailing === 'string' ? (
          <AppText color="secondary" style={styles.unit}>
            {trailing}
          </AppText>
        ) : (
          trailing
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxWithIcon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACE.md,
    fontFamily: FONT_FAMILIES.regular,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
});
