import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openPreview, openTab } from './support/steps';

test('shows the validator button without scrolling while Sade Sati is inactive', async ({
  page,
}) => {
  await openPreview(page, { sample: 'profile' });

  await openTab(page, 'Chapters');

  const button = page.getByRole('button', { name: 'Validate past event' });
  await expect(button).toBeInViewport({ ratio: 1 });
});
