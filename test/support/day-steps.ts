import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { User } from './pickers';
import { openTab } from './press-button';
import { renderApp, type RenderAppOptions } from './render-app';

const HORA_ROW_PATTERN = /^(Sun|Moon|Mars|Mercury|Jupiter|Venus|Saturn), \d/;

/** Launches the app and opens the Day tab. */
export async function renderDay(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Day');
  return app;
}

export function selectOption(user: User, name: string) {
  return user.press(screen.getByRole('radio', { name }));
}

/** Returns the accessible names of the hora rows, with plain spaces. */
export function listHoraLabels(): string[] {
  return screen
    .getAllByLabelText(HORA_ROW_PATTERN)
    .map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

export function fireSwipe(testId: string, translationX: number) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}
