import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatCivilDate, formatUtcOffset, joinAlternatives, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { alternativeMoonSignsAtom } from '../../state/moon-sign';
import { profileAtom } from '../../state/profile';
import { useTimeFormatter } from '../../state/time-formatter';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { DivisionalChart } from './chart-state';

/** Keeps 'Sagittarius Moon', which has a no-break space, within a window 320 wide. */
const MAXIMUM_HEADLINE_SCALE = 1.4;

export function ChartHeading({ chart }: { chart: DivisionalChart }): ReactElement {
  const { name, birth } = useAtomValue(profileAtom);
  const { ascendant, division, placements, utcOffsetSeconds } = chart;
  const alternativeMoonSigns = useAtomValue(alternativeMoonSignsAtom);
  const { formatClockTime } = useTimeFormatter();
  const moonSign = joinAlternatives(
    [placements.moon.sign, ...alternativeMoonSigns].map(getSignName),
  );
  const chartName = t(`chart.names.${division}`);
  const birthDateTime = t('chart.birthDateTime', {
    date: formatCivilDate(birth.date, 'long'),
    time: birth.time === null ? t('chart.timeUnknown') : formatClockTime(birth.time),
  });

  return (
    <Column gap="xs">
      <Text variant="overline" color="accent">
        {name === null
          ? t('chart.ownerWithoutName', { chartName })
          : t('chart.owner', { name, chartName })}
      </Text>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={MAXIMUM_HEADLINE_SCALE}>
        {ascendant
          ? t('chart.headline', { ascendant: getSignName(ascendant.sign), moonSign })
          : t('chart.headlineWithoutTime', { moonSign })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails([birthDateTime, birth.city.name, formatUtcOffset(utcOffsetSeconds)])}
      </Text>
    </Column>
  );
}
