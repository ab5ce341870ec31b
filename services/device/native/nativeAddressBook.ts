import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { AddressBook } from '@/services/device/addressBook';

export const nativeAddressBook: AddressBook = {
  requestAccess: async () => (await requestPermissionsAsync()).granted,
  async pickEntry() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const details = await contact.getDetails([
      ContactField.GIVEN_NAME,
      ContactField.FAMILY_NAME,
      ContactField.EMAILS,
      ContactField.PHONES,
    ]);
    return {
      firstName: details.givenName ?? '',
      lastName: details.familyName ?? '',
      email: details.emails?.[0]?.address ?? '',
      phone: details.phones?.[0]?.number ?? '',
    };
  },
};
