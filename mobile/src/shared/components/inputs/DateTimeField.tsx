import { getEarlierDate, getLaterDate, type IsoDate } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters, usePorts, useOfficeToday } from '../../hooks';
import { PickerField, type PickerOptions } from './PickerField';

const DEFAULT_TIME = '08:00';

export interface DateTimeFieldProps extends PickerOptions {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. Null and an empty string both mean no value. */
  value: string | null;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange(value: string): void;
}

export function DateTimeField({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  ...options
}: DateTimeFieldProps): ReactElement {
  const { DateTimeDialog } = usePorts();
  const { formatDate, formatClockTime } = useFormatters();
  const today = useOfficeToday();
  const [isOpen, setIsOpen] = useState(false);

  const earliestDate = getLaterDate(today, minDate || today);
  const defaultDate = getEarlierDate(earliestDate, maxDate || earliestDate);
  const formatValue = mode === 'date' ? formatDate : formatClockTime;
  return (
    <View>
      <PickerField
        {...options}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={value ? formatValue(value) : null}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          title={options.label}
          value={value || (mode === 'date' ? defaultDate : DEFAULT_TIME)}
          minDate={minDate || undefined}
          maxDate={maxDate || undefined}
          onCancel={() => setIsOpen(false)}
          onConfirm={(confirmedValue) => {
            setIsOpen(false);
            onChange(confirmedValue);
          }}
        />
      )}
    </View>
  );
}
