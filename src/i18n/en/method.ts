export const method = {
  title: 'Real sky, stated rules',
  message:
    'If a time differs from your almanac, the reason is usually below. “App’s choice” marks a rule that this app sets, or picks from several traditions.',
  appChoice: 'App’s choice',
  noPlanets: 'none',
  inputs: {
    currentTitle: 'Used for today’s hours',
    birthTitle: 'Used for your birth chart',
    noCity: 'No current city is set. Pick one in Settings to see planetary hours.',
    city: 'Place',
    coordinates: 'Coordinates',
    timeZone: 'Time zone',
    utcOffset: 'Clock offset',
    ayanamsa: 'Ayanamsa',
    ayanamsaValue: 'Lahiri, {{degrees}}°',
  },
  scoreTitle: 'The score',
  points: {
    title: 'Points',
    text: 'Every hour starts at {{base}}. If the choghadiya changes midway, each half is scored separately.',
    categoryFavorable: 'The hour suits your activity',
    categoryAdverse: 'The hour works against it',
    choghadiya: 'Choghadiya: {{names}}',
    dashaLordSame: 'Hour of your chapter’s planet',
    dashaLordEnemy: 'Hour of that planet’s enemy',
    dayLord: 'Hour of the day lord or its friend',
  },
  ratings: {
    title: 'Ratings',
    text: 'The total decides the label you see.',
    atLeast: '{{score}} or more',
    between: '{{minimum}} to {{maximum}}',
    atMost: '{{score}} or less',
  },
  categories: {
    title: 'Activities',
    text: 'These count only once you have picked an activity. Other planets’ hours are neutral, and Ketu rules no hour.',
    favorable: 'Suited: {{planets}}',
    adverse: 'Against: {{planets}}',
  },
  relations: {
    title: 'Friends and enemies',
    text: 'The traditional table, in which a friendship is not always returned. Schools differ on Rahu and Ketu, so those two rows are this app’s choice.',
    favorable: 'Friends: {{planets}}',
    adverse: 'Enemies: {{planets}}',
  },
  conventions: {
    positions: {
      title: 'The sky',
      notes: [
        {
          title: 'Positions',
          text: 'The Sun and planets follow the VSOP87 theory and the Moon follows ELP/MPP02, as seen from the centre of the Earth. Signs are measured against the stars with the Lahiri ayanamsa.',
        },
        {
          title: 'Rahu and Ketu',
          text: 'The mean node is used. A chart drawn with the true node can differ by up to two degrees.',
        },
        {
          title: 'Houses',
          text: 'Each house is one whole sign, starting with the sign that was rising at your birth.',
        },
        {
          title: 'No birth time',
          text: 'Noon stands in for it. The rising sign, houses and your star of the day are left out, and chapter dates are approximate.',
          isAppChoice: true,
        },
      ],
    },
    day: {
      title: 'The day',
      notes: [
        {
          title: 'Sunrise and sunset',
          text: 'The moment the Sun’s upper edge meets a sea-level horizon, allowing for refraction. Almanacs that use its centre differ by a few minutes. Times are rounded to the nearest minute.',
        },
        {
          title: 'When a day begins',
          text: 'At sunrise, so three in the morning on Monday still belongs to Sunday. The panchanga lists everything in force until the next sunrise.',
        },
        {
          title: 'Hours and choghadiyas',
          text: 'Daytime and night are each divided into twelve hours and eight choghadiyas, so an hour is rarely sixty minutes. A date with no sunrise or sunset has none.',
        },
        {
          title: 'Marked periods',
          text: 'Rahu Kaal, Yamaganda and Gulika each take an eighth of the daytime. Abhijit is its middle fifteenth, except on Wednesday. None of them changes the score.',
        },
      ],
    },
    suggestions: {
      title: 'Suggestions',
      notes: [
        {
          title: 'What is left out',
          text: 'Anything in the past, outside your chosen hours, under {{minimumWindowMinutes}} minutes long or rated “With care”. So are Rahu Kaal, Yamaganda, Gulika and hours that work against your activity.',
          isAppChoice: true,
        },
        {
          title: 'Your Moon',
          text: 'Tarabala is low on the {{badTaras}} star of each nine from your birth star. Chandrabala is low in the {{badHouses}} sign from your birth Moon. Neither adds points.',
        },
        {
          title: 'Best times',
          text: 'Supportive times with no low Moon factor come first, then higher scores. A search over several days gives one time per date.',
          isAppChoice: true,
        },
        {
          title: 'Month planner',
          text: 'A date is rated by weighing its good and low Moon factors at noon. Chandrashtama always asks for care.',
          isAppChoice: true,
        },
      ],
    },
    chapters: {
      title: 'Life chapters',
      notes: [
        {
          title: 'Chapter dates',
          text: 'Vimshottari Dasha starts from the Moon’s nakshatra at your birth, with a year of 365.25 days. Programs that count 360 days give other dates.',
          isAppChoice: true,
        },
        {
          title: 'Sade Sati',
          text: 'A cycle runs from Saturn’s first entry to its last exit. If Saturn steps out for less than two years, the cycle is shown as paused.',
          isAppChoice: true,
        },
      ],
    },
  },
} as const;
