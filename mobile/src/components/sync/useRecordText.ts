import { useTranslation } from 'react-i18next';

import type {
  AppointmentRead,
  ChargeRead,
  PatientRead,
  TransactionRead,
} from '@/api/generated/api.schemas';
import { useClinicTime } from '@/hooks/useClinicTime';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import type { Mutation } from '@/sync/mutation';
import { getSignedAmount, localizeDecimal, toMinorUnits } from '@/utils/money';

/** A field's formatter reads only the fields of its own entity. */
type AnyRecord = TransactionRead & PatientRead & AppointmentRead & ChargeRead;

interface FieldText {
  label: string;
  value: string | null;
}

export interface RecordText {
  /** field is the first of a FieldGroup. The value describes the whole group. */
  describeField: (field: string, record: object) => FieldText;
  describeMutation: (mutation: Mutation) => { title: string; subtitle: string };
}

export function useRecordText(): RecordText {
  const { t } = useTranslation();
  const { locale, formatMoney, formatDate } = useFormat();
  const { formatTime, formatTimestamp } = useClinicTime();

  function formatFlag(isSet: boolean): string {
    return t(isSet ? 'sync.fields.yes' : 'sync.fields.no');
  }

  function formatPayment(transaction: TransactionRead): string {
    const { currency, applied_amount: appliedAmount } = transaction;
    const amount = formatMoney(getSignedAmount(transaction), currency, { showPlusSign: true });
    return appliedAmount
      ? `${amount} (${t('charges.entry.coverage')} ${localizeDecimal(appliedAmount, locale)})`
      : amount;
  }

  const fields: Record<string, [label: string, formatValue: (record: AnyRecord) => string | null]> =
    {
      type: [t('common.amount'), formatPayment],
      amount: [
        t('common.amount'),
        (record) => formatMoney(toMinorUnits(record.amount), record.currency),
      ],
      currency: [t('common.currency'), (record) => record.currency],
      occurred_at: [t('entry.time.title'), (record) => formatTimestamp(record.occurred_at)],
      payment_method: [
        t('common.paymentMethod'),
        (record) => t(`common.paymentMethods.${record.payment_method}`),
      ],
      operation_label: [t('common.operation'), (record) => record.operation_label],
      label: [t('common.operation'), (record) => record.label],
      note: [t('common.note'), (record) => record.note],
      admin_only: [t('common.adminOnly'), (record) => formatFlag(record.admin_only)],
      patient_id: [t('common.patient'), (record) => record.patient_name],
      charge_id: [t('charges.title'), (record) => formatFlag(record.charge_id !== null)],
      full_name: [t('patients.fields.full_name'), (record) => record.full_name],
      phone: [t('patients.fields.phone'), (record) => record.phone],
      email: [t('common.email'), (record) => record.email],
      country: [
        t('patients.fields.country'),
        ({ country }) => country && getCountryName(country, locale),
      ],
      birth_date: [
        t('patients.fields.birth_date'),
        ({ birth_date: date }) => date && formatDate(date, 'dayMonthYear'),
      ],
      clinical_notes: [t('patients.fields.clinical_notes'), (record) => record.clinical_notes],
      kind: [t('common.type'), (record) => t(`appointments.kinds.${record.kind}`)],
      status: [t('sync.fields.status'), (record) => t(`appointments.statuses.${record.status}`)],
      starts_at: [
        t('common.time'),
        (record) => `${formatTimestamp(record.starts_at)}–${formatTime(record.ends_at)}`,
      ],
      reminder_minutes: [
        t('sync.fields.reminder'),
        (record) => t(`appointments.reminders.${record.reminder_minutes}`),
      ],
    };

  function describeField(field: string, record: object): FieldText {
    const [label, formatValue] = fields[field];
    return { label, value: formatValue(record as AnyRecord) || null };
  }

  function describeRecord({ entity, record }: Mutation): (string | null)[] {
    switch (entity) {
      case 'transaction':
        return [record.operation_label ?? t(`common.types.${record.type}`), formatPayment(record)];
      case 'patient':
        return [record.full_name];
      case 'appointment':
        return [
          record.patient_name ?? t(`appointments.kinds.${record.kind}`),
          formatTimestamp(record.starts_at),
        ];
      case 'charge':
        return [record.label, describeField('amount', record).value];
      default:
        return [t(`sync.mutations.${entity}`)];
    }
  }

  function describeMutation(mutation: Mutation): { title: string; subtitle: string } {
    const { entity, action, record, queuedAt } = mutation;
    const hasActionInTitle = entity === 'photo' || entity === 'profile';
    const details = [
      entity === 'transaction' && record.patient_name,
      !hasActionInTitle && t(`sync.mutations.${entity}.${action}`),
      formatTimestamp(queuedAt),
    ];
    return {
      title: describeRecord(mutation).join(' · '),
      subtitle: details.filter(Boolean).join(' · '),
    };
  }

  return { describeField, describeMutation };
}
