import { useMemo } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  const language = useLanguage();
  const timezone = useStoreSelector((state) => selectUser(state)?.timezone ?? 'Asia/Jakarta');
  return useMemo(() => createFormatters(language, timezone), [language, timezone]);
}
