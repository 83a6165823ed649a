import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveConfirmation, useConfirmationStore } from '@/stores/confirmation';

import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Renders the sheet that requestConfirmation opens. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { confirmation, resolve } = useConfirmationStore();
  const isDestructive = confirmation?.isDestructive;
  return (
    <Sheet
      isOpen={resolve !== null}
      onClose={() => resolveConfirmation(false)}
      title={confirmation?.title ?? ''}
      icon={
        <IconCircle
          icon={isDestructive ? TriangleAlert : CircleQuestionMark}
          tone={isDestructive ? 'red' : 'blue'}
          size={48}
        />
      }
    >
      <Text color="textSecondary">{confirmation?.message}</Text>
      <Button
        label={confirmation?.confirmLabel ?? ''}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => resolveConfirmation(true)}
      />
      <Button
        label={confirmation?.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => resolveConfirmation(false)}
      />
    </Sheet>
  );
}
