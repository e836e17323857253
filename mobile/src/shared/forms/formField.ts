import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
}

/** An input's props, with its value, change handler and error taken from a form. */
export type FormFieldProps<Values extends FieldValues, Output, InputProps> = FormControlProps<
  Values,
  Output
> & {
  name: FieldPath<Values>;
} & Omit<InputProps, 'value' | 'onChange' | 'onChangeText' | 'onClear' | 'error' | 'ref'>;
