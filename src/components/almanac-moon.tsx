import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getItem } from '../domain/array';
import type { Almanac } from '../domain/timing/almanac';
import { t } from '../i18n/i18n';
import { getPhaseName } from '../i18n/panchanga-names';
import { getLitSide, MoonPhase } from '../ui/moon-phase';

interface AlmanacMoonProps {
  almanac: Almanac;
  latitude: number;
  size: number;
}

/** The Moon of almanac as seen from latitude, with its spoken description. */
export function AlmanacMoon({ almanac, latitude, size }: AlmanacMoonProps): ReactElement {
  const litSide = getLitSide(almanac.moonElongation, latitude);
  const phase = getPhaseName(getItem(almanac.tithi, 0).ordinal);
  return (
    <View accessible role="img" aria-label={t(`almanac.drawing.${litSide}`, { phase })}>
      <MoonPhase elongation={almanac.moonElongation} litSide={litSide} size={size} />
    </View>
  );
}
