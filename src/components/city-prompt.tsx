import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { t } from '../i18n/i18n';
import { EmptyState } from '../ui/empty-state';
import { LocationChoices } from './location-choices';

/** Replaces content that needs a location while the user has none. */
export function CityPrompt({ onChosen }: { onChosen?(): void }): ReactElement {
  return (
    <EmptyState
      icon={MapPin}
      title={t('location.prompt.title')}
      message={t('location.prompt.message')}
    >
      <LocationChoices onChosen={onChosen} />
    </EmptyState>
  );
}
