import type { SadeSatiState } from '../../domain/chart/sade-sati';
import type { PastEventReport, Transit } from '../../domain/past-event-report';
import type { Interval } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { getPlanetName, getSignName } from '../../i18n/names';
import type { TimeFormatter } from '../../i18n/time-formatter';
import type { PastEvent } from './validator-form-values';

export interface ReportProps {
  report: PastEventReport;
  /** Formats in the time zone of the event. */
  formatter: TimeFormatter;
}

/** Returns '2014 – 2023', or '2014' for an interval within one year. */
export function formatYears({ start, end }: Interval, { formatDate }: TimeFormatter): string {
  return [...new Set([formatDate(start, 'year'), formatDate(end, 'year')])].join(' – ');
}

/** Returns 'Jupiter in Cancer (retrograde)'. */
export function formatTransit({ planet, sign, isTemporarilyRetrograde }: Transit): string {
  return t(`validator.transits.${isTemporarilyRetrograde ? 'retrogradeInSign' : 'inSign'}`, {
    planet: getPlanetName(planet),
    sign: getSignName(sign),
  });
}

/** Returns 'Sade Sati was active: Rising phase.' */
export function formatSadeSatiState({ status, phase }: SadeSatiState): string {
  return status === 'active'
    ? t('validator.sadeSati.states.active', { phase: t(`sadeSati.phases.${phase}.title`) })
    : t(`validator.sadeSati.states.${status}`);
}

/** Returns the text of a journal entry: the parts of report that the entry's tags do not hold. */
export function formatEntryText(
  { instant, city, description }: PastEvent,
  { report, formatter }: ReportProps,
): string {
  const sentences = [
    t('validator.entryOpening', { date: formatter.formatDate(instant, 'long'), city: city.name }),
    formatSadeSatiState(report.sadeSati),
    `${report.transits.map(formatTransit).join(', ')}.`,
    report.isApproximate && `${t('validator.dasha.approximateTitle')}.`,
  ];
  return `${description}\n\n${sentences.filter(Boolean).join(' ')}`.trim();
}
