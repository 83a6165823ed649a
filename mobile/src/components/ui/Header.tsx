import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast, useToastStore } from '@/stores/toast';

import { IconButton } from './IconButton';
import { closeScreen } from './navigation';
import { Text } from './Text';

export interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  return (
    <XStack
      alignItems="center"
      gap="sm"
      minHeight={64}
      paddingHorizontal="lg"
      paddingTop="sm"
      paddingBottom="md"
    >
      <YStack flex={1} paddingLeft="xs">
        {overline !== undefined && (
          <Text variant="caption" weight="medium" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </YStack>
      {actions}
    </XStack>
  );
}

export interface StackHeaderProps {
  /** A string becomes the heading. Any other node fills the space between the buttons. */
  title?: ReactNode;
  /** A form has a close button in place of the back button. */
  isForm?: boolean;
  actions?: ReactNode;
}

export function StackHeader({ title, isForm = false, actions }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();

  // The previous screen's toast would cover a form's fields, and its Undo would seem to apply here.
  useEffect(() => {
    if (isForm || useToastStore.getState().toast?.action) {
      hideToast();
    }
  }, [isForm]);

  return (
    <XStack alignItems="center" gap="md" paddingHorizontal="lg" paddingTop="sm" paddingBottom="md">
      <IconButton
        icon={isForm ? X : ChevronLeft}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={closeScreen}
      />
      <YStack flex={1}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="section" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </YStack>
      <XStack gap="sm" minWidth="touchTarget">
        {actions}
      </XStack>
    </XStack>
  );
}
