import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QUALITY_TONES } from '../../components/factor-rows';
import { GlossaryTerm } from '../../components/glossary-term';
import type { Choghadiya } from '../../domain/timing/choghadiya';
import { t } from '../../i18n/i18n';
import { useTimeFormatter } from '../../state/time-formatter';
import { Hatching } from '../../ui/hatching';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SignalShape } from './signal-shape';

interface ChoghadiyaBandProps {
  choghadiya: Choghadiya;
  flexBasis: number;
}

/** A choghadiya's name and start. An inauspicious one is hatched, and also shows its end. */
export const ChoghadiyaBand = memo(function ChoghadiyaBand({
  choghadiya,
  flexBasis,
}: ChoghadiyaBandProps): ReactElement {
  const { colors } = useTheme();
  const { formatShortTime, formatTimeRange } = useTimeFormatter();
  const { start, end, inauspiciousPeriod, quality } = choghadiya;
  const name = t(`astrology.choghadiyas.${choghadiya.name}`);
  const tone = QUALITY_TONES[quality];
  const color = inauspiciousPeriod ? 'text' : tone;
  const instants = inauspiciousPeriod ? [start, end] : [start];
  const status = inauspiciousPeriod
    ? t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`)
    : t(`day.choghadiyaQualities.${quality}`);

  return (
    <GlossaryTerm
      term={inauspiciousPeriod ?? 'choghadiya'}
      accessibilityLabel={`${t('factors.choghadiya', { name })}, ${formatTimeRange(choghadiya)}, ${status}`}
      style={[styles.band, { flexBasis, backgroundColor: colors[`${tone}Background`] }]}
    >
      {inauspiciousPeriod ? <Hatching /> : <SignalShape signal={tone} />}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {name}
      </Text>
      <Text
        variant="caption"
        color={color}
        isCentered
        isTabular
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {instants.map(formatShortTime).join('–\n')}
      </Text>
    </GlossaryTerm>
  );
});

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    alignItems: 'center',
    marginVertical: 1.5,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
