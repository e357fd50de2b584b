import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { t } from '../i18n/i18n';
import { EmptyState } from '../ui/empty-state';
import { useDisclosure } from '../ui/use-disclosure';
import { CityPicker } from './city-picker';
import { LocationChoices, useCitySubmit } from './location-choices';

/** Replaces content that needs a location while the user has none. */
export function CityPrompt({ onChosen }: { onChosen?(): void }): ReactElement {
  const picker = useDisclosure();
  const pickerTitle = t('location.picker.currentCityTitle');
  const submitCity = useCitySubmit(() => {
    picker.close();
    onChosen?.();
  });
  return (
    <EmptyState
      icon={MapPin}
      title={t('location.prompt.title')}
      message={t('location.prompt.message')}
    >
      <LocationChoices onChosen={onChosen} onOpenCityPicker={picker.open} />
      {picker.isOpen && (
        <CityPicker title={pickerTitle} onSelect={submitCity} onClose={picker.close} />
      )}
    </EmptyState>
  );
}
