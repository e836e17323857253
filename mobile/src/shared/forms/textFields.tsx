import { useState, type ReactElement } from 'react';
import { Controller, useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField, type TextFieldProps } from '../components';
import { useLanguage } from '../hooks';
import { formatDecimalInput, parseDecimalInput } from './decimalInput';
import type { FormFieldProps } from './formField';

/** With `optional`, empty text is stored as null. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormFieldProps<Values, Output, TextFieldProps>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          value={field.value ?? ''}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) =>
            field.onChange(inputProps.optional && text.trim() === '' ? null : text)
          }
        />
      )}
    />
  );
}

export function FormPassword<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, TextFieldProps>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormText
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

interface NumberInputProps extends TextFieldProps {
  /** Chooses the keypad. The schema decides which numbers are valid. */
  keypad?: 'integer' | 'decimal';
}

/** Stores a number, null for empty text, or NaN for text that is not a number. */
export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  keypad = 'decimal',
  ...inputProps
}: FormFieldProps<Values, Output, NumberInputProps>): ReactElement {
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const { ref, onBlur, onChange } = field;
  const value: number | null = field.value ?? null;
  const [typedText, setTypedText] = useState('');
  // Typed text such as "0," is kept until the form's value changes by other means.
  const isTypedTextCurrent = Object.is(parseDecimalInput(typedText), value);
  return (
    <TextField
      keyboardType={keypad === 'integer' ? 'number-pad' : 'decimal-pad'}
      {...inputProps}
      ref={ref}
      value={isTypedTextCurrent ? typedText : formatDecimalInput(value, language)}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseDecimalInput(text));
      }}
    />
  );
}
