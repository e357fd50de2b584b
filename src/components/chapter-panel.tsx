import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveDasha } from '../domain/chart/dasha';
import type { Instant } from '../domain/time/instant';
import { t } from '../i18n/i18n';
import { getPlanetName } from '../i18n/names';
import type { TimeFormatter } from '../i18n/time-formatter';
import { GradientCard } from '../ui/gradient-card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { PanelOrb } from '../ui/panel-orb';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import type { TextVariant } from '../ui/typography';
import { DashaProgress } from './dasha-progress';
import { GlossaryTerm, type Term } from './glossary-term';

interface ChapterPanelProps extends ActiveDasha {
  /** The instant at which progress is measured. */
  instant: Instant;
  formatter: TimeFormatter;
  /** An IconButton for the bottom right corner. */
  action?: ReactNode;
}

export function ChapterPanel({
  mahadasha,
  antardasha,
  instant,
  formatter,
  action,
}: ChapterPanelProps): ReactElement {
  const mahadashaLordName = getPlanetName(mahadasha.lord);
  const antardashaLordName = getPlanetName(antardasha.lord);

  return (
    <GradientCard planet={mahadasha.lord} style={styles.panel}>
      <Column>
        <TermLabel term="mahadasha" variant="overline" text={t('chapters.current.mahadasha')} />
        <Row gap="lg" style={styles.summary}>
          <Column isFlexible>
            <Text role="heading" variant="title">
              {mahadashaLordName}
            </Text>
            <Text color="textSecondary">{t(`chapters.mahadashas.${mahadasha.lord}.theme`)}</Text>
          </Column>
          <PanelOrb planet={mahadasha.lord} />
        </Row>
        <DashaProgress
          label={t('chapters.mahadashaName', { planet: mahadashaLordName })}
          period={mahadasha}
          instant={instant}
          formatter={formatter}
        />
      </Column>
      <Column style={styles.antardasha}>
        <TermLabel
          term="antardasha"
          variant="label"
          text={t('chapters.current.antardasha', { planet: antardashaLordName })}
        />
        <DashaProgress
          label={t('chapters.antardashaName', { planet: antardashaLordName })}
          period={antardasha}
          instant={instant}
          formatter={formatter}
        />
        <Row gap="md">
          <Column isFlexible>
            <Text variant="label">
              {t(`chapters.antardashaThemes.${mahadasha.lord}.${antardasha.lord}`)}
            </Text>
          </Column>
          {action && <View style={styles.action}>{action}</View>}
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

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg },
  summary: { alignItems: 'flex-start', paddingRight: SPACING.sm, marginBottom: SPACING.md },
  antardasha: { gap: 6 },
  // Cancels the part of the touch target that surrounds the visible button.
  action: { margin: -SPACING.xs },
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
