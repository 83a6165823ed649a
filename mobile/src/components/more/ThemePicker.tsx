import { YStack } from '@tamagui/stacks';
import CircleOutline from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemePreference } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { ThemeThumbnail } from './ThemeThumbnail';

export interface ThemePickerProps {
  value: ThemePreference;
  onChange: (theme: ThemePreference) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="radiogroup" aria-label={t('more.appearance.theme')} flexDirection="row" gap="md">
      {Object.values(ThemePreference).map((theme) => {
        const isSelected = theme === value;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            flex={1}
            alignItems="center"
            gap="sm"
            onPress={() => onChange(theme)}
          >
            <YStack
              alignSelf="stretch"
              overflow="hidden"
              borderWidth={2}
              borderColor={isSelected ? 'primary' : 'border'}
              borderRadius="tile"
            >
              <ThemeThumbnail theme={theme} />
            </YStack>
            <Text weight={isSelected ? 'semibold' : 'medium'}>
              {t(`more.appearance.themes.${theme}`)}
            </Text>
            <Icon
              icon={isSelected ? CircleCheck : CircleOutline}
              color={isSelected ? 'primary' : 'textSecondary'}
              size={22}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}
