export interface PersonalDetails {
  fullName: string;
  email: string | null;
  phone: string | null;
}

const NATIONAL_NUMBER_LENGTH = 10;

const escapePattern = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A PostgreSQL regular expression for the member's whole name, email or phone number within free text. */
export function buildMentionPattern({ fullName, email, phone }: PersonalDetails): string {
  const alternatives = [escapePattern(fullName).replace(/\s+/g, '\\s+')];
  if (email) alternatives.push(escapePattern(email));
  if (phone) {
    const countryCode = phone.slice(1, -NATIONAL_NUMBER_LENGTH);
    const digits = [...phone.slice(1).slice(-NATIONAL_NUMBER_LENGTH)].join('[ -]?');
    alternatives.push(`(\\+?${countryCode}[ -]?|0)?${digits}`);
  }
  return `(?<![[:alnum:]])(${alternatives.join('|')})(?![[:alnum:]])`;
}
