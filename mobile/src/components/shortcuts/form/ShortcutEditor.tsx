import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import {
  type FieldDescription,
  OnlineConflictSheet,
} from '@/components/common/OnlineConflictSheet';
import { OnlineDeleteButton } from '@/components/common/OnlineDeleteButton';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import {
  type EditableShortcutFields,
  useDeleteShortcut,
  useUpdateShortcut,
} from '@/hooks/useShortcutWrites';
import { useFormat } from '@/i18n/useFormat';
import { getSignedAmount } from '@/utils/money';

import { ShortcutForm } from './ShortcutForm';

export interface ShortcutEditorProps {
  /** The shortcut as it was when the screen opened. */
  shortcut: ShortcutRead;
}

export function ShortcutEditor({ shortcut }: ShortcutEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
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

  return (
    <ShortcutForm
      title={t('shortcuts.editTitle')}
      initialFields={initialFields}
      isDeleted={deletion.isSuccess}
      onSave={saveFields}
    >
      <OnlineDeleteButton
        label={t('shortcuts.remove.action')}
        confirmation={{
          title: t('shortcuts.remove.title', { label: shortcut.label }),
          message: t('shortcuts.remove.message'),
          confirmLabel: t('shortcuts.remove.confirm'),
        }}
        successMessage={t('shortcuts.remove.done')}
        deletion={deletion}
        recordId={id}
      />
      <OnlineConflictSheet conflict={conflict} describeFields={describeFields} />
    </ShortcutForm>
  );
}
