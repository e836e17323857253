import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OptionSheet, type OptionSource, type SelectOption } from './OptionSheet';
import { PickerField, type PickerOptions } from './PickerField';

export interface SelectFieldProps<Value> extends PickerOptions, OptionSource<Value> {
  value: Value | null;
  /** The label of an initial value that `options` may not contain. */
  initialLabel?: string | null;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { options, query, onSearch, value, initialLabel, onChange, ...pickerOptions } = props;
  const [isOpen, setIsOpen] = useState(false);
  // A later search on the server can remove the chosen option from `options`.
  const [lastChoice, setLastChoice] = useState<SelectOption<Value>>();
  const selectedOption = [...options, lastChoice].find((option) => option?.value === value);

  function closeSheet(): void {
    setIsOpen(false);
    onSearch?.('');
  }

  return (
    <View>
      <PickerField
        {...pickerOptions}
        icon="chevron-down"
        valueText={selectedOption?.label ?? (value && initialLabel ? initialLabel : null)}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={pickerOptions.label}
          options={options}
          query={query}
          value={value}
          onSearch={onSearch}
          onClose={closeSheet}
          onSelect={(option) => {
            closeSheet();
            setLastChoice(option);
            onChange(option.value);
          }}
        />
      )}
    </View>
  );
}
