import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '@/api/generated/limits';
import { AdminFormScreen, type AdminFormScreenProps } from '@/components/common/AdminFormScreen';
import { TransactionTemplateFields } from '@/components/common/TransactionTemplateFields';
import type { EditableShortcutFields } from '@/hooks/useShortcutWrites';

import { ShortcutAppearance } from './ShortcutAppearance';

export interface ShortcutFormProps extends Pick<
  AdminFormScreenProps<EditableShortcutFields>,
  'title' | 'isDeleted' | 'onSave'
> {
  initialFields: EditableShortcutFields;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function ShortcutForm({
  initialFields,
  onSave,
  children,
  ...screenProps
}: ShortcutFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialFields });
  return (
    <AdminFormScreen
      {...screenProps}
      form={form}
      onSave={(fields) => onSave({ ...fields, label: fields.label.trim() })}
    >
      <ShortcutAppearance control={form.control} />
      <TransactionTemplateFields
        textNamespace="shortcuts"
        maxLabelLength={MAX_LENGTHS.ShortcutFields.label}
        initialCurrency={initialFields.currency}
        amountHint={t('shortcuts.amountHint')}
      />
      {children}
    </AdminFormScreen>
  );
}
