import type { ReactElement } from 'react';

import { type BirthDetails, resolveBirth } from '../../domain/chart/birth-details';
import { listAlternativeMoonSigns } from '../../domain/chart/birth-time-uncertainty';
import { computeNatalChart } from '../../domain/chart/natal-chart';
import { joinAlternatives, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getNakshatraName, getSignName } from '../../i18n/names';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { PlanetAvatar } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';

/** The Moon sign and ascendant of birth, by which a user can check the input before saving. */
export function ChartPreview({ birth }: { birth: BirthDetails }): ReactElement | null {
  if (resolveBirth(birth).kind !== 'resolved') {
    return null;
  }
  const { ascendant, placements } = computeNatalChart(birth);
  const moonSigns = [placements.moon.sign, ...listAlternativeMoonSigns(birth)];
  const details = ascendant
    ? joinDetails([
        t('profile.preview.ascendant', { sign: getSignName(ascendant.sign) }),
        t('profile.preview.nakshatra', { nakshatra: getNakshatraName(placements.moon.nakshatra) }),
      ])
    : t('profile.preview.atNoon');

  return (
    <Card>
      <Row gap="md">
        <PlanetAvatar planet="moon" size={44} />
        <Column isFlexible>
          <Text variant="subheading">
            {t('profile.preview.moonSign', { sign: joinAlternatives(moonSigns.map(getSignName)) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
