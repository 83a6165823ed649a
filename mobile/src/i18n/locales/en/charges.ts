export const charges = {
  title: 'Agreed price',
  add: 'Add agreed price',
  edit: 'Edit agreed price',
  agreed: 'Agreed {{amount}}',
  paid: 'Paid {{amount}}',
  paidInFull: 'Paid',
  leftToPay: '{{amount}} left to pay',
  overpaid: '{{amount}} overpaid',
  outstanding: 'Patients owe now',
  patientCount_one: '{{count}} patient',
  patientCount_other: '{{count}} patients',
  form: {
    labelRequired: 'Enter what the price is for.',
    labelPlaceholder: 'For example, Hair transplant',
    amountHint: 'An agreed price is not income. Payments are.',
    currencyHint: 'The currency can’t be changed after saving.',
  },
  detail: {
    agreedOn: 'Agreed on',
    addedBy: 'Added by',
    payments: 'Payments',
    noPayments: 'No payments yet',
    noPaymentsHint: 'Record one, or apply a deposit that was already recorded.',
    covers: 'Covers {{amount}} of the price',
    refunds: 'Refunds {{amount}} of the price',
    recordPayment: 'Record payment',
    recordRefund: 'Record a refund',
    applyPayment: 'Apply an earlier payment',
  },
  apply: {
    empty:
      'This patient has no other payment that you can apply. Assistants can apply the payments that they recorded.',
    applied: 'Payment applied',
  },
  delete: {
    action: 'Delete agreed price',
    done: 'Agreed price deleted',
    title: 'Delete this agreed price?',
    message:
      'Its note and photos are deleted too. Its payments stay in the patient’s history and in the reports.',
  },
  entry: {
    payment: 'Pays for {{label}}',
    refund: 'Refund of {{label}}',
    leftWithoutPayment: '{{amount}} left without this payment',
    excess: '{{amount}} more than is left',
    fillRemainder: 'Fill in',
    fillRemainderLabel: 'Fill in the remaining {{amount}}',
    coverage: 'Counts as',
    coverageTitle: 'How much in {{currency}}?',
    coverageHint:
      'Enter the part of the agreed price that {{amount}} stands for. Vezne converts nothing.',
    coverageRequired: 'Enter how much this counts as in {{currency}}.',
    adminOnlyConflict:
      'A payment of an agreed price can’t be hidden: assistants would see a wrong balance.',
  },
};
