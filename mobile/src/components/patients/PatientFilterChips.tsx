import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

const FILTERS = ['all', 'balanceDue'] as const;

export interface PatientFilterChipsProps {
  value: (typeof FILTERS)[number];
}

/** Sets the route's `filter` param, so that other screens can link to a filtered list. */
export function PatientFilterChips({ value }: PatientFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack role="radiogroup" aria-label={t('patients.filters.label')} gap="sm">
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`patients.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => router.setParams({ filter })}
        />
      ))}
    </XStack>
  );
}
