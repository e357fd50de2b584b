import { normalizeJournalText } from '../../database/journal-entries';
import { MAXIMUM_JOURNAL_TEXT_LENGTH } from '../../database/limits';
import { t } from '../../i18n/i18n';

/** More than a card can show, so that its last line ends with the platform's ellipsis. */
const EXCERPT_WORD_COUNT = 60;
/** The number of words that a card shows on the narrowest screen. */
const VISIBLE_WORD_COUNT = 14;
const CONTEXT_WORD_COUNT = 4;
const WORD_WITH_TRAILING_WHITESPACE = /\S+\s*/g;

/** Leading and trailing whitespace is not saved, so it does not count. */
export function countCharacters(text: string): number {
  return text.trim().length;
}

export function validateMinimumLength(text: string): string | undefined {
  return countCharacters(text) === 0 ? t('journal.editor.emptyError') : undefined;
}

export function validateMaximumLength(text: string): string | undefined {
  return countCharacters(text) > MAXIMUM_JOURNAL_TEXT_LENGTH
    ? t('journal.editor.tooLongError', { maximum: MAXIMUM_JOURNAL_TEXT_LENGTH })
    : undefined;
}

/** Returns the start of text, or the part around a late match of searchText, without blank lines. */
export function createExcerpt(text: string, searchText = ''): string {
  const matchWordIndex = searchText === '' ? 0 : findMatchWordIndex(text, searchText);
  const startIndex = matchWordIndex < VISIBLE_WORD_COUNT ? 0 : matchWordIndex - CONTEXT_WORD_COUNT;
  const words = text.match(WORD_WITH_TRAILING_WHITESPACE) ?? [];
  const excerpt = words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .join('')
    .trim();
  return `${startIndex > 0 ? '…' : ''}${excerpt.replace(/\n\s+/g, '\n')}`;
}

function findMatchWordIndex(text: string, searchText: string): number {
  const normalizedText = normalizeJournalText(text);
  const matchOffset = normalizedText.indexOf(normalizeJournalText(searchText));
  return normalizedText.substring(0, matchOffset).split(' ').length - 1;
}
