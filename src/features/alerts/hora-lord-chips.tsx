import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HORA_LORDS, type HoraLord } from '../../domain/astronomy/planet';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

interface HoraLordChipsProps {
  value: HoraLord[];
  onChange(lords: HoraLord[]): void;
}

export function HoraLordChips({ value, onChange }: HoraLordChipsProps): ReactElement {
  function toggleLord(lord: HoraLord): void {
    onChange(value.includes(lord) ? value.filter((other) => other !== lord) : [...value, lord]);
  }

  return (
    <Row role="group" aria-label={t('alerts.horas.planets')} isWrapping style={styles.chips}>
      {HORA_LORDS.map((lord) => (
        <Chip
          key={lord}
          role="checkbox"
          label={getPlanetName(lord)}
          isSelected={value.includes(lord)}
          onPress={() => toggleLord(lord)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, marginTop: SPACING.sm },
});
