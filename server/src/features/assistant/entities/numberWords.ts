// prettier-ignore
const NUMBER_WORDS: Record<string, number> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12,
  thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20,
  thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, half: 0.5,
  ek: 1, sawa: 1.25, dedh: 1.5, do: 2, dhai: 2.5, teen: 3, char: 4, chaar: 4, panch: 5, paanch: 5, chhe: 6, saat: 7,
  aath: 8, nau: 9, das: 10, barah: 12, pandrah: 15, bees: 20, pachees: 25, tees: 30, chalis: 40, pachas: 50, pachaas: 50,
};

const NUMBER_WORD = `(?:${Object.keys(NUMBER_WORDS).join('|')})\\b`;

/** Regular expression source for a number below 100 in words, such as "twenty five" or "one and a half". */
export const SPELLED_NUMBER = `${NUMBER_WORD}(?:(?: and a |[ -])${NUMBER_WORD})?`;

/** Reads digits or a match of `SPELLED_NUMBER`. Anything else, such as the article in "a lakh", counts as 1. */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  return text.split(/[ -]/).reduce((sum, word) => sum + (NUMBER_WORDS[word] ?? 0), 0) || 1;
}
