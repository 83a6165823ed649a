/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AppointmentCreate,
  AppointmentPatch,
  AppointmentRead,
  ChargeCreate,
  ChargePatch,
  ChargeRead,
  ClinicPatch,
  ClinicRead,
  ClinicRegistration,
  CodeRequest,
  CodeVerification,
  CreateAuthenticationOptions200,
  CreateRegistrationOptions200,
  DeletionConfirmation,
  DeviceTokenRegistration,
  DownloadExportParams,
  ExportCreate,
  ExportRead,
  GetPatientChangesParams,
  GetPhotoFileParams,
  GetReportParams,
  GetTimeZoneCatalogParams,
  GetTransactionParams,
  Health,
  ListActivityEventsParams,
  ListAppointmentsParams,
  ListChargesParams,
  ListMembersParams,
  ListNotificationsParams,
  ListPasskeysParams,
  ListPatientsParams,
  ListPhotosParams,
  ListRecurringRulesParams,
  ListSessionsParams,
  ListShortcutsParams,
  ListTransactionsParams,
  MeRead,
  MemberCreate,
  MemberPatch,
  MemberRead,
  NotificationPreferencesPatch,
  NotificationPreferencesRead,
  NotificationRange,
  PageActivityEventRead,
  PageAppointmentRead,
  PageAuthSessionRead,
  PageChargeRead,
  PageMemberRead,
  PageNotificationRead,
  PagePasskeyRead,
  PagePatientRead,
  PagePhotoRead,
  PageRecurringRuleRead,
  PageShortcutRead,
  PageTransactionRead,
  PasskeyCreate,
  PasskeyRead,
  PasskeyVerification,
  PatientChanges,
  PatientCreate,
  PatientPatch,
  PatientRead,
  PhotoCreate,
  PhotoRead,
  PhotoUrl,
  PreviewRecurringRuleParams,
  ProfilePatch,
  RecurringRuleCreate,
  RecurringRulePatch,
  RecurringRuleRead,
  RefreshTokenBody,
  Report,
  RulePreview,
  ShortcutCreate,
  ShortcutOrder,
  ShortcutPatch,
  ShortcutRead,
  TimeZoneCatalog,
  TokenPair,
  TransactionCreate,
  TransactionPatch,
  TransactionRead
} from './api.schemas';

import { sendRequest } from '../client';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Check Health
 */
export const checkHealth = (

 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health`, method: 'GET'
    },
      options);
    }

/**
 * @summary List Transactions
 */
export const listTransactions = (
    params?: ListTransactionsParams,
 options?: SecondParameter<typeof sendRequest<PageTransactionRead>>,) => {
      return sendRequest<PageTransactionRead>(
      {url: `/transactions`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Transaction
 */
export const createTransaction = (
    transactionCreate: TransactionCreate,
 options?: SecondParameter<typeof sendRequest<TransactionRead>>,) => {
      return sendRequest<TransactionRead>(
      {url: `/transactions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: transactionCreate
    },
      options);
    }

/**
 * @summary Get Transaction
 */
export const getTransaction = (
    transactionId: string,
    params?: GetTransactionParams,
 options?: SecondParameter<typeof sendRequest<TransactionRead>>,) => {
      return sendRequest<TransactionRead>(
      {url: `/transactions/${transactionId}`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Update Transaction
 */
export const updateTransaction = (
    transactionId: string,
    transactionPatch: TransactionPatch,
 options?: SecondParameter<typeof sendRequest<TransactionRead>>,) => {
      return sendRequest<TransactionRead>(
      {url: `/transactions/${transactionId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: transactionPatch
    },
      options);
    }

/**
 * @summary Delete Transaction
 */
export const deleteTransaction = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/transactions/${transactionId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Restore Transaction
 */
export const restoreTransaction = (
    transactionId: string,
 options?: SecondParameter<typeof sendRequest<TransactionRead>>,) => {
      return sendRequest<TransactionRead>(
      {url: `/transactions/${transactionId}/restore`, method: 'POST'
    },
      options);
    }

/**
 * @summary Get Me
 */
export const getMe = (

 options?: SecondParameter<typeof sendRequest<MeRead>>,) => {
      return sendRequest<MeRead>(
      {url: `/me`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Me
 */
export const updateMe = (
    profilePatch: ProfilePatch,
 options?: SecondParameter<typeof sendRequest<MeRead>>,) => {
      return sendRequest<MeRead>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: profilePatch
    },
      options);
    }

/**
 * @summary List Members
 */
export const listMembers = (
    params?: ListMembersParams,
 options?: SecondParameter<typeof sendRequest<PageMemberRead>>,) => {
      return sendRequest<PageMemberRead>(
      {url: `/members`, method: 'GET',
        params
    },
      options);
    }

/**
 * The mail is sent after the commit. `GET /members` then reports `invitation_failed`.
 * @summary Invite Member
 */
export const inviteMember = (
    memberCreate: MemberCreate,
 options?: SecondParameter<typeof sendRequest<MemberRead>>,) => {
      return sendRequest<MemberRead>(
      {url: `/members`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: memberCreate
    },
      options);
    }

/**
 * Has no effect unless `invitation_failed` is set. Another failure sets it again.
 * @summary Retry Invitation
 */
export const retryInvitation = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/members/${memberId}/invitation`, method: 'POST'
    },
      options);
    }

/**
 * @summary Update Member
 */
export const updateMember = (
    memberId: string,
    memberPatch: MemberPatch,
 options?: SecondParameter<typeof sendRequest<MemberRead>>,) => {
      return sendRequest<MemberRead>(
      {url: `/members/${memberId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: memberPatch
    },
      options);
    }

/**
 * @summary Get Report
 */
export const getReport = (
    params: GetReportParams,
 options?: SecondParameter<typeof sendRequest<Report>>,) => {
      return sendRequest<Report>(
      {url: `/reports`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary List Patients
 */
export const listPatients = (
    params?: ListPatientsParams,
 options?: SecondParameter<typeof sendRequest<PagePatientRead>>,) => {
      return sendRequest<PagePatientRead>(
      {url: `/patients`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Patient
 */
export const createPatient = (
    patientCreate: PatientCreate,
 options?: SecondParameter<typeof sendRequest<PatientRead>>,) => {
      return sendRequest<PatientRead>(
      {url: `/patients`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: patientCreate
    },
      options);
    }

/**
 * Return the number of patients, and those changed or deleted after since_revision.
 * @summary Get Patient Changes
 */
export const getPatientChanges = (
    params?: GetPatientChangesParams,
 options?: SecondParameter<typeof sendRequest<PatientChanges>>,) => {
      return sendRequest<PatientChanges>(
      {url: `/patients/changes`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Get Patient
 */
export const getPatient = (
    patientId: string,
 options?: SecondParameter<typeof sendRequest<PatientRead>>,) => {
      return sendRequest<PatientRead>(
      {url: `/patients/${patientId}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Patient
 */
export const updatePatient = (
    patientId: string,
    patientPatch: PatientPatch,
 options?: SecondParameter<typeof sendRequest<PatientRead>>,) => {
      return sendRequest<PatientRead>(
      {url: `/patients/${patientId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: patientPatch
    },
      options);
    }

/**
 * @summary Delete Patient
 */
export const deletePatient = (
    patientId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/patients/${patientId}`, method: 'DELETE'
    },
      options);
    }

/**
 * List the appointments that intersect the date range, earliest first.
 * @summary List Appointments
 */
export const listAppointments = (
    params?: ListAppointmentsParams,
 options?: SecondParameter<typeof sendRequest<PageAppointmentRead>>,) => {
      return sendRequest<PageAppointmentRead>(
      {url: `/appointments`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Appointment
 */
export const createAppointment = (
    appointmentCreate: AppointmentCreate,
 options?: SecondParameter<typeof sendRequest<AppointmentRead>>,) => {
      return sendRequest<AppointmentRead>(
      {url: `/appointments`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: appointmentCreate
    },
      options);
    }

/**
 * @summary Get Appointment
 */
export const getAppointment = (
    appointmentId: string,
 options?: SecondParameter<typeof sendRequest<AppointmentRead>>,) => {
      return sendRequest<AppointmentRead>(
      {url: `/appointments/${appointmentId}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Appointment
 */
export const updateAppointment = (
    appointmentId: string,
    appointmentPatch: AppointmentPatch,
 options?: SecondParameter<typeof sendRequest<AppointmentRead>>,) => {
      return sendRequest<AppointmentRead>(
      {url: `/appointments/${appointmentId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: appointmentPatch
    },
      options);
    }

/**
 * @summary Delete Appointment
 */
export const deleteAppointment = (
    appointmentId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/appointments/${appointmentId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary List Charges
 */
export const listCharges = (
    params?: ListChargesParams,
 options?: SecondParameter<typeof sendRequest<PageChargeRead>>,) => {
      return sendRequest<PageChargeRead>(
      {url: `/charges`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Charge
 */
export const createCharge = (
    chargeCreate: ChargeCreate,
 options?: SecondParameter<typeof sendRequest<ChargeRead>>,) => {
      return sendRequest<ChargeRead>(
      {url: `/charges`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: chargeCreate
    },
      options);
    }

/**
 * @summary Get Charge
 */
export const getCharge = (
    chargeId: string,
 options?: SecondParameter<typeof sendRequest<ChargeRead>>,) => {
      return sendRequest<ChargeRead>(
      {url: `/charges/${chargeId}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Charge
 */
export const updateCharge = (
    chargeId: string,
    chargePatch: ChargePatch,
 options?: SecondParameter<typeof sendRequest<ChargeRead>>,) => {
      return sendRequest<ChargeRead>(
      {url: `/charges/${chargeId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: chargePatch
    },
      options);
    }

/**
 * @summary Delete Charge
 */
export const deleteCharge = (
    chargeId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/charges/${chargeId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary List Photos
 */
export const listPhotos = (
    params?: ListPhotosParams,
 options?: SecondParameter<typeof sendRequest<PagePhotoRead>>,) => {
      return sendRequest<PagePhotoRead>(
      {url: `/photos`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Photo
 */
export const createPhoto = (
    photoCreate: PhotoCreate,
 options?: SecondParameter<typeof sendRequest<PhotoRead>>,) => {const formData = new FormData();
formData.append(`id`, photoCreate.id);
formData.append(`owner_type`, photoCreate.owner_type);
formData.append(`owner_id`, photoCreate.owner_id);
if(photoCreate.taken_at !== undefined && photoCreate.taken_at !== null) {
 formData.append(`taken_at`, photoCreate.taken_at);
 }
formData.append(`file`, photoCreate.file);

      return sendRequest<PhotoRead>(
      {url: `/photos`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }

/**
 * @summary Get Photo File
 */
export const getPhotoFile = (
    params: GetPhotoFileParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/photos/file`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Get Photo Url
 */
export const getPhotoUrl = (
    photoId: string,
 options?: SecondParameter<typeof sendRequest<PhotoUrl>>,) => {
      return sendRequest<PhotoUrl>(
      {url: `/photos/${photoId}/url`, method: 'GET'
    },
      options);
    }

/**
 * @summary Delete Photo
 */
export const deletePhoto = (
    photoId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/photos/${photoId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary List Shortcuts
 */
export const listShortcuts = (
    params?: ListShortcutsParams,
 options?: SecondParameter<typeof sendRequest<PageShortcutRead>>,) => {
      return sendRequest<PageShortcutRead>(
      {url: `/shortcuts`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Shortcut
 */
export const createShortcut = (
    shortcutCreate: ShortcutCreate,
 options?: SecondParameter<typeof sendRequest<ShortcutRead>>,) => {
      return sendRequest<ShortcutRead>(
      {url: `/shortcuts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: shortcutCreate
    },
      options);
    }

/**
 * @summary Reorder Shortcuts
 */
export const reorderShortcuts = (
    shortcutOrder: ShortcutOrder,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/shortcuts/order`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: shortcutOrder
    },
      options);
    }

/**
 * @summary Get Shortcut
 */
export const getShortcut = (
    shortcutId: string,
 options?: SecondParameter<typeof sendRequest<ShortcutRead>>,) => {
      return sendRequest<ShortcutRead>(
      {url: `/shortcuts/${shortcutId}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Shortcut
 */
export const updateShortcut = (
    shortcutId: string,
    shortcutPatch: ShortcutPatch,
 options?: SecondParameter<typeof sendRequest<ShortcutRead>>,) => {
      return sendRequest<ShortcutRead>(
      {url: `/shortcuts/${shortcutId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: shortcutPatch
    },
      options);
    }

/**
 * @summary Delete Shortcut
 */
export const deleteShortcut = (
    shortcutId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/shortcuts/${shortcutId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary List Activity Events
 */
export const listActivityEvents = (
    params?: ListActivityEventsParams,
 options?: SecondParameter<typeof sendRequest<PageActivityEventRead>>,) => {
      return sendRequest<PageActivityEventRead>(
      {url: `/activity-events`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary List Notifications
 */
export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest<PageNotificationRead>>,) => {
      return sendRequest<PageNotificationRead>(
      {url: `/notifications`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Mark Notifications Read
 */
export const markNotificationsRead = (
    notificationRange: NotificationRange,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: notificationRange
    },
      options);
    }

/**
 * @summary Get Notification Preferences
 */
export const getNotificationPreferences = (

 options?: SecondParameter<typeof sendRequest<NotificationPreferencesRead>>,) => {
      return sendRequest<NotificationPreferencesRead>(
      {url: `/me/notification-preferences`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Notification Preferences
 */
export const updateNotificationPreferences = (
    notificationPreferencesPatch: NotificationPreferencesPatch,
 options?: SecondParameter<typeof sendRequest<NotificationPreferencesRead>>,) => {
      return sendRequest<NotificationPreferencesRead>(
      {url: `/me/notification-preferences`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: notificationPreferencesPatch
    },
      options);
    }

/**
 * @summary Register Device Token
 */
export const registerDeviceToken = (
    deviceTokenRegistration: DeviceTokenRegistration,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/device-token`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: deviceTokenRegistration
    },
      options);
    }

/**
 * @summary List Recurring Rules
 */
export const listRecurringRules = (
    params?: ListRecurringRulesParams,
 options?: SecondParameter<typeof sendRequest<PageRecurringRuleRead>>,) => {
      return sendRequest<PageRecurringRuleRead>(
      {url: `/recurring-rules`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Recurring Rule
 */
export const createRecurringRule = (
    recurringRuleCreate: RecurringRuleCreate,
 options?: SecondParameter<typeof sendRequest<RecurringRuleRead>>,) => {
      return sendRequest<RecurringRuleRead>(
      {url: `/recurring-rules`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: recurringRuleCreate
    },
      options);
    }

/**
 * @summary Preview Recurring Rule
 */
export const previewRecurringRule = (
    params: PreviewRecurringRuleParams,
 options?: SecondParameter<typeof sendRequest<RulePreview>>,) => {
      return sendRequest<RulePreview>(
      {url: `/recurring-rules/preview`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Get Recurring Rule
 */
export const getRecurringRule = (
    ruleId: string,
 options?: SecondParameter<typeof sendRequest<RecurringRuleRead>>,) => {
      return sendRequest<RecurringRuleRead>(
      {url: `/recurring-rules/${ruleId}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Update Recurring Rule
 */
export const updateRecurringRule = (
    ruleId: string,
    recurringRulePatch: RecurringRulePatch,
 options?: SecondParameter<typeof sendRequest<RecurringRuleRead>>,) => {
      return sendRequest<RecurringRuleRead>(
      {url: `/recurring-rules/${ruleId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: recurringRulePatch
    },
      options);
    }

/**
 * @summary Delete Recurring Rule
 */
export const deleteRecurringRule = (
    ruleId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/recurring-rules/${ruleId}`, method: 'DELETE'
    },
      options);
    }

/**
 * Log the export and return its signed URL. The file is built when that URL is requested.
 * @summary Create Export
 */
export const createExport = (
    exportCreate: ExportCreate,
 options?: SecondParameter<typeof sendRequest<ExportRead>>,) => {
      return sendRequest<ExportRead>(
      {url: `/exports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: exportCreate
    },
      options);
    }

/**
 * @summary Download Export
 */
export const downloadExport = (
    params: DownloadExportParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/file`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Request Code
 */
export const requestCode = (
    codeRequest: CodeRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/code`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: codeRequest
    },
      options);
    }

/**
 * @summary Verify Code
 */
export const verifyCode = (
    codeVerification: CodeVerification,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: codeVerification
    },
      options);
    }

/**
 * @summary Refresh Session
 */
export const refreshSession = (
    refreshTokenBody: RefreshTokenBody,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshTokenBody
    },
      options);
    }

/**
 * @summary Revoke Session
 */
export const revokeSession = (
    refreshTokenBody: RefreshTokenBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/logout`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshTokenBody
    },
      options);
    }

/**
 * @summary Create Authentication Options
 */
export const createAuthenticationOptions = (

 options?: SecondParameter<typeof sendRequest<CreateAuthenticationOptions200>>,) => {
      return sendRequest<CreateAuthenticationOptions200>(
      {url: `/auth/passkey/options`, method: 'POST'
    },
      options);
    }

/**
 * @summary Verify Passkey
 */
export const verifyPasskey = (
    passkeyVerification: PasskeyVerification,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/auth/passkey/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passkeyVerification
    },
      options);
    }

/**
 * @summary List Passkeys
 */
export const listPasskeys = (
    params?: ListPasskeysParams,
 options?: SecondParameter<typeof sendRequest<PagePasskeyRead>>,) => {
      return sendRequest<PagePasskeyRead>(
      {url: `/me/passkeys`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Create Passkey
 */
export const createPasskey = (
    passkeyCreate: PasskeyCreate,
 options?: SecondParameter<typeof sendRequest<PasskeyRead>>,) => {
      return sendRequest<PasskeyRead>(
      {url: `/me/passkeys`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: passkeyCreate
    },
      options);
    }

/**
 * @summary Create Registration Options
 */
export const createRegistrationOptions = (

 options?: SecondParameter<typeof sendRequest<CreateRegistrationOptions200>>,) => {
      return sendRequest<CreateRegistrationOptions200>(
      {url: `/me/passkeys/options`, method: 'POST'
    },
      options);
    }

/**
 * @summary Delete Passkey
 */
export const deletePasskey = (
    passkeyId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/passkeys/${passkeyId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary List Sessions
 */
export const listSessions = (
    params?: ListSessionsParams,
 options?: SecondParameter<typeof sendRequest<PageAuthSessionRead>>,) => {
      return sendRequest<PageAuthSessionRead>(
      {url: `/me/sessions`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Delete Session
 */
export const deleteSession = (
    authSessionId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/sessions/${authSessionId}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Delete Member Sessions
 */
export const deleteMemberSessions = (
    memberId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/members/${memberId}/sessions`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Delete Account
 */
export const deleteAccount = (
    deletionConfirmation: DeletionConfirmation,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/deletion`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deletionConfirmation
    },
      options);
    }

/**
 * @summary Delete Clinic
 */
export const deleteClinic = (
    deletionConfirmation: DeletionConfirmation,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/clinic/deletion`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deletionConfirmation
    },
      options);
    }

/**
 * @summary Register Clinic
 */
export const registerClinic = (
    clinicRegistration: ClinicRegistration,
 options?: SecondParameter<typeof sendRequest<TokenPair>>,) => {
      return sendRequest<TokenPair>(
      {url: `/clinics`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: clinicRegistration
    },
      options);
    }

/**
 * @summary Update Clinic
 */
export const updateClinic = (
    clinicPatch: ClinicPatch,
 options?: SecondParameter<typeof sendRequest<ClinicRead>>,) => {
      return sendRequest<ClinicRead>(
      {url: `/clinic`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: clinicPatch
    },
      options);
    }

/**
 * @summary Get Time Zone Catalog
 */
export const getTimeZoneCatalog = (
    params?: GetTimeZoneCatalogParams,
 options?: SecondParameter<typeof sendRequest<TimeZoneCatalog>>,) => {
      return sendRequest<TimeZoneCatalog>(
      {url: `/time-zones`, method: 'GET',
        params
    },
      options);
    }

export type CheckHealthResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>
export type ListTransactionsResult = NonNullable<Awaited<ReturnType<typeof listTransactions>>>
export type CreateTransactionResult = NonNullable<Awaited<ReturnType<typeof createTransaction>>>
export type GetTransactionResult = NonNullable<Awaited<ReturnType<typeof getTransaction>>>
export type UpdateTransactionResult = NonNullable<Awaited<ReturnType<typeof updateTransaction>>>
export type DeleteTransactionResult = NonNullable<Awaited<ReturnType<typeof deleteTransaction>>>
export type RestoreTransactionResult = NonNullable<Awaited<ReturnType<typeof restoreTransaction>>>
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>
export type UpdateMeResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>
export type ListMembersResult = NonNullable<Awaited<ReturnType<typeof listMembers>>>
export type InviteMemberResult = NonNullable<Awaited<ReturnType<typeof inviteMember>>>
export type RetryInvitationResult = NonNullable<Awaited<ReturnType<typeof retryInvitation>>>
export type UpdateMemberResult = NonNullable<Awaited<ReturnType<typeof updateMember>>>
export type GetReportResult = NonNullable<Awaited<ReturnType<typeof getReport>>>
export type ListPatientsResult = NonNullable<Awaited<ReturnType<typeof listPatients>>>
export type CreatePatientResult = NonNullable<Awaited<ReturnType<typeof createPatient>>>
export type GetPatientChangesResult = NonNullable<Awaited<ReturnType<typeof getPatientChanges>>>
export type GetPatientResult = NonNullable<Awaited<ReturnType<typeof getPatient>>>
export type UpdatePatientResult = NonNullable<Awaited<ReturnType<typeof updatePatient>>>
export type DeletePatientResult = NonNullable<Awaited<ReturnType<typeof deletePatient>>>
export type ListAppointmentsResult = NonNullable<Awaited<ReturnType<typeof listAppointments>>>
export type CreateAppointmentResult = NonNullable<Awaited<ReturnType<typeof createAppointment>>>
export type GetAppointmentResult = NonNullable<Awaited<ReturnType<typeof getAppointment>>>
export type UpdateAppointmentResult = NonNullable<Awaited<ReturnType<typeof updateAppointment>>>
export type DeleteAppointmentResult = NonNullable<Awaited<ReturnType<typeof deleteAppointment>>>
export type ListChargesResult = NonNullable<Awaited<ReturnType<typeof listCharges>>>
export type CreateChargeResult = NonNullable<Awaited<ReturnType<typeof createCharge>>>
export type GetChargeResult = NonNullable<Awaited<ReturnType<typeof getCharge>>>
export type UpdateChargeResult = NonNullable<Awaited<ReturnType<typeof updateCharge>>>
export type DeleteChargeResult = NonNullable<Awaited<ReturnType<typeof deleteCharge>>>
export type ListPhotosResult = NonNullable<Awaited<ReturnType<typeof listPhotos>>>
export type CreatePhotoResult = NonNullable<Awaited<ReturnType<typeof createPhoto>>>
export type GetPhotoFileResult = NonNullable<Awaited<ReturnType<typeof getPhotoFile>>>
export type GetPhotoUrlResult = NonNullable<Awaited<ReturnType<typeof getPhotoUrl>>>
export type DeletePhotoResult = NonNullable<Awaited<ReturnType<typeof deletePhoto>>>
export type ListShortcutsResult = NonNullable<Awaited<ReturnType<typeof listShortcuts>>>
export type CreateShortcutResult = NonNullable<Awaited<ReturnType<typeof createShortcut>>>
export type ReorderShortcutsResult = NonNullable<Awaited<ReturnType<typeof reorderShortcuts>>>
export type GetShortcutResult = NonNullable<Awaited<ReturnType<typeof getShortcut>>>
export type UpdateShortcutResult = NonNullable<Awaited<ReturnType<typeof updateShortcut>>>
export type DeleteShortcutResult = NonNullable<Awaited<ReturnType<typeof deleteShortcut>>>
export type ListActivityEventsResult = NonNullable<Awaited<ReturnType<typeof listActivityEvents>>>
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type MarkNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>
export type GetNotificationPreferencesResult = NonNullable<Awaited<ReturnType<typeof getNotificationPreferences>>>
export type UpdateNotificationPreferencesResult = NonNullable<Awaited<ReturnType<typeof updateNotificationPreferences>>>
export type RegisterDeviceTokenResult = NonNullable<Awaited<ReturnType<typeof registerDeviceToken>>>
export type ListRecurringRulesResult = NonNullable<Awaited<ReturnType<typeof listRecurringRules>>>
export type CreateRecurringRuleResult = NonNullable<Awaited<ReturnType<typeof createRecurringRule>>>
export type PreviewRecurringRuleResult = NonNullable<Awaited<ReturnType<typeof previewRecurringRule>>>
export type GetRecurringRuleResult = NonNullable<Awaited<ReturnType<typeof getRecurringRule>>>
export type UpdateRecurringRuleResult = NonNullable<Awaited<ReturnType<typeof updateRecurringRule>>>
export type DeleteRecurringRuleResult = NonNullable<Awaited<ReturnType<typeof deleteRecurringRule>>>
export type CreateExportResult = NonNullable<Awaited<ReturnType<typeof createExport>>>
export type DownloadExportResult = NonNullable<Awaited<ReturnType<typeof downloadExport>>>
export type RequestCodeResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>
export type VerifyCodeResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>
export type RevokeSessionResult = NonNullable<Awaited<ReturnType<typeof revokeSession>>>
export type CreateAuthenticationOptionsResult = NonNullable<Awaited<ReturnType<typeof createAuthenticationOptions>>>
export type VerifyPasskeyResult = NonNullable<Awaited<ReturnType<typeof verifyPasskey>>>
export type ListPasskeysResult = NonNullable<Awaited<ReturnType<typeof listPasskeys>>>
export type CreatePasskeyResult = NonNullable<Awaited<ReturnType<typeof createPasskey>>>
export type CreateRegistrationOptionsResult = NonNullable<Awaited<ReturnType<typeof createRegistrationOptions>>>
export type DeletePasskeyResult = NonNullable<Awaited<ReturnType<typeof deletePasskey>>>
export type ListSessionsResult = NonNullable<Awaited<ReturnType<typeof listSessions>>>
export type DeleteSessionResult = NonNullable<Awaited<ReturnType<typeof deleteSession>>>
export type DeleteMemberSessionsResult = NonNullable<Awaited<ReturnType<typeof deleteMemberSessions>>>
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>
export type DeleteClinicResult = NonNullable<Awaited<ReturnType<typeof deleteClinic>>>
export type RegisterClinicResult = NonNullable<Awaited<ReturnType<typeof registerClinic>>>
export type UpdateClinicResult = NonNullable<Awaited<ReturnType<typeof updateClinic>>>
export type GetTimeZoneCatalogResult = NonNullable<Awaited<ReturnType<typeof getTimeZoneCatalog>>>
