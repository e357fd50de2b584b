import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryTerm, type Term } from '../../components/glossary-term';
import type { DashaPeriod } from '../../domain/chart/dasha';
import { computeElapsedPercent } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { currentAntardashaAtom, currentMahadashaAtom, hasBirthTimeAtom } from '../../state/profile';
import { GradientCard } from '../../ui/gradient-card';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { PlanetOrb } from '../../ui/planet-orb';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { TextVariant } from '../../ui/typography';
import { coarseInstantAtom } from './chapters-state';
import { usePeriodFormatter } from './period-formatter';
import { ProgressCaption } from './progress-caption';

export function CurrentChapter(): ReactElement {
  const navigation = useNavigation();
  const mahadasha = useAtomValue(currentMahadashaAtom);
  const antardasha = useAtomValue(currentAntardashaAtom);
  const mahadashaLordName = getPlanetName(mahadasha.lord);
  const antardashaLordName = getPlanetName(antardasha.lord);

  return (
    <GradientCard planet={mahadasha.lord} style={styles.panel}>
      <Column>
        <TermLabel term="mahadasha" variant="overline" text={t('chapters.current.mahadasha')} />
        <Row gap="lg" style={styles.summary}>
          <Column isFlexible>
            <Text role="heading" variant="display">
              {mahadashaLordName}
            </Text>
            <Text color="textSecondary">{t(`chapters.mahadashas.${mahadasha.lord}.theme`)}</Text>
          </Column>
          <PlanetOrb planet={mahadasha.lord} size={56} />
        </Row>
        <DashaProgress
          period={mahadasha}
          label={t('chapters.mahadashaName', { planet: mahadashaLordName })}
        />
      </Column>
      <Column gap="sm">
        <TermLabel
          term="antardasha"
          variant="label"
          text={t('chapters.current.antardasha', { planet: antardashaLordName })}
        />
        <DashaProgress
          period={antardasha}
          label={t('chapters.antardashaName', { planet: antardashaLordName })}
        />
        <Row gap="md">
          <Column isFlexible>
            <Text variant="label">
              {t(`chapters.antardashaThemes.${mahadasha.lord}.${antardasha.lord}`)}
            </Text>
          </Column>
          <IconButton
            icon={Share}
            label={t('chapters.current.share')}
            onPress={() => navigation.navigate('Share', { card: 'chapter' })}
          />
        </Row>
      </Column>
    </GradientCard>
  );
}

interface TermLabelProps {
  term: Term;
  text: string;
  variant: TextVariant;
}

function TermLabel({ term, text, variant }: TermLabelProps): ReactElement {
  return (
    <GlossaryTerm term={term} accessibilityLabel={text} style={styles.term}>
      <Text variant={variant} style={styles.termText}>
        {text}
      </Text>
      <Icon source={Info} size={13} color="textSecondary" />
    </GlossaryTerm>
  );
}

function DashaProgress({ period, label }: { period: DashaPeriod; label: string }): ReactElement {
  const { formatDashaRange } = usePeriodFormatter();
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  const percent = Math.floor(computeElapsedPercent(period, useAtomValue(coarseInstantAtom)));
  return (
    <Column gap="sm">
      <ProgressBar label={label} percent={percent} color={period.lord} />
      <ProgressCaption
        rangeText={formatDashaRange(period)}
        percentText={t(hasBirthTime ? 'chapters.percent' : 'chapters.approximate.percent', {
          percent,
        })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: 18, paddingBottom: SPACING.lg },
  summary: { alignItems: 'flex-start', paddingRight: SPACING.sm, marginBottom: SPACING.md },
  // The touch target overlaps its neighbours so that the label takes only the height of its text.
  term: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  termText: { flexShrink: 1 },
});
