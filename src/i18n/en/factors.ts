export const factors = {
  sheetTitle: 'Why this rating',
  signalWithScore: '{{signal}} · {{score}}',
  base: 'Starting score',
  categorySuits: '{{planet}} hour suits {{category}}',
  categoryAdverse: '{{planet}} hour works against {{category}}',
  choghadiya: '{{name}} choghadiya',
  dashaLordSame: 'The hour of your {{planet}} chapter',
  dashaLordEnemy: 'At odds with your {{planet}} chapter',
  dayLordOwnHora: 'The day lord’s own hour',
  dayLordFriendly: '{{planet}}, the day lord, is friendly',
  total: 'Score',
  scale: 'Supportive from {{supportive}}, with care at {{care}} or less, and neutral in between.',
  tarabala: 'Your star of the day: {{name}} (tarabala)',
  chandrabala: 'Moon {{house}} from yours (chandrabala)',
  qualities: { good: 'Good', neutral: 'Neutral', bad: 'Low' },
  inauspiciousMessage:
    'Tradition keeps {{period}} for routine work and for finishing things, whatever its score.',
} as const;
