import { EXCUSED_SUFFIX } from '@tapak/core/rules/day-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FlexRow, Panel } from '../../../../shared/components';
import { useIsDesk } from '../../../../shared/theme';
import { useEffectiveTextScale } from '../../hooks/useEffectiveTextScale';
import { useMarkLabels } from '../../hooks/useMarkLabels';
import { MarkChip } from './MarkChip';

const CHIP_SIZE = 28;
const PHONE_ENTRY_WIDTH = 124;
const LEGEND_MARKS = ['H', 'TL', 'PC', 'TK', 'I', 'S', 'DL', 'L'] as const;

export function MarkLegend(): ReactElement {
  const { t } = useTranslation('dashboard');
  const markLabels = useMarkLabels();
  const textScale = useEffectiveTextScale();
  const chipSize = CHIP_SIZE * textScale;
  const entryStyle = !useIsDesk() && { minWidth: PHONE_ENTRY_WIDTH * textScale };
  return (
    <Panel>
      <FlexRow wrap>
        {LEGEND_MARKS.map((mark) => (
          <FlexRow key={mark} gap="sm" style={entryStyle}>
            <View style={{ width: chipSize, height: chipSize }}>
              <MarkChip mark={mark} />
            </View>
            <AppText variant="small">{markLabels[mark]}</AppText>
          </FlexRow>
        ))}
      </FlexRow>
      <AppText variant="caption" color="secondary">
        {t('matrix.footnote', { suffix: EXCUSED_SUFFIX })}
      </AppText>
    </Panel>
  );
}
