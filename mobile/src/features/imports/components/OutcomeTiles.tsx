import { IMPORT_OUTCOMES, type ImportOutcome, type ImportResult } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, TileRow } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import type { Tone } from '../../../shared/theme';

const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  created: 'success',
  updated: 'primary',
  unchanged: 'neutral',
  skipped: 'warning',
};

export function OutcomeTiles({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  return (
    <TileRow>
      {IMPORT_OUTCOMES.map((outcome) => (
        <CountTile
          key={outcome}
          value={formatNumber(result[outcome])}
          label={t(`outcome.${outcome}`)}
          tone={OUTCOME_TONES[outcome]}
        />
      ))}
    </TileRow>
  );
}
