import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CityPrompt } from '../../components/city-prompt';
import { GuidanceNote } from '../../components/guidance-note';
import { PolarNotice } from '../../components/polar-notice';
import { TabHeader } from '../../components/tab-header';
import type { Planet } from '../../domain/astronomy/planet';
import { t } from '../../i18n/i18n';
import { currentCityAtom } from '../../state/location';
import { currentTimingAtom, upcomingSunriseAtom } from '../../state/timing';
import { Deferred } from '../../ui/deferred';
import { Screen, SCREEN_CONTENT_STYLE } from '../../ui/screen';
import { PLANET_GRADIENTS } from '../../ui/theme';
import { CurrentAlmanac } from './current-almanac';
import { CurrentFacts } from './current-facts';
import { CurrentGuidance } from './current-guidance';
import { DayTone } from './day-tone';
import { HoraClock } from './hora-clock';
import { NextEvent } from './next-event';
import { NextHoras } from './next-horas';
import { NowActions } from './now-actions';

export function NowScreen(): ReactElement {
  const city = useAtomValue(currentCityAtom);
  const timing = useAtomValue(currentTimingAtom);
  const upcomingSunrise = useAtomValue(upcomingSunriseAtom);

  if (!city || !timing) {
    return (
      <Screen safeEdges={['top']} header={<TabHeader title={t('navigation.tabs.Now')} />}>
        {city ? <PolarNotice city={city} resumeInstant={upcomingSunrise} /> : <CityPrompt />}
        <NowActions variant="secondary" />
        <NextEvent />
        {city && <CurrentAlmanac city={city} />}
        <GuidanceNote />
      </Screen>
    );
  }
  return (
    <Screen safeEdges={[]} isScrollable={false}>
      <StatusBarBackground planet={timing.hora.lord} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <HoraClock city={city} timing={timing} />
        <View style={SCREEN_CONTENT_STYLE}>
          <CurrentGuidance timing={timing} />
          <NowActions variant="primary" />
          <CurrentFacts timing={timing} />
          <GuidanceNote />
          <Deferred>
            <DayTone dayLord={timing.day.dayLord} />
            <NextHoras />
            <NextEvent />
            <CurrentAlmanac city={city} />
          </Deferred>
        </View>
      </ScrollView>
    </Screen>
  );
}

/** Keeps the light status bar legible after the gradient has scrolled away. */
function StatusBarBackground({ planet }: { planet: Planet }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ height: insets.top, backgroundColor: PLANET_GRADIENTS[planet].start }}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}
