import type { ReactElement } from 'react';

import type { Confirmation } from '../../src/services';
import { Button } from '../../src/ui/button';
import { SystemDialog } from './system-dialog';

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onClose(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  confirmation,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <SystemDialog
      title={title}
      message={message}
      onClose={() => onClose(false)}
      buttons={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
        </>
      }
    />
  );
}
