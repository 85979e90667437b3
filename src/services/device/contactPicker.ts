import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker, PickedContact } from '@/types/dependencies';

export const contactPicker: ContactPicker = {
  async pickContact() {
    // The picker returns only an id. Reading that contact's fields needs the permission on both platforms.
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const contact = await Contact.presentPicker();
    if (!contact) return { status: 'cancelled' };

    try {
      return { status: 'picked', value: await readContact(contact) };
    } catch (error) {
      // With limited access (iOS 18), the picker still lists the contacts that the app cannot read.
      if (accessPrivileges === 'limited') return { status: 'denied' };
      throw error;
    }
  },
};

async function readContact(contact: Contact): Promise<PickedContact> {
  const [name, phones, emails] = await Promise.all([contact.getFullName(), contact.getPhones(), contact.getEmails()]);
  const phonesAndEmails = [...phones.map(({ number }) => number), ...emails.map(({ address }) => address)];
  // Despite its type, `name` is null on Android for a contact that has none.
  return { name: name ?? '', phonesAndEmails: phonesAndEmails.flatMap((text) => text || []) };
}
