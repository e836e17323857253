import { useNavigation } from '@react-navigation/native';
import { resetCodeRequestSchema } from '@tapak/core/api/password-reset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, FlexColumn, Panel } from '../../../shared/components';
import { FormFailure, useSchemaForm } from '../../../shared/forms';
import { IdentifierField } from '../../auth/components/IdentifierField';
import { useRequestResetCodeMutation } from '../services/passwordResetEndpoints';

export function CodeRequestPanel(): ReactElement {
  const { t } = useTranslation('passwordReset');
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
      <IdentifierField
        control={form.control}
        name="identifier"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormFailure control={form.control} />
      <FlexColumn gap="xs">
        <Button label={t('request.submit')} loading={form.isSubmitting} onPress={form.submit} />
        <Button variant="text" size="small" label={t('request.hasCode')} onPress={skipRequest} />
      </FlexColumn>
    </Panel>
  );
}
