import { useTranslation } from 'react-i18next';

import { Locale } from '@/api/generated/api.schemas';
import type { Option } from '@/components/ui/OptionList';

export function useLanguageOptions(): Option<Locale>[] {
  const { t } = useTranslation();
  return Object.values(Locale).map((locale) => ({
    value: locale,
    label: t(`more.appearance.languages.${locale}`),
  }));
}
