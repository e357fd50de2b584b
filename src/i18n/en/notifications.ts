export const notifications = {
  reminder: {
    body: 'Starts in {{lead}}, at {{time}}',
    renewal: '{{body}}. Open the app to keep your reminders coming.',
  },
  hora: {
    title: '{{hora}} until {{time}}',
    body: 'Rating: {{signal}}. {{summary}}',
    inauspiciousBody: 'It begins in {{period}}, so keep to what is already under way.',
  },
  rahuKaal: {
    title: 'Rahu Kaal in {{minutes}} minutes',
    body: '{{range}} is best kept for routine work.',
    bodyWithNextWindow:
      '{{range}} is best kept for routine work. The next supportive time is {{time}}.',
  },
  morningSummary: {
    title: 'Your {{planet}} day',
    body: 'Today’s best window is {{range}} ({{rating}}).',
    bodyWithoutWindow: 'No window stands out in your active hours. See how the day unfolds.',
  },
  mahadasha: {
    title: 'Your {{chapter}} chapter has begun',
    body: 'A new Mahadasha is open. Its first period runs until {{date}}.',
  },
  antardasha: {
    title: 'Your {{planet}} period has begun',
    body: 'This Antardasha of your {{chapter}} chapter runs until {{date}}.',
  },
  sadeSati: {
    rising: {
      title: 'Sade Sati: the rising phase',
      body: 'Saturn has entered the sign before your Moon. It is a time to simplify.',
    },
    peak: {
      title: 'Sade Sati: the peak phase',
      body: 'Saturn has entered your Moon sign. Steady routines count most now.',
    },
    setting: {
      title: 'Sade Sati: the setting phase',
      body: 'Saturn has entered the sign after your Moon, the last of the three.',
    },
    paused: {
      title: 'Sade Sati has paused',
      body: 'Saturn has stepped out of the three signs for a while. See when it resumes.',
    },
    ended: {
      title: 'Your Sade Sati has ended',
      body: 'Saturn has moved on. It is a good moment to look back over these years.',
    },
  },
  renewal: {
    title: 'Keep your alerts coming',
    body: 'This is the last one scheduled for now. Open the app to set up the next ones.',
  },
  banner: {
    reminders: {
      title: 'No reminders will fire',
      denied: 'Notifications are off for this app. Your events are still saved.',
      undetermined: 'Your events are saved, but reminders need your permission.',
      failedTitle: 'Reminders could not be set',
      failed: 'Your events are saved, but the phone did not accept their reminders.',
    },
    alerts: {
      title: 'No alerts will arrive',
      denied: 'Notifications are off for this app. Your choices here are still saved.',
      undetermined: 'Your choices are saved, but alerts need your permission.',
      failedTitle: 'Alerts could not be set',
      failed: 'Your choices are saved, but the phone did not accept the alerts.',
    },
    allow: 'Allow notifications',
  },
} as const;
