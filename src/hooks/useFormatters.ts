import { lruMemoize } from '@reduxjs/toolkit';
import { createFormatters, type Formatters, type Language } from '@tapsheet/core/formatters';
import { useTranslation } from 'react-i18next';
import { useSession } from './useSession';

// Intl objects are costly to create on Android, so all components share one set.
const getFormatters = lruMemoize(createFormatters);

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language as Language, useSession().company.timezone);
}
