import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Panel, StatusPill } from '../../../shared/components';

interface VersionRow {
  /** The formatted date or month from which the version applies. */
  start: string;
  summary: string;
  isPlanned: boolean;
  /** Loads the version into the form. Offered for planned versions only. */
  onEdit(): void;
}

/** `versions` is sorted latest first. */
export function VersionHistory({ versions }: { versions: VersionRow[] }): ReactElement {
  const { t } = useTranslation('setup');
  const currentVersion = versions.find((version) => !version.isPlanned);

  function renderStatus(version: VersionRow): ReactElement {
    if (version.isPlanned)
      return <StatusPill tone="primary" icon="pencil-outline" label={t('period.upcoming')} />;
    return version === currentVersion ? (
      <StatusPill tone="success" label={t('period.current')} />
    ) : (
      <StatusPill label={t('period.past')} />
    );
  }

  return (
    <Panel divided title={t('versions.title')}>
      {versions.map((version) => (
        <MenuRow
          key={version.start}
          title={t('versions.from', { start: version.start })}
          subtitle={version.summary}
          trailing={renderStatus(version)}
          onPress={version.isPlanned ? version.onEdit : undefined}
        />
      ))}
    </Panel>
  );
}
