import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Planet, PLANETS } from '../../domain/astronomy/planet';
import { getRelation, type Relation } from '../../domain/chart/relations';
import { CATEGORIES, CATEGORY_PLANETS } from '../../domain/timing/category';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { ConventionNote } from './convention-note';

/** In points at a font scale of 1. The columns stack when both do not fit. */
const TITLE_COLUMN_WIDTHS = { categories: 108, relations: 64 };
const MINIMUM_LIST_COLUMN_WIDTH = 150;

export function CategoryTable(): ReactElement {
  return (
    <ListCard>
      <ConventionNote
        isAppChoice
        title={t('method.categories.title')}
        text={t('method.categories.text')}
      />
      {CATEGORIES.map((category) => (
        <PlanetTableRow
          key={category}
          table="categories"
          title={t(`astrology.categories.${category}`)}
          {...CATEGORY_PLANETS[category]}
        />
      ))}
    </ListCard>
  );
}

export function RelationTable(): ReactElement {
  return (
    <ListCard>
      <ConventionNote title={t('method.relations.title')} text={t('method.relations.text')} />
      {PLANETS.map((planet) => (
        <PlanetTableRow
          key={planet}
          table="relations"
          title={getPlanetName(planet)}
          favorable={listRelatedPlanets(planet, 'friend')}
          adverse={listRelatedPlanets(planet, 'enemy')}
        />
      ))}
    </ListCard>
  );
}

function listRelatedPlanets(planet: Planet, relation: Relation): Planet[] {
  return PLANETS.filter((otherPlanet) => getRelation(planet, otherPlanet) === relation);
}

function formatPlanets(planets: readonly Planet[]): string {
  return planets.map(getPlanetName).join(', ') || t('method.noPlanets');
}

interface PlanetTableRowProps {
  table: keyof typeof TITLE_COLUMN_WIDTHS;
  title: string;
  favorable: readonly Planet[];
  adverse: readonly Planet[];
}

function PlanetTableRow({ table, title, favorable, adverse }: PlanetTableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row accessible isWrapping style={styles.row}>
      <Text variant="label" style={{ minWidth: TITLE_COLUMN_WIDTHS[table] * fontScale }}>
        {title}
      </Text>
      <Column style={[styles.lists, { flexBasis: MINIMUM_LIST_COLUMN_WIDTH * fontScale }]}>
        <Text variant="caption" color="supportive">
          {t(`method.${table}.favorable`, { planets: formatPlanets(favorable) })}
        </Text>
        <Text variant="caption" color="care">
          {t(`method.${table}.adverse`, { planets: formatPlanets(adverse) })}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  lists: { flexGrow: 1, flexShrink: 1 },
});
