import * as Burnt from 'burnt';

import { showToast } from './toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

it.each([
  ['success', 'done'],
  ['error', 'error'],
])('shows a toast of kind %s with the %s preset', (kind, preset) => {
  showToast({ kind, title: 'Title' });

  expect(Burnt.toast).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Title', preset }));
});
