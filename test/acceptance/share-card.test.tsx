import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

describe('acceptance check 11: share card', () => {
  it('previews the hora card', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Share');
    await user.press(screen.getByRole('radio', { name: 'Hora' }));

    expect(screen.getByRole('img', { name: /^Card preview: .*Jupiter hour/ })).toBeOnTheScreen();
  });

  it('hands the captured image to the system share sheet', async () => {
    const { sharer, user } = await renderApp();

    await pressButton(user, 'Share');
    await pressButton(user, 'Share image');

    expect(sharer.getSharedImageUris()).toEqual(['file:///cache/capture-1.png']);
  });
});
