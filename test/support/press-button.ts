import { screen } from '@testing-library/react-native';

import type { User } from './pickers';

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(user: User, name: string) {
  await pressButton(user, name);
}
