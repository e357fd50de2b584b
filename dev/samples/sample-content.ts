import type { ClockTime } from '../../src/domain/time/civil-date';
import type { Category } from '../../src/domain/timing/category';

export interface RelativeTime {
  /** Days after the preview's current date. */
  dayOffset: number;
  time: ClockTime;
}

export interface SampleEvent extends RelativeTime {
  title: string;
  category: Category;
  durationMinutes: number;
  reminderLeadMinutes: number | null;
}

export interface SampleJournalEntry extends RelativeTime {
  text: string;
  isPastEvent?: boolean;
}

export const SAMPLE_QUESTION = 'When should I ask about the new role?';

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    title: 'Talk to Meera about the new role',
    category: 'communication',
    dayOffset: 1,
    time: '13:45',
    durationMinutes: 30,
    reminderLeadMinutes: 15,
  },
  {
    title: 'Sign the lease',
    category: 'commitment',
    dayOffset: 4,
    time: '10:15',
    durationMinutes: 60,
    reminderLeadMinutes: 15,
  },
  {
    title: 'Plan the family trip to Kerala',
    category: 'planning',
    dayOffset: 9,
    time: '17:00',
    durationMinutes: 60,
    reminderLeadMinutes: null,
  },
  {
    title: 'Call with the design studio',
    category: 'communication',
    dayOffset: -2,
    time: '11:00',
    durationMinutes: 30,
    reminderLeadMinutes: 15,
  },
  {
    title: 'Set the budget for the year',
    category: 'planning',
    dayOffset: -8,
    time: '09:30',
    durationMinutes: 60,
    reminderLeadMinutes: null,
  },
];

export const SAMPLE_JOURNAL_ENTRIES: SampleJournalEntry[] = [
  {
    text: 'Wrote down what I want from the next two years. It was shorter than I expected: more teaching, fewer meetings, and evenings at home.',
    dayOffset: -1,
    time: '21:10',
  },
  {
    text: 'Walked up the hill before sunrise with Anil. We hardly spoke, and I came back clearer than I have been all week.',
    dayOffset: -4,
    time: '08:20',
  },
  {
    text: 'Snapped at a colleague over something small. Apologised after lunch, and we ended up fixing the real problem together.',
    dayOffset: -12,
    time: '18:45',
  },
  {
    text: 'First music lesson in ten years. My hands remembered more than I did.',
    dayOffset: -47,
    time: '19:30',
  },
  {
    text: 'Moved into the flat in Kothrud. Chai on the floor among the boxes.',
    dayOffset: -1900,
    time: '12:00',
    isPastEvent: true,
  },
  {
    text: 'Started my first job. Took the wrong bus and still arrived early.',
    dayOffset: -5300,
    time: '09:00',
    isPastEvent: true,
  },
];
