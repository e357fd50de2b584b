/** One archetype per hora lord and signal. Only a supportive sentence may start anything new. */
export const archetypes = {
  sun: {
    supportive: {
      name: 'The Sovereign',
      sentence: 'Stand where you can be seen, and say what you have decided.',
    },
    neutral: {
      name: 'The Lamplighter',
      sentence: 'Keep one thing well lit, and let the rest wait in the shade.',
    },
    care: {
      name: 'The Witness',
      sentence: 'Let someone else shine, and notice what the light shows.',
    },
  },
  moon: {
    supportive: {
      name: 'The Host',
      sentence: 'Open the door, and set a place for someone you have missed.',
    },
    neutral: {
      name: 'The Dreamer',
      sentence: 'Let your mind drift, and see what the tide brings back.',
    },
    care: { name: 'The Harbour', sentence: 'Stay in calm water while the mood blows through.' },
  },
  mars: {
    supportive: {
      name: 'The Pathfinder',
      sentence: 'Take the hard step first, while your nerve is fresh.',
    },
    neutral: { name: 'The Smith', sentence: 'Put your heat into the work already on the anvil.' },
    care: {
      name: 'The Sentinel',
      sentence: 'Hold your ground, and save your strength for what matters.',
    },
  },
  mercury: {
    supportive: {
      name: 'The Messenger',
      sentence: 'Say it simply, and send it while the words are clear.',
    },
    neutral: {
      name: 'The Scribe',
      sentence: 'Put the details in order, and the meaning will follow.',
    },
    care: { name: 'The Listener', sentence: 'Hear the whole story before you reach for a reply.' },
  },
  jupiter: {
    supportive: {
      name: 'The Mentor',
      sentence: 'Ask the bigger question, and be generous with the answer.',
    },
    neutral: {
      name: 'The Scholar',
      sentence: 'Return to a page you know, and find what you missed.',
    },
    care: { name: 'The Steward', sentence: 'Look after the promises that you have already made.' },
  },
  venus: {
    supportive: {
      name: 'The Peacemaker',
      sentence: 'Offer the first kind word, and meet them halfway.',
    },
    neutral: {
      name: 'The Artisan',
      sentence: 'Give the thing in your hands one more loving polish.',
    },
    care: {
      name: 'The Admirer',
      sentence: 'Enjoy what is lovely without needing to make it yours.',
    },
  },
  saturn: {
    supportive: {
      name: 'The Architect',
      sentence: 'Lay one stone so true that the years can rest on it.',
    },
    neutral: {
      name: 'The Gardener',
      sentence: 'Tend what you planted, and let time do its share.',
    },
    care: { name: 'The Hermit', sentence: 'Set the load down, and keep the quiet company.' },
  },
} as const;
