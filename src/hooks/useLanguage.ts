import type { Language } from '@tapsheet/core/formatters';
import { useMemo } from 'react';
import { getDefaultLanguage } from '../i18n/create-i18n';
import { useAppSelector } from '../redux/hooks';
import { useServices } from './useRuntime';

export function useLanguage(): Language {
  const services = useServices();
  const language = useAppSelector(state => state.settings.language);
  return useMemo(
    () => language ?? getDefaultLanguage(services.getDeviceLanguages()),
    [language, services],
  );
}
