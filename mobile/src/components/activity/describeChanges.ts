import type { TFunction } from 'i18next';

import type {
  ActivityEventRead,
  Currency,
  Locale,
  LoggedValues,
} from '@/api/generated/api.schemas';
import { formatMinuteOfDay, toWallTime } from '@/utils/clinicTime';
import { formatDate } from '@/utils/dateFormat';
import { formatMoney, localizeDecimal, toMinorUnits } from '@/utils/money';

export interface DescriptionContext {
  t: TFunction;
  locale: Locale;
  timeZone: string;
}

/** An event has only the values of its entity's fields, so read no others. */
export type EventValues = Required<LoggedValues>;

/** "22 Jan 2027, 14:20" */
export function formatInstant(instant: string, { locale, timeZone }: DescriptionContext): string {
  const { date, minuteOfDay } = toWallTime(instant, timeZone);
  return `${formatDate(date, 'dayMonthYear', locale)}, ${formatMinuteOfDay(minuteOfDay)}`;
}

export function formatAmount({ amount, currency }: EventValues, locale: Locale): string {
  return formatMoney(toMinorUnits(amount), currency, locale);
}

/** What the server resolved from the patient_id and the charge_id of one set of values. */
interface LinkedValues {
  patientName: string | null;
  chargeCurrency: Currency | null;
}

function formatAppliedAmount(amount: string, currency: Currency | null, locale: Locale): string {
  // The currency of a deleted charge is unknown.
  return currency
    ? formatMoney(toMinorUnits(amount), currency, locale)
    : localizeDecimal(amount, locale);
}

/** Return null if the field is empty. */
function formatValue(
  field: keyof EventValues,
  values: EventValues,
  { patientName, chargeCurrency }: LinkedValues,
  context: DescriptionContext,
): string | null {
  const { t, locale } = context;
  switch (field) {
    case 'amount':
      return formatAmount(values, locale);
    case 'applied_amount':
      return (
        values.applied_amount && formatAppliedAmount(values.applied_amount, chargeCurrency, locale)
      );
    case 'type':
      return t(`common.types.${values.type}`);
    case 'payment_method':
      return t(`common.paymentMethods.${values.payment_method}`);
    case 'role':
      return t(`common.roles.${values.role}`);
    case 'kind':
      return t(`appointments.kinds.${values.kind}`);
    case 'status':
      return t(`appointments.statuses.${values.status}`);
    case 'reminder_minutes':
      return t(`appointments.reminders.${values.reminder_minutes}`);
    case 'occurred_at':
    case 'starts_at':
    case 'ends_at':
      return formatInstant(values[field], context);
    case 'admin_only':
      return t(values.admin_only ? 'common.adminOnly' : 'activity.values.wholeTeam');
    case 'patient_id':
      return values.patient_id && (patientName ?? t('activity.values.deletedPatient'));
    case 'charge_id':
      return values.charge_id && t('activity.values.applied');
    case 'enabled_currencies':
      return values.enabled_currencies.join(', ');
    case 'note':
      return values.note ? `“${values.note}”` : null;
    default:
      return values[field] === null ? null : String(values[field]);
  }
}

function listLabeledFields(
  event: ActivityEventRead,
  t: TFunction,
): { name: string; label: string; hasValues: boolean }[] {
  const labels: Record<string, string> = t('activity.fields', { returnObjects: true });
  // An amount is shown with its currency.
  const names = event.changed_fields.map((name) => (name === 'currency' ? 'amount' : name));
  // A field has no label if it is internal, or if the event's sentence already states the change.
  return [...new Set(names)]
    .filter((name) => name in labels)
    .map((name) => ({ name, label: labels[name], hasValues: name in (event.new_values ?? {}) }));
}

export interface ValueChange {
  label: string;
  oldText: string;
  newText: string;
}

/** Return the changes of the fields whose values the event stores. */
export function listValueChanges(
  event: ActivityEventRead,
  context: DescriptionContext,
): ValueChange[] {
  const oldValues = event.old_values as EventValues;
  const newValues = event.new_values as EventValues;
  const oldLinks = {
    patientName: event.old_patient_name,
    chargeCurrency: event.old_charge_currency,
  };
  const newLinks = { patientName: event.patient_name, chargeCurrency: event.charge_currency };
  const emptyText = context.t('activity.values.none');
  return listLabeledFields(event, context.t)
    .filter(({ hasValues }) => hasValues)
    .map(({ name, label }) => {
      const field = name as keyof EventValues;
      return {
        label,
        oldText: formatValue(field, oldValues, oldLinks, context) ?? emptyText,
        newText: formatValue(field, newValues, newLinks, context) ?? emptyText,
      };
    });
}

/** Return a line such as "Amount: €2,000 → €2,400" per value, then one that names other fields. */
export function describeChanges(event: ActivityEventRead, context: DescriptionContext): string[] {
  const lines = listValueChanges(event, context).map(
    ({ label, oldText, newText }) => `${label}: ${oldText} → ${newText}`,
  );
  const fields = listLabeledFields(event, context.t)
    .filter(({ hasValues }) => !hasValues)
    .map(({ label }) => label)
    .join(', ');
  return fields === '' ? lines : [...lines, context.t('activity.changedFields', { fields })];
}
