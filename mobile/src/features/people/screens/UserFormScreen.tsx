import { postingChangeSchema } from '@tapak/core/api/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { AccountForm } from '../components/accounts/AccountForm';
import { NewUserForm } from '../components/accounts/NewUserForm';
import { PersonLoader } from '../components/PersonLoader';

export function UserFormScreen({ route: { params } }: ScreenProps<'UserForm'>): ReactElement {
  const { t } = useTranslation('people');
  // The parameters can come from a mistyped browser address.
  if (!params?.userId)
    return <NewUserForm preset={postingChangeSchema.safeParse(params).data ?? {}} />;
  return (
    <PersonLoader userId={params.userId} title={t('account.edit')}>
      {(person) => <AccountForm key={person.id} account={person} />}
    </PersonLoader>
  );
}
