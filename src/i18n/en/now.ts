export const now = {
  changeLocation: '{{city}}, change location',
  beforeSunrise: 'Before sunrise, so this is still {{weekday}}’s night.',
  remaining: '{{countdown}} left',
  until: 'until {{time}}',
  sunrise: 'Sunrise {{time}}',
  sunset: 'Sunset {{time}}',
  dial: 'Dial of today’s planetary hours, from sunrise to sunrise. This is hour {{ordinal}} of 24, ruled by {{planet}}.',
  why: 'Why',
  inauspiciousHeadline: 'Finish now, begin later.',
  headlines: {
    sun: {
      supportive: 'A good hour to step forward.',
      neutral: 'An hour to get clear.',
      care: 'Let others have the floor.',
    },
    moon: {
      supportive: 'A good hour to be close.',
      neutral: 'An hour to go gently.',
      care: 'Let the mood pass first.',
    },
    mars: {
      supportive: 'A good hour to get it done.',
      neutral: 'Put your energy to work.',
      care: 'Pause before you push.',
    },
    mercury: {
      supportive: 'A good hour to say it.',
      neutral: 'An hour for the details.',
      care: 'Draft it now, send it later.',
    },
    jupiter: {
      supportive: 'A good hour to think bigger.',
      neutral: 'An hour to learn something.',
      care: 'Promise a little less.',
    },
    venus: {
      supportive: 'A good hour to agree.',
      neutral: 'An hour for small pleasures.',
      care: 'Enjoy it, and decide later.',
    },
    saturn: {
      supportive: 'A good hour for deep work.',
      neutral: 'One thing at a time.',
      care: 'Slow is the right speed.',
    },
  },
  outlook: {
    periodEnds: 'Ends {{time}}.',
    beginBefore: 'Begin before {{period}}, at {{time}}.',
    supportiveUntil: 'Supportive until {{time}}.',
    nextSupportive: 'Next supportive time: {{time}}.',
    noSupportive: 'No supportive time falls in your active hours this week.',
  },
  facts: {
    choghadiya: 'Choghadiya',
    dayLord: 'Day lord',
    chapter: 'Your chapter',
    chapterEnd: 'to {{date}}',
    approximateChapterEnd: 'to {{year}}, approximate',
    alternativeChapter: 'Without a birth time, your chapter could also be {{planets}}.',
  },
  dayTone: {
    title: 'The tone of the day',
    days: {
      sun: 'Sunday belongs to the Sun, and leans towards purpose, health and being seen.',
      moon: 'Monday belongs to the Moon, and leans towards home, feeling and looking after people.',
      mars: 'Tuesday belongs to Mars, and leans towards effort, nerve and direct action.',
      mercury: 'Wednesday belongs to Mercury, and leans towards talk, trade and learning.',
      jupiter: 'Thursday belongs to Jupiter, and leans towards counsel, growth and generosity.',
      venus: 'Friday belongs to Venus, and leans towards company, beauty and making peace.',
      saturn: 'Saturday belongs to Saturn, and leans towards duty, patience and clearing out.',
    },
    relations: {
      same: 'It also rules your chapter, so today brings the themes of these years into focus.',
      friend:
        'Your {{planet}} chapter welcomes that, so the day’s work can serve your longer aims.',
      neutral: 'Your {{planet}} chapter neither helps nor hinders, so let the hours guide you.',
      enemy: 'Your {{planet}} chapter pulls another way, so leave some room between plans.',
    },
  },
  nextHoras: 'Coming up',
} as const;
