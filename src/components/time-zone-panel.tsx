import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import type { CityIndex } from '../database/cities/city-search';
import { listTimeZones } from '../domain/time/time-zone';
import { formatTimeZone } from '../i18n/format';
import { t } from '../i18n/i18n';
import { loadedCityIndexAtom } from '../state/city-index';
import { Banner } from '../ui/banner';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { SearchField } from '../ui/search-field';
import { SheetPanel } from '../ui/sheet';

const MAXIMUM_RESULT_COUNT = 20;

/** Returns the zones of the cities that match query, then the zones whose name contains it. */
function searchTimeZones(query: string, cityIndex: CityIndex | null): string[] {
  const searchText = formatTimeZone(query.trim()).toLowerCase();
  const cityZones = cityIndex?.searchCities(query).map((city) => city.timeZone) ?? [];
  const namedZones = listTimeZones().filter((timeZone) =>
    formatTimeZone(timeZone).toLowerCase().includes(searchText),
  );
  return [...new Set([...cityZones, ...namedZones])].slice(0, MAXIMUM_RESULT_COUNT);
}

interface TimeZonePanelProps {
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZonePanel({ onSelect, onClose }: TimeZonePanelProps): ReactElement {
  const [query, setQuery] = useState('');
  const timeZones = searchTimeZones(query, useAtomValue(loadedCityIndexAtom) ?? null);
  return (
    <SheetPanel
      isFullHeight
      title={t('location.manual.timeZone')}
      onClose={onClose}
      header={
        <SearchField
          label={t('location.manual.timeZoneSearch')}
          value={query}
          onChange={setQuery}
        />
      }
    >
      {timeZones.length === 0 ? (
        <Banner message={t('location.manual.timeZoneNoMatch')} />
      ) : (
        <ListCard>
          {timeZones.map((timeZone) => (
            <ListRow
              key={timeZone}
              title={formatTimeZone(timeZone)}
              trailing={null}
              onPress={() => onSelect(timeZone)}
            />
          ))}
        </ListCard>
      )}
    </SheetPanel>
  );
}
