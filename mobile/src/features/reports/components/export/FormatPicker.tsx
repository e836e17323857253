import { EXPORT_FORMATS, type ExportFormat } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  FlexRow,
  Icon,
  RadioGroup,
  RadioOption,
  type IconName,
} from '../../../../shared/components';
import { RADIUS, SPACE, usePalette } from '../../../../shared/theme';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'file-sign',
  xlsx: 'file-table-outline',
};

interface FormatPickerProps {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const palette = usePalette();

  function renderOption(format: ExportFormat): ReactElement {
    const isSelected = format === value;
    const iconColor = isSelected ? 'primary' : 'secondary';
    return (
      <RadioOption
        key={format}
        checked={isSelected}
        onPress={() => onChange(format)}
        style={[
          styles.option,
          {
            backgroundColor: palette.card,
            borderColor: isSelected ? palette.primary : palette.card,
            boxShadow: palette.cardShadow,
          },
        ]}
      >
        <FlexRow justify="space-between" style={styles.icons}>
          <Icon name={FORMAT_ICONS[format]} size={28} color={iconColor} />
          <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={22} color={iconColor} />
        </FlexRow>
        <AppText variant="subheading">{t(`export.${format}`)}</AppText>
        <AppText variant="caption" color="secondary">
          {t(`export.${format}Hint`)}
        </AppText>
      </RadioOption>
    );
  }

  return (
    <RadioGroup label={t('export.format')} style={styles.group}>
      {EXPORT_FORMATS.map(renderOption)}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACE.md },
  option: { flex: 1, padding: SPACE.md, borderWidth: 2, borderRadius: RADIUS.card },
  icons: { marginBottom: SPACE.sm },
});
