import type { ReactElement } from 'react';

import type { CalendarEvent } from '../../src/services';
import { Button } from '../../src/ui/button';
import { ListCard } from '../../src/ui/card';
import { ListRow } from '../../src/ui/list-row';
import { SystemDialog } from './system-dialog';

interface CalendarDialogProps {
  event: CalendarEvent;
  onClose(): void;
}

export function CalendarDialog({ event, onClose }: CalendarDialogProps): ReactElement {
  const { title, notes, start, end, timeZone } = event;
  const formatter = new Intl.DateTimeFormat(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return (
    <SystemDialog
      title="Calendar"
      message="A phone opens its calendar with this event filled in."
      onClose={onClose}
      buttons={<Button label="Done" onPress={onClose} />}
    >
      <ListCard>
        <ListRow title={title} subtitle={notes} />
        <ListRow title={formatter.formatRange(start, end)} subtitle={timeZone} />
      </ListCard>
    </SystemDialog>
  );
}
