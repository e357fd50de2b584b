import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

async function openHoraCard() {
  const app = await renderApp();
  await pressButton(app.user, 'Share');
  await app.user.press(screen.getByRole('radio', { name: 'Hora' }));
  return app;
}

describe('acceptance check 11: share card', () => {
  it('previews the hora card', async () => {
    await openHoraCard();

    expect(screen.getByRole('img', { name: /^Card preview: .*Jupiter hour/ })).toBeOnTheScreen();
  });

  it('passes the captured image to the system share sheet', async () => {
    const { sharer, user } = await openHoraCard();

    await pressButton(user, 'Share image');

    expect(sharer.getSharedImageUris()).toEqual(['file:///cache/capture-1.png']);
  });
});
