import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlossaryLinks } from '../../components/glossary-term';
import { GuidanceNote } from '../../components/guidance-note';
import { SADE_SATI_PHASES } from '../../domain/chart/sade-sati';
import { getPhaseSign } from '../../domain/chart/sade-sati-intervals';
import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { moonSignAtom } from '../../state/moon-sign';
import { ListCard } from '../../ui/card';
import { GradientCard } from '../../ui/gradient-card';
import { Column, Row } from '../../ui/layout';
import { PanelOrb } from '../../ui/panel-orb';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { PhaseIcon } from './phase-icon';
import { SadeSatiCard } from './sade-sati-card';
import { SadeSatiCycles } from './sade-sati-cycles';

export function SadeSatiScreen(): ReactElement {
  const moonSign = useAtomValue(moonSignAtom);
  return (
    <Screen>
      <Introduction moonSign={moonSign} />
      <SadeSatiCard />
      <SadeSatiCycles />
      <Text variant="caption" color="textSecondary">
        {t('sadeSati.retrogradeNote')}
      </Text>
      <PhaseDescriptions moonSign={moonSign} />
      <GlossaryLinks terms={['sadeSati']} />
      <GuidanceNote />
    </Screen>
  );
}

function Introduction({ moonSign }: { moonSign: number }): ReactElement {
  return (
    <GradientCard planet="saturn" style={styles.introduction}>
      <Row gap="lg">
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {t('sadeSati.headline')}
          </Text>
        </Column>
        <PanelOrb planet="saturn" />
      </Row>
      <Text color="textSecondary">
        {t('sadeSati.introduction', { sign: getSignName(moonSign) })}
      </Text>
    </GradientCard>
  );
}

function PhaseDescriptions({ moonSign }: { moonSign: number }): ReactElement {
  return (
    <Section title={t('sadeSati.phasesTitle')}>
      <ListCard>
        {SADE_SATI_PHASES.map((phase) => (
          <Column key={phase} gap="sm" style={styles.phase}>
            <Row gap="md">
              <PhaseIcon phase={phase} size={36} />
              <Column isFlexible>
                <Text variant="bodyStrong">{t(`sadeSati.phases.${phase}.title`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t('sadeSati.saturnInSign', { sign: getSignName(getPhaseSign(phase, moonSign)) })}
                </Text>
              </Column>
            </Row>
            <Text color="textSecondary">{t(`sadeSati.phases.${phase}.description`)}</Text>
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md },
  phase: { padding: SPACING.lg },
});
