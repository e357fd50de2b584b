export const device = {
  channels: {
    reminders: {
      name: 'Event reminders',
      description: 'Reminders for the events you plan.',
    },
    alerts: {
      name: 'Timing alerts',
      description: 'Horas, Rahu Kaal, your morning summary and new chapters.',
    },
  },
  pickerFailed: 'Couldn’t open. Try again.',
} as const;
