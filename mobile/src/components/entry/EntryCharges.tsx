import { type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { type Charge, usePatientCharges } from '@/hooks/useCharges';
import { getBalanceWithout } from '@/utils/chargeBalances';
import { toMinorUnits } from '@/utils/money';

import { EntryChargeRow } from './EntryChargeRow';
import { EntryCoverageRow } from './EntryCoverageRow';
import type { EntryFieldProps, EntryValues } from './entryValues';

export interface EntryChargesProps extends EntryFieldProps {
  transactionId: string;
  /** Called when the card appears or grows, so that it can be scrolled into view. */
  onLayout: () => void;
}

/**
 * Keep the form's charge equal to suggestedCharge until the user chooses one. Another shortcut thus
 * takes the payment off the charge again.
 */
function useChargeSuggestion(
  form: UseFormReturn<EntryValues>,
  suggestedCharge: Charge | undefined,
): void {
  const { id = null, currency = null } = suggestedCharge ?? {};
  useEffect(() => {
    if (!form.getValues('isChargeChosen') && form.getValues('charge_id') !== id) {
      form.setValue('charge_id', id);
      form.setValue('chargeCurrency', currency);
      form.setValue('applied_amount', 0);
    }
  }, [form, id, currency]);
}

function PatientCharges({
  form,
  transactionId,
  onLayout,
  patientId,
}: EntryChargesProps & { patientId: string }): ReactNode {
  const [type, currency, shortcutId, chargeId, chargeCurrency, isAdminOnly] = useWatch({
    control: form.control,
    name: ['type', 'currency', 'shortcut_id', 'charge_id', 'chargeCurrency', 'admin_only'],
  });
  const charges = usePatientCharges(patientId);
  const payable = charges.filter((charge) => getBalanceWithout(charge, transactionId) > 0);
  const refundable = charges.filter((charge) => toMinorUnits(charge.paid_amount) > 0);
  const offered = charges.filter(
    (charge) =>
      charge.id === chargeId || (type === 'income' ? payable : refundable).includes(charge),
  );
  const selected = charges.find(({ id }) => id === chargeId);
  const canSuggest = type === 'income' && !isAdminOnly && shortcutId !== null;
  useChargeSuggestion(
    form,
    payable.find((charge) => canSuggest && charge.shortcut_id === shortcutId),
  );

  // An edited transaction names its charge, but not the charge's currency.
  const selectedCurrency = selected?.currency;
  useEffect(() => {
    if (selectedCurrency) {
      form.setValue('chargeCurrency', selectedCurrency);
    }
  }, [form, selectedCurrency]);

  const needsCoverage = chargeCurrency !== null && chargeCurrency !== currency;
  if (offered.length === 0 && !needsCoverage) {
    return null;
  }
  return (
    <View onLayout={onLayout}>
      <RowGroup>
        {offered.map((charge) => (
          <EntryChargeRow
            key={charge.id}
            form={form}
            charge={charge}
            type={type}
            transactionId={transactionId}
            isSelected={charge === selected}
            disabled={isAdminOnly}
          />
        ))}
        {needsCoverage && <EntryCoverageRow form={form} chargeCurrency={chargeCurrency} />}
      </RowGroup>
    </View>
  );
}

/** The chosen patient's charges that this transaction can pay or refund. */
export function EntryCharges(props: EntryChargesProps): ReactNode {
  const patientId = useWatch({ control: props.form.control, name: 'patient_id' });
  return patientId !== null && <PatientCharges key={patientId} {...props} patientId={patientId} />;
}
