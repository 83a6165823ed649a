/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
export type Action = typeof Action[keyof typeof Action];


export const Action = {
  create: 'create',
  update: 'update',
  delete: 'delete',
} as const;

export type Entity = typeof Entity[keyof typeof Entity];


export const Entity = {
  transaction: 'transaction',
  patient: 'patient',
  appointment: 'appointment',
  charge: 'charge',
  photo: 'photo',
  shortcut: 'shortcut',
  recurring_rule: 'recurring_rule',
  member: 'member',
  clinic: 'clinic',
  export: 'export',
} as const;

export type TransactionType = typeof TransactionType[keyof typeof TransactionType];


export const TransactionType = {
  income: 'income',
  expense: 'expense',
} as const;

export type Currency = typeof Currency[keyof typeof Currency];


export const Currency = {
  TRY: 'TRY',
  EUR: 'EUR',
  USD: 'USD',
  GBP: 'GBP',
} as const;

export type PaymentMethod = typeof PaymentMethod[keyof typeof PaymentMethod];


export const PaymentMethod = {
  cash: 'cash',
  card: 'card',
  transfer: 'transfer',
} as const;

export type AppointmentKind = typeof AppointmentKind[keyof typeof AppointmentKind];


export const AppointmentKind = {
  surgery: 'surgery',
  consultation: 'consultation',
} as const;

export type AppointmentStatus = typeof AppointmentStatus[keyof typeof AppointmentStatus];


export const AppointmentStatus = {
  scheduled: 'scheduled',
  completed: 'completed',
  no_show: 'no_show',
  cancelled: 'cancelled',
} as const;

export type LoggedValuesReminderMinutes = typeof LoggedValuesReminderMinutes[keyof typeof LoggedValuesReminderMinutes];


export const LoggedValuesReminderMinutes = {
  NUMBER_0: 0,
  NUMBER_15: 15,
  NUMBER_60: 60,
  NUMBER_1440: 1440,
} as const;

export type MemberRole = typeof MemberRole[keyof typeof MemberRole];


export const MemberRole = {
  admin: 'admin',
  assistant: 'assistant',
} as const;

/**
 * A record's values before or after a write. Only its entity's logged fields are present.
 */
export interface LoggedValues {
  type?: TransactionType;
  amount?: string;
  currency?: Currency;
  payment_method?: PaymentMethod;
  occurred_at?: string;
  operation_label?: string | null;
  note?: string | null;
  admin_only?: boolean;
  patient_id?: string | null;
  charge_id?: string | null;
  applied_amount?: string | null;
  kind?: AppointmentKind;
  status?: AppointmentStatus;
  starts_at?: string;
  ends_at?: string;
  reminder_minutes?: LoggedValuesReminderMinutes;
  label?: string;
  active?: boolean;
  role?: MemberRole;
  name?: string;
  default_currency?: Currency;
  enabled_currencies?: Currency[];
  time_zone?: string;
  start_date?: string;
  end_date?: string;
}

export type PhotoOwnerType = typeof PhotoOwnerType[keyof typeof PhotoOwnerType];


export const PhotoOwnerType = {
  patient: 'patient',
  transaction: 'transaction',
  appointment: 'appointment',
  charge: 'charge',
} as const;

/**
 * Names are resolved when the event is read. That of a deleted patient or account is null.
 */
export interface ActivityEventRead {
  id: number;
  at: string;
  actor_id: string | null;
  actor_name: string | null;
  action: Action;
  entity: Entity;
  entity_id: string;
  summary: string;
  changed_fields: string[];
  old_values: LoggedValues | null;
  new_values: LoggedValues | null;
  patient_id: string | null;
  patient_name: string | null;
  /** Set if the event changed patient_id. */
  old_patient_name: string | null;
  /** Set if the event changed applied_amount. */
  charge_currency: Currency | null;
  old_charge_currency: Currency | null;
  /** The name of entity_id, if entity is member. */
  member_name: string | null;
  owner_type: PhotoOwnerType | null;
  owner_id: string | null;
  /** Whether the record, or a photo's owner, is deleted now. */
  is_record_deleted: boolean;
}

export type AppointmentCreateReminderMinutes = typeof AppointmentCreateReminderMinutes[keyof typeof AppointmentCreateReminderMinutes];


export const AppointmentCreateReminderMinutes = {
  NUMBER_0: 0,
  NUMBER_15: 15,
  NUMBER_60: 60,
  NUMBER_1440: 1440,
} as const;

export interface AppointmentCreate {
  id: string;
  kind: AppointmentKind;
  starts_at: string;
  ends_at: string;
  status?: AppointmentStatus;
  patient_id?: string | null;
  note?: string | null;
  reminder_minutes?: AppointmentCreateReminderMinutes;
}

export type AppointmentFieldsReminderMinutes = typeof AppointmentFieldsReminderMinutes[keyof typeof AppointmentFieldsReminderMinutes];


export const AppointmentFieldsReminderMinutes = {
  NUMBER_0: 0,
  NUMBER_15: 15,
  NUMBER_60: 60,
  NUMBER_1440: 1440,
} as const;

export interface AppointmentFields {
  kind?: AppointmentKind;
  starts_at?: string;
  ends_at?: string;
  status?: AppointmentStatus;
  patient_id?: string | null;
  note?: string | null;
  reminder_minutes?: AppointmentFieldsReminderMinutes;
}

export type AppointmentPatchReminderMinutes = typeof AppointmentPatchReminderMinutes[keyof typeof AppointmentPatchReminderMinutes];


export const AppointmentPatchReminderMinutes = {
  NUMBER_0: 0,
  NUMBER_15: 15,
  NUMBER_60: 60,
  NUMBER_1440: 1440,
} as const;

export interface AppointmentPatch {
  kind?: AppointmentKind;
  starts_at?: string;
  ends_at?: string;
  status?: AppointmentStatus;
  patient_id?: string | null;
  note?: string | null;
  reminder_minutes?: AppointmentPatchReminderMinutes;
  expected_values?: AppointmentFields | null;
}

export type AppointmentReadReminderMinutes = typeof AppointmentReadReminderMinutes[keyof typeof AppointmentReadReminderMinutes];


export const AppointmentReadReminderMinutes = {
  NUMBER_0: 0,
  NUMBER_15: 15,
  NUMBER_60: 60,
  NUMBER_1440: 1440,
} as const;

export interface AppointmentRead {
  id: string;
  kind: AppointmentKind;
  starts_at: string;
  ends_at: string;
  status: AppointmentStatus;
  patient_id: string | null;
  patient_name: string | null;
  note: string | null;
  reminder_minutes: AppointmentReadReminderMinutes;
  photo_count: number;
  created_by: string;
  created_at: string;
}

export interface AuthSessionRead {
  id: string;
  device_name: string | null;
  created_at: string;
  refreshed_at: string;
  is_current: boolean;
}

export interface Change {
  previous: string;
  difference: string;
  /** Null if previous is 0. */
  change_percent: string | null;
}

export interface ChargeCreate {
  id: string;
  patient_id: string;
  /**
     * @minLength 1
     * @maxLength 200
     */
  label: string;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount: string;
  currency: Currency;
  shortcut_id?: string | null;
  note?: string | null;
}

export interface ChargeFields {
  /**
     * @minLength 1
     * @maxLength 200
     */
  label?: string;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  note?: string | null;
}

export interface ChargePatch {
  /**
     * @minLength 1
     * @maxLength 200
     */
  label?: string;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  note?: string | null;
  expected_values?: ChargeFields | null;
}

/**
 * What each transaction covers, by transaction id. A refund is negative.
 */
export type ChargeReadPayments = {[key: string]: string};

export interface ChargeRead {
  id: string;
  patient_id: string;
  label: string;
  amount: string;
  currency: Currency;
  shortcut_id: string | null;
  note: string | null;
  paid_amount: string;
  balance: string;
  /** What each transaction covers, by transaction id. A refund is negative. */
  payments: ChargeReadPayments;
  photo_count: number;
  created_by: string;
  created_at: string;
}

export interface ClinicChoice {
  id: string;
  name: string;
}

export type ClinicExportKind = typeof ClinicExportKind[keyof typeof ClinicExportKind];


export const ClinicExportKind = {
  clinic: 'clinic',
} as const;

export interface ClinicExport {
  kind: ClinicExportKind;
}

export interface ClinicFields {
  /**
     * @minLength 1
     * @maxLength 200
     */
  name?: string;
  default_currency?: Currency;
  /** @minItems 1 */
  enabled_currencies?: Currency[];
  time_zone?: string;
}

export interface ClinicPatch {
  /**
     * @minLength 1
     * @maxLength 200
     */
  name?: string;
  default_currency?: Currency;
  /** @minItems 1 */
  enabled_currencies?: Currency[];
  time_zone?: string;
  expected_values?: ClinicFields | null;
}

export type ClinicStatus = typeof ClinicStatus[keyof typeof ClinicStatus];


export const ClinicStatus = {
  trial: 'trial',
  active: 'active',
  read_only: 'read_only',
} as const;

export interface ClinicRead {
  id: string;
  name: string;
  default_currency: Currency;
  enabled_currencies: Currency[];
  time_zone: string;
  status: ClinicStatus;
  trial_ends_at: string;
  created_at: string;
}

export type Locale = typeof Locale[keyof typeof Locale];


export const Locale = {
  tr: 'tr',
  en: 'en',
} as const;

export interface ClinicRegistration {
  id: string;
  /**
     * @minLength 1
     * @maxLength 200
     */
  name: string;
  /**
     * @minLength 1
     * @maxLength 200
     */
  admin_name: string;
  email: string;
  /** @pattern ^[0-9]{6}$ */
  code: string;
  default_currency: Currency;
  locale?: Locale;
  device_name?: string | null;
}

export interface CodeRequest {
  email: string;
  locale?: Locale;
}

export interface CodeVerification {
  email: string;
  /** @pattern ^[0-9]{6}$ */
  code: string;
  clinic_id?: string | null;
  device_name?: string | null;
}

export interface Comparison {
  income: Change;
  expense: Change;
  net: Change;
}

/**
 * An hour of a day, a day of a week or a month, or a month of a year.
 *
 * previous_income is that of the previous period's bucket at the same index, if there is one.
 */
export interface SeriesBucket {
  start: string;
  income: string;
  expense: string;
  previous_income: string | null;
}

/**
 * label is the operation's most frequent spelling, or null for transactions without one.
 */
export interface OperationTotal {
  type: TransactionType;
  label: string | null;
  amount: string;
  count: number;
}

export interface MemberTotals {
  income: string;
  expense: string;
  count: number;
  /** Null for transactions that rules generated. */
  member_id: string | null;
  readonly net: string;
}

export interface PaymentMethodTotals {
  income: string;
  expense: string;
  count: number;
  payment_method: PaymentMethod;
  readonly net: string;
}

export interface CurrencyReport {
  income: string;
  expense: string;
  count: number;
  currency: Currency;
  /** Null for an assistant. */
  comparison: Comparison | null;
  /** Every bucket of the period, in order. */
  series: SeriesBucket[];
  /** Largest amount first. */
  operations: OperationTotal[];
  /** Largest income first. */
  members: MemberTotals[];
  payment_methods: PaymentMethodTotals[];
  readonly net: string;
}

export interface DeletionConfirmation {
  /** @pattern ^[0-9]{6}$ */
  code: string;
}

export interface DeviceTokenRegistration {
  /**
     * @minLength 1
     * @maxLength 500
     */
  token: string;
  /**
     * @minLength 1
     * @maxLength 20
     */
  platform: string;
}

export type EndOfDayNotificationType = typeof EndOfDayNotificationType[keyof typeof EndOfDayNotificationType];


export const EndOfDayNotificationType = {
  end_of_day: 'end_of_day',
} as const;

export interface EndOfDayParameters {
  date: string;
}

export interface EndOfDayTotals {
  currency: Currency;
  income: string;
  expense: string;
  net: string;
}

export interface EndOfDayNotification {
  id: number;
  created_at: string;
  read_at: string | null;
  type: EndOfDayNotificationType;
  parameters: EndOfDayParameters;
  totals: EndOfDayTotals[];
}

export type ErrorCode = typeof ErrorCode[keyof typeof ErrorCode];


export const ErrorCode = {
  unauthorized: 'unauthorized',
  invalid_code: 'invalid_code',
  invalid_passkey: 'invalid_passkey',
  account_not_found: 'account_not_found',
  member_deactivated: 'member_deactivated',
  forbidden: 'forbidden',
  clinic_read_only: 'clinic_read_only',
  invalid_signed_url: 'invalid_signed_url',
  not_found: 'not_found',
  already_exists: 'already_exists',
  edit_conflict: 'edit_conflict',
  clinic_selection_required: 'clinic_selection_required',
  email_in_use: 'email_in_use',
  last_admin: 'last_admin',
  invalid_request: 'invalid_request',
  validation_failed: 'validation_failed',
  invalid_charge_payment: 'invalid_charge_payment',
  invalid_image: 'invalid_image',
  image_too_large: 'image_too_large',
  photo_limit_reached: 'photo_limit_reached',
  body_too_large: 'body_too_large',
  rate_limited: 'rate_limited',
  too_many_attempts: 'too_many_attempts',
  address_locked: 'address_locked',
  mail_unavailable: 'mail_unavailable',
  database_unavailable: 'database_unavailable',
  storage_unavailable: 'storage_unavailable',
  internal_error: 'internal_error',
} as const;

export type ErrorResponseCurrentRecord = { [key: string]: unknown } | null;

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  field?: string | null;
  limit?: number | string | null;
  clinics?: ClinicChoice[] | null;
  conflicting_fields?: string[] | null;
  current_record?: ErrorResponseCurrentRecord;
}

export type TransactionsExportKind = typeof TransactionsExportKind[keyof typeof TransactionsExportKind];


export const TransactionsExportKind = {
  transactions: 'transactions',
} as const;

export interface TransactionsExport {
  kind: TransactionsExportKind;
  start_date: string;
  end_date: string;
}

export type PatientExportKind = typeof PatientExportKind[keyof typeof PatientExportKind];


export const PatientExportKind = {
  patient: 'patient',
} as const;

export interface PatientExport {
  kind: PatientExportKind;
  patient_id: string;
}

export type ExportCreate = TransactionsExport | PatientExport | ClinicExport;

export interface ExportRead {
  url: string;
}

export type Frequency = typeof Frequency[keyof typeof Frequency];


export const Frequency = {
  weekly: 'weekly',
  monthly: 'monthly',
  yearly: 'yearly',
} as const;

export const HealthValue = {
  status: 'ok',
} as const;
export type Health = typeof HealthValue;

export type ThemePreference = typeof ThemePreference[keyof typeof ThemePreference];


export const ThemePreference = {
  system: 'system',
  light: 'light',
  dark: 'dark',
} as const;

export interface ProfileRead {
  id: string;
  name: string;
  email: string;
  role: MemberRole;
  active: boolean;
  has_signed_in: boolean;
  /** Present if SMTP delivery of the invitation failed. */
  invitation_failed?: boolean;
  clinic_id: string;
  locale: Locale;
  theme: ThemePreference;
}

export interface MeRead {
  member: ProfileRead;
  clinic: ClinicRead;
  support_email: string | null;
}

export interface MemberCreate {
  id: string;
  /**
     * @minLength 1
     * @maxLength 200
     */
  name: string;
  email: string;
  locale?: Locale | null;
}

export interface MemberFields {
  active?: boolean;
  role?: MemberRole;
}

export interface MemberPatch {
  active?: boolean;
  role?: MemberRole;
  expected_values?: MemberFields | null;
}

export interface MemberRead {
  id: string;
  name: string | null;
  email: string | null;
  role: MemberRole;
  active: boolean;
  has_signed_in: boolean;
  /** Present if SMTP delivery of the invitation failed. */
  invitation_failed?: boolean;
}

export interface NotificationPreferencesFields {
  new_transaction?: boolean;
  end_of_day?: boolean;
  schedule_change?: boolean;
  reminders?: boolean;
}

export interface NotificationPreferencesPatch {
  new_transaction?: boolean;
  end_of_day?: boolean;
  schedule_change?: boolean;
  reminders?: boolean;
  expected_values?: NotificationPreferencesFields | null;
}

export interface NotificationPreferencesRead {
  new_transaction: boolean;
  end_of_day: boolean;
  schedule_change: boolean;
  reminders: boolean;
}

/**
 * The caller's notifications from first_id to last_id, inclusive.
 */
export interface NotificationRange {
  /**
     * @minimum 0
     * @maximum 9007199254740991
     */
  first_id?: number;
  /**
     * @minimum 0
     * @maximum 9007199254740991
     */
  last_id: number;
}

export type TransactionNotificationType = typeof TransactionNotificationType[keyof typeof TransactionNotificationType];


export const TransactionNotificationType = {
  new_transaction: 'new_transaction',
} as const;

export interface TransactionParameters {
  type: TransactionType;
  amount: string;
  currency: Currency;
  payment_method: PaymentMethod;
}

export interface TransactionNotification {
  id: number;
  created_at: string;
  read_at: string | null;
  type: TransactionNotificationType;
  entity_id: string;
  actor_name: string | null;
  shortcut_label: string | null;
  parameters: TransactionParameters;
}

export type ScheduleChangeNotificationType = typeof ScheduleChangeNotificationType[keyof typeof ScheduleChangeNotificationType];


export const ScheduleChangeNotificationType = {
  schedule_change: 'schedule_change',
} as const;

export type ScheduleChange = typeof ScheduleChange[keyof typeof ScheduleChange];


export const ScheduleChange = {
  created: 'created',
  moved: 'moved',
  updated: 'updated',
  deleted: 'deleted',
  completed: 'completed',
  no_show: 'no_show',
  cancelled: 'cancelled',
} as const;

export interface ScheduleChangeParameters {
  kind: AppointmentKind;
  starts_at: string;
  ends_at: string;
  change: ScheduleChange;
}

export interface ScheduleChangeNotification {
  id: number;
  created_at: string;
  read_at: string | null;
  type: ScheduleChangeNotificationType;
  entity_id: string;
  actor_name: string | null;
  parameters: ScheduleChangeParameters;
}

export type ReminderNotificationType = typeof ReminderNotificationType[keyof typeof ReminderNotificationType];


export const ReminderNotificationType = {
  reminders: 'reminders',
} as const;

export interface ReminderParameters {
  kind: AppointmentKind;
  starts_at: string;
  ends_at: string;
  reminder_minutes: number;
}

export interface ReminderNotification {
  id: number;
  created_at: string;
  read_at: string | null;
  type: ReminderNotificationType;
  entity_id: string;
  parameters: ReminderParameters;
}

export type NotificationRead = TransactionNotification | ScheduleChangeNotification | ReminderNotification | EndOfDayNotification;

export interface PageActivityEventRead {
  items: ActivityEventRead[];
  next_cursor: string | null;
}

export interface PageAppointmentRead {
  items: AppointmentRead[];
  next_cursor: string | null;
}

export interface PageAuthSessionRead {
  items: AuthSessionRead[];
  next_cursor: string | null;
}

export interface PageChargeRead {
  items: ChargeRead[];
  next_cursor: string | null;
}

export interface PageMemberRead {
  items: MemberRead[];
  next_cursor: string | null;
}

export interface PageNotificationRead {
  items: NotificationRead[];
  next_cursor: string | null;
}

export interface PasskeyRead {
  id: string;
  name: string | null;
  created_at: string;
  last_used_at: string | null;
}

export interface PagePasskeyRead {
  items: PasskeyRead[];
  next_cursor: string | null;
}

export interface PatientRead {
  id: string;
  full_name: string;
  phone: string | null;
  email: string | null;
  country: string | null;
  birth_date: string | null;
  clinical_notes: string;
  photo_count: number;
  created_by: string;
  created_at: string;
  updated_at: string;
  last_active_at: string;
}

export interface PagePatientRead {
  items: PatientRead[];
  next_cursor: string | null;
}

export interface PhotoRead {
  id: string;
  owner_type: PhotoOwnerType;
  owner_id: string;
  width: number;
  height: number;
  taken_at: string;
  uploaded_by: string;
  /** Pending and failed photos exist only in a phone's queue. */
  upload_state: 'uploaded';
  /** A signed URL, valid for 5 minutes. */
  thumbnail_url: string;
}

export interface PagePhotoRead {
  items: PhotoRead[];
  next_cursor: string | null;
}

export interface RecurringRuleRead {
  id: string;
  label: string;
  type: TransactionType;
  amount: string;
  currency: Currency;
  payment_method: PaymentMethod;
  frequency: Frequency;
  day_of_period: number;
  start_date: string;
  end_date: string | null;
  last_generated: string | null;
  /** Null if the rule is paused or has ended. */
  next_date: string | null;
  active: boolean;
  admin_only: boolean;
}

export interface PageRecurringRuleRead {
  items: RecurringRuleRead[];
  next_cursor: string | null;
}

export type ShortcutIcon = typeof ShortcutIcon[keyof typeof ShortcutIcon];


export const ShortcutIcon = {
  stethoscope: 'stethoscope',
  scissors: 'scissors',
  syringe: 'syringe',
  sparkles: 'sparkles',
  pill: 'pill',
  heart: 'heart',
  smile: 'smile',
  eye: 'eye',
  bandage: 'bandage',
  microscope: 'microscope',
  package: 'package',
  plane: 'plane',
  car: 'car',
  bed: 'bed',
  coffee: 'coffee',
  wrench: 'wrench',
  megaphone: 'megaphone',
  receipt: 'receipt',
} as const;

export type ShortcutColor = typeof ShortcutColor[keyof typeof ShortcutColor];


export const ShortcutColor = {
  blue: 'blue',
  violet: 'violet',
  pink: 'pink',
  red: 'red',
  amber: 'amber',
  green: 'green',
  teal: 'teal',
  slate: 'slate',
} as const;

export interface ShortcutRead {
  id: string;
  label: string;
  type: TransactionType;
  amount: string;
  currency: Currency;
  payment_method: PaymentMethod;
  icon: ShortcutIcon;
  color: ShortcutColor;
  sort: number;
}

export interface PageShortcutRead {
  items: ShortcutRead[];
  next_cursor: string | null;
}

export interface TransactionRead {
  id: string;
  type: TransactionType;
  amount: string;
  currency: Currency;
  occurred_at: string;
  payment_method: PaymentMethod;
  operation_label: string | null;
  note: string | null;
  admin_only: boolean;
  patient_id: string | null;
  patient_name: string | null;
  shortcut_id: string | null;
  charge_id: string | null;
  applied_amount: string | null;
  recurring_rule_id: string | null;
  photo_count: number;
  created_by: string | null;
  created_at: string;
  deleted_at: string | null;
}

export interface PageTransactionRead {
  items: TransactionRead[];
  next_cursor: string | null;
}

export type PasskeyCreateCredential = { [key: string]: unknown };

export interface PasskeyCreate {
  id: string;
  name?: string | null;
  credential: PasskeyCreateCredential;
}

export type PasskeyVerificationCredential = { [key: string]: unknown };

export interface PasskeyVerification {
  credential: PasskeyVerificationCredential;
  device_name?: string | null;
}

export interface PatientChanges {
  /** The since_revision of the next request. */
  revision: number;
  patient_count: number;
  /** Null if the caller must reload the list: since_revision is missing or unknown, or too many patients changed. */
  changed_patients: PatientRead[] | null;
  deleted_ids: string[];
}

export interface PatientCreate {
  /**
     * @minLength 1
     * @maxLength 200
     */
  full_name: string;
  phone?: string | null;
  email?: string | null;
  country?: string | null;
  birth_date?: string | null;
  /** @maxLength 20000 */
  clinical_notes?: string;
  id: string;
}

export interface PatientFields {
  /**
     * @minLength 1
     * @maxLength 200
     */
  full_name?: string;
  phone?: string | null;
  email?: string | null;
  country?: string | null;
  birth_date?: string | null;
  /** @maxLength 20000 */
  clinical_notes?: string;
}

export type PatientOrder = typeof PatientOrder[keyof typeof PatientOrder];


export const PatientOrder = {
  name: 'name',
  recent: 'recent',
} as const;

export interface PatientPatch {
  /**
     * @minLength 1
     * @maxLength 200
     */
  full_name?: string;
  phone?: string | null;
  email?: string | null;
  country?: string | null;
  birth_date?: string | null;
  /** @maxLength 20000 */
  clinical_notes?: string;
  expected_values?: PatientFields | null;
}

export type Period = typeof Period[keyof typeof Period];


export const Period = {
  day: 'day',
  week: 'week',
  month: 'month',
  year: 'year',
} as const;

export interface PhotoCreate {
  id: string;
  owner_type: PhotoOwnerType;
  owner_id: string;
  /** A missing or future value becomes the time of the upload. */
  taken_at?: string | null;
  /** A JPEG or PNG image of at most 10 MB and 25 megapixels. */
  file: Blob | File;
}

export interface PhotoUrl {
  /** A signed URL, valid for 5 minutes. */
  url: string;
}

export interface ProfileFields {
  /**
     * @minLength 1
     * @maxLength 200
     */
  name?: string;
  locale?: Locale;
  theme?: ThemePreference;
}

export interface ProfilePatch {
  /**
     * @minLength 1
     * @maxLength 200
     */
  name?: string;
  locale?: Locale;
  theme?: ThemePreference;
  expected_values?: ProfileFields | null;
}

export interface RecurringRuleCreate {
  frequency: Frequency;
  /**
     * The ISO weekday if weekly, else the day of the month.
     * @minimum 1
     * @maximum 31
     */
  day_of_period: number;
  start_date: string;
  end_date?: string | null;
  id: string;
  /**
     * @minLength 1
     * @maxLength 200
     */
  label: string;
  type: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount: string;
  currency: Currency;
  payment_method?: PaymentMethod;
  active?: boolean;
  admin_only?: boolean;
}

export interface RecurringRuleFields {
  /**
     * @minLength 1
     * @maxLength 200
     */
  label?: string;
  type?: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  currency?: Currency;
  payment_method?: PaymentMethod;
  /**
     * The ISO weekday if weekly, else the day of the month.
     * @minimum 1
     * @maximum 31
     */
  day_of_period?: number;
  end_date?: string | null;
  active?: boolean;
  admin_only?: boolean;
}

export interface RecurringRulePatch {
  /**
     * @minLength 1
     * @maxLength 200
     */
  label?: string;
  type?: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  currency?: Currency;
  payment_method?: PaymentMethod;
  /**
     * The ISO weekday if weekly, else the day of the month.
     * @minimum 1
     * @maximum 31
     */
  day_of_period?: number;
  end_date?: string | null;
  active?: boolean;
  admin_only?: boolean;
  expected_values?: RecurringRuleFields | null;
}

export interface RefreshTokenBody {
  refresh_token: string;
}

export interface Report {
  period: Period;
  start_date: string;
  end_date: string;
  /** The remaining buckets are in the future. */
  started_bucket_count: number;
  /** Those used in either period. */
  currencies: CurrencyReport[];
}

export interface RulePreview {
  /** The number of transactions that saving generates. */
  due_count: number;
  /** A new rule with a larger due_count is refused. */
  max_due_count: number;
  /** Up to three occurrences after today. */
  next_dates: string[];
}

export interface ShortcutCreate {
  id: string;
  /**
     * @minLength 1
     * @maxLength 200
     */
  label: string;
  type: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount: string;
  currency: Currency;
  payment_method?: PaymentMethod;
  icon?: ShortcutIcon;
  color?: ShortcutColor;
  /** Defaults to the last position. */
  sort?: number | null;
}

export interface ShortcutFields {
  /**
     * @minLength 1
     * @maxLength 200
     */
  label?: string;
  type?: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  currency?: Currency;
  payment_method?: PaymentMethod;
  icon?: ShortcutIcon;
  color?: ShortcutColor;
  /**
     * @minimum 0
     * @maximum 1000000
     */
  sort?: number;
}

export interface ShortcutOrder {
  /** Unknown ids are ignored. Shortcuts that are not listed move to the end. */
  shortcut_ids: string[];
}

export interface ShortcutPatch {
  /**
     * @minLength 1
     * @maxLength 200
     */
  label?: string;
  type?: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  currency?: Currency;
  payment_method?: PaymentMethod;
  icon?: ShortcutIcon;
  color?: ShortcutColor;
  /**
     * @minimum 0
     * @maximum 1000000
     */
  sort?: number;
  expected_values?: ShortcutFields | null;
}

export interface TimeZoneRead {
  id: string;
  city: string;
  country: string;
}

export interface TimeZoneCatalog {
  time_zones: TimeZoneRead[];
}

export interface TokenPair {
  access_token: string;
  refresh_token: string;
}

export interface TransactionCreate {
  id: string;
  type: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount: string;
  currency: Currency;
  occurred_at: string;
  payment_method?: PaymentMethod;
  operation_label?: string | null;
  note?: string | null;
  admin_only?: boolean;
  patient_id?: string | null;
  shortcut_id?: string | null;
  charge_id?: string | null;
  applied_amount?: string | null;
}

export interface TransactionFields {
  type?: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  currency?: Currency;
  occurred_at?: string;
  payment_method?: PaymentMethod;
  operation_label?: string | null;
  note?: string | null;
  admin_only?: boolean;
  patient_id?: string | null;
  shortcut_id?: string | null;
  charge_id?: string | null;
  applied_amount?: string | null;
}

export interface TransactionPatch {
  type?: TransactionType;
  /** @pattern ^[0-9]{1,10}(\.[0-9]{1,2})?$ */
  amount?: string;
  currency?: Currency;
  occurred_at?: string;
  payment_method?: PaymentMethod;
  operation_label?: string | null;
  note?: string | null;
  admin_only?: boolean;
  patient_id?: string | null;
  shortcut_id?: string | null;
  charge_id?: string | null;
  applied_amount?: string | null;
  expected_values?: TransactionFields | null;
}

export type ListTransactionsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** Operation, note, patient or amount. */
  q?: string | null;
  start_date?: string | null;
  end_date?: string | null;
  type?: TransactionType | null;
  currency?: Currency | null;
  payment_method?: PaymentMethod | null;
  created_by?: string | null;
  patient_id?: string | null;
  charge_id?: string | null;
  recurring_rule_id?: string | null;
  /** Only those that a rule generated. */
  automatic?: boolean;
  /** Ignores case and spacing. Empty selects those without a label. */
  operation_label?: string | null;
};

export type GetTransactionParams = {
  include_deleted?: boolean;
};

export type ListMembersParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type GetReportParams = {
  period: Period;
  /** In the period. Defaults to today. */
  date?: string | null;
};

export type ListPatientsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  /** Any part of the name or the phone. */
  q?: string | null;
  /** Turkish alphabetical order, or descending last_active_at. */
  order?: PatientOrder;
  /** Only those with an unpaid charge. */
  balance_due?: boolean;
};

export type GetPatientChangesParams = {
  since_revision?: number | null;
};

export type ListAppointmentsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  start_date?: string | null;
  end_date?: string | null;
  patient_id?: string | null;
};

export type ListChargesParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  patient_id?: string | null;
  /** Only those with a positive balance. */
  balance_due?: boolean;
};

export type ListPhotosParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  owner_type?: PhotoOwnerType | null;
  owner_id?: string | null;
  /** The gallery: photos of the patient and of their appointments. */
  patient_id?: string | null;
};

export type GetPhotoFileParams = {
  /**
   * From a signed URL.
   * @maxLength 2000
   */
  token: string;
};

export type ListShortcutsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type ListActivityEventsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  actor_id?: string | null;
  /** Only the events without an actor. */
  automatic?: boolean;
  entity?: Entity | null;
  /** The events of this record and of its photos. */
  entity_id?: string | null;
};

export type ListNotificationsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
  unread?: boolean;
  /**
   * @minimum 0
   * @maximum 9007199254740991
   */
  after_id?: number;
};

export type ListRecurringRulesParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type PreviewRecurringRuleParams = {
  frequency: Frequency;
  /**
   * The ISO weekday if weekly, else the day of the month.
   * @minimum 1
   * @maximum 31
   */
  day_of_period: number;
  start_date: string;
  end_date?: string | null;
  /** Previews an edit of this rule. */
  rule_id?: string | null;
};

export type DownloadExportParams = {
  /**
   * From a signed URL.
   * @maxLength 2000
   */
  token: string;
};

export type CreateAuthenticationOptions200 = { [key: string]: unknown };

export type ListPasskeysParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type CreateRegistrationOptions200 = { [key: string]: unknown };

export type ListSessionsParams = {
  cursor?: string | null;
  /**
   * @minimum 1
   * @maximum 200
   */
  limit?: number;
};

export type GetTimeZoneCatalogParams = {
  locale?: Locale;
};

