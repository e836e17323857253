import { formatFieldIssue } from '@tapak/core/errors/field-issues';
import { fillTemplate, type LocalizedText } from '@tapak/core/language';
import { DateTimeSheet } from '@tapak/mobile/src/device/DateTimeSheet';
import type { DateTimeDialogProps } from '@tapak/mobile/src/ports';
import { FieldFrame, useInputBoxStyle } from '@tapak/mobile/src/shared/components';
import { useFormatters, useLanguage } from '@tapak/mobile/src/shared/hooks';
import { FONT_FAMILIES, SPACE, TEXT_VARIANTS, useAppearance } from '@tapak/mobile/src/shared/theme';
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/** Without these limits, the input accepts years of one to six digits. */
const DEFAULT_MIN_DATE = '1900-01-01';
const DEFAULT_MAX_DATE = '2999-12-31';

const TOO_EARLY_TEXT: LocalizedText = {
  en: 'Choose {{date}} or a later date',
  id: 'Pilih {{date}} atau tanggal sesudahnya',
};
const TOO_LATE_TEXT: LocalizedText = {
  en: 'Choose {{date}} or an earlier date',
  id: 'Pilih {{date}} atau tanggal sebelumnya',
};

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { mode, title, minDate = DEFAULT_MIN_DATE, maxDate = DEFAULT_MAX_DATE } = props;
  const language = useLanguage();
  const { formatDate, formatClockTime } = useFormatters();
  const { palette, isDark, textScale } = useAppearance();
  const [value, setValue] = useState(props.value);
  const [error, setError] = useState<string>();
  const boxStyle = useInputBoxStyle({ hasError: error !== undefined, isActive: true });

  // `autoFocus` would run while a sheet below this dialog still traps the focus.
  const inputRef = useRef<HTMLInputElement>(null);
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus());
    return () => clearTimeout(timer);
  }, []);

  function findError(): string | undefined {
    if (value === '') return formatFieldIssue({ code: `invalid_${mode}` }, language);
    if (mode === 'time') return undefined;
    if (value < minDate)
      return fillTemplate(TOO_EARLY_TEXT[language], { date: formatDate(minDate) });
    if (value > maxDate)
      return fillTemplate(TOO_LATE_TEXT[language], { date: formatDate(maxDate) });
    return undefined;
  }

  const valueError = findError();
  const submitValue = (): void => (valueError ? setError(valueError) : props.onConfirm(value));
  // The input orders day and month by the browser's locale, so the hint spells the value out.
  const formatValue = mode === 'date' ? formatDate : formatClockTime;
  const hint = valueError ? undefined : formatValue(value);

  return (
    <DateTimeSheet title={title} onDone={submitValue} onCancel={props.onCancel}>
      <FieldFrame hideLabel label={title} hint={hint} error={error}>
        <View style={boxStyle}>
          <input
            ref={inputRef}
            required
            type={mode}
            aria-label={title}
            aria-invalid={error !== undefined}
            {...(mode === 'date' && { min: minDate, max: maxDate })}
            value={value}
            onChange={(event) => {
              setValue(event.target.value);
              setError(undefined);
            }}
            onKeyDown={(event) => {
              if (event.key !== 'Enter') return;
              // Focus returns to the field that opened the dialog, which must not receive this key.
              event.preventDefault();
              submitValue();
            }}
            style={{
              ...INPUT_STYLE,
              color: palette.text,
              colorScheme: isDark ? 'dark' : 'light',
              fontSize: TEXT_VARIANTS.body.fontSize * textScale,
            }}
          />
        </View>
      </FieldFrame>
    </DateTimeSheet>
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  padding: SPACE.md,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: FONT_FAMILIES.regular,
};
