import { useEffect } from 'react';
import { useLanguage } from '../../../shared/hooks';
import { useCurrentUser, useIsOnline } from '../../../store/hooks';
import { useUpdateAccountMutation } from '../services/accountEndpoints';

/** Stores the app's language on the account, because the server writes mail in that language. */
export function LanguageSync(): null {
  const language = useLanguage();
  const accountLanguage = useCurrentUser().language;
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();
  useEffect(() => {
    if (isOnline && language !== accountLanguage) void updateAccount({ language });
  }, [isOnline, language, accountLanguage, updateAccount]);
  return null;
}
