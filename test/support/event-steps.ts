import { screen, within } from '@testing-library/react-native';

import type { User } from './pickers';
import { createPrefixPattern } from './prefix-pattern';
import { openTab, pressButton } from './press-button';

export async function openNewEventForm(user: User) {
  await openTab(user, 'Plan');
  await pressButton(user, 'Add event');
}

export async function enterEventTitle(user: User, title: string) {
  await user.paste(screen.getByLabelText('Title'), title);
}

export async function selectOption(user: User, groupLabel: string, name: string) {
  const group = screen.getByLabelText(createPrefixPattern(groupLabel));
  await user.press(within(group).getByRole('radio', { name }));
}

/** Saves an event with the form's default start and reminder. */
export async function addEvent(user: User, title: string) {
  await openNewEventForm(user);
  await enterEventTitle(user, title);
  await pressButton(user, 'Save event');
}

export async function openEvent(user: User, title: string, filter = 'Upcoming') {
  await openTab(user, 'Plan');
  await selectOption(user, 'Events to show', filter);
  await pressButton(user, createPrefixPattern(`${title},`));
}

export async function openEditEventForm(user: User, title: string, filter?: string) {
  await openEvent(user, title, filter);
  await pressButton(user, 'Edit');
}

export async function deleteEvent(user: User, title: string) {
  await openEvent(user, title);
  await pressButton(user, 'Delete');
  // The second press answers the confirmation.
  await pressButton(user, 'Delete');
}
