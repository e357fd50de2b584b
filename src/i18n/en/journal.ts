export const journal = {
  write: 'Write',
  search: 'Search your notes',
  filter: {
    label: 'Chapter',
    all: 'All',
    chapter: '{{planet}} {{years}}',
    approximateChapter: '{{planet}} about {{years}}',
  },
  empty: {
    title: 'No entries yet',
    message:
      'Each note is tagged with the chapter, period and hour you wrote it in. Later, you can see what each one held.',
    action: 'Write your first entry',
  },
  noMatch: {
    title: 'No entries match',
    message: 'Nothing you wrote contains “{{searchText}}”.',
    messageInChapter: 'Nothing in your {{planet}} chapter contains “{{searchText}}”.',
    searchAllChapters: 'Search all chapters',
    showAll: 'Show all entries',
  },
  pastEvent: 'Past event',
  dateAndTime: '{{date}}, {{time}}',
  tags: {
    mahadasha: '{{planet}} chapter',
    antardasha: '{{planet}} period',
    sheetTitle: 'About these tags',
    permanence:
      'Tags are set when an entry is first saved. They stay the same if you edit it, move city or change your birth details.',
    approximate: 'Without a birth time, the chapter and the period are approximate.',
    pickCity: 'Pick a city to tag the hour',
  },
  editor: {
    label: 'Journal entry',
    placeholder: 'What is on your mind?',
    pastEventPlaceholder: 'What happened?',
    eventPlaceholder: 'How did it go?',
    characterCount: '{{length, number}} / {{maximum, number}}',
    emptyError: 'Write a few words before saving.',
    tooLongError:
      'An entry holds up to {{maximum, number}} characters. Shorten this one to save it.',
    saved: 'Entry saved',
  },
  delete: {
    action: 'Delete entry',
    title: 'Delete this entry?',
    message: 'It will be removed from this phone. This cannot be undone.',
  },
  missing: {
    title: 'This entry was deleted',
    message: 'Go back to see the rest of your journal.',
  },
  drafts: {
    newEntry: 'Unsaved draft',
    editedEntry: 'Unsaved changes',
    continue: 'Continue writing',
    discard: 'Discard',
    discardLabel: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'Its unsaved words will be lost. Saved entries are not affected.',
    recovered: 'Your unsaved words were kept.',
    writeFailed: 'Couldn’t keep your draft',
  },
} as const;
