import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, useIsDesk, usePalette } from '../theme';
import { AppText } from './AppText';
import { RadioGroup, RadioOption, type ChoiceProps } from './RadioGroup';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
}

function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  const palette = usePalette();
  const chipColors = selected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.line };
  return (
    <RadioOption checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chipColors]}>
        <AppText variant="small" weight="semibold" color={selected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </RadioOption>
  );
}

interface FilterChipsProps<Value> extends ChoiceProps<Value> {
  /** Wraps on a phone too, so that every option is visible. */
  wrap?: boolean;
}

/** A single choice. The row scrolls sideways on a phone and wraps on a desk. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap = false,
}: FilterChipsProps<Value>): ReactElement {
  const isWrapped = useIsDesk() || wrap;
  const group = (
    <RadioGroup
      label={label}
      hasSelection={options.some((option) => option.value === value)}
      style={[styles.group, isWrapped ? styles.wrapped : styles.padded]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RadioGroup>
  );
  if (isWrapped) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the parent's padding, up to the edge.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  group: { flexDirection: 'row', columnGap: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
  padded: { paddingHorizontal: SPACE.lg },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.round },
  chip: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
