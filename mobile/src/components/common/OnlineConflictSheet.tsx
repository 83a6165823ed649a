import { XStack, YStack } from '@tamagui/stacks';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { OnlineConflict } from '@/hooks/useOnlineEdit';

const VERSIONS = ['stored', 'local'] as const;

export interface FieldDescription {
  name: string;
  label: string;
  value: string;
}

export interface OnlineConflictSheetProps<Fields> {
  conflict: OnlineConflict<Fields> | null;
  /** Describes every editable field. Only the conflicting ones are shown. */
  describeFields: (fields: Fields) => FieldDescription[];
}

/** Shows both versions of a useOnlineEdit conflict, and lets the user keep one. */
export function OnlineConflictSheet<Fields>({
  conflict,
  describeFields,
}: OnlineConflictSheetProps<Fields>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={conflict?.isOpen ?? false}
      onClose={() => conflict?.resolve(null)}
      title={t('more.conflict.title')}
      icon={<IconCircle icon={GitCompareArrows} tone="amber" size={48} />}
    >
      <Text color="textSecondary">{t('more.conflict.message')}</Text>
      {conflict &&
        VERSIONS.map((version) => (
          <Card key={version} gap="md" borderWidth={1} borderColor="border">
            <YStack gap="xs">
              <Text role="heading" weight="semibold">
                {t(`more.conflict.${version}.title`)}
              </Text>
              {describeFields(conflict.versions[version])
                .filter(({ name }) => conflict.fieldNames.includes(name))
                .map(({ name, label, value }) => (
                  <XStack key={name} gap="md">
                    <Text color="textSecondary">{label}</Text>
                    <Text flex={1} weight="medium" align="right">
                      {value}
                    </Text>
                  </XStack>
                ))}
            </YStack>
            <Button
              isCompact
              variant={version === 'local' ? 'primary' : 'secondary'}
              label={t(`more.conflict.${version}.keep`)}
              onPress={() => conflict.resolve(version)}
            />
          </Card>
        ))}
      <Button
        isCompact
        variant="text"
        label={t('common.discard.cancel')}
        onPress={() => conflict?.resolve(null)}
      />
    </Sheet>
  );
}
