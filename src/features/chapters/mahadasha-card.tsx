import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mahadasha } from '../../domain/chart/dasha';
import { containsInstant } from '../../domain/time/instant';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { hasBirthTimeAtom } from '../../state/profile';
import { GradientPanel } from '../../ui/gradient-panel';
import { PlanetAvatar, PlanetGlyph } from '../../ui/planet-glyph';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { birthInstantAtom, coarseInstantAtom } from './chapters-state';
import { ExpandableCard } from './expandable-card';
import { formatDashaLength, usePeriodFormatter } from './period-formatter';
import { PeriodRow } from './period-row';

interface MahadashaProps {
  mahadasha: Mahadasha;
}

export function MahadashaCard({ mahadasha }: MahadashaProps): ReactElement {
  const { formatAgeRange, formatDashaRange } = usePeriodFormatter();
  const isCurrent = containsInstant(mahadasha, useAtomValue(coarseInstantAtom));
  return (
    <ExpandableCard
      title={t('chapters.mahadashaName', { planet: getPlanetName(mahadasha.lord) })}
      detailLines={[
        formatDashaRange(mahadasha),
        joinDetails([formatDashaLength(mahadasha), formatAgeRange(mahadasha)]),
      ]}
      tag={isCurrent ? t('chapters.now') : null}
      leading={<PlanetAvatar planet={mahadasha.lord} />}
      isInitiallyExpanded={isCurrent}
    >
      <MahadashaDescription mahadasha={mahadasha} />
      <AntardashaList mahadasha={mahadasha} />
    </ExpandableCard>
  );
}

function MahadashaDescription({ mahadasha }: MahadashaProps): ReactElement {
  const birthInstant = useAtomValue(birthInstantAtom);
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  return (
    <GradientPanel planet={mahadasha.lord} style={styles.description}>
      <Text variant="subheading">{t(`chapters.mahadashas.${mahadasha.lord}.theme`)}</Text>
      <Text color="textSecondary">{t(`chapters.mahadashas.${mahadasha.lord}.description`)}</Text>
      {containsInstant(mahadasha, birthInstant) && (
        <Text variant="label">
          {hasBirthTime
            ? t('chapters.bornDuring', {
                length: formatDashaLength({ start: birthInstant, end: mahadasha.end }),
              })
            : t('chapters.bornDuringApproximate')}
        </Text>
      )}
    </GradientPanel>
  );
}

function AntardashaList({ mahadasha }: MahadashaProps): ReactElement {
  const { formatDashaRange } = usePeriodFormatter();
  const birthInstant = useAtomValue(birthInstantAtom);
  return (
    <View role="list">
      {mahadasha.antardashas.map((antardasha) => (
        <PeriodRow
          key={antardasha.lord}
          period={antardasha}
          title={getPlanetName(antardasha.lord)}
          details={[formatDashaRange(antardasha), formatDashaLength(antardasha)]}
          description={
            antardasha.end > birthInstant
              ? t(`chapters.antardashaThemes.${mahadasha.lord}.${antardasha.lord}`)
              : undefined
          }
          leading={<PlanetGlyph planet={antardasha.lord} size={18} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.lg },
});
