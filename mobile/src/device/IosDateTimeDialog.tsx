import DateTimePicker from '@react-native-community/datetimepicker';
import type { Language } from '@tapak/core/language';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimeDialogProps } from '../ports';
import { useLanguage } from '../shared/hooks';
import { useAppearance } from '../shared/theme';
import { DateTimeSheet } from './DateTimeSheet';
import {
  clampPickerValue,
  formatPickerValue,
  parsePickerValue,
  toPickerLimits,
} from './pickerValues';

/** Both locales put the day first and use a 24-hour clock. */
const PICKER_LOCALES: Record<Language, string> = { id: 'id-ID', en: 'en-GB' };

export function IosDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { mode, title, onConfirm, onCancel } = props;
  const language = useLanguage();
  const { palette, isDark } = useAppearance();
  const [value, setValue] = useState(clampPickerValue(props));

  return (
    <DateTimeSheet title={title} onDone={() => onConfirm(value)} onCancel={onCancel}>
      <DateTimePicker
        {...toPickerLimits(props)}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={PICKER_LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={palette.primary}
        value={parsePickerValue(mode, value)}
        onValueChange={(_event, date) => setValue(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
