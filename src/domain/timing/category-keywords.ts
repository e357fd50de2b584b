import { CATEGORIES, type Category } from './category';
import { ACTION_KEYWORDS, IGNORED_PHRASES, TOPIC_KEYWORDS } from './keyword-table';

/** Maps each inflected keyword to its category. */
type KeywordIndex = Map<string, Category>;

const MAXIMUM_PHRASE_WORD_COUNT = 4;

const ACTION_INDEX = createKeywordIndex(ACTION_KEYWORDS);
const TOPIC_INDEX = createKeywordIndex(TOPIC_KEYWORDS);

/**
 * Returns the category of the first action in text, otherwise that of its first topic, otherwise
 * null. Keywords match whole words in any letter case.
 */
export function detectCategory(text: string): Category | null {
  const normalizedText = text
    .toLowerCase()
    .replace(/['‘’ʼ]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const words = normalizedText.replace(IGNORED_PHRASES, '').split(' ');
  return findFirstCategory(words, ACTION_INDEX) ?? findFirstCategory(words, TOPIC_INDEX);
}

function findFirstCategory(words: string[], keywordIndex: KeywordIndex): Category | null {
  const matches = words.map((_, wordIndex) => matchLongestPhrase(words, wordIndex, keywordIndex));
  return matches.find((category) => category !== null) ?? null;
}

function matchLongestPhrase(
  words: string[],
  startIndex: number,
  keywordIndex: KeywordIndex,
): Category | null {
  for (let wordCount = MAXIMUM_PHRASE_WORD_COUNT; wordCount > 0; wordCount--) {
    const category = keywordIndex.get(words.slice(startIndex, startIndex + wordCount).join(' '));
    if (category !== undefined) {
      return category;
    }
  }
  return null;
}

function createKeywordIndex(keywordLists: Record<Category, string>): KeywordIndex {
  const keywordIndex: KeywordIndex = new Map();
  for (const category of CATEGORIES) {
    expandKeywords(keywordLists[category]).forEach((phrase) => keywordIndex.set(phrase, category));
  }
  return keywordIndex;
}

/** Returns each phrase of the comma-separated keywordList with every form of its first word. */
function expandKeywords(keywordList: string): string[] {
  return keywordList.split(/,\s+/).flatMap((phrase) => {
    const [firstWord = '', ...otherWords] = phrase.split(' ');
    return listInflections(firstWord).map((form) => [form, ...otherWords].join(' '));
  });
}

/** Returns word with its -s, -ed and -ing forms, including some spellings that no word has. */
function listInflections(word: string): string[] {
  const stem = word.slice(0, -1);
  if (word.endsWith('e')) {
    return [word, `${word}s`, `${word}d`, `${word}ing`, `${stem}ing`];
  }
  if (/[^aeiou]y$/.test(word)) {
    return [word, `${stem}ies`, `${stem}ied`, `${word}ing`];
  }
  const plural = /(s|x|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
  const doubledStem = word + word.slice(-1);
  return [word, plural, `${word}ed`, `${word}ing`, `${doubledStem}ed`, `${doubledStem}ing`];
}
