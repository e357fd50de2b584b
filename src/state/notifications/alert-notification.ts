import type { Alert } from '../../domain/alerts/alert';
import { RAHU_KAAL_LEAD_MINUTES } from '../../domain/alerts/daily-alerts';
import { t } from '../../i18n/i18n';
import { getHoraName, getPlanetName } from '../../i18n/names';
import { describeRating } from '../../i18n/rating-text';
import type { TimeFormatter } from '../../i18n/time-formatter';
import type { LocalNotification, NotificationTarget } from '../../services';

type AlertText = Pick<LocalNotification, 'title' | 'body'>;
type AlertOfKind<Kind> = Extract<Alert, { kind: Kind }>;

const TARGETS: Record<Alert['kind'], NotificationTarget> = {
  hora: { screen: 'now' },
  rahuKaal: { screen: 'day' },
  morningSummary: { screen: 'day' },
  antardasha: { screen: 'chapters' },
  sadeSati: { screen: 'chapters' },
  renewal: { screen: 'now' },
};

export function createAlertNotification(alert: Alert, formatter: TimeFormatter): LocalNotification {
  const { kind, deliveryInstant } = alert;
  return {
    id: `${kind}-${deliveryInstant}`,
    deliveryInstant,
    ...describeAlert(alert, formatter),
    channel: 'alerts',
    target: TARGETS[kind],
  };
}

function describeAlert(alert: Alert, formatter: TimeFormatter): AlertText {
  switch (alert.kind) {
    case 'hora':
      return describeHora(alert, formatter);
    case 'rahuKaal':
      return describeRahuKaal(alert, formatter);
    case 'morningSummary':
      return describeMorningSummary(alert, formatter);
    case 'antardasha':
      return describeAntardasha(alert, formatter);
    case 'sadeSati':
      return t(`notifications.sadeSati.${alert.state}`, { returnObjects: true });
    case 'renewal':
      return t('notifications.renewal', { returnObjects: true });
  }
}

function describeHora({ hora, segment }: AlertOfKind<'hora'>, formatter: TimeFormatter): AlertText {
  const time = formatter.formatTime(hora.end);
  return {
    title: t('notifications.hora.title', { hora: getHoraName(hora.lord), time }),
    body: segment.inauspiciousPeriod
      ? t('notifications.hora.inauspiciousBody', {
          period: t(`astrology.inauspiciousPeriods.${segment.inauspiciousPeriod}`),
        })
      : t('notifications.hora.body', {
          signal: t(`astrology.signals.${segment.signal}`),
          summary: t(`horas.${hora.lord}.summary`),
        }),
  };
}

function describeRahuKaal(
  { date, period, nextWindow }: AlertOfKind<'rahuKaal'>,
  formatter: TimeFormatter,
): AlertText {
  const range = formatter.formatTimeRange(period);
  return {
    title: t('notifications.rahuKaal.title', { minutes: RAHU_KAAL_LEAD_MINUTES }),
    body: nextWindow
      ? t('notifications.rahuKaal.bodyWithNextWindow', {
          range,
          time: formatter.formatRelativeTime(nextWindow.start, date),
        })
      : t('notifications.rahuKaal.body', { range }),
  };
}

function describeMorningSummary(
  { dayLord, bestWindow }: AlertOfKind<'morningSummary'>,
  formatter: TimeFormatter,
): AlertText {
  return {
    title: t('notifications.morningSummary.title', { planet: getPlanetName(dayLord) }),
    body: bestWindow
      ? t('notifications.morningSummary.body', {
          range: formatter.formatTimeRange(bestWindow),
          rating: describeRating(bestWindow),
        })
      : t('notifications.morningSummary.bodyWithoutWindow'),
  };
}

function describeAntardasha(
  { lord, mahadashaLord, end }: AlertOfKind<'antardasha'>,
  formatter: TimeFormatter,
): AlertText {
  // The first Antardasha of a Mahadasha has the same lord.
  const level = lord === mahadashaLord ? 'mahadasha' : 'antardasha';
  const values = {
    planet: getPlanetName(lord),
    chapter: getPlanetName(mahadashaLord),
    date: formatter.formatDate(end, 'long'),
  };
  return {
    title: t(`notifications.${level}.title`, values),
    body: t(`notifications.${level}.body`, values),
  };
}
