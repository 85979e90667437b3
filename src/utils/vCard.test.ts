import { buildVCardFile } from './vCard';

const CONTACT = {
  fullName: 'Priya Nair',
  businessName: '',
  speciality: '',
  city: '',
  phone: '+919000000012',
  email: null,
  website: null,
};

it('leaves out the fields that a contact does not have', () => {
  expect(buildVCardFile(CONTACT).content).toBe(
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Nair;Priya;;;\r\nFN:Priya Nair\r\nTEL;TYPE=CELL:+919000000012\r\nEND:VCARD\r\n',
  );
});

it('escapes separators and line breaks', () => {
  const { content } = buildVCardFile({ ...CONTACT, businessName: 'A, B; C\nTEL:1' });

  expect(content).toContain('ORG:A\\, B\\; C\\nTEL:1\r\n');
});

it.each([
  ['Priya / Nair', 'Priya-Nair.vcf'],
  ['सुनीता देशपांडे', 'contact.vcf'],
])('names the file of %s %s', (fullName, expectedName) => {
  expect(buildVCardFile({ ...CONTACT, fullName }).name).toBe(expectedName);
});
