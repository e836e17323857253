import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './FilterChips';
import { Touchable } from './Touchable';

/** A single choice among two to four short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.page, borderColor: palette.line }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.primary }]}
          >
            <AppText
              variant="small"
              weight="semibold"
              align="center"
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.field + 3,
  },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
