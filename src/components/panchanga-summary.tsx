import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { getItem } from '../domain/array';
import type { CivilDate } from '../domain/time/civil-date';
import type { Almanac } from '../domain/timing/almanac';
import type { Panchanga } from '../domain/timing/panchanga';
import { joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getElementName, getPhaseName } from '../i18n/panchanga-names';
import { Card, Divider } from '../ui/card';
import { Row } from '../ui/layout';
import { LARGE_FONT_SCALE, Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { AlmanacMoon } from './almanac-moon';
import { GlossaryTerm, type Term } from './glossary-term';
import { PANCHANGA_TERMS } from './panchanga-terms';
import { useAlmanacTime } from './use-almanac-time';

interface PanchangaSummaryProps {
  date: CivilDate;
  almanac: Almanac;
  latitude: number;
}

/** A card with the Moon's phase and the first entry of each panchanga element of almanac. */
export function PanchangaSummary({ date, almanac, latitude }: PanchangaSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const phaseName = getPhaseName(getItem(almanac.tithi, 0).ordinal);
  return (
    <Card>
      <Row gap="lg">
        <AlmanacMoon almanac={almanac} latitude={latitude} size={60} />
        <ElementSummary
          date={date}
          almanac={almanac}
          kind="tithi"
          term="tithi"
          label={joinDetails([phaseName, t('almanac.elements.tithi.term')])}
          style={styles.tithi}
        />
      </Row>
      <Divider />
      <View style={styles.grid}>
        {PANCHANGA_TERMS.filter(({ kind }) => kind !== 'tithi').map(({ kind, term }) => (
          <ElementSummary
            key={kind}
            date={date}
            almanac={almanac}
            kind={kind}
            term={term}
            label={t(`almanac.elements.${kind}.${kind === 'moonSign' ? 'label' : 'term'}`)}
            style={[styles.cell, { width: fontScale < LARGE_FONT_SCALE ? '50%' : '100%' }]}
          />
        ))}
      </View>
    </Card>
  );
}

interface ElementSummaryProps extends Omit<PanchangaSummaryProps, 'latitude'> {
  kind: keyof Panchanga;
  term: Term;
  label: string;
  style: StyleProp<ViewStyle>;
}

function ElementSummary({
  date,
  almanac,
  kind,
  term,
  label,
  style,
}: ElementSummaryProps): ReactElement {
  const formatTime = useAlmanacTime(date);
  const { ordinal, end } = getItem(almanac[kind], 0);
  const name = getElementName(kind, ordinal);
  const endText = t('almanac.until', { time: formatTime(end) });
  return (
    <GlossaryTerm term={term} accessibilityLabel={`${label}: ${name}, ${endText}`} style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="subheading">{name}</Text>
      <Text variant="caption" color="textSecondary">
        {endText}
      </Text>
    </GlossaryTerm>
  );
}

const styles = StyleSheet.create({
  tithi: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { justifyContent: 'flex-start', paddingRight: SPACING.xs },
});
