import type { ChargeRead, Currency, TransactionRead } from '@/api/generated/api.schemas';

import {
  CURRENCIES,
  getSignedAmount,
  type MinorUnits,
  toDecimalString,
  toMinorUnits,
} from './money';

type Payment = Pick<TransactionRead, 'id' | 'type' | 'amount' | 'applied_amount' | 'charge_id'>;

export interface CurrencyBalance {
  currency: Currency;
  balance: MinorUnits;
}

/**
 * Recompute a charge's balance with the newest state of the given transactions. They are matched
 * by id, so a queued payment that the server has already counted is not counted twice.
 */
export function applyPayments<Charge extends ChargeRead>(
  charge: Charge,
  transactions: Payment[],
): Charge {
  const payments = { ...charge.payments };
  for (const { id, type, amount, applied_amount, charge_id } of transactions) {
    if (charge_id === charge.id) {
      payments[id] = toDecimalString(getSignedAmount({ type, amount: applied_amount ?? amount }));
    } else {
      delete payments[id];
    }
  }
  const paidAmount = Object.values(payments).reduce((sum, amount) => sum + toMinorUnits(amount), 0);
  return {
    ...charge,
    payments,
    paid_amount: toDecimalString(paidAmount),
    balance: toDecimalString(toMinorUnits(charge.amount) - paidAmount),
  };
}

/** Return what is left to pay, not counting the transaction that is being edited. */
export function getBalanceWithout(charge: ChargeRead, transactionId: string): MinorUnits {
  return toMinorUnits(charge.balance) + toMinorUnits(charge.payments[transactionId] ?? '0');
}

export function hasBalanceDue(charge: ChargeRead): boolean {
  return toMinorUnits(charge.balance) > 0;
}

/** Whether an unapplied payment may be the charge's deposit, or was made from its shortcut. */
export function isLikelyPaymentOf(charge: ChargeRead, payment: TransactionRead): boolean {
  const mayBeDeposit = Object.keys(charge.payments).length === 0;
  const hasSameShortcut = charge.shortcut_id !== null && charge.shortcut_id === payment.shortcut_id;
  return hasBalanceDue(charge) && (mayBeDeposit || hasSameShortcut);
}

/** Sum what is due per currency. One charge's overpayment does not offset another charge. */
export function sumBalancesDue(charges: ChargeRead[]): CurrencyBalance[] {
  return CURRENCIES.map((currency) => ({
    currency,
    balance: charges
      .filter((charge) => charge.currency === currency && hasBalanceDue(charge))
      .reduce((sum, charge) => sum + toMinorUnits(charge.balance), 0),
  })).filter(({ balance }) => balance > 0);
}
