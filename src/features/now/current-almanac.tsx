import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { MoonToday } from '../../components/moon-today';
import { PanchangaSummary } from '../../components/panchanga-summary';
import { PANCHANGA_TERMS } from '../../components/panchanga-terms';
import type { City } from '../../domain/location';
import { ceilToMinute } from '../../domain/time/instant';
import { getDateInterval } from '../../domain/time/time-zone';
import { computeAlmanac, narrowAlmanac } from '../../domain/timing/almanac';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { dayViewAtom } from '../../state/day-view';
import { timeZoneAtom, todayAtom } from '../../state/location';
import { natalContextAtom } from '../../state/profile';
import { Section } from '../../ui/section';

const todayIntervalAtom = atom((get) => getDateInterval(get(todayAtom), get(timeZoneAtom)));

const todayAlmanacAtom = atom((get) =>
  computeAlmanac(get(todayIntervalAtom), get(natalContextAtom)),
);

/** The minute in which a panchanga element last changed today, or else midnight. */
const lastChangeAtom = atom((get) => {
  const almanac = get(todayAlmanacAtom);
  const pastChanges = PANCHANGA_TERMS.flatMap(({ kind }) => almanac[kind])
    .map(({ end }) => ceilToMinute(end))
    .filter((change) => change <= get(currentMinuteAtom));
  return Math.max(get(todayIntervalAtom).start, ...pastChanges);
});

const currentAlmanacAtom = atom((get) => narrowAlmanac(get(todayAlmanacAtom), get(lastChangeAtom)));

/** The Moon factors and the panchanga that are in force now. */
export function CurrentAlmanac({ city }: { city: City }): ReactElement {
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const almanac = useAtomValue(currentAlmanacAtom);
  const setDayView = useSetAtom(dayViewAtom);

  function openAlmanac(): void {
    setDayView('almanac');
    navigation.navigate('Tabs', { screen: 'Day', params: { date: undefined } });
  }

  return (
    <>
      <MoonToday date={today} almanac={almanac} />
      <Section
        title={t('almanac.title')}
        action={{ label: t('almanac.open'), onPress: openAlmanac }}
      >
        <PanchangaSummary date={today} almanac={almanac} latitude={city.latitude} />
      </Section>
    </>
  );
}
