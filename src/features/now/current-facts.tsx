import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlossaryFact } from '../../components/glossary-fact';
import { containsInstant } from '../../domain/time/instant';
import { formatCivilDate, joinAlternatives } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import {
  alternativeMahadashaLordsAtom,
  currentMahadashaAtom,
  hasBirthTimeAtom,
} from '../../state/profile';
import { timeFormatterAtom, useTimeFormatter } from '../../state/time-formatter';
import type { CurrentTiming } from '../../state/timing';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { NARROW_WINDOW_WIDTH, SPACING, useTheme } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';

const mahadashaEndTextAtom = atom((get) => {
  const { end } = get(currentMahadashaAtom);
  const { formatDate } = get(timeFormatterAtom);
  return get(hasBirthTimeAtom)
    ? t('now.facts.chapterEnd', { date: formatDate(end, 'monthAndYearShort') })
    : t('now.facts.approximateChapterEnd', { year: formatDate(end, 'year') });
});

/** The choghadiya, the day lord and the Mahadasha lord. */
export function CurrentFacts({
  timing: { day, segment },
}: {
  timing: CurrentTiming;
}): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useTimeFormatter();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const mahadasha = useAtomValue(currentMahadashaAtom);
  const mahadashaEndText = useAtomValue(mahadashaEndTextAtom);
  const alternativeLords = useAtomValue(alternativeMahadashaLordsAtom);
  const choghadiya =
    day.choghadiyas.find((interval) => containsInstant(interval, segment.start)) ?? segment;
  const separator = <View style={[styles.separator, { backgroundColor: colors.border }]} />;

  return (
    <>
      <Card
        style={[
          styles.card,
          !hasLargeText && styles.horizontal,
          width < NARROW_WINDOW_WIDTH && styles.compact,
        ]}
      >
        <GlossaryFact
          term="choghadiya"
          label={t('now.facts.choghadiya')}
          value={t(`astrology.choghadiyas.${segment.choghadiya}`)}
          detail={t('now.until', { time: formatTime(choghadiya.end) })}
        />
        {separator}
        <GlossaryFact
          term="vara"
          label={t('now.facts.dayLord')}
          value={getPlanetName(day.dayLord)}
          detail={formatCivilDate(day.date, 'weekdayName')}
        />
        {separator}
        <GlossaryFact
          term="mahadasha"
          label={t('now.facts.chapter')}
          value={getPlanetName(mahadasha.lord)}
          detail={mahadashaEndText}
        />
      </Card>
      {alternativeLords.length > 0 && (
        <Banner
          message={t('now.facts.alternativeChapter', {
            planets: joinAlternatives(alternativeLords.map(getPlanetName)),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: 14, gap: 10 },
  horizontal: { flexDirection: 'row' },
  compact: { paddingHorizontal: 10, gap: 5 },
  separator: { minWidth: 1, minHeight: 1 },
});
