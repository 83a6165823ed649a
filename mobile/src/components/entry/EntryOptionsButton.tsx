import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AdminOnlySwitch } from '@/components/common/AdminOnlySwitch';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';

import type { EntryFieldProps } from './entryValues';

export function EntryOptionsButton({ form: { control } }: EntryFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: isAdminOnly, onChange } = useController({ control, name: 'admin_only' }).field;
  const hasCharge = useWatch({ control, name: 'charge_id' }) !== null;
  return (
    <>
      <IconButton
        icon={isAdminOnly ? Lock : Ellipsis}
        color={isAdminOnly ? 'primary' : 'text'}
        label={t('common.moreOptions')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('common.moreOptions')}
      >
        <RowGroup backgroundColor="surfaceInset">
          <AdminOnlySwitch
            value={isAdminOnly}
            onChange={onChange}
            disabled={hasCharge}
            subtitle={t(hasCharge ? 'charges.entry.adminOnlyConflict' : 'common.adminOnlyHint')}
          />
        </RowGroup>
        <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
