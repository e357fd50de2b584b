export const settings = {
  editBirthDetails: 'Edit birth details',
  sections: {
    location: 'Where you are',
    time: 'Your day',
    reference: 'Learn more',
    data: 'Your data',
  },
  location: {
    noCity: 'Pick one to see planetary hours',
    deviceHint: 'Keeps up as you travel',
  },
  alerts: { none: 'All switched off', enabled: '{{count}} switched on' },
  clockFormat: {
    title: 'Time format',
    device: 'Automatic',
    twelveHour: '12-hour',
    twentyFourHour: '24-hour',
    example: 'Times read like {{time}}',
    deviceExample: 'Follows this phone: {{time}}',
  },
  activeHours: {
    title: 'Active hours',
    subtitle: 'For suggestions and alerts',
    start: 'From',
    end: 'Until',
    overnight: 'These hours end on the following day.',
    allDay: 'With the same start and end, the whole day counts.',
  },
  links: {
    glossary: 'Sanskrit in plain words',
    method: 'Rules and score tables',
    backup: 'Keep a second copy',
    privacy: 'Nothing is collected',
  },
  glossary: {
    search: 'Search the glossary',
    noMatchTitle: 'No term matches',
    noMatchMessage: 'Spellings vary. Try the first few letters, or an English word such as “Moon”.',
  },
  reset: {
    button: 'Reset all data',
    title: 'Delete all your data?',
    message:
      'Your birth details, journal, events, analyses and settings will be deleted from this phone, and all reminders cancelled. Only a backup kept elsewhere can bring them back.',
    confirm: 'Delete everything',
    succeeded: 'All data deleted',
    cleanupFailed: 'Deleted, but traces remain',
  },
} as const;
