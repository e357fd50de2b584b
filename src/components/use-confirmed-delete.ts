import { t } from '../i18n/i18n';
import { useServices } from '../state/store';
import { useSubmit } from './use-submit';

interface DeleteQuestion {
  title: string;
  message: string;
  confirmLabel?: string;
}

/** Wraps deleteData so that it runs only after the user confirms question. */
export function useConfirmedDelete(
  question: DeleteQuestion,
  deleteData: () => void | Promise<void>,
): () => Promise<void> {
  const services = useServices();
  return useSubmit(
    async () => {
      const isConfirmed = await services.showConfirmation({
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
        ...question,
      });
      if (isConfirmed) {
        await deleteData();
      }
    },
    { failureMessage: t('common.deleteFailed') },
  );
}
