import type { TFunction } from 'i18next';

import type { ActivityEventRead, Locale, LoggedValues } from '@/api/generated/api.schemas';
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

/** Return null if the field is empty. */
function formatValue(
  field: keyof EventValues,
  values: EventValues,
  patientName: string | null,
  context: DescriptionContext,
): string | null {
  const { t, locale } = context;
  switch (field) {
    case 'amount':
      return formatAmount(values, locale);
    case 'applied_amount':
      return values.applied_amount && localizeDecimal(values.applied_amount, locale);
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

/**
 * Describe an update: one line such as "Amount €2,000 → €2,400" for each field whose values the
 * event stores, then one line that names the other fields. A field without a label is left out.
 */
export function describeChanges(event: ActivityEventRead, context: DescriptionContext): string[] {
  const { t } = context;
  const labels: Partial<Record<string, string>> = t('activity.fields', { returnObjects: true });
  const oldValues = (event.old_values ?? {}) as EventValues;
  const newValues = (event.new_values ?? {}) as EventValues;
  // An amount is shown with its currency.
  const fields = [
    ...new Set(event.changed_fields.map((field) => (field === 'currency' ? 'amount' : field))),
  ].filter((field) => field in labels);

  const lines = fields
    .filter((field): field is keyof EventValues => field in newValues)
    .map((field) => {
      const oldText = formatValue(field, oldValues, event.old_patient_name, context);
      const newText = formatValue(field, newValues, event.patient_name, context);
      const emptyText = t('activity.values.none');
      return `${labels[field]}: ${oldText ?? emptyText} → ${newText ?? emptyText}`;
    });
  const otherLabels = fields.filter((field) => !(field in newValues)).map((field) => labels[field]);
  return otherLabels.length > 0
    ? [...lines, t('activity.changedFields', { fields: otherLabels.join(', ') })]
    : lines;
}
