import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutForm } from '@/components/shortcuts/form/ShortcutForm';
import { useMe } from '@/hooks/useMe';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useCreateShortcut } from '@/hooks/useShortcutWrites';
import { TONES } from '@/theme/colors';

export default function NewShortcutScreen(): ReactNode {
  const { t } = useTranslation();
  const { clinic } = useMe();
  const [id] = useState(randomUUID);
  const shortcutCount = useShortcuts().data?.length ?? 0;
  const creation = useCreateShortcut();
  return (
    <ShortcutForm
      title={t('shortcuts.newTitle')}
      initialFields={{
        label: '',
        type: 'income',
        amount: '0.00',
        currency: clinic.default_currency,
        payment_method: 'cash',
        icon: 'stethoscope',
        // Consecutive shortcuts differ in color unless the user chooses one.
        color: TONES[shortcutCount % TONES.length],
      }}
      onSave={(fields) => creation.mutateAsync({ id, ...fields })}
    />
  );
}
