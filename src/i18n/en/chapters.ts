import { antardashaThemes } from './antardasha-themes';

export const chapters = {
  current: {
    mahadasha: 'Your chapter · Mahadasha',
    antardasha: 'Within it: {{planet}} · Antardasha',
    share: 'Share this chapter',
  },
  mahadashaName: '{{planet}} Mahadasha',
  antardashaName: '{{planet}} Antardasha',
  percent: '{{percent}}%',
  now: 'Now',
  validate: 'Validate past event',
  timeline: {
    title: 'Your 120 years',
    allPeriods: 'All periods',
    description: 'Your chapters in order: {{chapters}}. You are now in the {{planet}} chapter.',
    chapterStart: '{{planet}} from {{year}}',
  },
  approximate: {
    label: 'approximate',
    percent: 'about {{percent}}%',
    title: 'These dates are approximate',
    message: 'Without a birth time they are worked out for noon, and can be years early or late.',
    alternatives: 'Depending on the hour, your chapter may be {{planets}} instead.',
  },
  periods: {
    introduction:
      'Nine chapters follow one another in a fixed order, each with nine shorter periods inside it. The Moon at your birth sets where you joined.',
    lengthNote: 'Lengths count twelve months of thirty days to the year, as is traditional.',
  },
  beforeBirth: 'Before birth',
  atBirth: 'At birth',
  bornDuring: 'This chapter was already under way when you were born, with {{length}} left to run.',
  bornDuringApproximate: 'This chapter was probably under way when you were born.',
  ages: {
    range: 'Age {{startAge}} to {{endAge}}',
    fromBirth: 'Birth to age {{endAge}}',
    firstYear: 'Your first year',
  },
  lengths: {
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    underOneDay: 'less than a day',
  },
  mahadashas: {
    ketu: {
      theme: 'Seven years for letting go, and finding what remains.',
      description:
        'Ketu loosens your grip on things that once defined you. Outer goals may interest you less, while study, solitude and instinct count for more.',
    },
    venus: {
      theme: 'Twenty years for love, craft and making life beautiful.',
      description:
        'The longest chapter turns on relationships and enjoyment. It asks what you truly value, and gives you time to build a life around the answer.',
    },
    sun: {
      theme: 'Six years for standing up and being seen as you are.',
      description:
        'The shortest chapter is bright and demanding. Questions of authority come forward: whose you accept, and how you use your own.',
    },
    moon: {
      theme: 'Ten years for home, feeling and the people you care for.',
      description:
        'Life moves in tides during the Moon’s chapter. Family, belonging and peace of mind set the agenda, and you learn to be looked after as well as to look after.',
    },
    mars: {
      theme: 'Seven years for courage, effort and choosing your battles.',
      description:
        'Mars raises the pace and shortens your patience. There is strength here for hard, definite tasks, and it serves you best when it has one to do.',
    },
    rahu: {
      theme: 'Eighteen years for ambition and unfamiliar ground.',
      description:
        'Rahu draws you beyond the life you were raised for, towards new places, tools and people. Its lesson is to tell a real calling from a passing craving.',
    },
    jupiter: {
      theme: 'Sixteen years for learning, teaching and growing wiser.',
      description:
        'Jupiter widens the view. Teachers, children and beliefs take a larger place, and you may find that others begin to come to you for counsel.',
    },
    saturn: {
      theme: 'Nineteen years for patient work on things that last.',
      description:
        'Saturn slows life to the speed of real progress. Shortcuts lose their appeal, and what you build a little at a time becomes something to stand on.',
    },
    mercury: {
      theme: 'Seventeen years for ideas, skills and good conversation.',
      description:
        'Mercury makes a student of you at any age. Words, trade and friendships multiply, and the art lies in following a few interests all the way.',
    },
  },
  antardashaThemes,
} as const;
