import { useEffect, useEffectEvent } from 'react';

/** iOS leaves a Modal on screen when it is dismissed together with a Modal nested in it. */
const DISMISSAL_INTERVAL_MS = 100;

/** In the order in which the sheets opened. */
const closeCallbacks = new Set<() => void>();

/** Registers onClose with closeOpenSheets while the calling sheet is mounted. */
export function useSheetRegistration(onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    const closeSheet = (): void => handleClose();
    closeCallbacks.add(closeSheet);
    return () => {
      closeCallbacks.delete(closeSheet);
    };
  }, []);
}

/** Closes the open sheets one at a time, topmost first. */
export async function closeOpenSheets(): Promise<void> {
  for (const closeSheet of [...closeCallbacks].reverse()) {
    closeSheet();
    await new Promise((resolve) => setTimeout(resolve, DISMISSAL_INTERVAL_MS));
  }
}
