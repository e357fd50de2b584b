export const glossary = {
  explain: 'What is {{term}}?',
  terms: {
    abhijit: {
      name: 'Abhijit',
      meaning: 'The midday window',
      explanation:
        'Abhijit is the eighth of fifteen equal parts of the daytime, centred on local noon. Almanacs treat it as a good moment to begin, on every day but Wednesday.',
    },
    antardasha: {
      name: 'Antardasha',
      meaning: 'A period within a chapter',
      explanation:
        'Each life chapter is divided into nine shorter periods, one for each planet. The Antardasha you are in colours the chapter for some months or a few years.',
    },
    ayanamsa: {
      name: 'Ayanamsa',
      meaning: 'The gap between two zodiacs',
      explanation:
        'The Western zodiac follows the seasons and the Vedic zodiac follows the stars, and the two have drifted about 24 degrees apart. This app measures that gap the Lahiri way, as India’s national almanac does.',
    },
    chandrabala: {
      name: 'Chandrabala',
      meaning: 'The Moon’s strength for you',
      explanation:
        'Chandrabala counts the signs from your birth Moon to where the Moon is now. It changes every two or three days, and describes how steady you are likely to feel.',
    },
    chandrashtama: {
      name: 'Chandrashtama',
      meaning: 'The Moon’s eighth sign',
      explanation:
        'For a little over two days each month, the Moon passes through the eighth sign from your birth Moon. Tradition treats it as a time to go gently and leave big decisions for later.',
    },
    choghadiya: {
      name: 'Choghadiya',
      meaning: 'An eighth of the day or night',
      explanation:
        'The day and the night are each cut into eight stretches of about an hour and a half. Amrit, Shubh and Labh are favourable, Char is neutral, and Rog, Kaal and Udveg ask for more care.',
    },
    gulika: {
      name: 'Gulika',
      meaning: 'Saturn’s part of the day',
      explanation:
        'Gulika is one eighth of the daytime, fixed by the weekday and linked with Saturn. What starts in it is said to repeat, so people keep it for routine work.',
    },
    hora: {
      name: 'Hora',
      meaning: 'A planetary hour',
      explanation:
        'A hora is one twelfth of the time from sunrise to sunset, or from sunset to sunrise. Seven planets rule them in turn, and each lends its hour a character.',
    },
    karana: {
      name: 'Karana',
      meaning: 'Half a lunar day',
      explanation:
        'A karana is the time the Moon takes to gain six degrees on the Sun, about twelve hours. Eleven of them recur through the month, each suited to a kind of work.',
    },
    ketu: {
      name: 'Ketu',
      meaning: 'The Moon’s south node',
      explanation:
        'Ketu is the point where the Moon’s path crosses the Sun’s going south, always opposite Rahu. It is read as a planet, and stands for release and insight.',
    },
    lagna: {
      name: 'Lagna',
      meaning: 'The ascendant',
      explanation:
        'The lagna is the sign that was rising in the east when and where you were born. It becomes your first house, and changes about every two hours.',
    },
    mahadasha: {
      name: 'Mahadasha',
      meaning: 'A life chapter',
      explanation:
        'A Mahadasha is a chapter of six to twenty years, ruled by one planet. That planet’s themes form the background to everything within it.',
    },
    nakshatra: {
      name: 'Nakshatra',
      meaning: 'A lunar mansion',
      explanation:
        'The sky is divided into 27 star groups, and the Moon crosses about one a day. The one it held at your birth sets your life chapters in motion.',
    },
    navamsa: {
      name: 'Navamsa',
      meaning: 'The ninth-part chart',
      explanation:
        'The navamsa cuts each sign into nine parts and maps them to a second chart. It is read beside the birth chart, for partnership and for a planet’s inner strength.',
    },
    pada: {
      name: 'Pada',
      meaning: 'A quarter of a nakshatra',
      explanation:
        'Each nakshatra has four equal steps, called padas. The number after a nakshatra’s name says which one a planet stands in.',
    },
    paksha: {
      name: 'Paksha',
      meaning: 'A half of the lunar month',
      explanation:
        'Shukla paksha is the bright fortnight, from new Moon to full. Krishna paksha is the darkening one, from full Moon back to new.',
    },
    panchanga: {
      name: 'Panchanga',
      meaning: 'The daily almanac',
      explanation:
        'Panchanga means “five limbs”: the weekday, tithi, nakshatra, yoga and karana. Together they describe a day by the Sun and the Moon.',
    },
    rahu: {
      name: 'Rahu',
      meaning: 'The Moon’s north node',
      explanation:
        'Rahu is the point where the Moon’s path crosses the Sun’s going north, where eclipses happen. It is read as a planet, and stands for ambition and the unfamiliar.',
    },
    rahuKaal: {
      name: 'Rahu Kaal',
      meaning: 'Rahu’s part of the day',
      explanation:
        'Rahu Kaal is one eighth of the daytime, about an hour and a half, fixed by the weekday. Many people avoid starting anything in it, while work already under way carries on.',
    },
    rashi: {
      name: 'Rashi',
      meaning: 'A sign of the zodiac',
      explanation:
        'A rashi is one of the twelve signs, measured against the stars. The Moon stays in each for a little over two days.',
    },
    sadeSati: {
      name: 'Sade Sati',
      meaning: 'Saturn’s seven and a half years',
      explanation:
        'Sade Sati runs while Saturn crosses your Moon sign and the signs on either side of it. It comes to everyone about every thirty years, and is read as a season of responsibility and maturing.',
    },
    tarabala: {
      name: 'Tarabala',
      meaning: 'Your star of the day',
      explanation:
        'Tarabala counts from your birth nakshatra to the one the Moon is in, in a cycle of nine. Five of the nine are helpful, one is neutral, and three suggest a lighter day.',
    },
    tithi: {
      name: 'Tithi',
      meaning: 'A lunar day',
      explanation:
        'A tithi is the time the Moon takes to gain twelve degrees on the Sun, so there are thirty in a lunar month. It can end at any hour, and most festivals are dated by it.',
    },
    vara: {
      name: 'Vara',
      meaning: 'The weekday and its lord',
      explanation:
        'Each weekday is ruled by a planet, its day lord, who also rules the first hour after sunrise. The Vedic day runs from sunrise to sunrise, so the small hours still belong to the day before.',
    },
    vimshottari: {
      name: 'Vimshottari Dasha',
      meaning: 'The 120-year cycle',
      explanation:
        'Vimshottari Dasha shares 120 years among the nine planets in a fixed order. Where you entered the cycle depends on the Moon’s position at your birth.',
    },
    yamaganda: {
      name: 'Yamaganda',
      meaning: 'Yama’s part of the day',
      explanation:
        'Yamaganda is one eighth of the daytime, fixed by the weekday. Like Rahu Kaal, it is kept for continuing things rather than starting them.',
    },
    yoga: {
      name: 'Yoga',
      meaning: 'The Sun and Moon combined',
      explanation:
        'In the almanac, a yoga comes from adding the positions of the Sun and the Moon. There are 27, each lasting about a day and giving it a general flavour.',
    },
  },
} as const;
