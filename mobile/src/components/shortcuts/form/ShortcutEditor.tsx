import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import {
  type FieldDescription,
  OnlineConflictSheet,
} from '@/components/common/OnlineConflictSheet';
import { Button } from '@/components/ui/Button';
import { useCanWriteOnline } from '@/hooks/useIsOnline';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import {
  type EditableShortcutFields,
  useDeleteShortcut,
  useUpdateShortcut,
} from '@/hooks/useShortcutWrites';
import { useFormat } from '@/i18n/useFormat';
import { requestConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { getSignedAmount } from '@/utils/money';

import { ShortcutForm } from './ShortcutForm';

export interface ShortcutEditorProps {
  /** The shortcut as it was when the screen opened. */
  shortcut: ShortcutRead;
}

export function ShortcutEditor({ shortcut }: ShortcutEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const canWrite = useCanWriteOnline();
  const { id, sort: _sort, ...initialFields } = shortcut;
  const deletion = useDeleteShortcut();
  const { saveFields, conflict } = useOnlineEdit({
    initialFields,
    fieldGroup: ['type', 'amount', 'currency'],
    sendPatch: useUpdateShortcut(id).mutateAsync,
  });

  function describeFields(fields: EditableShortcutFields): FieldDescription[] {
    const amount = formatMoney(getSignedAmount(fields), fields.currency, { showPlusSign: true });
    const paymentMethod = t(`common.paymentMethods.${fields.payment_method}`);
    return [
      { name: 'label', label: t('shortcuts.label'), value: fields.label },
      { name: 'amount', label: t('common.amount'), value: amount },
      { name: 'payment_method', label: t('common.paymentMethod'), value: paymentMethod },
      { name: 'icon', label: t('shortcuts.icon'), value: t(`shortcuts.icons.${fields.icon}`) },
      { name: 'color', label: t('shortcuts.color'), value: t(`shortcuts.colors.${fields.color}`) },
    ];
  }

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('shortcuts.remove.title', { label: shortcut.label }),
      message: t('shortcuts.remove.message'),
      confirmLabel: t('shortcuts.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, {
        onSuccess: () => showToast({ message: t('shortcuts.remove.done') }),
        onError: showErrorToast,
      });
    }
  }

  return (
    <ShortcutForm
      title={t('shortcuts.editTitle')}
      initialFields={initialFields}
      isDeleted={deletion.isSuccess}
      onSave={saveFields}
    >
      <Button
        isCompact
        variant="destructiveText"
        label={t('shortcuts.remove.action')}
        disabled={!canWrite}
        isLoading={deletion.isPending}
        onPress={handleRemove}
      />
      <OnlineConflictSheet conflict={conflict} describeFields={describeFields} />
    </ShortcutForm>
  );
}
