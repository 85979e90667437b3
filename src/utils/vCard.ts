import type { Member } from '@/types/api';

type Contact = Pick<Member, 'fullName' | 'businessName' | 'speciality' | 'city' | 'phone' | 'email' | 'website'>;

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** A vCard 3.0 file (RFC 2426), which WhatsApp and the phone's contacts app read as a contact. */
export function buildVCardFile(contact: Contact): { name: string; mimeType: string; content: string } {
  const { fullName, businessName, speciality, city, phone, email, website } = contact;
  const [, givenName = fullName, familyName = ''] = /^(.+)\s(\S+)$/.exec(fullName) ?? [];
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeText(familyName)};${escapeText(givenName)};;;`,
    `FN:${escapeText(fullName)}`,
    businessName && `ORG:${escapeText(businessName)}`,
    speciality && `TITLE:${escapeText(speciality)}`,
    city && `ADR;TYPE=WORK:;;;${escapeText(city)};;;`,
    phone && `TEL;TYPE=CELL:${phone}`,
    email && `EMAIL:${email}`,
    website && `URL:${website.replace(/\s/g, '')}`,
    'END:VCARD',
  ];
  return {
    name: `${fullName.match(/[a-z\d]+/gi)?.join('-') ?? 'contact'}.vcf`,
    mimeType: 'text/x-vcard',
    content: `${lines.filter(Boolean).join('\r\n')}\r\n`,
  };
}
