import type { BirthDetails } from '../../src/domain/chart/birth-details';
import { buildProfile } from './builders';

/** Returns the default profile with overrides applied to its birth details. */
export function buildProfileWithBirth(overrides: Partial<BirthDetails>) {
  const profile = buildProfile();
  return { ...profile, birth: { ...profile.birth, ...overrides } };
}
