import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SPACE, TOUCH_TARGET, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { Icon, IconBadge, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

function ToggleLabels({ label, hint, error }: ToggleRowProps): ReactElement {
  return (
    <View style={styles.labels}>
      <AppText weight="semibold">{label}</AppText>
      {hint ? (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      ) : null}
      {error ? (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

export function SwitchRow(props: ToggleRowProps & { icon?: IconName }): ReactElement {
  const { label, icon, value, disabled, onChange } = props;
  const palette = usePalette();
  return (
    <View style={[styles.row, styles.switchRow]}>
      {icon && <IconBadge icon={icon} />}
      <ToggleLabels {...props} />
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        hitSlop={SPACE.md}
        trackColor={{ true: palette.primary, false: palette.outline }}
        thumbColor={palette.onHero}
        // react-native-web takes the color of an active thumb from a prop of its own.
        {...{ activeThumbColor: palette.onHero }}
      />
    </View>
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  const { value, disabled, onChange } = props;
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'secondary'}
        size={26}
      />
      <ToggleLabels {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  switchRow: { paddingVertical: SPACE.md },
  labels: { flex: 1 },
});
