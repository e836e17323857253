import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormText, type FormFieldProps } from '../../../shared/forms';

type EnterKeyProps = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

/** An employee ID or an e-mail address. */
export function IdentifierField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, EnterKeyProps>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormText
      {...props}
      label={t('signIn.identifier')}
      icon="badge-account-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
    />
  );
}
