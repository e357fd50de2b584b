import { screen } from '@testing-library/react-native';

import type { User } from './pickers';
import { createPrefixPattern } from './prefix-pattern';

/** Searches the open city picker for cityName and selects the first result of that name. */
export async function selectCity(user: User, cityName: string) {
  await user.paste(screen.getByPlaceholderText('Search for a town or city'), cityName);
  const results = await screen.findAllByRole('button', {
    name: new RegExp(`^${cityName}, (?!change location)`),
  });
  await user.press(results[0]);
}

/** Sets the city field whose accessible name starts with fieldLabel. */
export async function pickCity(user: User, fieldLabel: string, cityName: string) {
  await user.press(screen.getByRole('button', { name: createPrefixPattern(fieldLabel) }));
  await selectCity(user, cityName);
}
