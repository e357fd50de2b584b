import { parseParameters } from './parameters';

describe('parseParameters', () => {
  it('returns no parameters for an empty query string', () => {
    expect(parseParameters('')).toEqual({});
  });

  it('accepts an unescaped plus sign in the offset of now', () => {
    const { now } = parseParameters('?now=2027-01-14T13:52+05:30');

    expect(now).toBe(Date.parse('2027-01-14T08:22:00Z'));
  });

  it('splits fail at commas', () => {
    expect(parseParameters('?fail=writes, share').fail).toEqual(['writes', 'share']);
  });

  it.each([
    ['now=2027-01-14T08:22', 'now must be an ISO 8601 instant'],
    ['now=2027-02-30T08:22Z', 'now must be an ISO 8601 instant'],
    ['timeZone=India', 'timeZone must be an IANA time zone such as Asia/Kolkata, received "India"'],
    ['fail=writes,reads', 'fail must be one of writes, open, share, schedule'],
    ['sample=full&rows=-1', 'rows must be an integer in [0, 10000], received "-1"'],
    ['sample=full&birth=1990-05-14', 'birth must be a local date and time'],
    ['rows=5', 'rows requires the sample parameter'],
    ['timezone=UTC', 'timezone is not a parameter'],
  ])('rejects %s with a message that names the parameter', (queryString, expectedMessage) => {
    expect(() => parseParameters(queryString)).toThrow(expectedMessage);
  });
});
