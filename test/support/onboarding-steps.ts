import { fireEventAsync, screen } from '@testing-library/react-native';

import { pickCity } from './city-steps';
import { pickDate, pickTime, type User } from './pickers';
import { pressButton } from './press-button';

interface BirthInput {
  date?: string;
  /** null switches on "I don’t know my birth time". */
  time?: string | null;
  city?: string;
}

/** Navigates from the welcome screen to a filled, unsaved birth form. */
export async function enterBirthDetails(
  user: User,
  { date = '1990-05-14', time = '06:30', city = 'Pune' }: BirthInput = {},
) {
  await pressButton(user, 'Enter birth details');
  await pickDate(user, 'Date', date);
  if (time === null) {
    await fireEventAsync(screen.getByLabelText('I don’t know my birth time'), 'valueChange', true);
  } else {
    await pickTime(user, 'Time', time);
  }
  await pickCity(user, 'Place', city);
}
