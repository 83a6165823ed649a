import type { Currency, TransactionRead, TransactionType } from '@/api/generated/api.schemas';

import { CURRENCIES, type MinorUnits, toMinorUnits } from './money';

type MoneyFields = Pick<TransactionRead, 'type' | 'amount' | 'currency'>;

export interface CurrencyTotals {
  currency: Currency;
  income: MinorUnits;
  expense: MinorUnits;
  net: MinorUnits;
}

function sumAmounts(
  transactions: MoneyFields[],
  currency: Currency,
  type: TransactionType,
): MinorUnits {
  return transactions
    .filter((transaction) => transaction.currency === currency && transaction.type === type)
    .reduce((sum, transaction) => sum + toMinorUnits(transaction.amount), 0);
}

/** Return one entry for each currency that transactions use. */
export function sumByCurrency(transactions: MoneyFields[]): CurrencyTotals[] {
  return CURRENCIES.map((currency) => {
    const income = sumAmounts(transactions, currency, 'income');
    const expense = sumAmounts(transactions, currency, 'expense');
    return { currency, income, expense, net: income - expense };
  }).filter(({ income, expense }) => income > 0 || expense > 0);
}
