import { useNavigation } from '@react-navigation/native';
import { newUserSchema } from '@tapak/core/api/users';
import { getPostTitle } from '@tapak/core/rules/positions';
import { isVillageRole, type PostingChange } from '@tapak/core/rules/posting-terms';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../../shared/components';
import { FormScreen, useSchemaForm } from '../../../../shared/forms';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../../store/hooks';
import { useCreateUserMutation } from '../../services/peopleEndpoints';
import { IdentityFields, StartDateField } from './IdentityFields';
import { PostingFields } from './PostingFields';
import { TemporaryPasswordSheet } from './TemporaryPasswordSheet';

export function NewUserForm({ preset }: { preset: PostingChange }): ReactElement {
  const { role = 'official', villageId = null, subdistrictId = null } = preset;
  const { t } = useTranslation('people');
  const { terms } = useCurrentUser();
  const navigation = useNavigation<StackNavigation>();
  const [createUser, { data: account }] = useCreateUserMutation();
  const form = useSchemaForm({
    schema: newUserSchema,
    defaultValues: {
      fullName: '',
      employeeId: null,
      email: null,
      role,
      position: getPostTitle(role, terms),
      villageId,
      subdistrictId,
      scheduleId: null,
      startsOn: null,
    },
    onSubmit: (user) => createUser(user).unwrap(),
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });

  return (
    <FormProvider {...form}>
      <FormScreen form={form} title={t('users.new')} submitLabel={t('users.create')}>
        <Panel title={t('account.title')}>
          <IdentityFields isNewAccount />
        </Panel>
        <Panel title={t('posting.title')}>
          <PostingFields />
          {isVillageRole(selectedRole) && <StartDateField />}
        </Panel>
        {account && (
          <TemporaryPasswordSheet
            account={account}
            onClose={() => navigation.replace('PersonDetail', { userId: account.id })}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
