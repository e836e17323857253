import type { DirectoryEntry } from '@tapak/core/api/people';
import { useTranslation } from 'react-i18next';
import { TwoLineCell, type TableColumn } from '../../../shared/components';
import { NO_VALUE } from '../../../shared/i18n/formatters';
import type { Tone } from '../../../shared/theme';
import { useCurrentUser } from '../../../store/hooks';
import { PersonCell } from '../components/PersonCell';

type DirectoryColumn = TableColumn<DirectoryEntry>;

/** Names the regions only to a viewer who sees more than one village. */
export function useDirectoryColumns(tone: Tone): DirectoryColumn[] {
  const { t } = useTranslation('people');
  const viewer = useCurrentUser();
  const personColumns: DirectoryColumn[] = [
    {
      key: 'name',
      title: t('fields.name'),
      flex: 1.5,
      renderCell: (entry) => <PersonCell fullName={entry.fullName} tone={tone} />,
    },
    {
      key: 'position',
      title: t('fields.position'),
      flex: 1.2,
      renderCell: (entry) => entry.position,
    },
  ];
  const regionColumn: DirectoryColumn = {
    key: 'village',
    title: t('fields.villageId'),
    flex: 1.2,
    renderCell: (entry) => (
      <TwoLineCell title={entry.villageName ?? NO_VALUE} subtitle={entry.subdistrictName} />
    ),
  };
  return viewer.villageId === null ? [...personColumns, regionColumn] : personColumns;
}
