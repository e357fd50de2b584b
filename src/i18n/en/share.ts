import { archetypes } from './archetypes';

export const share = {
  cardType: 'Card',
  cardTypes: { hora: 'Hora', archetype: 'Archetype', chapter: 'Chapter' },
  preview: 'Card preview: {{description}}',
  privacyNote: 'Cards never show your birth details or your location.',
  submit: 'Share image',
  rendering: 'Preparing your image…',
  failed: 'Couldn’t share. Try again.',
  archetypes,
  horaKeywords: {
    sun: ['Purpose', 'Clarity', 'Presence'],
    moon: ['Rest', 'Feeling', 'Home'],
    mars: ['Energy', 'Courage', 'Craft'],
    mercury: ['Words', 'Wit', 'Detail'],
    jupiter: ['Wisdom', 'Growth', 'Generosity'],
    venus: ['Warmth', 'Beauty', 'Harmony'],
    saturn: ['Patience', 'Depth', 'Resolve'],
  },
  chapter: {
    overline: 'My life chapter',
    duration: '{{years}}-year Mahadasha',
    antardasha: 'Now in its {{planet}} period',
    approximate:
      'Without a birth time your chapter is approximate, so the card leaves out the period within it.',
    alternatives:
      'Without a birth time this is approximate: your chapter could also be {{planets}}.',
    themes: {
      sun: 'Learning to stand in my own light.',
      moon: 'Finding out where, and with whom, I am at home.',
      mars: 'Building courage, and choosing what deserves it.',
      mercury: 'Staying curious, and finding the words.',
      jupiter: 'Growing into a wider, more generous life.',
      venus: 'Making room for love and for beautiful things.',
      saturn: 'Building slowly what is meant to last.',
      rahu: 'Following my ambition past the edge of the map.',
      ketu: 'Travelling lighter, and looking further in.',
    },
  },
} as const;
