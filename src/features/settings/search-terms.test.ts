import { searchTerms } from './search-terms';

it.each(['Sade Sati', ' sadesati ', 'SADE-SATI', 'sāde sātī'])('finds Sade Sati by %j', (query) => {
  expect(searchTerms(query)).toEqual(['sadeSati']);
});

it('finds a term by its English meaning', () => {
  expect(searchTerms('ascendant')).toEqual(['lagna']);
});

it('ranks a name match before a definition match', () => {
  expect(searchTerms('tithi')).toEqual(['tithi', 'panchanga']);
});
