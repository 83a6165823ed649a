import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { showErrorToast } from '@/hooks/useOnlineWrite';
import { useFormat } from '@/i18n/useFormat';
import { summarizeStoredQueues, type UnsentSummary } from '@/sync/storedQueues';

/** Tells whoever holds the signed-out phone that cash is still unrecorded. */
export function UnsentEntriesNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [summary, setSummary] = useState<UnsentSummary>({ entryCount: 0, totals: [] });

  useEffect(() => {
    summarizeStoredQueues().then(setSummary, showErrorToast);
  }, []);

  if (summary.entryCount === 0) {
    return null;
  }
  const amounts = summary.totals.flatMap(({ currency, income, expense }) =>
    [income, -expense]
      .filter((amount) => amount !== 0)
      .map((amount) => formatMoney(amount, currency, { showPlusSign: true })),
  );
  return (
    <Banner
      icon={CloudOff}
      tone="amber"
      title={t('sync.signedOut.title', { count: summary.entryCount })}
      message={[amounts.join(' · '), t('sync.signedOut.message')].filter(Boolean).join('\n')}
    />
  );
}
