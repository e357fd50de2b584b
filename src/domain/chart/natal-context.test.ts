import { buildProfile } from '../../../test/support/builders';
import { createNatalContext } from './natal-context';

const BIRTH = buildProfile().birth;

describe('createNatalContext', () => {
  it('includes the nakshatra and sign of the Moon for a known time', () => {
    expect(createNatalContext(BIRTH)).toMatchObject({ moonNakshatra: 20, moonSign: 9 });
  });

  it('starts the Mahadashas with the lord of the nakshatra', () => {
    expect(createNatalContext(BIRTH).mahadashas[0].lord).toBe('venus');
  });

  describe('with an unknown time', () => {
    const birth = { ...BIRTH, time: null };

    it('omits the nakshatra', () => {
      expect(createNatalContext(birth).moonNakshatra).toBeNull();
    });

    it('includes a sign that the Moon occupies for the whole date', () => {
      expect(createNatalContext(birth).moonSign).toBe(9);
    });

    it('omits the sign when it changes during the date', () => {
      expect(createNatalContext({ ...birth, date: '1990-05-15' }).moonSign).toBeNull();
    });
  });
});
