import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFrame, type ScreenFrameProps } from '../components';
import { DiscardGuard } from './DiscardGuard';
import { FormFailure } from './FormFailure';
import type { SchemaForm } from './useSchemaForm';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenFrameProps {
  form: SchemaForm<Values, Output>;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Blocks the submit button while a field's value is still being prepared. */
  busy?: boolean;
}

/** A screen with a form's submit button, failure notice and guard against losing input. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  busy = false,
  footer,
  children,
  ...frameProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  return (
    <ScreenFrame
      {...frameProps}
      footer={
        <>
          {footer}
          <FormFailure control={form.control} />
          <Button
            label={submitLabel ?? t('save')}
            loading={isSubmitting}
            disabled={busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      {/* The guard is off during a submit, so that `onSubmit` can leave the screen. */}
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </ScreenFrame>
  );
}
