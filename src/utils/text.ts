/** Groups a string of digits the Indian way: "250000" gives "2,50,000". Hermes on iOS has only part of Intl. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

export function formatNumber(wholeNumber: number): string {
  return groupDigits(String(wholeNumber));
}

/** "1 referral", "2 referrals". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have text with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The name of a member whose data has been deleted. */
const FORMER_MEMBER_NAME = 'Former member';
const NAME_PREFIX = /^(dr|mr|mrs|ms|ca|cs|adv|ar|er|prof|shri|smt)\.?\s+/i;

function splitName(fullName: string): string[] {
  return fullName.trim().replace(NAME_PREFIX, '').split(/\s+/);
}

/** The name to address a member by: the first word that is neither a title nor an initial. */
export function getFirstName(fullName: string): string {
  if (fullName === FORMER_MEMBER_NAME) return fullName;
  return splitName(fullName).find((word) => !/^([A-Z]\.?){1,2}$/.test(word)) ?? fullName;
}

export function getInitials(fullName: string): string {
  const words = splitName(fullName);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = '') => [...word][0])
    .join('')
    .toUpperCase();
}

/** "+10 points", or undefined when there is nothing to gain. */
export function formatPointsGain(points: number | undefined): string | undefined {
  return points ? `+${formatCount(points, 'point')}` : undefined;
}
