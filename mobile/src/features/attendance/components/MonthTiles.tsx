import type { DayCounts } from '@tapak/core/rules/recap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, TileRow } from '../../../shared/components';
import { DAY_STATUS_TONES } from '../../../shared/theme';

const TILES = [
  { status: 'present', field: 'presentDays' },
  { status: 'late', field: 'lateCount' },
  { status: 'absent', field: 'absentDays' },
  { status: 'leave', field: 'leaveDays' },
] as const;

interface MonthTilesProps {
  counts: Pick<DayCounts, (typeof TILES)[number]['field']>;
  onPress?(): void;
}

export function MonthTiles({ counts, onPress }: MonthTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TileRow>
      {TILES.map(({ status, field }) => (
        <CountTile
          key={status}
          label={t(`dayStatus.${status}`)}
          value={counts[field]}
          tone={DAY_STATUS_TONES[status]}
          onPress={onPress}
        />
      ))}
    </TileRow>
  );
}
