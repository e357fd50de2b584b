import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';

import { normalizeSearchText } from '../database/search-text';
import { listTimeZones } from '../domain/time/time-zone';
import { t } from '../i18n/i18n';
import { ListCard } from '../ui/card';
import { Field, type FieldProps } from '../ui/field';
import { ListRow } from '../ui/list-row';
import { SearchField } from '../ui/search-field';
import { SelectField } from '../ui/select-field';
import { useDisclosure } from '../ui/use-disclosure';

const MAXIMUM_RESULT_COUNT = 6;

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

function searchTimeZones(query: string): string[] {
  const searchText = formatTimeZone(normalizeSearchText(query.trim()));
  return listTimeZones()
    .filter((timeZone) => formatTimeZone(timeZone).toLowerCase().includes(searchText))
    .slice(0, MAXIMUM_RESULT_COUNT);
}

interface TimeZoneFieldProps extends FieldProps {
  value: string | null;
  onChange(timeZone: string): void;
}

/** Shows an IANA zone, and turns into a search of all zones when pressed. */
export function TimeZoneField({
  value,
  onChange,
  ...fieldProps
}: TimeZoneFieldProps): ReactElement {
  const [query, setQuery] = useState('');
  const search = useDisclosure();

  if (!search.isOpen) {
    return (
      <SelectField
        {...fieldProps}
        icon={Globe}
        displayValue={value && formatTimeZone(value)}
        placeholder={t('location.manual.timeZonePlaceholder')}
        onPress={search.open}
      />
    );
  }

  const timeZones = searchTimeZones(query);
  return (
    <Field
      {...fieldProps}
      hint={timeZones.length === 0 ? t('location.manual.timeZoneNoMatch') : undefined}
    >
      <SearchField
        autoFocus
        label={t('location.manual.timeZoneSearch')}
        value={query}
        onChange={setQuery}
      />
      {timeZones.length > 0 && (
        <ListCard>
          {timeZones.map((timeZone) => (
            <ListRow
              key={timeZone}
              title={formatTimeZone(timeZone)}
              trailing={null}
              onPress={() => {
                search.close();
                onChange(timeZone);
              }}
            />
          ))}
        </ListCard>
      )}
    </Field>
  );
}
