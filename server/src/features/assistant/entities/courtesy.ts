const COURTESY_PHRASES = [
  '(?:hi+|hello|hey|dear|respected|namaste|namaskar|greetings)(?: there| team| assistant| mandali| bot)*',
  'good (?:morning|afternoon|evening|day)',
  "sir|madam|ma'?am|please|pls|plz|kindly|kripya|yaar|bro|boss|buddy|zara|actually",
  '(?:i )?hope you are (?:doing )?(?:well|fine|good)',
  "(?:sorry to (?:bother|trouble|disturb)(?: you)?|if you don'?t mind|if possible|my (?:mistake|bad)(?=,| the | it )|quick question|do the needful)",
  '(?:can|could|would|will) you(?: be so kind as to| be kind enough to| mind| be able to)?(?! do\\b| help me\\W*$)',
  "(?:i(?: would|'d) (?:like|love)|i (?:just )?(?:want|wanted|wish|need)) to (?:know|check|understand|ask(?! for))",
  "i(?: would|'d| shall) be (?:very |most )?(?:grateful|obliged|thankful)(?: if you (?:could|would))?",
  '(?:may|can|could) i know|i was wondering|(?:i )?request you to|let me know|tell me(?! about| a | more)|(?<=show )me',
  '(?<=\\w\\W+)(?<!\\b(?:a|the|my|for|about|of) )(?:many )?(?:thanks|thank(?:ing)? you)(?: a lot| so much| very much| in advance)?(?: and regards)?\\W*$',
];

const COURTESY_PATTERN = new RegExp(`\\b(?:${COURTESY_PHRASES.join('|')})(?!\\w)`, 'g');

/** Removes greetings and polite padding from folded `text`, unless they are all that it says. */
export function removeCourtesy(text: string): string {
  const remainder = text.replace(COURTESY_PATTERN, ' ');
  return /[\p{L}\p{N}]/u.test(remainder) ? remainder.replace(/ +/g, ' ') : text;
}
