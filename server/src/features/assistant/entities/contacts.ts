import { normalizePhone } from '../../../utils/phone.js';

/** An email address, or ten to thirteen digits with optional separators. */
export const CONTACT_PATTERN = /\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+|\+?\b\d{2}(?:[ -]?\d){8,11}\b/g;

/** Replaces phone numbers and email addresses with `{contact}`, and returns the first in normalised form. */
export function extractContact(text: string): { maskedText: string; contactInfo?: string } {
  let contactInfo: string | undefined;
  const maskedText = text.replace(CONTACT_PATTERN, (match) => {
    const contact = match.includes('@') ? match.toLowerCase() : normalizePhone(match);
    contactInfo ??= contact;
    return contact ? ' {contact} ' : match;
  });
  return { maskedText, contactInfo };
}
