import { buildEmailUrl, buildWhatsAppUrl } from './contactLinks';

it('keeps URL syntax in an email address and its subject as text', () => {
  expect(buildEmailUrl('a?cc=b@example.com', { subject: 'R&D', body: '#1' })).toBe(
    'mailto:a%3Fcc%3Db@example.com?subject=R%26D&body=%231',
  );
});

it('keeps URL syntax in a WhatsApp message as text', () => {
  expect(buildWhatsAppUrl('+919000000012', 'Shah & Co?')).toBe('https://wa.me/919000000012?text=Shah%20%26%20Co%3F');
});
