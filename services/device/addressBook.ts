export interface AddressBookEntry {
  firstName: string;
  lastName: string;
  email: string;
  phone: string;
}

export interface AddressBook {
  /** Resolves to whether the app may read the picked contact. */
  requestAccess(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  pickEntry(): Promise<AddressBookEntry | null>;
}
