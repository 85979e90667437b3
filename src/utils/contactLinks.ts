export function isEmailAddress(contactInfo: string): boolean {
  return contactInfo.includes('@');
}

/** "+919822012345" gives "+91 98220 12345". Anything else is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}

/** "https://www.example.com/" gives "example.com". */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** `phone` includes its country code. */
export function buildWhatsAppUrl(phone: string, text?: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}${text ? `?text=${encodeURIComponent(text)}` : ''}`;
}

export function buildEmailUrl(email: string, message?: { subject: string; body: string }): string {
  const query = message
    ? `?subject=${encodeURIComponent(message.subject)}&body=${encodeURIComponent(message.body)}`
    : '';
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}${query}`;
}
