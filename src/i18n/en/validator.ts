export const validator = {
  title: 'Look back at a day that mattered',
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
    timeSkipped:
      'Clocks in {{city}} went forward that day, so this time never showed. Pick one before or after the change.',
    descriptionTooLong: 'Keep this to {{maximum}} characters. You can write more in your journal.',
  },
  change: 'Change',
  dasha: {
    mahadasha: 'Your chapter · Mahadasha',
    antardasha: 'Within it: {{planet}} · Antardasha',
    mahadashaProgress: 'Part of the chapter that had passed',
    antardashaProgress: 'Part of the period that had passed',
    dates: '{{start}} – {{end}}',
    approximateDates: '{{years}}, approximate',
    beforeBirth: 'Before birth',
    elapsed: '{{percent}}% in',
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
    active: '{{phase}}, {{percent}}% through the cycle of {{years}}.',
    paused:
      'Saturn had stepped out of your three signs until {{date}}, within the cycle of {{years}}.',
    inactive: 'Saturn was away from your Moon sign and the signs on either side of it.',
    alternative: 'If so, {{state}}',
    states: {
      active: 'Sade Sati was active: {{phase}}.',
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
  saved: 'Saved to your journal',
  openEntry: 'Open entry',
  entryOpening: 'Looking back at {{date}} in {{city}}.',
} as const;
