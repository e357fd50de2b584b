export const alerts = {
  title: 'Hear about the hours that matter to you.',
  introduction: 'Alerts are worked out on this phone and arrive without a connection.',
  morningSummary: {
    label: 'Morning summary',
    description: 'Arrives at {{time}} with the day’s best window.',
  },
  rahuKaal: {
    label: 'Before Rahu Kaal',
    description: '{{minutes}} minutes ahead, with the next supportive time.',
  },
  horas: {
    label: 'Planetary hours',
    description: 'When a chosen planet’s hora begins in your active hours.',
    planets: 'Planets',
  },
  chapterChanges: {
    label: 'Chapter changes',
    description: 'When a new Antardasha or Sade Sati phase begins.',
    withoutBirthTime: 'When a Sade Sati phase begins. Antardasha alerts need your birth time.',
    withoutMoonSign: 'These need your birth time, because the Moon changed sign that day.',
  },
  noCity: {
    title: 'Daily alerts need your location',
    message: 'They follow the sunrise where you are.',
    action: 'Set location',
  },
  polar: {
    title: 'Daily alerts are paused',
    message: 'They resume when the sun rises and sets again in {{city}}.',
  },
  upcoming: 'Coming up',
  renewalNote:
    'Your phone holds a limited number of alerts, and event reminders come first. Opening the app tops them up.',
} as const;
