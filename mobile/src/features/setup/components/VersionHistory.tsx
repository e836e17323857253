import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlexRow, MenuRow, Panel, postToast } from '../../../shared/components';
import { SPACE } from '../../../shared/theme';
import { PeriodPill, type Period } from './PeriodPill';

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

  // The fields that this fills are usually scrolled out of view.
  function editVersion(version: VersionRow): void {
    version.onEdit();
    postToast(t('versions.loaded', { start: version.start }), { tone: 'primary' });
  }

  function getPeriod(version: VersionRow): Period {
    if (version.isPlanned) return 'upcoming';
    return version === currentVersion ? 'current' : 'past';
  }

  return (
    <Panel divided title={t('versions.title')}>
      {versions.map((version) => (
        <MenuRow
          key={version.start}
          title={t('versions.from', { start: version.start })}
          subtitle={version.summary}
          onPress={version.isPlanned ? () => editVersion(version) : undefined}
        >
          <FlexRow style={styles.status}>
            <PeriodPill period={getPeriod(version)} />
          </FlexRow>
        </MenuRow>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACE.xs },
});
