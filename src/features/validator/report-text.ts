import { getPhaseOrStatus, type SadeSatiState } from '../../domain/chart/sade-sati';
import type { PastEventReport, Transit } from '../../domain/past-event-report';
import { joinAlternatives } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getPlanetName, getSignName } from '../../i18n/names';
import type { TimeFormatter } from '../../i18n/time-formatter';
import type { PastEvent } from './validator-form-values';

export interface ReportProps {
  report: PastEventReport;
  /** Formats in the time zone of the event. */
  formatter: TimeFormatter;
}

/** Returns how far the Dasha lords of report can differ when the birth time is unknown. */
export function describeUncertainty({ alternativeMahadashaLords: lords }: PastEventReport): string {
  return lords.length === 0
    ? t('validator.dasha.approximate')
    : t('validator.dasha.alternatives', { planets: joinAlternatives(lords.map(getPlanetName)) });
}

/** Returns 'Jupiter in Cancer (retrograde)'. */
export function formatTransit({ planet, sign, isTemporarilyRetrograde }: Transit): string {
  return t(`validator.transits.${isTemporarilyRetrograde ? 'retrogradeInSign' : 'inSign'}`, {
    planet: getPlanetName(planet),
    sign: getSignName(sign),
  });
}

/** Returns 'Sade Sati was in its rising phase.' */
export function formatSadeSatiState(state: SadeSatiState): string {
  return t(`validator.sadeSati.states.${getPhaseOrStatus(state)}`);
}

/** Returns the text of a journal entry: the parts of report that the entry's tags do not hold. */
export function formatEntryText(
  { instant, city, description }: PastEvent,
  { report, formatter }: ReportProps,
): string {
  const sentences = [
    t('validator.entryOpening', { date: formatter.formatDate(instant, 'long'), city: city.name }),
    formatSadeSatiState(report.sadeSati),
    report.isApproximate && `${t('validator.dasha.approximateTitle')}.`,
  ];
  const paragraphs = [
    description,
    sentences.filter(Boolean).join(' '),
    report.transits.map(formatTransit).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
