import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlossaryTerm, type Term } from '../../components/glossary-term';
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
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';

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
  const { fontScale } = useWindowDimensions();
  const mahadasha = useAtomValue(currentMahadashaAtom);
  const mahadashaEndText = useAtomValue(mahadashaEndTextAtom);
  const alternativeLords = useAtomValue(alternativeMahadashaLordsAtom);
  const choghadiya =
    day.choghadiyas.find((interval) => containsInstant(interval, segment.start)) ?? segment;
  const separator = <View style={[styles.separator, { backgroundColor: colors.border }]} />;

  return (
    <>
      <Card style={[styles.card, fontScale < LARGE_FONT_SCALE && styles.horizontal]}>
        <Fact
          term="choghadiya"
          label={t('now.facts.choghadiya')}
          value={t(`astrology.choghadiyas.${segment.choghadiya}`)}
          detail={t('now.until', { time: formatTime(choghadiya.end) })}
        />
        {separator}
        <Fact
          term="vara"
          label={t('now.facts.dayLord')}
          value={getPlanetName(day.dayLord)}
          detail={formatCivilDate(day.date, 'weekdayName')}
        />
        {separator}
        <Fact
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

interface FactProps {
  term: Term;
  label: string;
  value: string;
  detail: string;
}

function Fact({ term, label, value, detail }: FactProps): ReactElement {
  return (
    <GlossaryTerm
      term={term}
      accessibilityLabel={`${label}: ${value}, ${detail}`}
      style={styles.fact}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="subheading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </GlossaryTerm>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: 14, gap: 10 },
  horizontal: { flexDirection: 'row' },
  separator: { minWidth: 1, minHeight: 1 },
  fact: { minWidth: 72, flexGrow: 1, flexShrink: 1, justifyContent: 'flex-start' },
});
