import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlexRow, InitialsAvatar, TwoLineCell } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';

interface PersonCellProps {
  fullName: string;
  subtitle?: string;
  tone?: Tone;
}

export function PersonCell({ fullName, subtitle, tone }: PersonCellProps): ReactElement {
  return (
    <FlexRow>
      <InitialsAvatar fullName={fullName} size={36} tone={tone} />
      <View style={styles.text}>
        <TwoLineCell title={fullName} subtitle={subtitle} />
      </View>
    </FlexRow>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
