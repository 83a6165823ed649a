export const staff = {
  title: 'Staff',
  memberTitle: 'Team member',
  you: 'You',
  role: 'Role',
  status: 'Status',
  access: 'Access',
  groups: {
    admin: 'Administrators',
    assistant: 'Assistants',
    deactivated: 'No longer have access',
  },
  statuses: {
    active: 'Active',
    invited: 'Invited',
    invitationFailed: 'E-mail not sent',
    deactivated: 'Deactivated',
  },
  notices: {
    invited: {
      title: 'Hasn’t signed in yet',
      message:
        'They open Vezne and sign in with this address, without a password. If it is wrong, deactivate them and invite the right one.',
    },
    invitationFailed: {
      title: 'Added, but the invitation didn’t go out',
      message: 'They can still sign in with this address. Let them know, or send it again.',
    },
    deactivated: {
      title: 'Can’t sign in',
      message: 'Everything they recorded stays under their name.',
    },
  },
  empty: {
    title: 'It’s just you so far',
    message: 'Assistants record payments and appointments on their own phones.',
  },
  invite: {
    title: 'Invite an assistant',
    name: 'Full name',
    nameRequired: 'Enter their name.',
    emailHint: 'They sign in with this address. There is no password.',
    emailOfDeactivatedMember:
      'This address belongs to {{name}}, who is deactivated. Reactivate them in the staff list.',
    language: 'Their language',
    languageHint: 'For the invitation and their app. They can change it later.',
    permissions: {
      title: 'What an assistant can do',
      allowed: 'Record income and expenses, and manage patients and appointments',
      denied: 'No reports beyond today, and no entries marked “Administrators only”',
    },
    submit: 'Send invitation',
    retry: 'Send invitation again',
    sent: 'Invitation sent to {{email}}',
  },
  lastAdmin:
    'You’re the only administrator. Make someone else an administrator before you change your own access.',
  actions: {
    promote: {
      label: 'Make administrator',
      description: 'All reports, salaries and settings',
      title: 'Make {{name}} an administrator?',
      message:
        'They will see every report and private entry, salaries included, and can manage staff. They’ll need to sign in again.',
      done: '{{name}} is now an administrator',
    },
    demote: {
      label: 'Make assistant',
      description: 'Daily work only',
      title: 'Make {{name}} an assistant?',
      message:
        'They will no longer see reports beyond today or private entries, or manage the clinic. They’ll need to sign in again.',
      title_self: 'Become an assistant?',
      message_self:
        'You’ll be signed out, and will no longer manage the clinic. Only another administrator can undo this.',
      done: '{{name}} is now an assistant',
    },
    deactivate: {
      label: 'Deactivate',
      description: 'Ends access and keeps the records',
      title: 'Deactivate {{name}}?',
      message:
        'They are signed out everywhere and can’t sign in again. Their records stay under their name, and you can reactivate them later.',
      title_self: 'Deactivate yourself?',
      message_self:
        'You’ll be signed out and can’t sign in again. Only another administrator can undo this.',
      done: '{{name}} was deactivated',
    },
    reactivate: {
      label: 'Reactivate',
      description: 'Lets them sign in again',
      title: 'Reactivate {{name}}?',
      message: 'They can sign in again and see the clinic’s records. Role: {{role}}.',
      done: '{{name}} can sign in again',
    },
  },
};
