import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactElement } from 'react';

import { FactorList } from '../../components/factor-list';
import { SignalBadge } from '../../components/signal-badge';
import type { SavedAnalysis } from '../../database/analyses';
import type { CivilDate } from '../../domain/time/civil-date';
import { roundToMinute } from '../../domain/time/instant';
import { toLocalDateTime } from '../../domain/time/time-zone';
import type { TimingWindow } from '../../domain/timing/windows';
import { formatRelativeDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { createTimeFormatter } from '../../i18n/time-formatter';
import { uses24HourClockAtom } from '../../state/settings';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { toQuestionTitle } from './question-title';

interface WindowCardProps {
  analysis: SavedAnalysis;
  window: TimingWindow;
  sentence: string;
  /** The current date in analysis.city. */
  today: CivilDate;
  isBest: boolean;
  hasPassed: boolean;
}

export const WindowCard = memo(function WindowCard({
  analysis: { question, category, city },
  window,
  sentence,
  today,
  isBest,
  hasPassed,
}: WindowCardProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const time = createTimeFormatter(city.timeZone, uses24HourClock).formatTimeRange(window);
  // window.date is the Vedic date, which is the previous civil date between midnight and sunrise.
  const civilDate = toLocalDateTime(roundToMinute(window.start), city.timeZone).date;
  const date = formatRelativeDate(civilDate, today, 'weekdayShort');

  function planEvent(): void {
    navigation.navigate('NewEvent', {
      title: toQuestionTitle(question),
      category,
      window: { start: window.start, end: window.end },
    });
  }

  return (
    <Card style={isBest && { borderColor: colors[window.signal] }}>
      <Column gap="xs">
        <Row isJustified isWrapping gap="xs">
          <Text variant="overline" color="textSecondary">
            {date}
          </Text>
          <SignalBadge segment={window} />
        </Row>
        <Text role="heading" variant="heading" color={hasPassed ? 'textSecondary' : 'text'}>
          {time}
        </Text>
        {hasPassed && (
          <Row>
            <Badge tone="neutral" icon={Hourglass} label={t('analysis.result.passed')} />
          </Row>
        )}
        <Text color="textSecondary">{sentence}</Text>
      </Column>
      <FactorList segment={window} moonFactors={window.moonFactors} />
      {!hasPassed && (
        <Button
          variant={isBest ? 'primary' : 'secondary'}
          label={t('analysis.result.plan')}
          accessibilityLabel={t('analysis.result.planWindow', { date, time })}
          onPress={planEvent}
        />
      )}
    </Card>
  );
});
