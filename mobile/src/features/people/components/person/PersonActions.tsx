import { useNavigation } from '@react-navigation/native';
import type { Person } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Panel } from '../../../../shared/components';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../../store/hooks';
import { DeactivationRow } from '../accounts/DeactivationRow';
import { PasswordResetRow } from '../accounts/PasswordResetRow';

export function PersonActions({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation('people');
  const navigation = useNavigation<StackNavigation>();
  const viewer = useCurrentUser();
  const userId = person.id;
  const isAdmin = viewer.role === 'admin';
  const hasAttendance = person.postings.some(
    ({ villageName, state }) => villageName !== null && state !== 'planned',
  );
  if (viewer.id === userId && !isAdmin) return null;

  return (
    <Panel divided>
      {hasAttendance && (
        <MenuRow
          icon="calendar-month-outline"
          title={t('record.attendance')}
          onPress={() => navigation.navigate('PersonHistory', { userId })}
        />
      )}
      {isAdmin && (
        <MenuRow
          icon={person.active ? 'swap-horizontal' : 'account-reactivate-outline'}
          title={t(person.active ? 'posting.change' : 'reactivation.action')}
          onPress={() => navigation.navigate('PostingForm', { userId })}
        />
      )}
      {person.canResetPassword && <PasswordResetRow account={person} />}
      {isAdmin && (
        <MenuRow
          icon="history"
          title={t('audit.title')}
          onPress={() => navigation.push('AuditTrail', { entityId: userId })}
        />
      )}
      {isAdmin && <DeactivationRow account={person} />}
    </Panel>
  );
}
