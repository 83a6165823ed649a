import type { TFunction } from 'i18next';

import type { ActivityEventRead } from '@/api/generated/api.schemas';
import { formatDate } from '@/utils/dateFormat';

import {
  type DescriptionContext,
  type EventValues,
  formatAmount,
  formatInstant,
} from './describeChanges';

/** The record's values after the event, or before it for a deletion. */
function getValues(event: ActivityEventRead): EventValues {
  return (event.new_values ?? event.old_values) as EventValues;
}

function hasChanged(event: ActivityEventRead, field: string): boolean {
  return event.changed_fields.includes(field);
}

export function isRestore(event: ActivityEventRead): boolean {
  return hasChanged(event, 'deleted_at');
}

export function getActorName(event: ActivityEventRead, t: TFunction): string {
  if (event.actor_id === null) {
    return t(event.entity === 'transaction' ? 'common.automatic' : 'activity.operator');
  }
  return event.actor_name ?? t('common.formerMember');
}

function describeAppointmentAction(event: ActivityEventRead, t: TFunction): string {
  const { kind, status } = getValues(event);
  const options = { kind: t(`activity.appointment.kinds.${kind}`) };
  if (hasChanged(event, 'status') && status === 'cancelled') {
    return t('activity.appointment.cancel', options);
  }
  const action = hasChanged(event, 'starts_at') ? 'reschedule' : event.action;
  return t(`activity.appointment.${action}`, options);
}

function describeMemberAction(event: ActivityEventRead, t: TFunction): string {
  const name = event.member_name ?? t('activity.member.former');
  if (hasChanged(event, 'active')) {
    return t(`activity.member.${getValues(event).active ? 'reactivate' : 'deactivate'}`, { name });
  }
  return t(`activity.member.${hasChanged(event, 'role') ? 'changeRole' : event.action}`, { name });
}

function describeClinicAction(event: ActivityEventRead, t: TFunction): string {
  if (event.actor_id === null) {
    return t(`activity.clinic.${hasChanged(event, 'trial_ends_at') ? 'extendTrial' : 'activate'}`);
  }
  return t(`activity.clinic.${event.action === 'create' ? 'create' : 'update'}`);
}

/** Return the event's sentence without its subject, which is the actor's name. */
export function describeAction(event: ActivityEventRead, context: DescriptionContext): string {
  const { t, locale } = context;
  const { action, summary: label } = event;
  const values = getValues(event);
  switch (event.entity) {
    case 'transaction': {
      const manualAction = isRestore(event) ? 'restore' : action;
      const key = event.actor_id === null ? 'generate' : manualAction;
      const amount = formatAmount(values, locale);
      return t(`activity.transaction.${values.type}.${key}`, { amount });
    }
    case 'patient':
      return event.patient_name === null || action === 'delete'
        ? t(`activity.deletedPatient.${action}`)
        : t(`activity.patient.${action}`, { name: event.patient_name });
    case 'appointment':
      return describeAppointmentAction(event, t);
    case 'charge':
      return t(`activity.charge.${action}`, { amount: formatAmount(values, locale) });
    case 'photo': {
      const key = action === 'delete' ? 'delete' : 'create';
      return t(`activity.photo.${event.owner_type ?? 'patient'}.${key}`);
    }
    case 'shortcut':
      return t(`activity.shortcut.${hasChanged(event, 'sort') ? 'reorder' : action}`, { label });
    case 'recurring_rule': {
      const toggle = values.active ? 'resume' : 'pause';
      return t(`activity.rule.${hasChanged(event, 'active') ? toggle : action}`, { label });
    }
    case 'member':
      return describeMemberAction(event, t);
    case 'clinic':
      return describeClinicAction(event, t);
    case 'export':
      if (label === 'patient' || label === 'clinic') {
        return t(`activity.export.${label}`);
      }
      return t('activity.export.transactions');
  }
}

/** Return what identifies the event's record and is not in its sentence. */
export function listRecordDetails(event: ActivityEventRead, context: DescriptionContext): string[] {
  const { t, locale } = context;
  const values = getValues(event);
  const patient = event.patient_id
    ? [event.patient_name ?? t('activity.values.deletedPatient')]
    : [];
  switch (event.entity) {
    case 'patient':
      return [];
    case 'transaction':
      return event.summary ? [event.summary, ...patient] : patient;
    case 'appointment':
      return hasChanged(event, 'starts_at')
        ? patient
        : [...patient, formatInstant(values.starts_at, context)];
    case 'export': {
      const dates = event.summary === 'transactions' ? [values.start_date, values.end_date] : [];
      const period = [...new Set(dates)].map((date) => formatDate(date, 'dayMonthYear', locale));
      return period.length > 0 ? [period.join(' – ')] : patient;
    }
    default:
      return patient;
  }
}
