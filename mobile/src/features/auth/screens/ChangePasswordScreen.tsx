import { useNavigation } from '@react-navigation/native';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@tapak/core/api/auth';
import { toIssueMessage } from '@tapak/core/errors/field-issues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton, Notice, Panel, showToast } from '../../../shared/components';
import { FormPassword, FormScreen, useSchemaForm } from '../../../shared/forms';
import { useCurrentUser } from '../../../store/hooks';
import { useSignOut } from '../hooks/useSignOut';
import { useChangePasswordMutation } from '../services/accountEndpoints';

const passwordFormSchema = passwordChangeSchema
  .safeExtend({ repeatedPassword: z.string() })
  .refine((form) => form.repeatedPassword === form.newPassword, {
    path: ['repeatedPassword'],
    message: toIssueMessage('password_mismatch'),
  });

/** Also the only screen of a user who has a temporary password. */
export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isForced = useCurrentUser().mustChangePassword;
  const signOut = useSignOut();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordFormSchema,
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    onSubmit: async ({ currentPassword, newPassword }) => {
      await changePassword({ currentPassword, newPassword }).unwrap();
      showToast(t('password.changed'));
      if (!isForced) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(isForced ? 'password.forcedTitle' : 'password.title')}
      submitLabel={t('password.submit')}
      actions={isForced && <IconButton icon="logout" label={t('signOut')} onPress={signOut} />}
    >
      <Notice
        icon="shield-key-outline"
        message={t(isForced ? 'password.forcedNote' : 'password.note')}
      />
      <Panel>
        <FormPassword
          control={form.control}
          name="currentPassword"
          label={t(isForced ? 'password.temporary' : 'password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormPassword
          control={form.control}
          name="newPassword"
          label={t('password.new')}
          hint={t('password.hint', { minLength: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('repeatedPassword')}
        />
        <FormPassword
          control={form.control}
          name="repeatedPassword"
          label={t('password.repeat')}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Panel>
    </FormScreen>
  );
}
