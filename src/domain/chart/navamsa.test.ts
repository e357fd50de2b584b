import { buildProfile } from '../../../test/support/builders';
import { computeNatalChart } from './natal-chart';
import { computeNavamsaChart } from './navamsa';

const BIRTH = buildProfile().birth;

describe('computeNavamsaChart', () => {
  const navamsa = computeNavamsaChart(computeNatalChart(BIRTH));

  it('maps an ascendant in the second ninth of Taurus to Aquarius', () => {
    expect(navamsa?.ascendant?.sign).toBe(11);
  });

  it('maps a Sun in the last ninth of Aries to Sagittarius', () => {
    expect(navamsa?.placements.sun.sign).toBe(9);
  });

  it('counts houses from the navamsa ascendant', () => {
    expect(navamsa?.placements.sun.house).toBe(11);
  });

  it('takes the dignity from the navamsa sign', () => {
    expect(navamsa?.placements.sun.dignity).toBe('friendly');
  });

  it('returns null when the birth time is unknown', () => {
    expect(computeNavamsaChart(computeNatalChart({ ...BIRTH, time: null }))).toBeNull();
  });
});
