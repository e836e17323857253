import { useNavigation } from '@react-navigation/native';
import type { Person } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, DetailRow, Notice, Panel } from '../../../../shared/components';
import { useCurrentUser } from '../../../../store/hooks';
import { usePersonnelRows, type PersonnelRow } from '../../hooks/usePersonnelRows';
import { EditButton } from './EditButton';

function renderRow(row: PersonnelRow): ReactElement {
  return <DetailRow key={row.label} {...row} />;
}

export function PersonnelPanels({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const listRows = usePersonnelRows();
  const { identity, service, contact } = listRows(person.personnel);
  const isEmpty = Object.values(person.personnel).every((value) => value === null);
  const editButton = person.canEdit && (
    <EditButton
      accessibilityLabel={t('record.edit')}
      onPress={() => navigation.navigate('PersonnelForm', { userId: person.id })}
    />
  );
  return (
    <>
      <Panel divided={!isEmpty} title={t('record.title')} trailing={editButton}>
        {isEmpty ? (
          <AppText color="secondary">{t('record.empty')}</AppText>
        ) : (
          identity.map(renderRow)
        )}
      </Panel>
      {!isEmpty && (
        <>
          <Panel divided title={t('record.service')}>
            {service.map(renderRow)}
          </Panel>
          <Panel divided title={t('record.contact')}>
            {contact.map(renderRow)}
          </Panel>
        </>
      )}
      {viewer.role === 'official' && !person.canEdit && <Notice message={t('record.readOnly')} />}
    </>
  );
}
