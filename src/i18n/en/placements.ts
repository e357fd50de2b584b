/**
 * A planet's inSign sentence takes an item of signManners, and its inHouse sentence takes the
 * topics of a house. Lists are in ordinal order.
 */
export const placements = {
  planets: {
    sun: {
      meaning: 'The Sun is your sense of self: purpose, confidence and the way you take the lead.',
      inSign: 'You are most yourself when you act {{manner}}.',
      inHouse: 'You look for purpose and recognition in {{topics}}.',
    },
    moon: {
      meaning: 'The Moon is your mind and mood. Vedic astrology reads it before any other planet.',
      inSign: 'You meet your feelings {{manner}}.',
      inHouse: 'Your peace of mind rises and falls with {{topics}}.',
    },
    mars: {
      meaning: 'Mars is your drive: courage, stamina and what you do with anger.',
      inSign: 'You go after what you want {{manner}}.',
      inHouse: 'Your energy, and sometimes your temper, goes into {{topics}}.',
    },
    mercury: {
      meaning: 'Mercury is your wit: how you learn, reason, bargain and joke.',
      inSign: 'You think and speak {{manner}}.',
      inHouse: 'Your curiosity keeps returning to {{topics}}.',
    },
    jupiter: {
      meaning: 'Jupiter is your inner teacher: faith, generosity and good judgement.',
      inSign: 'You learn life’s larger lessons {{manner}}.',
      inHouse: 'You tend to find guidance and room to grow through {{topics}}.',
    },
    venus: {
      meaning: 'Venus is what you love: affection, beauty, comfort and taste.',
      inSign: 'You show affection {{manner}}.',
      inHouse: 'You find pleasure, and try to make peace, in {{topics}}.',
    },
    saturn: {
      meaning: 'Saturn is your staying power: duty, limits and whatever takes time.',
      inSign: 'You carry responsibility {{manner}}.',
      inHouse: 'Mastery comes slowly, and then lasts, in {{topics}}.',
    },
    rahu: {
      meaning: 'Rahu is your appetite: ambition, novelty and the pull of the unfamiliar.',
      inSign: 'You chase new experience {{manner}}.',
      inHouse: 'You may always want a little more from {{topics}}.',
    },
    ketu: {
      meaning: 'Ketu is what you already know: instinct, detachment and the wish to be free.',
      inSign: 'You let things go {{manner}}.',
      inHouse: 'You have a knack for, and little need to cling to, {{topics}}.',
    },
  },
  signManners: [
    'directly, preferring a quick start to a perfect plan',
    'steadily, trusting what has proved itself over time',
    'with curiosity, talking things through and keeping options open',
    'protectively, guided by memory and by the people close to you',
    'wholeheartedly, with warmth and a certain pride',
    'carefully, noticing the detail that others miss',
    'with tact, weighing what is fair to everyone involved',
    'intensely and in private, never content with the surface',
    'with optimism, looking for the principle behind things',
    'patiently, one practical step after another',
    'independently, with an eye on what serves the wider group',
    'intuitively, led by sympathy and imagination',
  ],
  houses: [
    { name: 'Self', topics: 'your own presence and the impression you make' },
    { name: 'Resources', topics: 'family, speech and the things you keep' },
    { name: 'Effort', topics: 'skills, siblings and everyday initiative' },
    { name: 'Home', topics: 'home, roots and a sense of belonging' },
    { name: 'Creativity', topics: 'study, romance, children and the things you make' },
    { name: 'Service', topics: 'daily work, routines and problems to be solved' },
    { name: 'Partnership', topics: 'marriage, partners and one-to-one dealings' },
    { name: 'Change', topics: 'research, deep change and what is kept hidden' },
    { name: 'Belief', topics: 'teachers, convictions and long journeys' },
    { name: 'Vocation', topics: 'your career and public standing' },
    { name: 'Community', topics: 'friends, networks and long-held hopes' },
    { name: 'Retreat', topics: 'solitude, faraway places and the inner life' },
  ],
  dignities: {
    exalted: {
      name: 'Exalted',
      description:
        'No sign suits this planet better than {{sign}}. Its qualities come readily, and other people notice them.',
    },
    own: {
      name: 'Own sign',
      description:
        'This planet rules {{sign}}, so it is at home here: settled, dependable and able to work on its own terms.',
    },
    friendly: {
      name: 'Friendly',
      description:
        'The ruler of {{sign}}, {{lord}}, is a friend to this planet. Like a welcome guest, it gets help without asking.',
    },
    neutral: {
      name: 'Neutral',
      description:
        'The ruler of {{sign}}, {{lord}}, neither helps nor hinders this planet. What it becomes depends on how you use it.',
    },
    enemy: {
      name: 'Enemy',
      description:
        'The ruler of {{sign}}, {{lord}}, has different priorities from this planet. The name only means friction, which often builds skill.',
    },
    debilitated: {
      name: 'Debilitated',
      description:
        '{{sign}} is the sign least like this planet. Its qualities are learned rather than given, and can end up better understood for it.',
    },
  },
  signLords: {
    sun: 'the Sun',
    moon: 'the Moon',
    mars: 'Mars',
    mercury: 'Mercury',
    jupiter: 'Jupiter',
    venus: 'Venus',
    saturn: 'Saturn',
  },
  retrograde:
    'Seen from Earth, this planet was moving backwards when you were born. You may go over its themes more than once, and reach your own conclusions.',
  nakshatras: [
    'The horse’s head, for swift starts and coming to the rescue.',
    'The bearer, for seeing something through until it is ready.',
    'The blade and flame, for cutting through to what is true.',
    'The ox cart, for growth, beauty and plenty.',
    'The deer’s head, for a gentle, restless search.',
    'The teardrop, for the storm that clears the air.',
    'The quiver, for returning and beginning again.',
    'The cow’s udder, for nourishing whatever is in your care.',
    'The coiled serpent, for sharp perception and a close hold.',
    'The throne, for ancestry and the duties that come with it.',
    'The hammock, for ease, play and romance.',
    'The marriage bed, for promises kept and help freely given.',
    'The hand, for craft and cleverness.',
    'The jewel, for design and the well-made thing.',
    'The shoot in the wind, for bending without being uprooted.',
    'The triumphal arch, for fixing on one goal.',
    'The lotus, for friendship and devotion.',
    'The amulet, for seniority and protecting others.',
    'The bundle of roots, for getting to the bottom of things.',
    'The winnowing fan, for conviction that is hard to shake.',
    'The elephant’s tusk, for victories that come late and last.',
    'The ear, for learning by listening.',
    'The drum, for rhythm, generosity and good company.',
    'The empty circle, for privacy and patient repair.',
    'The two faces, for fierce ideals behind a quiet manner.',
    'The serpent of the deep, for calm and endurance.',
    'The fish, for seeing others safely to the end of a journey.',
  ],
} as const;
