import { useAtomValue } from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import type { SavedAnalysis } from '../../database/analyses';
import { getItem } from '../../domain/array';
import { floorToMinute } from '../../domain/time/instant';
import { toLocalDateTime } from '../../domain/time/time-zone';
import type { TimingWindow } from '../../domain/timing/windows';
import { t } from '../../i18n/i18n';
import { currentMinuteAtom } from '../../state/clock';
import { timeZoneAtom } from '../../state/location';
import { Banner } from '../../ui/banner';
import { Deferred } from '../../ui/deferred';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { WindowCard } from './window-card';
import { describeWindows } from './window-sentences';

interface WindowListProps {
  analysis: SavedAnalysis;
  onAskAgain(): void;
}

export function WindowList({ analysis, onAskAgain }: WindowListProps): ReactElement {
  const currentMinute = useAtomValue(currentMinuteAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const { category, city, result } = analysis;
  const today = toLocalDateTime(currentMinute, city.timeZone).date;
  const allWindows = [...result.windows, ...result.laterWindows];
  const sentences = describeWindows(allWindows, category);
  const inRangeCount = result.windows.length;

  // An event starts on a whole minute, so the last partial minute of a window cannot be planned.
  const hasPassed = ({ end }: TimingWindow): boolean => floorToMinute(end) <= currentMinute;
  const bestWindow = allWindows.find((window) => !hasPassed(window));
  const cards = allWindows.map((window, index) => (
    <Deferred key={window.start} isUrgent={index === 0}>
      <WindowCard
        analysis={analysis}
        window={window}
        sentence={getItem(sentences, index)}
        today={today}
        isBest={window === bestWindow}
        hasPassed={hasPassed(window)}
      />
    </Deferred>
  ));

  return (
    <>
      {!bestWindow && (
        <Banner
          icon={Hourglass}
          title={t('analysis.result.allPassedTitle')}
          message={t('analysis.result.allPassedMessage')}
          action={{ label: t('analysis.result.askAgain'), onPress: onAskAgain }}
        />
      )}
      {city.timeZone !== timeZone && (
        <Banner icon={Globe} message={t('analysis.result.otherTimeZone', { city: city.name })} />
      )}
      {cards.slice(0, inRangeCount)}
      {result.laterWindows.length > 0 && (
        <Column gap="xs">
          <Text role="heading" variant="subheading">
            {t('analysis.result.laterTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`analysis.result.laterMessages.${inRangeCount === 0 ? 'none' : 'some'}`)}
          </Text>
        </Column>
      )}
      {cards.slice(inRangeCount)}
    </>
  );
}
