import type { Account } from '@tapak/core/api/people';
import { userChangeSchema } from '@tapak/core/api/users';
import { isVillageRole } from '@tapak/core/rules/posting-terms';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../../shared/components';
import { FormScreen, useCloseSavedForm, useSchemaForm } from '../../../../shared/forms';
import { useUpdateUserMutation } from '../../services/peopleEndpoints';
import { pickChangedFields } from '../../services/pickChangedFields';
import { IdentityFields, StartDateField } from './IdentityFields';

export function AccountForm({ account }: { account: Account }): ReactElement {
  const { id: userId, fullName, employeeId, email, startsOn } = account;
  const { t } = useTranslation('people');
  const closeSavedForm = useCloseSavedForm();
  const [updateUser] = useUpdateUserMutation();
  const [defaultValues] = useState({ fullName, employeeId, email, startsOn });
  const form = useSchemaForm({
    schema: userChangeSchema,
    defaultValues,
    onSubmit: async (values) => {
      await updateUser({ ...pickChangedFields(values, defaultValues), userId }).unwrap();
      closeSavedForm();
    },
  });

  return (
    <FormProvider {...form}>
      <FormScreen form={form} title={t('account.edit')} subtitle={fullName}>
        <Panel>
          <IdentityFields isNewAccount={false} />
          {isVillageRole(account.role) && <StartDateField />}
        </Panel>
      </FormScreen>
    </FormProvider>
  );
}
