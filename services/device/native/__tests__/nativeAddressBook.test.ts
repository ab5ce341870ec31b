import { Contact } from 'expo-contacts';

import { nativeAddressBook } from '../nativeAddressBook';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn() }, ContactField: {} }));

it('returns the first address of each kind, and blanks for missing ones', async () => {
  const details = {
    givenName: 'Rosa',
    familyName: null,
    emails: [],
    phones: [{ number: '202 555 0188' }, { number: '1' }],
  };
  jest.mocked(Contact.presentPicker).mockResolvedValue({ getDetails: async () => details });

  expect(await nativeAddressBook.pickEntry()).toEqual({
    firstName: 'Rosa',
    lastName: '',
    email: '',
    phone: '202 555 0188',
  });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await nativeAddressBook.pickEntry()).toBeNull();
});
