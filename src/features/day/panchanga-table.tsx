import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlossaryTerm } from '../../components/glossary-term';
import { PANCHANGA_TERMS } from '../../components/panchanga-terms';
import { useAlmanacTime } from '../../components/use-almanac-time';
import type { CivilDate } from '../../domain/time/civil-date';
import type { Almanac } from '../../domain/timing/almanac';
import { t } from '../../i18n/i18n';
import { getElementName } from '../../i18n/panchanga-names';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';

interface PanchangaTableProps {
  date: CivilDate;
  almanac: Almanac;
}

/** One row per panchanga element, with each of its entries and their end times. */
export function PanchangaTable({ date, almanac }: PanchangaTableProps): ReactElement {
  const formatTime = useAlmanacTime(date);
  const isHorizontal = !useHasLargeText();
  return (
    <ListCard>
      {PANCHANGA_TERMS.map(({ kind, term }) => {
        const termName = t(`almanac.elements.${kind}.term`);
        const entries = almanac[kind].map(({ ordinal, end }) => ({
          name: getElementName(kind, ordinal),
          endText: t('almanac.until', { time: formatTime(end) }),
        }));
        const description = entries.map(({ name, endText }) => `${name} ${endText}`).join(', ');
        return (
          <GlossaryTerm
            key={kind}
            term={term}
            accessibilityLabel={`${termName}: ${description}`}
            style={[styles.row, isHorizontal && styles.horizontal]}
          >
            <View style={isHorizontal && styles.label}>
              <Text variant="label">{t(`almanac.elements.${kind}.label`)}</Text>
              <Row gap="xs">
                <Text variant="caption" color="accent">
                  {termName}
                </Text>
                <Icon source={Info} size={12} color="accent" />
              </Row>
            </View>
            <Column gap="sm" style={isHorizontal && styles.entries}>
              {entries.map(({ name, endText }, index) => (
                <View key={name}>
                  <Text variant={index === 0 ? 'subheading' : 'label'}>{name}</Text>
                  <Text variant="caption" color="textSecondary">
                    {endText}
                  </Text>
                </View>
              ))}
            </Column>
          </GlossaryTerm>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row' },
  label: { flex: 2, paddingTop: 3 },
  entries: { flex: 3 },
});
