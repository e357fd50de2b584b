import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HoraLord } from '../../domain/astronomy/planet';
import { getRelation } from '../../domain/chart/relations';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { currentMahadashaAtom } from '../../state/profile';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { PlanetAvatar } from '../../ui/planet-glyph';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function DayTone({ dayLord }: { dayLord: HoraLord }): ReactElement {
  const dashaLord = useAtomValue(currentMahadashaAtom).lord;
  const relation = dashaLord === dayLord ? 'same' : getRelation(dashaLord, dayLord);
  return (
    <Section title={t('now.dayTone.title')}>
      <Card style={styles.card}>
        <PlanetAvatar planet={dayLord} />
        <Column isFlexible gap="xs">
          <Text>{t(`now.dayTone.days.${dayLord}`)}</Text>
          <Text color="textSecondary">
            {t(`now.dayTone.relations.${relation}`, { planet: getPlanetName(dashaLord) })}
          </Text>
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
});
