import { createRange } from '../../domain/array';
import { createNameKey, createPhoneticKey, createRegionKey, splitWords } from './search-key';

// These bound the number of lookups for pasted text.
const MAXIMUM_NAME_WORDS = 16;
const MAXIMUM_COMMA_PARTS = 5;

/** One interpretation of the typed text. */
export interface CityQuery {
  nameKey: string;
  /** A prefix of the region, the country or both. An empty key matches every region. */
  regionKey: string;
}

/** Returns each division of text into a city name and a region, longest name first. */
export function listCityQueries(text: string): CityQuery[] {
  const words = splitWords(text);
  const [firstPart = []] = splitCommaParts(text);
  const minimumNameWords = text.includes(',') ? firstPart.length : 1;

  return listNameLengths(words)
    .filter((wordCount) => wordCount >= minimumNameWords)
    .map((wordCount) => createCityQuery(words.slice(0, wordCount), words.slice(wordCount)));
}

/** Matches other romanizations of the name. */
export function listPhoneticQueries(text: string): CityQuery[] {
  return listCityQueries(text).flatMap(({ nameKey, regionKey }) => {
    const phoneticKey = createPhoneticKey(nameKey);
    return phoneticKey === null ? [] : [{ nameKey: phoneticKey, regionKey }];
  });
}

/** Ignores unindexed text after the name: a district, a postal code or a misspelled region. */
export function listPartialQueries(text: string): CityQuery[] {
  const [firstPart = [], ...laterParts] = splitCommaParts(text).slice(0, MAXIMUM_COMMA_PARTS);

  return listNameLengths(firstPart).flatMap((wordCount) => {
    const regionParts = [firstPart.slice(wordCount), ...laterParts].filter(hasWords);
    // A shortened name needs the typed region, or "Anna Nagar, Chennai" would match Anna in Texas.
    const requiresRegion = wordCount < firstPart.length && laterParts.length > 0;
    const regionOptions = requiresRegion ? regionParts : [...regionParts, []];
    return regionOptions.map((regionWords) =>
      createCityQuery(firstPart.slice(0, wordCount), regionWords),
    );
  });
}

/** Ignores a leading locality that is not indexed, as in "Andheri, Mumbai". */
export function listEnclosingCityQueries(text: string): CityQuery[] {
  const separator = text.includes(',') ? ',' : ' ';
  return listCityQueries(text.trim().split(separator).slice(1).join(separator));
}

function createCityQuery(nameWords: string[], regionWords: string[]): CityQuery {
  return { nameKey: createNameKey(nameWords), regionKey: createRegionKey(regionWords) };
}

/** Returns the possible word counts of a name at the start of words, descending. */
function listNameLengths(words: string[]): number[] {
  const maximumLength = Math.min(words.length, MAXIMUM_NAME_WORDS);
  return createRange(maximumLength).map((index) => maximumLength - index);
}

function splitCommaParts(text: string): string[][] {
  return text.split(',').map(splitWords).filter(hasWords);
}

function hasWords(words: string[]): boolean {
  return words.length > 0;
}
