import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { getItem } from '../domain/array';
import { intersectIntervals, type Interval } from '../domain/time/instant';
import type { Category } from '../domain/timing/category';
import { selectEventSegment } from '../domain/timing/event-segment';
import { hasCaution, isRecommendable } from '../domain/timing/score';
import type { ScoredHora } from '../domain/timing/scored-hora';
import { joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getHoraName } from '../i18n/names';
import { currentMinuteAtom } from '../state/clock';
import { useTimeFormatter } from '../state/time-formatter';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';
import { PlanetAvatar } from '../ui/planet-glyph';
import { Sheet } from '../ui/sheet';
import { LARGE_FONT_SCALE, Text } from '../ui/text';
import { FactorGlossaryLinks } from './factor-sheet';
import { GuidanceNote } from './guidance-note';
import { HoraActions } from './hora-actions';
import { NextSupportiveBanner } from './next-supportive-banner';
import { SegmentFactors } from './segment-factors';

interface HoraDetailSheetProps {
  hora: ScoredHora;
  onClose(): void;
  /** The category for which hora was scored. */
  category?: Category | null;
  /** The Abhijit of hora's day. It is shown when it overlaps hora. */
  abhijit?: Interval | null;
}

export function HoraDetailSheet({
  hora,
  onClose,
  category = null,
  abhijit,
}: HoraDetailSheetProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useTimeFormatter();
  const eventSegment = selectEventSegment(hora.segments, useAtomValue(currentMinuteAtom));
  const lastSegment = getItem(hora.segments, hora.segments.length - 1);
  const needsLaterWindow =
    eventSegment === null || (hora.segments.some(hasCaution) && !isRecommendable(lastSegment));

  function addEvent({ start, end }: Interval): void {
    onClose();
    navigation.navigate('NewEvent', { category: category ?? undefined, window: { start, end } });
  }

  return (
    <Sheet
      title={getHoraName(hora.lord)}
      onClose={onClose}
      footer={<AddEventFooter hora={hora} segment={eventSegment} onAdd={addEvent} />}
    >
      <Row gap="md">
        <PlanetAvatar planet={hora.lord} size={48} />
        <Column isFlexible>
          <Text variant="overline" color="textSecondary">
            {joinDetails([formatDate(hora.start, 'weekdayShort'), formatTimeRange(hora)])}
          </Text>
          <Text>{t(`horas.${hora.lord}.summary`)}</Text>
        </Column>
      </Row>
      <HoraActions hora={hora} />
      {needsLaterWindow && (
        <NextSupportiveBanner after={hora.end} category={category} onPlan={addEvent} />
      )}
      {hora.segments.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('day.detail.halves')}
        </Text>
      )}
      {hora.segments.map((segment) => (
        <SegmentFactors key={segment.start} segment={segment} />
      ))}
      {abhijit && intersectIntervals(abhijit, hora) && (
        <Banner icon={Sun} message={t('day.detail.abhijit', { times: formatTimeRange(abhijit) })} />
      )}
      <FactorGlossaryLinks segments={hora.segments} />
      <GuidanceNote />
    </Sheet>
  );
}

interface AddEventFooterProps {
  hora: ScoredHora;
  /** The part of hora in which the event starts. Null when hora has ended. */
  segment: Interval | null;
  onAdd(window: Interval): void;
}

function describeEventStart(hora: ScoredHora, segment: Interval | null): string | null {
  if (segment === null) {
    return t('day.detail.ended');
  }
  if (hora.segments.length === 1) {
    return null;
  }
  return t(`day.detail.${segment.start === hora.start ? 'usesFirstHalf' : 'usesSecondHalf'}`);
}

function AddEventFooter({ hora, segment, onAdd }: AddEventFooterProps): ReactElement {
  const note = describeEventStart(hora, segment);
  return (
    <>
      <Button
        icon={CalendarPlus}
        label={t('day.detail.addEvent')}
        isDisabled={segment === null}
        onPress={() => segment && onAdd(segment)}
      />
      {note !== null && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {note}
        </Text>
      )}
    </>
  );
}
