import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItem } from '../../domain/array';
import { MAHADASHA_YEARS } from '../../domain/chart/dasha';
import { computeElapsedPercent, type Interval } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { currentMahadashaAtom } from '../../state/profile';
import { useTimeFormatter } from '../../state/time-formatter';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { PlanetGlyph } from '../../ui/planet-glyph';
import { Section } from '../../ui/section';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { coarseInstantAtom, currentDashaCycleAtom } from './chapters-state';
import { IntervalBar } from './interval-bar';

const YEAR_LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MARKER_WIDTH = 48;
/** A shorter Mahadasha has a segment too narrow for the larger glyph. */
const WIDE_SEGMENT_YEARS = 10;

export function DashaTimeline(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate } = useTimeFormatter();
  const mahadashas = useAtomValue(currentDashaCycleAtom);
  const currentLord = useAtomValue(currentMahadashaAtom).lord;
  const cycle = {
    start: getItem(mahadashas, 0).start,
    end: getItem(mahadashas, mahadashas.length - 1).end,
  };
  const segments = mahadashas.map(({ lord, start, end }) => ({
    start,
    end,
    color: lord === currentLord ? colors[lord] : `${colors[lord]}2E`,
  }));
  const chapterStarts = mahadashas.map(({ lord, start }) =>
    t('chapters.timeline.chapterStart', {
      planet: getPlanetName(lord),
      year: formatDate(start, 'year'),
    }),
  );
  const description = t('chapters.timeline.description', {
    chapters: chapterStarts.join(', '),
    planet: getPlanetName(currentLord),
  });

  return (
    <Card>
      <Section
        title={t('chapters.timeline.title')}
        action={{
          label: t('chapters.timeline.allPeriods'),
          onPress: () => navigation.navigate('Periods'),
        }}
      />
      <View accessible role="img" aria-label={description} style={styles.timeline}>
        <NowMarker cycle={cycle} />
        <View>
          <IntervalBar segments={segments} height={36} radius={7} />
          <Row style={StyleSheet.absoluteFill}>
            {mahadashas.map(({ lord }) => (
              <View key={lord} style={[styles.glyph, { flex: MAHADASHA_YEARS[lord] }]}>
                <PlanetGlyph
                  planet={lord}
                  size={MAHADASHA_YEARS[lord] < WIDE_SEGMENT_YEARS ? 12 : 16}
                  color={lord === currentLord ? 'surface' : lord}
                />
              </View>
            ))}
          </Row>
        </View>
        <YearLabels cycle={cycle} />
      </View>
    </Card>
  );
}

function NowMarker({ cycle }: { cycle: Interval }): ReactElement {
  const { colors } = useTheme();
  const percent = computeElapsedPercent(cycle, useAtomValue(coarseInstantAtom));
  return (
    <View style={[styles.marker, { left: `${percent}%` }]}>
      <Text variant="captionStrong" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {t('chapters.now')}
      </Text>
      <View style={[styles.tick, { backgroundColor: colors.text }]} />
    </View>
  );
}

function YearLabels({ cycle }: { cycle: Interval }): ReactElement {
  const { formatDate } = useTimeFormatter();
  return (
    <Row isJustified style={styles.years}>
      {YEAR_LABEL_FRACTIONS.map((fraction) => (
        <Text
          key={fraction}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {formatDate(cycle.start + fraction * (cycle.end - cycle.start), 'year')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The marker overlaps the heading's touch target, which must keep receiving touches.
  timeline: { marginTop: -SPACING.md, pointerEvents: 'none' },
  marker: { width: MARKER_WIDTH, marginLeft: -MARKER_WIDTH / 2, alignItems: 'center' },
  tick: { width: 2, height: 6, borderRadius: 1 },
  glyph: { alignItems: 'center' },
  years: { marginTop: SPACING.xs },
});
