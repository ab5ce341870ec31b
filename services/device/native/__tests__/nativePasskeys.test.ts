import { get } from 'react-native-passkeys';

import { nativePasskeys } from '../nativePasskeys';

const OPTIONS = {
  rpId: 'example.com',
  challenge: 'AAAA',
  timeout: 1000,
  userVerification: 'required',
} as const;

it.each([
  ['User cancelled the passkey interaction', 'cancelled'],
  ['UserCancelled', 'cancelled'],
  ['DomError: InvalidStateError - One of the excluded credentials exists', 'duplicate'],
  ['NoCredentials', 'missing'],
  ['Biometrics must be enabled', 'unavailable'],
])('maps the native error "%s" to %s', async (message, reason) => {
  jest.mocked(get).mockRejectedValue(new Error(message));

  await expect(nativePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({ reason });
});

it('treats a null credential as cancelled', async () => {
  jest.mocked(get).mockResolvedValue(null);

  await expect(nativePasskeys.getAssertion(OPTIONS)).rejects.toMatchObject({ reason: 'cancelled' });
});
