import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { computeAyanamsa } from '../../domain/astronomy/ayanamsa';
import { getBirthInstant, getBirthOffsetSeconds } from '../../domain/chart/birth-details';
import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import { getUtcOffsetSeconds } from '../../domain/time/time-zone';
import { formatCoordinates, formatUtcOffset } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { currentCityAtom } from '../../state/location';
import { profileAtom } from '../../state/profile';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { ValueRow } from '../../ui/value-row';

export function CurrentInputs(): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const now = useAtomValue(currentMinuteAtom);
  return (
    <Section title={t('method.inputs.currentTitle')}>
      {city ? (
        <InputTable
          city={city}
          instant={now}
          utcOffsetSeconds={getUtcOffsetSeconds(now, city.timeZone)}
        />
      ) : (
        <Banner message={t('method.inputs.noCity')} />
      )}
    </Section>
  );
}

export function BirthInputs(): ReactElement {
  const { birth } = useAtomValue(profileAtom);
  return (
    <Section title={t('method.inputs.birthTitle')}>
      <InputTable
        city={birth.city}
        instant={getBirthInstant(birth)}
        utcOffsetSeconds={getBirthOffsetSeconds(birth)}
      />
      <GlossaryLinks terms={['ayanamsa']} />
    </Section>
  );
}

interface InputTableProps {
  city: City;
  instant: Instant;
  utcOffsetSeconds: number;
}

function InputTable({ city, instant, utcOffsetSeconds }: InputTableProps): ReactElement {
  return (
    <ListCard>
      <ValueRow label={t('method.inputs.city')} value={city.name} />
      <ValueRow label={t('method.inputs.coordinates')} value={formatCoordinates(city)} />
      <ValueRow label={t('method.inputs.timeZone')} value={city.timeZone} />
      <ValueRow label={t('method.inputs.utcOffset')} value={formatUtcOffset(utcOffsetSeconds)} />
      <ValueRow
        label={t('method.inputs.ayanamsa')}
        value={t('method.inputs.ayanamsaValue', { degrees: computeAyanamsa(instant).toFixed(4) })}
      />
    </ListCard>
  );
}
