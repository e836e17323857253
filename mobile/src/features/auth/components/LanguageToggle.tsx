import type { ReactElement } from 'react';
import { Button } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { LANGUAGE_NAMES } from '../../../shared/i18n/translation';
import { useStoreDispatch } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';

/** Names the other language in that language, so that someone who needs it can read the button. */
export function LanguageToggle(): ReactElement {
  const dispatch = useStoreDispatch();
  const language = useLanguage() === 'id' ? 'en' : 'id';
  return (
    <Button
      variant="hero"
      size="small"
      icon="translate"
      label={LANGUAGE_NAMES[language]}
      onPress={() => dispatch(preferencesChanged({ language }))}
    />
  );
}
