import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { AppText } from '../AppText';

export interface FieldLabels {
  label: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  error?: string;
  optional?: boolean;
}

interface FieldFrameProps extends FieldLabels {
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  counter?: ReactNode;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  optional,
  hideLabel,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="small" weight="semibold">
          {label}
          {optional && <AppText variant="small" color="secondary">{` (${t('optional')})`}</AppText>}
        </AppText>
      )}
      {children}
      {error || hint || counter ? (
        <View style={styles.notes}>
          {error ? (
            <AppText
              key="error"
              role="alert"
              aria-live="polite"
              variant="small"
              weight="medium"
              color="danger"
              style={styles.note}
            >
              {error}
            </AppText>
          ) : (
            <AppText variant="caption" color="secondary" style={styles.note}>
              {hint}
            </AppText>
          )}
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/** The outlined box that text inputs and pickers share. */
export function useInputBoxStyle(state: {
  hasError: boolean;
  isActive: boolean;
}): StyleProp<ViewStyle> {
  const palette = usePalette();
  const validColor = state.isActive ? palette.primary : palette.outline;
  const borderColor = state.hasError ? palette.danger : validColor;
  return [
    styles.box,
    { backgroundColor: palette.card, borderColor },
    state.isActive && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: 'row', gap: SPACE.md },
  note: { flex: 1 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
