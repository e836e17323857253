import { useNavigation } from '@react-navigation/native';
import { resetCodeRequestSchema } from '@tapak/core/api/password-reset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, Panel } from '../../../shared/components';
import { FormFailure, FormText, useSchemaForm } from '../../../shared/forms';
import { useRequestResetCodeMutation } from '../services/passwordResetEndpoints';

export function CodeRequestPanel(): ReactElement {
  const { t } = useTranslation(['passwordReset', 'auth']);
  const navigation = useNavigation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useSchemaForm({
    schema: resetCodeRequestSchema,
    defaultValues: { identifier: '' },
    onSubmit: async (request) => {
      await requestResetCode(request).unwrap();
      navigation.navigate('ResetCode', request);
    },
  });
  // A phone that is short of memory can terminate the app while its user reads the mail.
  const skipRequest = form.handleSubmit((request) => navigation.navigate('ResetCode', request));

  return (
    <Panel title={t('request.title')}>
      <AppText variant="small" color="secondary">
        {t('request.message')}
      </AppText>
      <FormText
        control={form.control}
        name="identifier"
        label={t('auth:signIn.identifier')}
        icon="badge-account-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormFailure control={form.control} />
      <Column gap="xs">
        <Button label={t('request.submit')} loading={form.isSubmitting} onPress={form.submit} />
        <Button variant="text" size="small" label={t('request.hasCode')} onPress={skipRequest} />
      </Column>
    </Panel>
  );
}
