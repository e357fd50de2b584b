import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DashaPeriod } from '../../domain/chart/dasha';
import { computeElapsedPercent } from '../../domain/time/instant';
import { joinAlternatives } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { Banner } from '../../ui/banner';
import { Divider } from '../../ui/card';
import { GradientCard } from '../../ui/gradient-card';
import { Column, Row } from '../../ui/layout';
import { PlanetOrb } from '../../ui/planet-orb';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { formatYears, type ReportProps } from './report-text';

function formatPeriodDates(period: DashaPeriod, { report, formatter }: ReportProps): string {
  if (report.isApproximate) {
    const livedPeriod = { start: Math.max(period.start, report.birthInstant), end: period.end };
    return t('validator.dasha.approximateDates', { years: formatYears(livedPeriod, formatter) });
  }
  return t('validator.dasha.dates', {
    start:
      period.start < report.birthInstant
        ? t('chapters.beforeBirth')
        : formatter.formatDate(period.start, 'short'),
    end: formatter.formatDate(period.end, 'short'),
  });
}

export function DashaPanel(props: ReportProps): ReactElement {
  const { mahadasha, antardasha, isApproximate, alternativeMahadashaLords } = props.report;
  const planets = joinAlternatives(alternativeMahadashaLords.map(getPlanetName));
  return (
    <>
      <GradientCard planet={mahadasha.lord} style={styles.panel}>
        <Text variant="overline">{t('chapters.current.mahadasha')}</Text>
        <Row gap="lg" style={styles.summary}>
          <Column isFlexible>
            <Text role="heading" variant="title">
              {getPlanetName(mahadasha.lord)}
            </Text>
            <Text color="textSecondary">{t(`chapters.mahadashas.${mahadasha.lord}.theme`)}</Text>
          </Column>
          <PlanetOrb planet={mahadasha.lord} size={56} />
        </Row>
        <PeriodProgress {...props} level="mahadasha" />
        <Divider />
        <Column gap="sm">
          <Text variant="label">
            {t('chapters.current.antardasha', { planet: getPlanetName(antardasha.lord) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`chapters.antardashaThemes.${mahadasha.lord}.${antardasha.lord}`)}
          </Text>
          <PeriodProgress {...props} level="antardasha" />
        </Column>
      </GradientCard>
      {isApproximate && (
        <Banner
          title={t('validator.dasha.approximateTitle')}
          message={
            planets
              ? t('validator.dasha.alternatives', { planets })
              : t('validator.dasha.approximate')
          }
        />
      )}
    </>
  );
}

function PeriodProgress({
  level,
  ...props
}: ReportProps & { level: 'mahadasha' | 'antardasha' }): ReactElement {
  const period = props.report[level];
  const percentKey = props.report.isApproximate
    ? 'chapters.approximate.percent'
    : 'chapters.percent';
  const percent = computeElapsedPercent(period, props.report.instant);
  return (
    <Column gap="sm">
      <ProgressBar
        label={t(`validator.dasha.${level}Progress`)}
        percent={percent}
        color={period.lord}
      />
      <Row isJustified isWrapping>
        <Text variant="caption">{formatPeriodDates(period, props)}</Text>
        <Text variant="captionStrong">{t(percentKey, { percent: Math.floor(percent) })}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg },
  summary: { marginTop: -SPACING.sm, paddingRight: SPACING.sm },
});
