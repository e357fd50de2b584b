export const recovery = {
  database: {
    title: 'Your data could not be opened',
    message: 'Nothing has been deleted. Free up some space or update the app, then try again.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved data is safe.',
  },
} as const;
