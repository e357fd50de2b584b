export const QUALITIES = ['good', 'neutral', 'bad'] as const;

/** The traditional classification of a choghadiya, a tara or a house of the Moon. */
export type Quality = (typeof QUALITIES)[number];
