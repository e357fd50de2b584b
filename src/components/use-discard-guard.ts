import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '../i18n/i18n';
import { useServices } from '../state/store';

/**
 * Asks for confirmation before the screen is removed while hasUnsavedChanges is true. Returns a
 * function that disables the guard, to be called after a save or a delete and before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const services = useServices();
  const isEnabledRef = useRef(true);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isEnabledRef.current) {
      const isConfirmed = await services.showConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isEnabledRef.current = false;
  };
}
