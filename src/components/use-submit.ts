import { useRef } from 'react';

import { t } from '../i18n/i18n';
import { useServices } from '../state/store';

interface SubmitOptions {
  successMessage?: string;
  failureMessage?: string;
  /** Ignores calls after the first success, for an action that closes its screen. */
  isSingleUse?: boolean;
}

/**
 * Wraps an action that writes data or calls the device. A failure is logged and shown as a toast,
 * and the caller's state is left as it is. Calls are ignored while the action runs.
 */
export function useSubmit<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => void | Promise<void>,
  {
    successMessage,
    failureMessage = t('common.saveFailed'),
    isSingleUse = false,
  }: SubmitOptions = {},
): (...actionArguments: Arguments) => Promise<void> {
  const services = useServices();
  const isLockedRef = useRef(false);

  return async (...actionArguments) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    try {
      await action(...actionArguments);
      isLockedRef.current = isSingleUse;
      if (successMessage !== undefined) {
        services.showToast({ kind: 'success', title: successMessage });
      }
    } catch (error) {
      isLockedRef.current = false;
      services.logError(error);
      services.showToast({ kind: 'error', title: failureMessage });
    }
  };
}
