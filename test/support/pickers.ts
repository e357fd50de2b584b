import { screen, type userEvent, within } from '@testing-library/react-native';

import { createPrefixPattern } from './prefix-pattern';

export type User = ReturnType<typeof userEvent.setup>;

async function pickValue(user: User, fieldLabel: string, value: string) {
  await user.press(screen.getByRole('button', { name: createPrefixPattern(fieldLabel) }));
  const picker = within(screen.getByTestId('picker'));
  await user.paste(picker.getByTestId('picker-input'), value);
  await user.press(picker.getByRole('button', { name: 'Done' }));
}

/** Sets the field whose accessible name starts with fieldLabel to date ('YYYY-MM-DD'). */
export function pickDate(user: User, fieldLabel: string, date: string) {
  return pickValue(user, fieldLabel, date);
}

/** Sets the field whose accessible name starts with fieldLabel to time ('HH:mm'). */
export function pickTime(user: User, fieldLabel: string, time: string) {
  return pickValue(user, fieldLabel, time);
}
