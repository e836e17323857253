import { formatError } from '@tapak/core/errors/catalog';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../store/apiFailure';
import { useLanguage } from './useLanguage';

/** Returns a function that gives the user-facing text of any request error. */
export function useFailureFormatter(): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return useCallback(
    (error) => {
      const failure = toApiFailure(error);
      return failure.kind === 'rejected'
        ? formatError(failure.code, failure.details, language)
        : t(`failure.${failure.kind}`);
    },
    [language, t],
  );
}
