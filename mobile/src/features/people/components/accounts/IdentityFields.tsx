import type { NewUser } from '@tapak/core/api/users';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText } from '../../../../shared/forms';

/** The name and the sign-in identifiers. It must be inside the form's `FormProvider`. */
export function IdentityFields({ isNewAccount }: { isNewAccount: boolean }): ReactElement {
  const { t } = useTranslation('people');
  const { control } = useFormContext<NewUser>();
  return (
    <>
      <FormText
        control={control}
        name="fullName"
        label={t('fields.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormText
        control={control}
        name="employeeId"
        label={t('fields.employeeId')}
        hint={t(isNewAccount ? 'account.generatedIdHint' : 'account.employeeIdHint')}
        optional={isNewAccount}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormText
        optional
        control={control}
        name="email"
        label={t('fields.email')}
        hint={t('account.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

export function StartDateField(): ReactElement {
  const { t } = useTranslation('people');
  const { control } = useFormContext<NewUser>();
  return (
    <FormDate
      optional
      control={control}
      name="startsOn"
      label={t('fields.startsOn')}
      hint={t('account.startsOnHint')}
    />
  );
}
