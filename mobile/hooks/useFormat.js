import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../utils/format';

export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormat(language), [language]);
}
