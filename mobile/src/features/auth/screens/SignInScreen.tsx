import { loginRequestSchema } from '@tapak/core/api/auth';
import { formatError } from '@tapak/core/errors/catalog';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Button, FailureNotice, FlexColumn, Notice } from '../../../shared/components';
import { FormPassword, useSchemaForm } from '../../../shared/forms';
import { useLanguage, usePorts } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { getErrorCode } from '../../../store/apiFailure';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { selectSession, signedIn } from '../../../store/sessionSlice';
import { IdentifierField } from '../components/IdentifierField';
import { SignInFrame } from '../components/SignInFrame';
import { useSignInMutation } from '../services/accountEndpoints';
import { getInstallId } from '../services/installId';

const signInFormSchema = z.object({
  identifier: loginRequestSchema.shape.employeeId.unwrap(),
  password: loginRequestSchema.shape.password,
});

function SignInNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const session = useStoreSelector(selectSession);
  if (getErrorCode(error) === 'account_disabled') {
    return <Notice tone="danger" message={t('signIn.accountDisabled')} />;
  }
  if (error) return <FailureNotice error={error} />;
  const hasExpired = session.status === 'signed_out' && session.reason === 'expired';
  return hasExpired ? <Notice message={formatError('session_ended', {}, language)} /> : null;
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const ports = usePorts();
  const dispatch = useStoreDispatch();
  const [signIn, { error }] = useSignInMutation();
  const form = useSchemaForm({
    schema: signInFormSchema,
    defaultValues: { identifier: '', password: '' },
    onSubmit: async ({ identifier, password }) => {
      const account = identifier.includes('@') ? { email: identifier } : { employeeId: identifier };
      const request = { ...account, password, installId: getInstallId(ports) };
      const { data: session } = await signIn(request);
      if (session) dispatch(signedIn(session));
    },
  });

  // A field error holds its text, so a change of language needs a new validation.
  const { trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [language, isSubmitted, trigger]);

  return (
    <SignInFrame>
      <AppText role="heading" variant="heading">
        {t('signIn.title')}
      </AppText>
      <IdentifierField
        control={form.control}
        name="identifier"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPassword
        control={form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <SignInNotice error={error} />
      <FlexColumn gap="xs">
        <Button label={t('signIn.submit')} loading={form.isSubmitting} onPress={form.submit} />
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </FlexColumn>
    </SignInFrame>
  );
}
