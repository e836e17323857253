import type { ReactElement } from 'react';
import { get, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../components';
import type { FormControlProps } from './formField';

/** Says why the last submit failed. It belongs directly above the submit button. */
export function FormFailure<Values extends FieldValues, Output>({
  control,
}: FormControlProps<Values, Output>): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const message: string | undefined = errors.root?.server?.message ?? get(errors, 'form.message');
  if (message) return <Notice tone="danger" message={message} />;
  if (Object.keys(errors).length === 0) return null;
  // The field with the error may be outside the visible area.
  return (
    <AppText variant="small" weight="medium" color="danger" align="center">
      {t('failure.invalidForm')}
    </AppText>
  );
}
