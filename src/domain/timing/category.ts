import type { Planet } from '../astronomy/planet';

export const CATEGORIES = [
  'communication',
  'planning',
  'rest',
  'reflection',
  'commitment',
  'restraint',
] as const;

export type Category = (typeof CATEGORIES)[number];

interface CategoryPlanets {
  favorable: readonly Planet[];
  adverse: readonly Planet[];
}

/** The hora lords that raise and lower the score of each category. Ketu rules no hora. */
export const CATEGORY_PLANETS: Record<Category, CategoryPlanets> = {
  communication: { favorable: ['mercury'], adverse: ['mars', 'saturn'] },
  planning: { favorable: ['jupiter', 'mercury'], adverse: ['mars'] },
  rest: { favorable: ['moon'], adverse: ['sun', 'mars'] },
  reflection: { favorable: ['saturn', 'ketu'], adverse: ['mars'] },
  commitment: { favorable: ['venus', 'jupiter'], adverse: ['mars', 'saturn'] },
  restraint: { favorable: ['saturn'], adverse: ['sun', 'mars'] },
};
