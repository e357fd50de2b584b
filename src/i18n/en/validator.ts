export const validator = {
  title: 'Look back at a day',
  introduction:
    'See which chapter you were in and where the planets stood, then judge the fit for yourself.',
  date: 'Date',
  time: 'Time',
  timeHint: 'If unsure, leave it at noon.',
  city: 'Place',
  cityPickerTitle: 'Where it happened',
  description: 'What happened?',
  descriptionPlaceholder: 'Started my first job',
  submit: 'Validate',
  repeatedTime: {
    question: 'That time happened twice as the clocks went back. Which was it?',
    first: 'The first',
    second: 'The second',
  },
  errors: {
    dateMissing: 'Pick the date it happened.',
    dateBeforeBirth: 'Pick a date on or after {{date}}, the day you were born.',
    timeBeforeBirth: 'That time is before you were born.',
    dateInFuture: 'That date has not come yet in {{city}}.',
    timeInFuture: 'That time has not come yet in {{city}}.',
    timeSkipped: 'Clocks in {{city}} went forward that day, so this time never showed.',
    descriptionTooLong: 'Keep this to {{maximum}} characters. You can write more in your journal.',
  },
  change: 'Change',
  changeLabel: 'Change the details',
  dasha: {
    approximateTitle: 'Worked out for a noon birth',
    approximate: 'Without your birth time, the Antardasha is often a different one.',
    alternatives:
      'Depending on your birth time, the chapter could also have been {{planets}}. The Antardasha is less certain still.',
  },
  hora: {
    label: 'Hora',
    polarTitle: 'Planetary hours unavailable at this latitude that day',
    polarMessage:
      'The hours are counted between sunrise and sunset, and {{city}} was missing one of them.',
  },
  sadeSati: {
    active: '{{phase}}, {{percent}}% through the cycle.',
    paused: 'Saturn had stepped out of your three signs until {{date}}.',
    inactive: 'Saturn was not in or beside your Moon sign.',
    alternative: 'If your Moon is in {{sign}} instead, {{state}}',
    states: {
      rising: 'Sade Sati was in its rising phase.',
      peak: 'Sade Sati was in its peak phase.',
      setting: 'Sade Sati was in its setting phase.',
      paused: 'Sade Sati was paused.',
      inactive: 'Sade Sati was not active.',
    },
  },
  transits: {
    title: 'Where the planets stood',
    inSign: '{{planet}} in {{sign}}',
    retrogradeInSign: '{{planet}} in {{sign}} (retrograde)',
    retrograde: 'Retrograde',
  },
  save: 'Save as journal entry',
  saved: 'Saved to journal',
  openEntry: 'Open entry',
  entryOpening: 'Looking back at {{date}} in {{city}}.',
} as const;
