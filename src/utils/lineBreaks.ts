const NO_BREAK_SPACE = '\u00A0';

const UNBREAKABLE_PATTERNS = [
  // "7 Jan", "7 January" and "7 Jan 2027"
  /\b\d{1,2} (Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(r?uary|ch|il|e|y|ust|t?ember|ober)?\b( \d{4})?/g,
  // "17 to Silver" and "Top tier"
  /\d to [A-Z]|Top tier/g,
  // "7:30 am", "+5 points" and "4 days ago". An amount in rupees is too wide to join to the next word.
  /(?<![\d₹,.:])\d[\d,.:]{0,4} ([a-z]+|MB)( ago\b)?/g,
  // "+91 98220 12345"
  /\+91 \d{5} \d{5}/g,
  // A short detail after a middle dot, such as "Not met yet".
  /(?<=· )[^·]{1,14}(?= ·|$)/g,
  // A line does not start with a middle dot.
  / ·/g,
];

/** Replaces the spaces inside each date, time, quantity and phone number of `text`, so that it wraps as a whole. */
export function insertNoBreakSpaces(text: string): string {
  return UNBREAKABLE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, (phrase) => phrase.replaceAll(' ', NO_BREAK_SPACE)),
    text,
  );
}

/** Two lines for `name`, or one with an ellipsis when a word is too long for a line and would be split. */
export function getNameLineCount(name: string, lineLength: number): 1 | 2 {
  return name.split(' ').some((word) => word.length > lineLength) ? 1 : 2;
}
