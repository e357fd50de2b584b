import { buildRating } from '../../../test/support/builders';
import { HORA_LORDS } from '../../domain/astronomy/planet';
import { SIGNALS } from '../../domain/timing/score';
import { getArchetype } from './segment-text';

describe('getArchetype', () => {
  it.each(['name', 'sentence'] as const)('has a distinct %s for each lord and signal', (field) => {
    const texts = HORA_LORDS.flatMap((horaLord) =>
      SIGNALS.map((signal) => getArchetype(buildRating({ horaLord, signal }))[field]),
    );

    expect(new Set(texts).size).toBe(21);
  });

  it.each([
    ['supportive', 'The Smith'],
    ['care', 'The Sentinel'],
  ] as const)('maps a %s Mars hora in Rahu Kaal to %s', (signal, expectedName) => {
    const segment = buildRating({ horaLord: 'mars', signal, inauspiciousPeriod: 'rahuKaal' });

    expect(getArchetype(segment).name).toBe(expectedName);
  });
});
