import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  DateTimeField,
  FieldFrame,
  SegmentedControl,
  SelectField,
  SwitchRow,
  type ChoiceProps,
  type DateTimeFieldProps,
  type FieldLabels,
  type SelectFieldProps,
  type ToggleRowProps,
} from '../components';
import type { FormFieldProps } from './formField';

type ChoiceFieldProps<Values extends FieldValues, Output, InputProps, Value> = FormFieldProps<
  Values,
  Output,
  InputProps
> & {
  /** Called after the user has changed the value, such as to adjust another field. */
  onValueChange?(value: Value): void;
};

interface ChoiceBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
  /** Present on an `optional` field. It stores null. */
  onClear: (() => void) | undefined;
}

function useChoiceBinding<Values extends FieldValues, Output, Value>({
  control,
  name,
  optional,
  onValueChange,
}: ChoiceFieldProps<Values, Output, { optional?: boolean }, Value>): ChoiceBinding<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: (value) => {
      field.onChange(value);
      onValueChange?.(value);
    },
    onClear: optional ? () => field.onChange(null) : undefined,
  };
}

type DateTimeProps = Omit<DateTimeFieldProps, 'mode'>;

export function FormDate<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output, DateTimeProps, string>,
): ReactElement {
  const binding = useChoiceBinding(props);
  return <DateTimeField {...props} {...binding} mode="date" />;
}

export function FormSelect<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output, SelectFieldProps<string>, string>,
): ReactElement {
  const binding = useChoiceBinding(props);
  return <SelectField {...props} {...binding} />;
}

export function FormSegments<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output, ChoiceProps<string> & FieldLabels, string>,
): ReactElement {
  const { label, hint, options } = props;
  const { value, error, onChange } = useChoiceBinding(props);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormSwitch<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output, ToggleRowProps, boolean>,
): ReactElement {
  const binding = useChoiceBinding(props);
  return <SwitchRow {...props} {...binding} />;
}
