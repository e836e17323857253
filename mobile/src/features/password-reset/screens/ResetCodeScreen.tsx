import {
  passwordResetSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MIN,
} from '@tapak/core/api/password-reset';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FailureNotice, Notice, Panel, postToast } from '../../../shared/components';
import { FormScreen, FormText, useSchemaForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { NewPasswordFields, passwordMatchCheck } from '../../auth/components/NewPasswordFields';
import { ResetContactsPanel } from '../components/ResetContactsPanel';
import {
  useRequestResetCodeMutation,
  useResetPasswordWithCodeMutation,
} from '../services/passwordResetEndpoints';

const resetFormSchema = passwordResetSchema
  .omit({ identifier: true })
  .extend({ repeatedPassword: z.string() })
  .check(passwordMatchCheck);

export function ResetCodeScreen({ route, navigation }: ScreenProps<'ResetCode'>): ReactElement {
  const { identifier } = route.params;
  const { t } = useTranslation(['passwordReset', 'auth']);
  const [resetPassword] = useResetPasswordWithCodeMutation();
  const [requestResetCode, codeRequest] = useRequestResetCodeMutation();
  const form = useSchemaForm({
    schema: resetFormSchema,
    defaultValues: { code: '', newPassword: '', repeatedPassword: '' },
    onSubmit: async ({ code, newPassword }) => {
      await resetPassword({ identifier, code, newPassword }).unwrap();
      postToast(t('auth:password.changed'), { message: t('code.changedMessage') });
      navigation.popTo('SignIn');
    },
  });

  async function resendCode(): Promise<void> {
    const { error } = await requestResetCode({ identifier });
    if (error) return;
    form.resetField('code');
    postToast(t('code.resent'), { message: t('code.resentMessage') });
  }

  return (
    <FormScreen
      form={form}
      title={t('code.title')}
      subtitle={identifier}
      submitLabel={t('auth:password.submit')}
    >
      <Notice icon="email-outline" title={t('code.sentTitle')} message={t('code.sentMessage')} />
      <Panel>
        <FormText
          control={form.control}
          name="code"
          label={t('code.label')}
          hint={t('code.hint', { length: RESET_CODE_LENGTH, lifetimeMin: RESET_CODE_LIFETIME_MIN })}
          icon="dialpad"
          keyboardType="number-pad"
          autoComplete="one-time-code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={form.submit} />
        </FormProvider>
      </Panel>
      <ResetContactsPanel title={t('contacts.titleWithoutCode')}>
        <Button
          variant="tonal"
          icon="refresh"
          label={t('code.resend')}
          loading={codeRequest.isLoading}
          onPress={resendCode}
        />
        <FailureNotice error={codeRequest.error} />
      </ResetContactsPanel>
    </FormScreen>
  );
}
