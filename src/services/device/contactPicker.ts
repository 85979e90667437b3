import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '@/types/dependencies';

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an id. Reading that contact's fields needs the permission on both platforms.
    const { granted } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };

    const [name, phones, emails] = await Promise.all([contact.getFullName(), contact.getPhones(), contact.getEmails()]);
    const phonesAndEmails = [...phones.map(({ number }) => number), ...emails.map(({ address }) => address)];
    return { status: 'picked', value: { name, phonesAndEmails: phonesAndEmails.flatMap((text) => text || []) } };
  },
};
