import { IMPORT_OUTCOMES, type ImportEntry, type ImportResult } from '@tapak/core/api/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FilterChips } from '../../../shared/components';
import { RowList } from './RowList';

function EntryText({ entry }: { entry: ImportEntry }): ReactElement {
  return (
    <>
      <AppText weight="semibold">{entry.title}</AppText>
      {entry.subtitle !== '' && (
        <AppText variant="small" color="secondary">
          {entry.subtitle}
        </AppText>
      )}
      {entry.details.map((detail) => (
        <AppText
          key={detail}
          variant="small"
          weight="medium"
          color={entry.outcome === 'updated' ? 'primary' : 'warning'}
        >
          {detail}
        </AppText>
      ))}
    </>
  );
}

export function EntryList({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('imports');
  const outcomes = IMPORT_OUTCOMES.filter((candidate) => result[candidate] > 0);
  const [outcome, setOutcome] = useState(outcomes[0] ?? 'created');
  return (
    <>
      {outcomes.length > 1 && (
        <FilterChips
          label={t('outcomeLabel')}
          options={outcomes.map((value) => ({ value, label: t(`outcome.${value}`) }))}
          value={outcome}
          onChange={setOutcome}
        />
      )}
      <RowList
        key={outcome}
        items={result.entries.filter((entry) => entry.outcome === outcome)}
        totalCount={result[outcome]}
        tone="neutral"
        renderItem={(entry) => <EntryText entry={entry} />}
      />
    </>
  );
}
