import { AppState } from 'react-native';

import { subscribeToAppState } from './app-state';

function createSubscription() {
  const remove = jest.fn();
  const addEventListener = jest.mocked(AppState.addEventListener).mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = subscribeToAppState(listener);
  return { listener, remove, unsubscribe, emitState: addEventListener.mock.lastCall[1] };
}

it('reports each transition between foreground and background once', () => {
  const { listener, emitState } = createSubscription();

  ['inactive', 'background', 'inactive', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('ignores the inactive state of a permission prompt', () => {
  const { listener, emitState } = createSubscription();

  ['inactive', 'active'].forEach(emitState);

  expect(listener).not.toHaveBeenCalled();
});

it('removes the native listener on unsubscribe', () => {
  const { remove, unsubscribe } = createSubscription();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
