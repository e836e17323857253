import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_VALUE } from '../i18n/formatters';
import { SPACE } from '../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** Null and undefined are shown as a dash. */
  value: ReactNode;
  /** Puts a long text, such as a reason, below its label. */
  stacked?: boolean;
}

export function DetailRow({ label, value, stacked = false }: DetailRowProps): ReactElement {
  const content = value ?? NO_VALUE;
  return (
    <View style={[styles.container, !stacked && styles.inline]}>
      <AppText variant="small" color="secondary" style={styles.text}>
        {label}
      </AppText>
      {typeof content === 'object' ? (
        content
      ) : (
        <AppText selectable weight={stacked ? 'regular' : 'semibold'} style={styles.text}>
          {content}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { rowGap: 2, columnGap: SPACE.lg, paddingVertical: SPACE.md },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
