import { usePathname } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { isFormRoute } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUnsentMutations } from '@/hooks/useMutationQueue';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { postponeConflict, useConflictSheetStore } from '@/stores/conflictSheet';
import {
  type ConflictChoice,
  isConflict,
  listConflictingGroups,
  resolveConflict,
} from '@/sync/conflicts';
import type { Mutation } from '@/sync/mutation';

import { ConflictField } from './ConflictField';
import { useRecordText } from './useRecordText';

function ConflictForm({ mutation }: { mutation: Mutation }): ReactNode {
  const { t } = useTranslation();
  const { describeMutation } = useRecordText();
  const [choices, setChoices] = useState<Record<string, ConflictChoice>>({});
  const fields = listConflictingGroups(mutation).map(([firstField]) => firstField);
  return (
    <>
      <Text color="textSecondary">
        {t('sync.conflict.message', { name: describeMutation(mutation).title })}
      </Text>
      {fields.map((field) => (
        <ConflictField
          key={field}
          mutation={mutation}
          field={field}
          choice={choices[field]}
          onChange={(choice) => setChoices({ ...choices, [field]: choice })}
        />
      ))}
      <Button
        label={t('sync.conflict.submit')}
        disabled={fields.some((field) => !choices[field])}
        onPress={() => resolveConflict(mutation, choices).catch(showErrorToast)}
      />
      <Button
        label={t('sync.conflict.later')}
        variant="secondary"
        onPress={() => postponeConflict(mutation.id)}
      />
    </>
  );
}

/** Opens as soon as the server reports that an edit conflicts, unless that would interrupt a form. */
export function ConflictSheet(): ReactNode {
  const { t } = useTranslation();
  const isFormOpen = isFormRoute(usePathname());
  const postponedIds = useConflictSheetStore((state) => state.postponedIds);
  const conflict = useUnsentMutations().find(
    (mutation) => isConflict(mutation) && !postponedIds.includes(mutation.id),
  );
  // Keeps the content while the sheet closes.
  const [shownConflict, setShownConflict] = useState(conflict);
  if (conflict && conflict !== shownConflict) {
    setShownConflict(conflict);
  }
  return (
    <Sheet
      isOpen={conflict !== undefined && !isFormOpen}
      onClose={() => conflict && postponeConflict(conflict.id)}
      title={t('sync.conflict.title')}
      icon={<IconCircle icon={GitCompareArrows} tone="amber" size={48} />}
    >
      {shownConflict && <ConflictForm key={shownConflict.id} mutation={shownConflict} />}
    </Sheet>
  );
}
