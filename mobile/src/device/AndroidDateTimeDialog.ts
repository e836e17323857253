import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimeDialogProps } from '../ports';
import {
  clampPickerValue,
  formatPickerValue,
  parsePickerValue,
  toPickerLimits,
} from './pickerValues';

/** Uses the imperative API: the library's component resets the dialog when a callback changes. */
export function AndroidDateTimeDialog(props: DateTimeDialogProps): null {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(mode, date)),
  );
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getInitialOptions = useEffectEvent(() => ({
    value: parsePickerValue(mode, clampPickerValue(props)),
    ...toPickerLimits(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
