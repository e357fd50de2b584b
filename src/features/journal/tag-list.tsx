import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Term } from '../../components/glossary-term';
import type { Planet } from '../../domain/astronomy/planet';
import type { JournalTags } from '../../domain/journal-tags';
import { t } from '../../i18n/i18n';
import { getHoraName, getPlanetName } from '../../i18n/names';
import { Row } from '../../ui/layout';
import { PlanetGlyph } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { FONT_FAMILY } from '../../ui/typography';

export interface TagLabel {
  term: Term;
  planet: Planet;
  text: string;
}

function createDashaLabel(term: 'mahadasha' | 'antardasha', planet: Planet): TagLabel {
  return { term, planet, text: t(`journal.tags.${term}`, { planet: getPlanetName(planet) }) };
}

export function listTagLabels({
  mahadashaLord,
  antardashaLord,
  horaLord,
}: JournalTags): TagLabel[] {
  const labels = [
    createDashaLabel('mahadasha', mahadashaLord),
    createDashaLabel('antardasha', antardashaLord),
  ];
  return horaLord === null
    ? labels
    : [...labels, { term: 'hora', planet: horaLord, text: getHoraName(horaLord) }];
}

/** Returns 'Mars chapter, Mercury period, Moon hour'. */
export function joinTagLabels(labels: TagLabel[]): string {
  return labels.map(({ text }) => text).join(', ');
}

export function TagList({ labels }: { labels: TagLabel[] }): ReactElement {
  return (
    <Row isWrapping style={styles.list}>
      {labels.map(({ term, planet, text }) => (
        <Row key={term} style={styles.tag}>
          <PlanetGlyph planet={planet} size={14} />
          <Text variant="caption" color={planet} style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, columnGap: 10, rowGap: SPACING.xs },
  tag: { gap: 3 },
  text: { fontFamily: FONT_FAMILY.medium, fontSize: 12 },
});
