import { useNavigation } from '@react-navigation/native';
import { passwordChangeSchema } from '@tapak/core/api/auth';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton, Notice, Panel, postToast } from '../../../shared/components';
import { FormPassword, FormScreen, useSchemaForm } from '../../../shared/forms';
import { useCurrentUser } from '../../../store/hooks';
import { NewPasswordFields, passwordMatchCheck } from '../components/NewPasswordFields';
import { useSignOut } from '../hooks/useSignOut';
import { useChangePasswordMutation } from '../services/accountEndpoints';

const passwordFormSchema = passwordChangeSchema
  .safeExtend({ repeatedPassword: z.string() })
  .check(passwordMatchCheck);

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
      postToast(t('password.changed'));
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
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={form.submit} />
        </FormProvider>
      </Panel>
    </FormScreen>
  );
}
