import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { OnlineConflict } from '@/hooks/useOnlineEdit';
import type { ConflictChoice } from '@/sync/conflicts';

import { ConflictOptions } from './ConflictOptions';

export interface FieldDescriptor<Fields> {
  /** One field, or all fields of the edit's fieldGroup. */
  fieldNames: readonly (keyof Fields & string)[];
  label: string;
  formatValue: (fields: Fields) => string;
}

interface ConflictFormProps<Fields> {
  conflict: OnlineConflict<Fields>;
  /** Covers every field that can conflict. Only the conflicting ones are shown. */
  descriptors: FieldDescriptor<Fields>[];
}

function ConflictForm<Fields>({ conflict, descriptors }: ConflictFormProps<Fields>): ReactNode {
  const { t } = useTranslation();
  const [choicesByLabel, setChoicesByLabel] = useState<Record<string, ConflictChoice>>({});
  const conflictingDescriptors = descriptors.filter(({ fieldNames }) =>
    fieldNames.some((name) => conflict.fieldNames.includes(name)),
  );

  function submitChoices(): void {
    const discarded = conflictingDescriptors.filter(
      ({ label }) => choicesByLabel[label] === 'theirs',
    );
    conflict.resolve(discarded.flatMap(({ fieldNames }) => fieldNames));
  }

  return (
    <>
      <Text color="textSecondary">{t('more.conflictMessage')}</Text>
      {conflictingDescriptors.map(({ label, formatValue }) => (
        <ConflictOptions
          key={label}
          label={label}
          ownValue={formatValue(conflict.ownFields)}
          currentValue={formatValue(conflict.currentFields)}
          choice={choicesByLabel[label]}
          onChange={(choice) => setChoicesByLabel({ ...choicesByLabel, [label]: choice })}
        />
      ))}
      <Button
        label={t('sync.conflict.submit')}
        disabled={conflictingDescriptors.some(({ label }) => !choicesByLabel[label])}
        onPress={submitChoices}
      />
      <Button
        label={t('common.discard.cancel')}
        variant="secondary"
        onPress={() => conflict.resolve(null)}
      />
    </>
  );
}

export interface OnlineConflictSheetProps<Fields> extends Pick<
  ConflictFormProps<Fields>,
  'descriptors'
> {
  conflict: OnlineConflict<Fields> | null;
}

/** Asks which value to keep for each field of a useOnlineEdit conflict. */
export function OnlineConflictSheet<Fields>({
  conflict,
  descriptors,
}: OnlineConflictSheetProps<Fields>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={conflict?.isOpen ?? false}
      onClose={() => conflict?.resolve(null)}
      title={t('sync.conflict.title')}
      icon={<IconCircle icon={GitCompareArrows} tone="amber" size={48} />}
    >
      {conflict && (
        // The key clears the choices if the teammate changes the record again.
        <ConflictForm
          key={JSON.stringify(conflict.currentFields)}
          conflict={conflict}
          descriptors={descriptors}
        />
      )}
    </Sheet>
  );
}
