import { screen } from '@testing-library/react-native';

import type { User } from './pickers';
import { pressButton } from './press-button';
import { renderApp, type RenderAppOptions } from './render-app';

export async function openAnalysis(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Find a good time');
  return app;
}

export function getQuestionInput() {
  return screen.getByLabelText('Your situation');
}

export async function submitQuestion(user: User, question: string, optionNames: string[] = []) {
  await user.paste(getQuestionInput(), question);
  for (const name of optionNames) {
    await user.press(screen.getByRole('radio', { name }));
  }
  await pressButton(user, 'Find the best times');
}
