import { XStack, YStack } from '@tamagui/stacks';
import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EditableShortcutFields } from '@/hooks/useShortcutWrites';
import { getTint } from '@/theme/colors';

import { ColorPicker, IconPicker } from './AppearancePickers';
import { ShortcutTile } from '../ShortcutTile';

const TILE_WIDTH = 116;

export interface ShortcutAppearanceProps {
  control: Control<EditableShortcutFields>;
}

/** A live preview of the form's tile, and the sheet that sets its icon and color. */
export function ShortcutAppearance({ control }: ShortcutAppearanceProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const shortcut = useWatch({
    control,
    compute: (fields) => ({ ...fields, label: fields.label.trim() || t('shortcuts.label') }),
  });
  const tile = (
    <YStack role="group" aria-label={t('shortcuts.preview')} width={TILE_WIDTH}>
      <ShortcutTile shortcut={shortcut} />
    </YStack>
  );

  return (
    <Card
      flexDirection="row"
      alignItems="center"
      gap="md"
      padding="md"
      backgroundColor={getTint(color.value)}
    >
      {tile}
      <YStack flex={1} gap="sm">
        <YStack paddingLeft="xs">
          <Text weight="semibold">{t('shortcuts.preview')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('shortcuts.previewHint')}
          </Text>
        </YStack>
        <XStack>
          <Touchable
            flexDirection="row"
            alignItems="center"
            flexShrink={1}
            gap={6}
            minHeight="touchTarget"
            paddingHorizontal="md"
            borderRadius="control"
            backgroundColor="card"
            onPress={() => setIsOpen(true)}
          >
            <Icon icon={Palette} color={color.value} size={16} />
            <Text variant="caption" weight="semibold" style={{ flexShrink: 1 }}>
              {t('shortcuts.appearance')}
            </Text>
          </Touchable>
        </XStack>
      </YStack>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('shortcuts.appearance')}>
        <Card alignItems="center" padding="md" backgroundColor={getTint(color.value)}>
          {tile}
        </Card>
        <ColorPicker value={color.value} onChange={color.onChange} />
        <IconPicker value={icon.value} color={color.value} onChange={icon.onChange} />
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </Card>
  );
}
