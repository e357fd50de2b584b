import { Alert } from 'react-native';

import { showConfirmation } from './confirmation';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = showConfirmation({
    title: 'Delete this event?',
    message: 'Its reminder is cancelled too.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, options, getButton: (text) => buttons.find((button) => button.text === text) };
}

it.each([
  ['Delete', true],
  ['Keep', false],
])('resolves a press on %s with %s', async (label, expected) => {
  const { result, getButton } = openDialog();

  getButton(label).onPress();

  await expect(result).resolves.toBe(expected);
});

it('resolves with false when the Android back button dismisses the dialog', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  await expect(result).resolves.toBe(false);
});

it('gives a destructive action the destructive style', () => {
  expect(openDialog().getButton('Delete').style).toBe('destructive');
});
