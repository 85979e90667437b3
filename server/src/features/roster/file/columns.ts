import type { Cell } from './types.js';

/** The member fields that a roster carries, under the headings that our export gives them. */
export const FIELD_HEADINGS = {
  fullName: 'Name',
  email: 'Email',
  phone: 'Phone',
  businessName: 'Business name',
  speciality: 'Speciality',
  category: 'Category',
  city: 'City',
  website: 'Website',
  joinedOn: 'Join date',
  membershipExpiry: 'Expiry date',
};

/** The headings of each column, best first. Letter case, spaces and punctuation do not count. */
const COLUMN_HEADINGS = {
  fullName: 'member name, full name, name, name of member, name of the member, members name, member, contact name',
  firstName: 'first name, given name',
  middleName: 'middle name',
  lastName: 'last name, surname, family name',
  email: 'email, email address, email id, mail id, member email, mail',
  phone:
    'mobile, mobile number, mobile no, mobile phone, mob, mob no, cell, cell phone, phone, phone number, phone no, ' +
    'contact number, contact no, whatsapp, whatsapp number, whatsapp no, telephone, tel',
  businessName: 'company, company name, business name, business, firm, firm name, organisation, organization',
  speciality: 'speciality, specialty, classification, profession, business classification, occupation',
  category: 'category, business category',
  city: 'city, town',
  website: 'website, web, website url, url',
  joinedOn:
    'join date, joining date, date of joining, doj, date joined, joined on, joined, member since, induction date',
  membershipExpiry:
    'membership expiry, membership expiry date, expiry date, expiry, renewal date, renewal due date, renewal due, ' +
    'next renewal, next renewal date, renewal, due date, expiration date, expires, expires on, valid till, valid until',
};

export type RosterField = keyof typeof FIELD_HEADINGS;
export type ColumnName = keyof typeof COLUMN_HEADINGS;
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

const MAX_HEADING_LENGTH = 100;

/** Also drops a hint in brackets, as in "Renewal Date (dd/mm/yyyy)". */
function normalizeHeading(heading: Cell): string {
  return String(heading)
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/\(.*\)|[^\p{L}\d]/gu, '');
}

/** Finds the columns that `cells` would name as a header row. */
export function findColumns(cells: Cell[]): ColumnIndexes {
  const headings = cells.map(normalizeHeading);
  const entries = Object.entries(COLUMN_HEADINGS).flatMap(([name, synonyms]) => {
    const indexes = synonyms.split(',').map((synonym) => headings.indexOf(normalizeHeading(synonym)));
    const bestIndex = indexes.find((index) => index >= 0);
    return bestIndex === undefined ? [] : [[name, bestIndex]];
  });
  return Object.fromEntries(entries);
}
