export interface PersonalDetails {
  names: string[];
  emails: string[];
  /** In E.164 form. */
  phones: string[];
}

const NATIONAL_NUMBER_LENGTH = 10;

/** A PostgreSQL regular expression for any whole name, email or phone number of `details` within free text. */
export function buildMentionPattern({ names, emails, phones }: PersonalDetails): string {
  const alternatives = [...[...names, ...emails].map(buildTextPattern), ...phones.map(buildPhonePattern)];
  return `(?<![[:alnum:]])(?:${alternatives.join('|')})(?![[:alnum:]])`;
}

function buildTextPattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+');
}

function buildPhonePattern(phone: string): string {
  const countryCode = phone.slice(1, -NATIONAL_NUMBER_LENGTH);
  const digits = [...phone.slice(1).slice(-NATIONAL_NUMBER_LENGTH)].join('[ -]?');
  return `(?:\\+?${countryCode}[ -]?|0)?${digits}`;
}
