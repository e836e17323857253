import { MIN_PASSWORD_LENGTH } from '@tapak/core/api/auth';
import { toIssueMessage } from '@tapak/core/errors/field-issues';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormPassword } from '../../../shared/forms';

type NewPasswordValues = Record<'newPassword' | 'repeatedPassword', string>;

/** For the schema of a form with `NewPasswordFields`. */
export const passwordMatchCheck = z.refine<NewPasswordValues>(
  (values) => values.repeatedPassword === values.newPassword,
  { path: ['repeatedPassword'], message: toIssueMessage('password_mismatch') },
);

/** The `newPassword` and `repeatedPassword` of the enclosing `FormProvider`. */
export function NewPasswordFields({ onSubmit }: { onSubmit(): void }): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<NewPasswordValues>();
  return (
    <>
      <FormPassword
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormPassword
        control={control}
        name="repeatedPassword"
        label={t('password.repeat')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
