import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShortcutRead } from '@/api/generated/api.schemas';
import { type FieldDescriptor, OnlineConflictSheet } from '@/components/common/OnlineConflictSheet';
import { OnlineDeleteButton } from '@/components/common/OnlineDeleteButton';
import {
  AMOUNT_FIELD_GROUP,
  useTemplateDescriptors,
} from '@/components/common/TransactionTemplateFields';
import { useOnlineEdit } from '@/hooks/useOnlineEdit';
import {
  type EditableShortcutFields,
  useDeleteShortcut,
  useUpdateShortcut,
} from '@/hooks/useShortcutWrites';

import { ShortcutForm } from './ShortcutForm';

export interface ShortcutEditorProps {
  /** The shortcut as it was when the screen opened. */
  shortcut: ShortcutRead;
}

export function ShortcutEditor({ shortcut }: ShortcutEditorProps): ReactNode {
  const { t } = useTranslation();
  const { id, sort: _sort, ...initialFields } = shortcut;
  const deletion = useDeleteShortcut();
  const { saveFields, conflict } = useOnlineEdit({
    initialFields,
    fieldGroup: AMOUNT_FIELD_GROUP,
    sendPatch: useUpdateShortcut(id).mutateAsync,
  });
  const descriptors: FieldDescriptor<EditableShortcutFields>[] = [
    ...useTemplateDescriptors('shortcuts'),
    {
      fieldNames: ['icon'],
      label: t('shortcuts.icon'),
      formatValue: ({ icon }) => t(`shortcuts.icons.${icon}`),
    },
    {
      fieldNames: ['color'],
      label: t('shortcuts.color'),
      formatValue: ({ color }) => t(`shortcuts.colors.${color}`),
    },
  ];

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
          successMessage: t('shortcuts.remove.done'),
        }}
        deletion={deletion}
        recordId={id}
      />
      <OnlineConflictSheet conflict={conflict} descriptors={descriptors} />
    </ShortcutForm>
  );
}
