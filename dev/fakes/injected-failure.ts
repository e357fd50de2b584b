/** The tests' console checks ignore messages that contain this prefix. */
export const INJECTED_FAILURE_PREFIX = 'Injected failure';

export function createInjectedFailure(operationName: string): Error {
  return new Error(`${INJECTED_FAILURE_PREFIX} in ${operationName}`);
}
