import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItem } from '../domain/array';
import type { CivilDate } from '../domain/time/civil-date';
import type { Almanac } from '../domain/timing/almanac';
import type { Panchanga } from '../domain/timing/panchanga';
import { joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getElementName, getPhaseName } from '../i18n/panchanga-names';
import { Card, Divider } from '../ui/card';
import { Row } from '../ui/layout';
import { SPACING } from '../ui/theme';
import { useHasLargeText } from '../ui/use-has-large-text';
import { AlmanacMoon } from './almanac-moon';
import { GlossaryFact } from './glossary-fact';
import { PANCHANGA_TERMS } from './panchanga-terms';
import { useAlmanacTime } from './use-almanac-time';

interface PanchangaSummaryProps {
  date: CivilDate;
  almanac: Almanac;
  latitude: number;
}

/** A card with the Moon's phase and the first entry of each panchanga element of almanac. */
export function PanchangaSummary({ date, almanac, latitude }: PanchangaSummaryProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const phaseName = getPhaseName(getItem(almanac.tithi, 0).ordinal);
  const formatTime = useAlmanacTime(date);

  function describeElement(kind: keyof Panchanga): { value: string; detail: string } {
    const { ordinal, end } = getItem(almanac[kind], 0);
    return {
      value: getElementName(kind, ordinal),
      detail: t('almanac.until', { time: formatTime(end) }),
    };
  }

  return (
    <Card>
      <Row gap="lg">
        <AlmanacMoon almanac={almanac} latitude={latitude} size={60} />
        <GlossaryFact
          {...describeElement('tithi')}
          term="tithi"
          label={joinDetails([phaseName, t('almanac.elements.tithi.term')])}
          style={styles.tithi}
        />
      </Row>
      <Divider />
      <View style={styles.grid}>
        {PANCHANGA_TERMS.filter(({ kind }) => kind !== 'tithi').map(({ kind, term }) => (
          <GlossaryFact
            key={kind}
            {...describeElement(kind)}
            term={term}
            label={t(`almanac.elements.${kind}.${kind === 'moonSign' ? 'label' : 'term'}`)}
            style={[styles.cell, { width: hasLargeText ? '100%' : '50%' }]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tithi: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.xs },
});
