import {
  getDegreesInSign,
  getHouse,
  getNakshatra,
  getNavamsaSign,
  getPada,
  getSign,
  getSignLord,
} from './zodiac';

const LARGEST_LONGITUDE = 359.99999999999994;

describe.each([
  { longitude: 0, sign: 1, nakshatra: 1, pada: 1, navamsaSign: 1 },
  { longitude: 29.999, sign: 1, nakshatra: 3, pada: 1, navamsaSign: 9 },
  { longitude: 30, sign: 2, nakshatra: 3, pada: 2, navamsaSign: 10 },
  { longitude: 319.9999, sign: 11, nakshatra: 24, pada: 4, navamsaSign: 12 },
  { longitude: 320, sign: 11, nakshatra: 25, pada: 1, navamsaSign: 1 },
  { longitude: LARGEST_LONGITUDE, sign: 12, nakshatra: 27, pada: 4, navamsaSign: 12 },
])('longitude $longitude', ({ longitude, sign, nakshatra, pada, navamsaSign }) => {
  it(`is in sign ${sign}`, () => {
    expect(getSign(longitude)).toBe(sign);
  });

  it(`is in nakshatra ${nakshatra}`, () => {
    expect(getNakshatra(longitude)).toBe(nakshatra);
  });

  it(`is in pada ${pada}`, () => {
    expect(getPada(longitude)).toBe(pada);
  });

  it(`is in navamsa sign ${navamsaSign}`, () => {
    expect(getNavamsaSign(longitude)).toBe(navamsaSign);
  });
});

describe('getDegreesInSign', () => {
  it('measures from the start of the sign', () => {
    expect(getDegreesInSign(255.5)).toBe(15.5);
  });
});

describe('getHouse', () => {
  it.each([
    [9, 1],
    [1, 5],
    [8, 12],
  ])('counts sign %d as house %d from Sagittarius', (sign, expectedHouse) => {
    expect(getHouse(sign, 9)).toBe(expectedHouse);
  });
});

describe('getSignLord', () => {
  it.each([
    ['sun', [5]],
    ['moon', [4]],
    ['mars', [1, 8]],
    ['mercury', [3, 6]],
    ['jupiter', [9, 12]],
    ['venus', [2, 7]],
    ['saturn', [10, 11]],
  ])('returns %s for signs %j', (expectedLord, signs) => {
    expect(new Set(signs.map(getSignLord))).toEqual(new Set([expectedLord]));
  });
});
