/** Generated from server/openapi.json by `npm run generate:api`. Do not edit. */
export const MAX_LENGTHS = {
  "AppointmentCreate": {
    "note": 5000
  },
  "AppointmentFields": {
    "note": 5000
  },
  "AppointmentPatch": {
    "note": 5000
  },
  "ChargeCreate": {
    "label": 200,
    "note": 5000
  },
  "ChargeFields": {
    "label": 200,
    "note": 5000
  },
  "ChargePatch": {
    "label": 200,
    "note": 5000
  },
  "ClinicFields": {
    "name": 200
  },
  "ClinicPatch": {
    "name": 200
  },
  "ClinicRegistration": {
    "name": 200,
    "admin_name": 200,
    "device_name": 200
  },
  "CodeVerification": {
    "device_name": 200
  },
  "DeviceTokenRegistration": {
    "token": 500,
    "platform": 20
  },
  "MemberCreate": {
    "name": 200
  },
  "PasskeyCreate": {
    "name": 200
  },
  "PasskeyVerification": {
    "device_name": 200
  },
  "PatientCreate": {
    "full_name": 200,
    "phone": 50,
    "country": 200,
    "clinical_notes": 20000
  },
  "PatientFields": {
    "full_name": 200,
    "phone": 50,
    "country": 200,
    "clinical_notes": 20000
  },
  "PatientPatch": {
    "full_name": 200,
    "phone": 50,
    "country": 200,
    "clinical_notes": 20000
  },
  "ProfileFields": {
    "name": 200
  },
  "ProfilePatch": {
    "name": 200
  },
  "RecurringRuleCreate": {
    "label": 200
  },
  "RecurringRuleFields": {
    "label": 200
  },
  "RecurringRulePatch": {
    "label": 200
  },
  "ShortcutCreate": {
    "label": 200
  },
  "ShortcutFields": {
    "label": 200
  },
  "ShortcutPatch": {
    "label": 200
  },
  "TransactionCreate": {
    "operation_label": 200,
    "note": 5000
  },
  "TransactionFields": {
    "operation_label": 200,
    "note": 5000
  },
  "TransactionPatch": {
    "operation_label": 200,
    "note": 5000
  }
} as const;
