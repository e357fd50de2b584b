import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo, useState } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { OmittedMoonFactorsBanner } from '../../components/omitted-moon-factors-banner';
import {
  addMonths,
  type CivilDate,
  clampToSupportedDates,
  getMonth,
} from '../../domain/time/civil-date';
import type { RootScreenProps } from '../../routes';
import { Deferred } from '../../ui/deferred';
import { Screen } from '../../ui/screen';
import { createDayParams, currentDateAtom } from './current-date';
import { MonthEvents, MonthMoonDates } from './month-agenda';
import { MonthGrid } from './month-grid';
import { MonthLegend } from './month-legend';
import { createMonthPlanAtom } from './month-plan';
import { MonthSelector } from './month-selector';
import { SwipeArea } from './swipe-area';

export function MonthPlannerScreen({
  navigation,
  route,
}: RootScreenProps<'MonthPlanner'>): ReactElement {
  const currentDate = useAtomValue(currentDateAtom);
  const [month, setMonth] = useState(getMonth(route.params.date));
  const plan = useAtomValue(useMemo(() => createMonthPlanAtom(month), [month]));

  function shiftMonth(step: number): void {
    setMonth(getMonth(clampToSupportedDates(`${addMonths(month, step)}-01`)));
  }

  function showDate(date: CivilDate): void {
    navigation.popTo('Tabs', { screen: 'Day', params: createDayParams(date, currentDate) });
  }

  return (
    <Screen header={<MonthSelector month={month} onChange={setMonth} onShift={shiftMonth} />}>
      <SwipeArea testId="month-swipe" onSwipe={shiftMonth}>
        <MonthGrid days={plan.days} selectedDate={route.params.date} onSelect={showDate} />
      </SwipeArea>
      <Deferred>
        <MonthLegend hasRatings={plan.days.some(({ signal }) => signal !== null)} />
        <OmittedMoonFactorsBanner />
        <MonthEvents events={plan.events} />
        <MonthMoonDates days={plan.days} onSelect={showDate} />
        <GlossaryLinks terms={['tarabala', 'chandrabala', 'chandrashtama']} />
        <GuidanceNote />
      </Deferred>
    </Screen>
  );
}
