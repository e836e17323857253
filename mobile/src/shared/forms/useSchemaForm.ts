import { toNestErrors } from '@hookform/resolvers';
import { formatFieldIssue, validateInput } from '@tapak/core/errors/field-issues';
import type { Language } from '@tapak/core/language';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isApiFailure, toApiFailure } from '../../store/apiFailure';
import { useFailureFormatter, useLanguage, usePorts } from '../hooks';

function createResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  language: Language,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = validateInput(schema, values);
    if (result.success) return { values: result.value, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.issues) {
      // react-hook-form ignores a resolver's `root` error, so an issue without a field is `form`.
      errors[issue.field || 'form'] ??= {
        type: issue.code,
        message: formatFieldIssue(issue, language),
      };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

interface SchemaFormOptions<Values, Output> {
  /** The schema that the server applies to the same input. */
  schema: z.ZodType<Output>;
  /** A value for every field: `''` for empty text, and null for anything else that is empty. */
  defaultValues: Values;
  /** Should `await mutation(...).unwrap()`. A rejection is shown in the form. */
  onSubmit(values: Output): unknown;
}

export interface SchemaForm<Values extends FieldValues, Output = Values> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  submit(): Promise<void>;
  isSubmitting: boolean;
}

/** A react-hook-form form that validates with `schema` and shows the server's refusals. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const { reportError } = usePorts();
  const language = useLanguage();
  const formatFailure = useFailureFormatter();
  const form = useForm<Values, unknown, Output>({
    resolver: createResolver(schema, language),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { isSubmitting } = form.formState;

  function showFailure(error: unknown): void {
    const failure = toApiFailure(error);
    const issues = (failure.kind === 'rejected' && failure.details.fields) || [];
    const fieldIssues = issues.filter(({ field }) => get(form.getValues(), field) !== undefined);
    fieldIssues.forEach((issue, index) => {
      form.setError(
        issue.field as FieldPath<Values>,
        { type: issue.code, message: formatFieldIssue(issue, language) },
        { shouldFocus: index === 0 },
      );
    });
    if (issues.length === 0 || fieldIssues.length < issues.length) {
      form.setError('root.server', { type: failure.kind, message: formatFailure(failure) });
    }
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!isApiFailure(error)) reportError(new Error('onSubmit threw', { cause: error }));
      showFailure(error);
    }
  }

  async function submit(): Promise<void> {
    if (!isSubmitting) await form.handleSubmit(submitValues)();
  }

  return { ...form, submit, isSubmitting };
}
