import { buildProfile } from '../../../test/support/builders';
import type { BirthDetails } from '../chart/birth-details';
import { createNatalContext } from '../chart/natal-context';
import { DEFAULT_ACTIVE_HOURS } from '../timing/hour-range';
import { listChapterAlerts } from './chapter-alerts';

function listAlerts(startDate: string, endDate: string, birth: Partial<BirthDetails> = {}) {
  const natal = createNatalContext({ ...buildProfile().birth, ...birth });
  const interval = { start: Date.parse(startDate), end: Date.parse(endDate) };
  return listChapterAlerts(interval, natal, DEFAULT_ACTIVE_HOURS, 'Asia/Kolkata');
}

describe('listChapterAlerts', () => {
  it('delivers each Antardasha change on the first morning after it', () => {
    // The periods start at 05:33 on 31 May and at 09:00 on 27 October.
    expect(listAlerts('2027-01-01', '2028-01-01')).toMatchObject([
      { lord: 'ketu', deliveryInstant: Date.parse('2027-05-31T07:00+05:30') },
      { lord: 'venus', deliveryInstant: Date.parse('2027-10-28T07:00+05:30') },
    ]);
  });

  it('reports a pause, the resumption and the end of Sade Sati', () => {
    const alerts = listAlerts('2022-01-01', '2023-02-01').filter(({ kind }) => kind === 'sadeSati');

    expect(alerts).toMatchObject([{ state: 'paused' }, { state: 'setting' }, { state: 'ended' }]);
  });

  it('omits Antardasha changes when the birth time is unknown', () => {
    const alerts = listAlerts('2019-01-01', '2022-01-01', { time: null });

    expect(alerts).toMatchObject([{ kind: 'sadeSati', state: 'setting' }]);
  });

  it('returns no alert when the Moon sign is uncertain', () => {
    expect(listAlerts('2019-01-01', '2024-01-01', { date: '1990-05-15', time: null })).toEqual([]);
  });
});
