import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, useIsCompact, usePalette } from '../theme';
import { AppText } from './AppText';
import { RadioGroup, RadioOption, type ChoiceProps } from './RadioGroup';

/** A single choice among two to four short options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  const isTwoByTwo = useIsCompact() && options.length === 4;
  return (
    <RadioGroup
      label={label}
      hasSelection={options.some((option) => option.value === value)}
      style={[styles.track, { backgroundColor: palette.page, borderColor: palette.line }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isTwoByTwo && styles.halfWidth,
              isSelected && { backgroundColor: palette.primary },
            ]}
          >
            <AppText
              variant="small"
              weight="semibold"
              align="center"
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </RadioGroup>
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
  halfWidth: { flexBasis: '45%' },
  segment: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
