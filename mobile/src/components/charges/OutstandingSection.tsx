import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api.schemas';
import { RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useOpenCharges } from '@/hooks/useCharges';
import { useFormat } from '@/i18n/useFormat';
import { sumBalancesDue } from '@/utils/chargeBalances';

/** What patients owe now, per currency, whatever period the report shows. */
export function OutstandingSection(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const charges = useOpenCharges();
  if (charges.length === 0) {
    return null;
  }

  function countPatients(currency: Currency): number {
    return new Set(
      charges.filter((charge) => charge.currency === currency).map((charge) => charge.patient_id),
    ).size;
  }

  return (
    <Section title={t('charges.outstanding')}>
      <RowGroup>
        {sumBalancesDue(charges).map(({ currency, balance }) => (
          <Row
            key={currency}
            title={t(`common.currencies.${currency}`)}
            subtitle={t('charges.patientCount', { count: countPatients(currency) })}
            leading={<IconCircle icon={HandCoins} tone="amber" />}
            trailing={
              <Text isTabular weight="semibold" color="amber">
                {formatMoney(balance, currency)}
              </Text>
            }
            onPress={() => router.navigate('/patients?filter=balanceDue')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
