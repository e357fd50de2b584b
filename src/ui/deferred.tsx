import { type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts and updates children in a background render, after the rest of the screen has appeared.
 * For content below the fold that holds no form control.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
