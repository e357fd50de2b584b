import { buildProfile } from '../../../test/support/builders';
import { PUNE, TROMSO } from '../../../test/support/cities';
import { createNatalContext } from '../chart/natal-context';
import { ALL_HOURS, DEFAULT_ACTIVE_HOURS } from '../timing/hour-range';
import { listDailyAlerts } from './daily-alerts';

const NO_ALERTS = { horaLords: [], rahuKaal: false, morningSummary: false };
const natal = createNatalContext(buildProfile().birth);
const QUERY = { context: { location: PUNE, natal }, hours: DEFAULT_ACTIVE_HOURS };

describe('listDailyAlerts', () => {
  it('alerts to the horas of a chosen planet within the active hours', () => {
    const alerts = listDailyAlerts('2027-01-15', { ...NO_ALERTS, horaLords: ['jupiter'] }, QUERY);

    expect(alerts.map(({ deliveryInstant }) => deliveryInstant)).toEqual([
      Date.parse('2027-01-15T10:53+05:30'),
      Date.parse('2027-01-15T17:23+05:30'),
    ]);
  });

  it('alerts ten minutes before Rahu Kaal', () => {
    const alerts = listDailyAlerts('2027-01-15', { ...NO_ALERTS, rahuKaal: true }, QUERY);

    expect(alerts).toMatchObject([{ deliveryInstant: Date.parse('2027-01-15T11:10+05:30') }]);
  });

  it('names the best window in the morning summary', () => {
    const alerts = listDailyAlerts('2027-01-15', { ...NO_ALERTS, morningSummary: true }, QUERY);

    expect(alerts).toMatchObject([{ bestWindow: { horaLord: 'saturn', score: 70 } }]);
  });

  it('delivers the morning summary at 07:00 when the active hours last all day', () => {
    const query = { ...QUERY, hours: ALL_HOURS };

    const alerts = listDailyAlerts('2027-01-15', { ...NO_ALERTS, morningSummary: true }, query);

    expect(alerts).toMatchObject([{ deliveryInstant: Date.parse('2027-01-15T07:00+05:30') }]);
  });

  it('returns no alert on a polar date', () => {
    const query = { ...QUERY, context: { location: TROMSO, natal } };

    expect(listDailyAlerts('2026-12-21', { ...NO_ALERTS, rahuKaal: true }, query)).toEqual([]);
  });
});
