import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns `text` as an E.164 number, with India as the default region, or undefined when it is not valid. */
export function normalizePhone(text: string): string | undefined {
  // Numbers copied from a contacts app carry invisible direction marks.
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  const phone = parsePhoneNumberFromString(visibleText, { defaultCountry: 'IN', extract: false });
  return phone?.isValid() ? phone.number : undefined;
}

/** Formats an E.164 number for members, such as "+91 98220 12345". */
export function formatPhone(phone: string): string {
  return formatIncompletePhoneNumber(phone);
}
