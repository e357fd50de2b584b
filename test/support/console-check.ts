import { format } from 'node:util';

import { INJECTED_FAILURE_PREFIX } from '../../dev/fakes/injected-failure';

// Fails any test that logs an error or a warning, apart from the report of an injected failure.
// A test that expects another one calls jest.spyOn(console, 'error').mockImplementation().

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockClear()
      .mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  const unexpectedMessages = messages.filter((text) => !text.includes(INJECTED_FAILURE_PREFIX));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`);
  }
});
