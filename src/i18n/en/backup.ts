export const backup = {
  title: 'Keep a second copy',
  message: 'Your journal lives on this phone, with no account to recover it from.',
  export: {
    title: 'Back up',
    message:
      'One readable file holds your birth details, journal, events, analyses and settings. You choose where it goes.',
    button: 'Export a backup',
    warningTitle: 'Anyone with this file can read it',
    warningMessage:
      'It holds your birth details and journal in readable form, with no password. Keep it somewhere private.',
    confirm: 'Export',
    failed: 'Couldn’t export the backup',
  },
  restore: {
    title: 'Restore',
    message:
      'A backup is added to what is already here. Where both have the same entry, the newer edit stays.',
    button: 'Choose a backup file',
    pickerFailed: 'Couldn’t open that file',
    failed: 'Failed. Nothing changed.',
    succeeded_zero: 'Restored',
    succeeded_one: 'Restored {{count}} item',
    succeeded_other: 'Restored {{count}} items',
  },
  summary: {
    title: 'In this backup',
    message: 'Made on {{date}} at {{time}}. Restoring it deletes nothing from this phone.',
    journalEntries: 'Journal entries',
    events: 'Events',
    analyses: 'Saved analyses',
    confirm: 'Restore',
  },
  conflict: {
    question: 'The birth details differ. Which are right?',
    keep: 'Keep this phone’s',
    replace: 'Use the backup’s',
  },
  errors: {
    nothingChanged: 'Nothing was changed on this phone.',
    tooLarge: {
      title: 'That file is too large',
      message: 'A backup can be up to {{megabytes}} MB. Check that you picked the right file.',
    },
    unreadable: {
      title: 'That file could not be read',
      message: 'Check that it is the backup’s .json file and that it has finished downloading.',
    },
    empty: {
      title: 'That file is empty',
      message: 'Download it again, or export a new backup.',
    },
    invalidJson: {
      title: 'That file is incomplete or not a backup',
      message: 'It may have been cut short while being copied. Try the original.',
    },
    otherFormat: {
      title: 'That file is from another app',
      message: 'Look for one whose name starts with “vedic-timing-backup”.',
    },
    newerVersion: {
      title: 'That backup is from a newer version',
      message: 'Update this app, then choose the file again.',
    },
    invalidField: {
      title: 'That backup is damaged',
      message: 'The value at “{{path}}” is missing or not valid. Try another copy.',
    },
  },
} as const;
