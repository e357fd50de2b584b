import { Text, View } from 'react-native';

import { buildEvent, buildJournalEntry } from '../../test/support/builders';
import { openTab } from '../../test/support/press-button';
import { renderApp } from '../../test/support/render-app';

it('renders only the countdown on a tick while every tab is mounted', async () => {
  const app = await renderApp({ events: [buildEvent()], journalEntries: [buildJournalEntry()] });
  for (const tabName of ['Day', 'Chapters', 'Plan', 'Journal', 'Now']) {
    await openTab(app.user, tabName);
  }
  await app.advanceTime(5000);
  // React Native's Jest preset implements Text and View as class components.
  const renderText = jest.spyOn(Text.prototype, 'render');
  const renderView = jest.spyOn(View.prototype, 'render');

  await app.advanceTime(1000);

  const renderedComponents = [...renderText.mock.contexts, ...renderView.mock.contexts];
  expect(renderedComponents.map(({ props }) => props.role)).toEqual(['timer']);
});
