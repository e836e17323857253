import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { IconButton, OptionSheet, type TextFieldProps } from '../../../shared/components';
import { FormText } from '../../../shared/forms';
import type { FormFieldProps } from '../../../shared/forms/formField';

interface SuggestedTextProps extends TextFieldProps {
  suggestions: readonly string[];
}

/** Free text, with a button that offers the usual values. */
export function FormSuggestedText<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, SuggestedTextProps>,
): ReactElement {
  const { suggestions, control, name, ...inputProps } = props;
  const { t } = useTranslation('people');
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const suggestionsButton = suggestions.length > 0 && (
    <IconButton
      icon="chevron-down"
      color="secondary"
      label={t('showSuggestions', { label: props.label })}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
    />
  );
  return (
    <View>
      <FormText {...inputProps} control={control} name={name} trailing={suggestionsButton} />
      {isOpen && (
        <OptionSheet<string>
          title={props.label}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={field.value}
          onClose={() => setIsOpen(false)}
          onSelect={({ value }) => {
            setIsOpen(false);
            field.onChange(value);
          }}
        />
      )}
    </View>
  );
}
