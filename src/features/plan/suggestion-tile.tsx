import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TimingWindow } from '../../domain/timing/windows';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getHoraName, getPlanetName } from '../../i18n/names';
import { Row } from '../../ui/layout';
import { PlanetGlyph } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface SuggestionTileProps {
  window: TimingWindow;
  startText: string;
  endText: string;
  isSelected: boolean;
  onPress(): void;
}

export function SuggestionTile({
  window: { horaLord, score },
  startText,
  endText,
  isSelected,
  onPress,
}: SuggestionTileProps): ReactElement {
  const { colors } = useTheme();
  const hora = getHoraName(horaLord);
  const tileColors = isSelected
    ? { backgroundColor: colors.supportiveBackground, borderColor: colors.supportive }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-label={t('plan.suggestions.label', { start: startText, end: endText, hora, score })}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.tile, tileColors]}
    >
      <Text variant="bodyStrong">{startText}</Text>
      <Text variant="caption" color="textSecondary">
        {t('plan.suggestions.until', { time: endText })}
      </Text>
      <Row gap="xs" style={styles.rating}>
        <PlanetGlyph planet={horaLord} size={15} />
        <Text variant="captionStrong" color={horaLord}>
          {joinDetails([getPlanetName(horaLord), String(score)])}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 124,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  rating: { marginTop: SPACING.xs },
});
