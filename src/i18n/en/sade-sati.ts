export const sadeSati = {
  title: 'Sade Sati',
  subtitle: 'Saturn’s 7½ years',
  statuses: { active: 'Active', paused: 'Paused', inactive: 'Not active' },
  phases: {
    rising: {
      name: 'Rising',
      title: 'Rising phase',
      summary: 'Old arrangements loosen. Simplify what you can, and protect your sleep.',
      description:
        'Saturn enters the sign before your Moon. Commitments you have outgrown begin to feel heavy, which makes it easier to see what to put down.',
    },
    peak: {
      name: 'Peak',
      title: 'Peak phase',
      summary: 'Life feels weightier and more real. Keep a steady routine, and accept help.',
      description:
        'Saturn crosses your Moon sign. You may be given more to carry, and find that you can. Many people look back on these years as the ones in which they grew up.',
    },
    setting: {
      name: 'Setting',
      title: 'Setting phase',
      summary:
        'The load begins to lift. Put home and family matters in order, and keep what works.',
      description:
        'Saturn moves to the sign after your Moon. Attention turns to family, speech and what you rely on, and the habits you built start to repay the effort.',
    },
  },
  paused: 'Saturn has stepped out of your three signs for a while. The cycle resumes on {{date}}.',
  previousEnd: 'Your last one ended in {{date}}.',
  nextStart: 'The next begins in {{date}}.',
  firstStart: 'Your first begins in {{date}}.',
  progress: 'Sade Sati progress',
  alternatives: {
    rising: 'If your Moon is in {{sign}} instead, Sade Sati is in its rising phase.',
    peak: 'If your Moon is in {{sign}} instead, Sade Sati is in its peak phase.',
    setting: 'If your Moon is in {{sign}} instead, Sade Sati is in its setting phase.',
    paused: 'If your Moon is in {{sign}} instead, Sade Sati is paused.',
    inactive: 'If your Moon is in {{sign}} instead, Sade Sati is not active.',
  },
  headline: 'A season for growing steadier',
  introduction:
    'Saturn takes about seven and a half years to cross your Moon sign, {{sign}}, and the sign on either side. It comes to everyone, roughly every thirty years.',
  phasesTitle: 'The three phases',
  saturnInSign: 'Saturn in {{sign}}',
  cyclesTitle: 'Across your lifetime',
  nextCycle: 'Next',
  gap: 'Pause',
  retrogradeNote:
    'Saturn appears to move backwards for part of each year, so a phase can pause or return. The progress bar shows pauses in gold.',
} as const;
