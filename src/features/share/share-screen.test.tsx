import { screen } from '@testing-library/react-native';

import { buildProfileWithBirth } from '../../../test/support/birth-profile';
import { TROMSO } from '../../../test/support/cities';
import { openTab, pressButton } from '../../../test/support/press-button';
import { createRecordingSharer } from '../../../test/support/recording-fakes';
import { renderApp, type RenderAppOptions } from '../../../test/support/render-app';

/** Goes through Chapters, whose share button needs no city. */
async function openCard(name: string, options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Chapters');
  await pressButton(app.user, 'Share this chapter');
  await app.user.press(screen.getByRole('radio', { name }));
  return app;
}

function getCard() {
  return screen.getByRole('img', { name: /^Card preview/ });
}

describe('cards', () => {
  it('shows the archetype of the current hora and signal', async () => {
    await openCard('Archetype');

    expect(getCard()).toHaveTextContent(/The Mentor/);
  });

  it('shows the lords of the current chapter', async () => {
    await openCard('Chapter');

    expect(getCard()).toHaveTextContent(/Mars.*Now in its Mercury period/);
  });

  it('omits the Antardasha without a birth time', async () => {
    const profile = buildProfileWithBirth({ time: null });

    await openCard('Chapter', { profile });

    expect(getCard()).not.toHaveTextContent(/period/);
  });

  it.each(['Hora', 'Archetype', 'Chapter'])(
    'omits names, cities, years and times from the %s card',
    async (name) => {
      await openCard(name);

      expect(getCard()).not.toHaveTextContent(/Asha|Pune|May|\d{4}|\d:\d\d|%/);
    },
  );

  it.each(['Hora', 'Archetype'])(
    'names an inauspicious period first on the %s card',
    async (name) => {
      await openCard(name, { now: '2027-01-14T14:49:00+05:30' });

      expect(getCard()).toHaveTextContent(/^Rahu Kaal/);
    },
  );

  it('shows the hora card once the city prompt is answered', async () => {
    const { user } = await openCard('Hora', { settings: { manualCity: null } });

    await pressButton(user, 'I’m in Pune');

    expect(getCard()).toHaveTextContent(/Jupiter hour/);
  });

  it('replaces the archetype card with the polar message', async () => {
    await openCard('Archetype', {
      now: '2026-12-21T12:00:00+01:00',
      settings: { manualCity: TROMSO },
    });

    expect(screen.getByRole('heading', { name: /^Planetary hours unavailable/ })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('captures the card at 1080 × 1350', async () => {
    const { sharer, user } = await openCard('Chapter');

    await pressButton(user, 'Share image');

    expect(sharer.getCapturedImages()).toMatchObject([{ width: 1080, height: 1350 }]);
  });

  it('disables the button during the capture', async () => {
    const sharer = {
      ...createRecordingSharer(),
      captureImage: () => new Promise<string>(() => {}),
    };
    const { user } = await openCard('Hora', { services: { sharer } });

    await pressButton(user, 'Share image');

    expect(screen.getByRole('button', { name: 'Preparing your image…' })).toBeDisabled();
  });

  it.each(['failCapture', 'failSharing'] as const)(
    'shows a toast and allows a retry after %s',
    async (method) => {
      const { sharer, toasts, user } = await openCard('Hora');
      sharer[method](true);

      await pressButton(user, 'Share image');

      expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t share. Try again.' }]);
      expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
    },
  );
});
