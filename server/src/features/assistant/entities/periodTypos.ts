import getEditDistance from 'damerau-levenshtein';

/** Each `pattern` finds the words that stand where one of its `spellings` would. */
const PERIOD_WORD_POSITIONS = [
  {
    pattern: /(?<=\b(?:this|last|past|next|previous|current|financial|\d{1,3}) )[a-z]{4,8}\b/g,
    spellings: ['days', 'week', 'weeks', 'month', 'months', 'year', 'years', 'quarter', 'quarters'],
  },
  { pattern: /\b[a-z]{6,10}(?= (?:week|month|quarter|year|fy)\b)/g, spellings: ['previous', 'current', 'financial'] },
  {
    pattern: /\b[a-z]{6,10}\b/g,
    spellings: ['january', 'february', 'august', 'september', 'october', 'november', 'december'],
  },
];

function findSpelling(word: string, spellings: string[]): string | undefined {
  if (spellings.includes(word)) return word;
  return spellings.find((spelling) => word[0] === spelling[0] && getEditDistance(word, spelling).steps === 1);
}

/** Periods are extracted before the spell checker runs, so their words are corrected here, in folded `text`. */
export function correctPeriodTypos(text: string): string {
  return PERIOD_WORD_POSITIONS.reduce(
    (result, { pattern, spellings }) => result.replace(pattern, (word) => findSpelling(word, spellings) ?? word),
    text,
  );
}
