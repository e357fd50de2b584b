import { MAXIMUM_TITLE_LENGTH } from '../../database/limits';

const ELLIPSIS = '…';
/** The length bound keeps most of a text in a script that has few spaces. */
const TRAILING_PARTIAL_WORD = / \S{0,20}$/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns question as one line of at most MAXIMUM_TITLE_LENGTH code units, cut between words. */
export function toQuestionTitle(question: string): string {
  const line = question.replace(/\s+/g, ' ');
  if (line.length <= MAXIMUM_TITLE_LENGTH) {
    return line;
  }
  const prefix = line
    .slice(0, MAXIMUM_TITLE_LENGTH - ELLIPSIS.length)
    .replace(TRAILING_PARTIAL_WORD, '')
    .replace(TRAILING_HIGH_SURROGATE, '');
  return prefix + ELLIPSIS;
}
