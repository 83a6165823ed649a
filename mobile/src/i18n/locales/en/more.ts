export const more = {
  clinicGroup: 'Clinic',
  preferencesGroup: 'Preferences',
  notifications: 'Notifications',
  signOut: {
    action: 'Sign out',
    unsentTitle_one: '{{count}} entry hasn’t been sent',
    unsentTitle_other: '{{count}} entries haven’t been sent',
    unsentMessage:
      'Unsent entries stay on this phone. Your team won’t see them until you sign in here again.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  profile: {
    title: 'Profile',
    name: 'Your name',
    nameHint: 'Your team sees it on everything you record.',
    nameRequired: 'Enter your name.',
    clinic: 'Clinic',
  },
  appearance: {
    title: 'Language and theme',
    language: 'Language',
    languageHint: 'Your notifications use this language too.',
    languages: { tr: 'Türkçe', en: 'English' },
    theme: 'Theme',
    themeHint: 'System follows your phone’s light or dark setting.',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  clinic: {
    title: 'Clinic settings',
    name: 'Clinic name',
    nameRequired: 'Enter the clinic’s name.',
    currencies: 'Currencies',
    currenciesHint:
      'A currency that is off can’t be picked for new entries. Its records and totals stay.',
    defaultBadge: 'Default',
    defaultCurrencyHint: 'New entries start in this currency.',
    adminOnly: 'Only an administrator can change these settings.',
    saved: 'Clinic settings saved',
  },
  timeZone: {
    label: 'Time zone',
    hint: 'It’s {{time}} there now. Days, reports and the calendar follow this clock on every phone.',
    search: 'City or country',
    moreResults: 'Search by city or country to see other places.',
    noResults: {
      title: 'No place found',
      message: 'Try the name of the country, or of its largest city.',
    },
  },
  conflict: {
    title: 'A teammate changed this too',
    message: 'Choose which version to keep. Your other changes are saved either way.',
    stored: { title: 'Their version', keep: 'Keep theirs' },
    local: { title: 'Your version', keep: 'Keep mine' },
  },
};
