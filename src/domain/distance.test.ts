import { LONDON } from '../../test/support/cities';
import { computeDistanceKilometers } from './distance';

describe('computeDistanceKilometers', () => {
  it('returns 344 km from London to Paris', () => {
    const distance = computeDistanceKilometers(LONDON, { latitude: 48.85341, longitude: 2.3488 });

    expect(distance).toBeCloseTo(344, 0);
  });

  it('takes the shorter arc across the antimeridian', () => {
    const distance = computeDistanceKilometers(
      { latitude: 0, longitude: 179.5 },
      { latitude: 0, longitude: -179.5 },
    );

    expect(distance).toBeCloseTo(111.2, 1);
  });

  it('returns half the circumference for antipodal points', () => {
    const distance = computeDistanceKilometers(
      { latitude: 8, longitude: 0 },
      { latitude: -8, longitude: 180 },
    );

    expect(distance).toBeCloseTo(20_015, 0);
  });
});
