import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { useTransactionAppearance } from '@/components/transactions/useTransactionAppearance';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { TextSheet } from '@/components/ui/TextSheet';
import { buildTextRules } from '@/i18n/validationRules';

import type { EntryFieldProps } from './entryValues';

export function EntryOperationRow({ form: { control } }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rules = buildTextRules({ maxLength: MAX_LENGTHS.TransactionCreate.operation_label });
  const { value, onChange } = useController({ control, name: 'operation_label', rules }).field;
  const [type, shortcutId] = useWatch({ control, name: ['type', 'shortcut_id'] });
  const appearance = useTransactionAppearance({ type, shortcut_id: shortcutId });
  return (
    <>
      <Row
        title={value.trim() || t('entry.operation.prompt')}
        subtitle={t('common.operation')}
        leading={<IconCircle {...appearance} size={36} />}
        trailing={<Icon icon={Pencil} color="textSecondary" size={18} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entry.operation.prompt')}
        label={t('common.operation')}
        placeholder={t('entry.operation.placeholder')}
        rules={rules}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
