import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentMethod } from '@/api/generated/api.schemas';
import { PAYMENT_METHOD_ICONS } from '@/components/common/PaymentMethodField';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/i18n/useFormat';
import type { Tone } from '@/theme/colors';
import { type MinorUnits, toMinorUnits } from '@/utils/money';

import type { ReportSectionProps } from './reportSectionProps';
import { TotalsRow } from './TotalsRow';

const METHOD_TONES: Record<PaymentMethod, Tone> = {
  cash: 'teal',
  card: 'blue',
  transfer: 'violet',
};

export function PaymentMethodSection({
  currencyReport,
  onOpenTransactions,
}: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { currency, payment_methods: methodTotals } = currencyReport;
  const cashTotals = methodTotals.find((totals) => totals.payment_method === 'cash');

  function describeCash(netCash: MinorUnits): string {
    const amount = formatMoney(Math.abs(netCash), currency);
    return t(`reports.paymentMethods.${netCash < 0 ? 'cashDeficit' : 'cashSurplus'}`, { amount });
  }

  return (
    <Section title={t('reports.paymentMethods.title')}>
      <RowGroup>
        {methodTotals.map((totals) => {
          const method = totals.payment_method;
          return (
            <TotalsRow
              key={method}
              title={t(`common.paymentMethods.${method}`)}
              leading={
                <IconCircle icon={PAYMENT_METHOD_ICONS[method]} tone={METHOD_TONES[method]} />
              }
              totals={totals}
              currency={currency}
              onPress={() => onOpenTransactions({ payment_method: method })}
            />
          );
        })}
      </RowGroup>
      {cashTotals && (
        <Banner
          icon={Wallet}
          tone={METHOD_TONES.cash}
          title={describeCash(toMinorUnits(cashTotals.net))}
          message={t('reports.paymentMethods.cashHint')}
        />
      )}
    </Section>
  );
}
