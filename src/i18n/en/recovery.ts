export const recovery = {
  database: {
    title: 'Your data could not be opened',
    message: 'Nothing has been deleted. Free up some space or update the app, then try again.',
  },
  share: {
    button: 'Save a copy of my data',
    failed: 'Couldn’t share the copy',
  },
  archive: {
    button: 'Start again',
    title: 'Start again with an empty app?',
    message:
      'Your current data will be set aside on this phone, and the app will no longer open or share it, so save a copy first. You can then enter your birth details or restore a backup.',
    failed: 'Couldn’t set data aside',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved data is safe.',
    openSettings: 'Open Settings',
  },
} as const;
