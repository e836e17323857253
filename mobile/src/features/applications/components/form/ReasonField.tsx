import { MAX_REASON_LENGTH, MIN_REASON_LENGTH } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, type FormFieldProps } from '../../../../shared/forms';

export function ReasonField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, object>,
): ReactElement {
  const { t } = useTranslation('applications');
  return (
    <FormText
      {...props}
      multiline
      label={t('fields.reason')}
      hint={t('form.reasonHint', { minLength: MIN_REASON_LENGTH })}
      characterLimit={MAX_REASON_LENGTH}
    />
  );
}
