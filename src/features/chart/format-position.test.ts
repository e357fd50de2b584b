import { formatPosition } from './format-position';

describe('formatPosition', () => {
  it('truncates a longitude just before the next sign', () => {
    expect(formatPosition({ sign: 1, longitude: 29.9999 }, 'birth')).toBe('Aries 29°59′');
  });

  it('pads the arcminutes to two digits', () => {
    expect(formatPosition({ sign: 2, longitude: 30.09 }, 'birth')).toBe('Taurus 0°05′');
  });
});
