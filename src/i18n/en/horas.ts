/** What each planet's hour is for. No ongoingActions entry starts anything new. */
export const horas = {
  hourName: '{{planet}} hour',
  current: 'current hour',
  suggestedActions: 'Suited to this hour',
  sun: {
    summary: 'The Sun’s hour favours visibility, authority and clear decisions.',
    actions: ['Take the lead', 'Meet a senior', 'Decide'],
    ongoingActions: ['Review priorities', 'Sign off old work', 'Stretch'],
  },
  moon: {
    summary: 'The Moon’s hour favours rest, care and the people closest to you.',
    actions: ['Rest', 'Call family', 'Cook or share a meal'],
    ongoingActions: ['Take a break', 'Tidy your space', 'Listen'],
  },
  mars: {
    summary: 'Mars’s hour favours effort, courage and work done with the hands.',
    actions: ['Tackle a hard task', 'Exercise', 'Compete'],
    ongoingActions: ['Clear a backlog', 'Exercise', 'Repair'],
  },
  mercury: {
    summary: 'Mercury’s hour favours clear words, figures and quick exchanges.',
    actions: ['Send the message', 'Negotiate', 'Study'],
    ongoingActions: ['Proofread', 'Sort your inbox', 'Check figures'],
  },
  jupiter: {
    summary: 'Jupiter’s hour favours the long view, good counsel and promises.',
    actions: ['Make plans', 'Ask advice', 'Give your word'],
    ongoingActions: ['Read', 'Revisit a plan', 'Thank a teacher'],
  },
  venus: {
    summary: 'Venus’s hour favours warmth, agreement and making things well.',
    actions: ['Make peace', 'Agree terms', 'Create'],
    ongoingActions: ['Polish a draft', 'Enjoy music', 'Tend your home'],
  },
  saturn: {
    summary: 'Saturn’s hour favours patience, limits and quiet, steady work.',
    actions: ['Reflect', 'Set a boundary', 'Do slow work'],
    ongoingActions: ['Keep to routine', 'Declutter', 'Close loose ends'],
  },
} as const;
