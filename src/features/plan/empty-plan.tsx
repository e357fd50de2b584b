import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { EmptyState } from '../../ui/empty-state';
import { AddEventButton } from './add-event-button';
import type { EventFilter } from './event-list-state';

export function EmptyPlan({ filter }: { filter: EventFilter | 'all' }): ReactElement {
  return (
    <EmptyState
      icon={filter === 'past' ? History : CalendarPlus}
      title={t(`plan.empty.${filter}.title`)}
      message={t(`plan.empty.${filter}.message`)}
    >
      <AddEventButton />
    </EmptyState>
  );
}
