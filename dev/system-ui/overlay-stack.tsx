import { atom, createStore, useAtomValue } from 'jotai';
import { type ComponentType, Fragment, type ReactNode } from 'react';

interface OverlayStack {
  /** Shows the element that render returns until it calls close, and resolves with close's argument. */
  showOverlay<Result = void>(
    render: (close: (result: Result) => void) => ReactNode,
  ): Promise<Result>;
  /** Renders the open overlays, oldest first. */
  Outlet: ComponentType;
}

/** Lets a service, which is called outside React, show a dialog or a banner. */
export function createOverlayStack(): OverlayStack {
  const store = createStore();
  const overlaysAtom = atom<{ id: number; element: ReactNode }[]>([]);
  let nextId = 0;

  return {
    showOverlay: (render) =>
      new Promise((resolve) => {
        const id = nextId++;
        const element = render((result) => {
          store.set(overlaysAtom, (overlays) => overlays.filter((overlay) => overlay.id !== id));
          resolve(result);
        });
        store.set(overlaysAtom, (overlays) => [...overlays, { id, element }]);
      }),
    Outlet() {
      const overlays = useAtomValue(overlaysAtom, { store });
      return overlays.map(({ id, element }) => <Fragment key={id}>{element}</Fragment>);
    },
  };
}
