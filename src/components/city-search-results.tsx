import { useAtom } from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, type ReactElement, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';

import type { City } from '../domain/location';
import { formatCityRegion, formatCoordinates, joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { loadedCityIndexAtom } from '../state/city-index';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { useTheme } from '../ui/theme';

/** The rows that fit above the keyboard. */
const VISIBLE_ROW_COUNT = 7;

/** Adds the coordinates when the name and region do not identify city among results. */
function describeCity(city: City, results: City[]): string {
  const region = formatCityRegion(city);
  const matchCount = results.filter(
    (other) => other.name === city.name && other.region === city.region,
  ).length;
  return joinDetails([region, (matchCount > 1 || region === '') && formatCoordinates(city)]);
}

interface CitySearchResultsProps {
  query: string;
  onSelect(city: City): void;
}

export const CitySearchResults = memo(function CitySearchResults({
  query,
  onSelect,
}: CitySearchResultsProps): ReactElement {
  const { colors } = useTheme();
  const [cityIndex, reloadCityIndex] = useAtom(loadedCityIndexAtom);
  const results = useMemo(() => cityIndex?.searchCities(query) ?? [], [cityIndex, query]);

  if (cityIndex === null) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('location.picker.failedTitle')}
        message={t('location.picker.failedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={reloadCityIndex} />
      </EmptyState>
    );
  }
  if (query.trim() === '') {
    return (
      <EmptyState
        icon={Globe}
        title={t('location.picker.hintTitle')}
        message={t('location.picker.hintMessage')}
      />
    );
  }
  if (cityIndex === undefined) {
    return (
      <ActivityIndicator accessibilityLabel={t('location.picker.loading')} color={colors.accent} />
    );
  }
  if (results.length === 0) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('location.picker.noMatchTitle')}
        message={t('location.picker.noMatchMessage')}
      />
    );
  }
  return (
    <ListCard>
      {results.map(({ id, countryCode, population, ...city }, index) => (
        // Index keys let a keystroke update the rows instead of remounting them.
        <Deferred key={index} isUrgent={index < VISIBLE_ROW_COUNT}>
          <ListRow
            title={city.name}
            subtitle={describeCity(city, results)}
            leading={<Icon source={MapPin} color="textSecondary" />}
            trailing={null}
            onPress={() => onSelect(city)}
          />
        </Deferred>
      ))}
    </ListCard>
  );
});
