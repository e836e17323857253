import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DetailRow, Divider, FlexColumn, FlexRow } from '../../../../shared/components';
import { RADIUS, SPACE, usePalette } from '../../../../shared/theme';
import type { FieldChange } from '../../services/auditChanges';

function ValueBox({ side, text }: { side: 'before' | 'after'; text: string | null }): ReactElement {
  const { t } = useTranslation('people');
  const palette = usePalette();
  const isNew = side === 'after';
  return (
    <View style={[styles.box, { backgroundColor: isNew ? palette.tints.primary : palette.page }]}>
      <AppText variant="caption" color={isNew ? 'primary' : 'secondary'}>
        {t(`audit.${side}`)}
      </AppText>
      <AppText selectable variant="small" weight={isNew ? 'semibold' : 'regular'}>
        {text ?? t('audit.noValue')}
      </AppText>
    </View>
  );
}

function FieldChangeRow({
  change: { label, before, after },
}: {
  change: FieldChange;
}): ReactElement {
  if (before === null || before === after) return <DetailRow label={label} value={after} />;
  return (
    <FlexColumn gap="xs" style={styles.comparison}>
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <FlexRow wrap gap="sm" align="stretch">
        <ValueBox side="before" text={before} />
        <ValueBox side="after" text={after} />
      </FlexRow>
    </FlexColumn>
  );
}

export function FieldChangeList({ changes }: { changes: FieldChange[] }): ReactElement {
  return (
    <View>
      {changes.map((change) => (
        <View key={change.field}>
          <Divider />
          <FieldChangeRow change={change} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { paddingVertical: SPACE.md },
  box: {
    flexGrow: 1,
    flexBasis: 150,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
