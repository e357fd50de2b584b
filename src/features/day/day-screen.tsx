import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';

import { CityPrompt } from '../../components/city-prompt';
import { TabHeader } from '../../components/tab-header';
import { addDays, type CivilDate, clampToSupportedDates } from '../../domain/time/civil-date';
import { computeVedicDay } from '../../domain/timing/vedic-day';
import { t } from '../../i18n/i18n';
import type { TabScreenProps } from '../../routes';
import { dayViewAtom } from '../../state/day-view';
import { currentCityAtom } from '../../state/location';
import { Screen } from '../../ui/screen';
import { AlmanacView } from './almanac-view';
import { CategoryChips } from './category-chips';
import { createDayParams, currentDateAtom } from './current-date';
import { DayHeader } from './day-header';
import { HoursView } from './hours-view';
import { PolarHoursView } from './polar-hours-view';
import { SwipeArea } from './swipe-area';

export function DayScreen({ navigation, route }: TabScreenProps<'Day'>): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const currentDate = useAtomValue(currentDateAtom);
  const view = useAtomValue(dayViewAtom);
  const date = route.params?.date ?? currentDate;
  const day = useMemo(() => city && computeVedicDay(date, city), [city, date]);

  function selectDate(selectedDate: CivilDate): void {
    navigation.setParams(createDayParams(clampToSupportedDates(selectedDate), currentDate));
  }

  if (!city) {
    return (
      <Screen safeEdges={['top']} header={<TabHeader title={t('navigation.tabs.Day')} />}>
        <CityPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      safeEdges={['top']}
      isScrollable={false}
      header={
        <>
          <DayHeader date={date} onSelectDate={selectDate} />
          {view === 'hours' && day && <CategoryChips />}
        </>
      }
    >
      <SwipeArea isFlexible testId="day-swipe" onSwipe={(step) => selectDate(addDays(date, step))}>
        {view === 'hours' && (day ? <HoursView day={day} /> : <PolarHoursView city={city} />)}
        {view === 'almanac' && <AlmanacView date={date} day={day} city={city} />}
      </SwipeArea>
    </Screen>
  );
}
