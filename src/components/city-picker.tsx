import { type ReactElement, useDeferredValue, useState } from 'react';

import type { City } from '../domain/location';
import { t } from '../i18n/i18n';
import { SearchField } from '../ui/search-field';
import { SheetModal, SheetPanel } from '../ui/sheet';
import { TextButton } from '../ui/text-button';
import { useDisclosure } from '../ui/use-disclosure';
import { CitySearchResults } from './city-search-results';
import { CoordinatesPanel } from './coordinates-panel';
import type { CoordinatesValues } from './coordinates-values';

interface CityPickerProps {
  title: string;
  onSelect(city: City): void;
  onClose(): void;
}

/** A sheet that searches the bundled cities, or takes the coordinates of an unlisted one. */
export function CityPicker(props: CityPickerProps): ReactElement {
  return (
    <SheetModal title={props.title} onClose={props.onClose}>
      <CityPickerPanel {...props} />
    </SheetModal>
  );
}

/** The picker as a step of a sheet that is already open. */
export function CityPickerPanel({ title, onSelect, onClose }: CityPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [draft, setDraft] = useState<CoordinatesValues | null>(null);
  const coordinatesStep = useDisclosure();

  if (coordinatesStep.isOpen) {
    return (
      <CoordinatesPanel
        defaultValues={draft ?? { name: query.trim(), latitude: '', longitude: '', timeZone: null }}
        onSubmit={onSelect}
        onClose={(values) => {
          setDraft(values);
          coordinatesStep.close();
        }}
      />
    );
  }
  return (
    <SheetPanel
      isFullHeight
      title={title}
      onClose={onClose}
      header={
        <SearchField label={t('location.picker.placeholder')} value={query} onChange={setQuery} />
      }
      footer={
        <TextButton
          hasChevron
          label={t('location.picker.enterCoordinates')}
          onPress={coordinatesStep.open}
        />
      }
    >
      <CitySearchResults query={deferredQuery} onSelect={onSelect} />
    </SheetPanel>
  );
}
