import type { Language } from '@tapak/core/language';
import { useStoreSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/preferencesSlice';
import { usePorts } from './usePorts';

export function useLanguage(): Language {
  const { deviceLanguage } = usePorts();
  return useStoreSelector((state) => selectLanguage(state, deviceLanguage));
}
