import type { ScoreKind } from '../../../database/schema.generated.js';

const KIND_WORDS: [ScoreKind, string][] = [
  ['referralGiven', 'referral referrals refer referring reference references lead leads slip slips'],
  ['meeting', 'onetoone meeting meetings'],
  ['thankYouReceived', 'thankyou thank thanks tyfcb business revenue note notes'],
  ['induction', 'induction inductions induct inducting inducted bringing sponsor'],
  ['testimonialWritten', 'testimonial testimonials'],
  ['attendance', 'attendance attend attending attended present'],
];

const KINDS_BY_WORD = new Map(KIND_WORDS.flatMap(([kind, words]) => words.split(' ').map((word) => [word, kind])));

/** The kind of activity that `words` name first. */
export function findActivityKind(words: string[]): ScoreKind | undefined {
  return words.map((word) => KINDS_BY_WORD.get(word)).find(Boolean);
}
