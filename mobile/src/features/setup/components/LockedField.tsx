import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, FieldFrame, FlexRow, Icon, type FieldLabels } from '../../../shared/components';

/** A value that can no longer be changed. Unlike a disabled input, it keeps its contrast. */
export function LockedField({ value, ...labels }: FieldLabels & { value: string }): ReactElement {
  return (
    <FieldFrame {...labels}>
      <FlexRow gap="sm">
        <Icon name="lock-outline" size={18} />
        <AppText style={styles.value}>{value}</AppText>
      </FlexRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
