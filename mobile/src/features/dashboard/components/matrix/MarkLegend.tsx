import { EXCUSED_SUFFIX } from '@tapak/core/rules/day-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Panel, Row } from '../../../../shared/components';
import { useEffectiveTextScale } from '../../hooks/useEffectiveTextScale';
import { MarkChip } from './MarkChip';

const CHIP_SIZE = 28;
const ENTRY_MIN_WIDTH = 120;
const LEGEND_ENTRIES = [
  { mark: 'H', labelKey: 'common:dayStatus.present' },
  { mark: 'TL', labelKey: 'common:dayStatus.late' },
  { mark: 'PC', labelKey: 'common:dayStatus.early' },
  { mark: 'TK', labelKey: 'common:dayStatus.absent' },
  { mark: 'I', labelKey: 'common:leaveType.permission' },
  { mark: 'S', labelKey: 'common:leaveType.sick' },
  { mark: 'DL', labelKey: 'common:leaveType.duty' },
  { mark: 'L', labelKey: 'common:dayStatus.off' },
] as const;

export function MarkLegend(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const chipSize = CHIP_SIZE * useEffectiveTextScale();
  return (
    <Panel>
      <Row wrap>
        {LEGEND_ENTRIES.map(({ mark, labelKey }) => (
          <Row key={mark} gap="sm" style={{ minWidth: ENTRY_MIN_WIDTH }}>
            <View style={{ width: chipSize, height: chipSize }}>
              <MarkChip mark={mark} />
            </View>
            <AppText variant="small">{t(labelKey)}</AppText>
          </Row>
        ))}
      </Row>
      <AppText variant="caption" color="secondary">
        {t('matrix.footnote', { suffix: EXCUSED_SUFFIX })}
      </AppText>
    </Panel>
  );
}
