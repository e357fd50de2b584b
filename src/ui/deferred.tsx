import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  children: ReactNode;
  /** Renders children with their parent, for an item of a list that is above the fold. */
  isUrgent?: boolean;
}

/**
 * Mounts and updates children in a background render, after the rest of the screen has appeared.
 * For content below the fold that holds no form control.
 */
export function Deferred({ children, isUrgent = false }: DeferredProps): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return isUrgent ? children : deferredChildren;
}
