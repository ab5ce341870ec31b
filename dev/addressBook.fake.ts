import type { AddressBook } from '@/services/device/addressBook';

export const fakeAddressBook: AddressBook = {
  requestAccess: async () => true,
  pickEntry: async () => ({
    firstName: 'Rosa',
    lastName: 'Delgado',
    email: 'rosa@example.com',
    phone: '(202) 555-0188',
  }),
};
