import fixture from '../../../test/fixtures/city-queries.json';
import { PUNE } from '../../../test/support/cities';
import { createTestCityClient } from '../../../test/support/test-database';
import { type CityIndex, createCityIndex } from './city-search';

let cityIndex: CityIndex;

beforeAll(async () => {
  cityIndex = createCityIndex(await createTestCityClient());
});

function searchLabels(query: string) {
  return cityIndex.searchCities(query).map(({ name, region }) => `${name}, ${region}`);
}

describe('searchCities', () => {
  it.each(fixture.cases)(
    'returns the reference city in the top 3 for $query',
    ({ query, expected }) => {
      const topResults = cityIndex.searchCities(query).slice(0, 3);

      const match = topResults.find(
        ({ latitude, longitude }) =>
          Math.abs(latitude - expected.latitude) <= 0.05 &&
          Math.abs(longitude - expected.longitude) <= 0.05,
      );
      expect(match).toMatchObject({
        countryCode: expected.countryCode,
        timeZone: expected.timeZone,
      });
    },
  );

  it('returns the region, English country name, coordinates and time zone', () => {
    expect(cityIndex.searchCities('Pune')[0]).toMatchObject({ ...PUNE, countryCode: 'IN' });
  });

  it('gives the border city Amritsar the time zone of India', () => {
    expect(cityIndex.searchCities('Amritsar')[0]?.timeZone).toBe('Asia/Kolkata');
  });

  it.each([
    ['mixed case', 'pUNE', 'Pune, Maharashtra'],
    ['stray spaces and punctuation', ' , new   delhi., ', 'New Delhi, Delhi'],
    ['a space inside a name', 'Dehra Dun', 'Dehradun, Uttarakhand'],
    ['spaces for hyphens', 'Stoke on Trent', 'Stoke-on-Trent, England'],
    ['a typographic apostrophe', 'O’Fallon', "O'Fallon, Missouri"],
    ['an abbreviated word', 'St. Louis', 'St. Louis, Missouri'],
    ['an abbreviation of a word in the name', 'Ft Worth', 'Fort Worth, Texas'],
    ['a missing diacritic', 'Tromso', 'Tromsø, Troms'],
    ['a local name', 'München', 'Munich, Bavaria'],
    ['a former name', 'Mysore', 'Mysuru, Karnataka'],
    ['a name newer than the data', 'Chhatrapati Sambhajinagar', 'Aurangabad, Maharashtra'],
    ['a name in another script', 'Москва', 'Moscow, Moscow'],
    ['another romanization', 'Banglore', 'Bengaluru, Karnataka'],
    ['a region', 'Portland, Maine', 'Portland, Maine'],
    ['a region without a comma', 'Bilaspur Himachal Pradesh', 'Bilaspur, Himachal Pradesh'],
    ['an incomplete region', 'Aurangabad, Bi', 'Aurangabad, Bihar'],
    ['a country', 'London, Canada', 'London, Ontario'],
    ['a displayed label', 'Pune, Maharashtra, India', 'Pune, Maharashtra'],
    ['a Canadian abbreviation', 'London ON', 'London, Ontario'],
    ['an Indian abbreviation', 'Malegaon, MH', 'Malegaon, Maharashtra'],
    ['an Australian abbreviation', 'Liverpool NSW', 'Liverpool, New South Wales'],
    ['an American abbreviation', 'Paris TX', 'Paris, Texas'],
    ['an abbreviation that continues another name', 'San Jose CA', 'San Jose, California'],
    ['an abbreviation that also means "Mount"', 'Helena MT USA', 'Helena, Montana'],
    ['a dotted abbreviation', 'Birmingham, U.S.A.', 'Birmingham, Alabama'],
    ['the abbreviation UK', 'Perth, UK', 'Perth, Scotland'],
    ['the abbreviation UAE', 'Shar, UAE', 'Sharjah, Sharjah'],
    ['a district before the region', 'Rampur, Shimla, HP', 'Rampur, Himachal Pradesh'],
    ['a postal code', 'Pune 411001', 'Pune, Maharashtra'],
    ['a misspelled region', 'Pune, Maharastra', 'Pune, Maharashtra'],
    ['a locality that starts with a city name', 'Anna Nagar, Chennai', 'Chennai, Tamil Nadu'],
    ['an extra word after the name', 'Pune city, Maharashtra', 'Pune, Maharashtra'],
    ['a locality before the city', 'Andheri, Mumbai', 'Mumbai, Maharashtra'],
  ])('accepts %s: %j', (_description, query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  it('offers the enclosing city when a locality shares its name with a distant city', () => {
    expect(searchLabels('Salt Lake, Kolkata')).toContain('Kolkata, West Bengal');
  });

  it('ranks the matches of a prefix by population', () => {
    const names = cityIndex.searchCities('s').map(({ name }) => name);

    expect(names.slice(0, 3)).toEqual(['Shanghai', 'Shenzhen', 'São Paulo']);
  });

  it('includes a small town whose exact name starts many larger names', () => {
    expect(searchLabels('Bar')).toContain('Bar, Vinnytsia');
  });

  it('returns at most 30 results', () => {
    expect(cityIndex.searchCities('san')).toHaveLength(30);
  });

  it('returns a city once when several of its names match', () => {
    const labels = searchLabels('Mumba');

    expect(labels.filter((label) => label === 'Mumbai, Maharashtra')).toHaveLength(1);
  });

  it('does not match an airport code', () => {
    expect(searchLabels('Goa')).not.toContain('Genoa, Liguria');
  });

  it.each(['', '   ', ',', '"', 'Qzxqzx'])('returns nothing for %j', (query) => {
    expect(cityIndex.searchCities(query)).toEqual([]);
  });

  it.each(['%', 'Pun%', 'P_ne', "qzx'='qzx"])('treats the SQL symbols in %j as text', (query) => {
    expect(cityIndex.searchCities(query)).toEqual([]);
  });

  it('prepares no statement after the index is created', async () => {
    const client = await createTestCityClient();
    const { searchCities } = createCityIndex(client);
    const prepareSync = jest.spyOn(client, 'prepareSync');

    searchCities('Pune, India');

    expect(prepareSync).not.toHaveBeenCalled();
  });
});
