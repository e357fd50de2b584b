import { type ReactElement, useState } from 'react';

import type { City } from '../domain/location';
import { t } from '../i18n/i18n';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';
import { TextButton } from '../ui/text-button';
import { CitySearchResults } from './city-search-results';
import { CoordinatesForm } from './coordinates-form';

interface CityPickerProps {
  title: string;
  onSelect(city: City): void;
  onClose(): void;
}

/** A sheet that searches the bundled cities, or takes the coordinates of an unlisted one. */
export function CityPicker({ title, onSelect, onClose }: CityPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);

  if (isEnteringCoordinates) {
    return (
      <Sheet
        isFullHeight
        title={t('location.manual.title')}
        onClose={() => setIsEnteringCoordinates(false)}
      >
        <CoordinatesForm initialName={query.trim()} onSubmit={onSelect} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isFullHeight
      title={title}
      onClose={onClose}
      footer={
        <TextButton
          hasChevron
          label={t('location.picker.enterCoordinates')}
          onPress={() => setIsEnteringCoordinates(true)}
        />
      }
      header={
        <SearchField
          autoFocus
          label={t('location.picker.placeholder')}
          value={query}
          onChange={setQuery}
        />
      }
    >
      <CitySearchResults query={query} onSelect={onSelect} />
    </Sheet>
  );
}
