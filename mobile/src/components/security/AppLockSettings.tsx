import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet } from '@/components/ui/OptionList';
import { Row } from '@/components/ui/Row';
import { LabeledGroup } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetLockEnabled } from '@/hooks/useAppLock';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { useAppLockStore } from '@/stores/appLock';
import { saveLockTimeout } from '@/sync/appLock';

import { NoScreenLockBanner } from './NoScreenLockBanner';

const TIMEOUT_OPTIONS_MINUTES = [0, 1, 5, 15];

export function AppLockSettings(): ReactNode {
  const { t } = useTranslation();
  const timeoutMinutes = useAppLockStore((state) => state.timeoutMinutes);
  const lockChange = useSetLockEnabled();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatTimeout(minutes: number): string {
    return minutes === 0
      ? t('security.lock.immediately')
      : t('security.lock.minutes', { count: minutes });
  }

  return (
    <>
      <LabeledGroup label={t('security.lock.heading')} footnote={t('security.lock.footnote')}>
        <RowGroup>
          <SwitchRow
            title={t('security.lock.title')}
            subtitle={t('security.lock.hint')}
            leading={<IconCircle icon={Lock} tone="blue" />}
            value={timeoutMinutes !== null}
            disabled={lockChange.isPending}
            onChange={(isEnabled) => lockChange.mutate(isEnabled)}
          />
          {timeoutMinutes !== null && (
            <Row
              title={t('security.lock.timeout')}
              value={formatTimeout(timeoutMinutes)}
              leading={<IconCircle icon={Timer} tone="slate" />}
              hasChevron
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </RowGroup>
        {lockChange.data === 'unavailable' && lockChange.variables && <NoScreenLockBanner />}
      </LabeledGroup>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('security.lock.timeout')}
        options={TIMEOUT_OPTIONS_MINUTES.map((value) => ({ value, label: formatTimeout(value) }))}
        value={timeoutMinutes}
        onChange={(minutes) => saveLockTimeout(minutes).catch(showErrorToast)}
      />
    </>
  );
}
