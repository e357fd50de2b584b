/** The traditional classification of a choghadiya, a tara or a house of the Moon. */
export type Quality = 'good' | 'neutral' | 'bad';
