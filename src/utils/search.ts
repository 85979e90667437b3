// These repeat the server's matching for lists that are searched on the phone.

/** Latin accents, the nukta and zero-width marks. */
const IGNORED_MARKS = /[\u0300-\u036f\u093c\u200b-\u200f]/g;
const APOSTROPHES = /['’`]/g;
const WORD_SEPARATORS = /[^a-z0-9\u00c0-\uffff]|[\u0964\u0965\u2000-\u206f]/;

function splitWords(text: string): string[] {
  return text.normalize('NFKD').replace(IGNORED_MARKS, '').toLowerCase().split(WORD_SEPARATORS).filter(Boolean);
}

/** Whether every word of `search` starts a word of `texts`. "D’Souza" is found by "dsouza" and by "souza". */
export function matchesSearch(search: string, texts: string[]): boolean {
  const text = texts.join(' ');
  const words = splitWords(`${text} ${text.replace(APOSTROPHES, '')}`);
  return splitWords(search.replace(APOSTROPHES, '')).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Whether every word of `search` occurs anywhere in `texts`, which finds part of an email or a phone number. */
export function containsSearch(search: string, texts: (string | null)[]): boolean {
  const text = texts.join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}
