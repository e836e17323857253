import { MIN_PASSWORD_LENGTH } from '@tapak/core/api/auth';
import {
  passwordResetSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MIN,
} from '@tapak/core/api/password-reset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Notice, Panel, showToast } from '../../../shared/components';
import { FormPassword, FormScreen, FormText, useSchemaForm } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ResetContactsPanel } from '../components/ResetContactsPanel';
import {
  useRequestResetCodeMutation,
  useResetPasswordWithCodeMutation,
} from '../services/passwordResetEndpoints';

export function ResetCodeScreen({ route, navigation }: ScreenProps<'ResetCode'>): ReactElement {
  const { identifier } = route.params;
  const { t } = useTranslation(['passwordReset', 'auth']);
  const [resetPassword] = useResetPasswordWithCodeMutation();
  const [requestResetCode, codeRequest] = useRequestResetCodeMutation();
  const form = useSchemaForm({
    schema: passwordResetSchema.omit({ identifier: true }),
    defaultValues: { code: '', newPassword: '' },
    onSubmit: async (values) => {
      await resetPassword({ ...values, identifier }).unwrap();
      showToast(t('auth:password.changed'), { message: t('code.changedMessage') });
      navigation.popTo('SignIn');
    },
  });

  async function resendCode(): Promise<void> {
    const { error } = await requestResetCode({ identifier });
    if (error) return;
    form.resetField('code');
    showToast(t('code.resent'), { message: t('code.resentMessage') });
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
        <FormPassword
          control={form.control}
          name="newPassword"
          label={t('auth:password.new')}
          hint={t('auth:password.hint', { minLength: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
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
