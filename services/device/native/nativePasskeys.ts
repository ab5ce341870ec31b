import { create, get, isSupported } from 'react-native-passkeys';

import { PasskeyError, type PasskeyFailure, type Passkeys } from '@/services/device/passkeys';

// The library has no error codes in common: iOS sends a sentence, and Android a keyword or the
// name of a WebAuthn DOMException.
const FAILURE_PATTERNS: [RegExp, PasskeyFailure][] = [
  [/user ?cancelled|NotAllowedError/i, 'cancelled'],
  [/InvalidStateError/, 'duplicate'],
  [/NoCredentials/, 'missing'],
];

async function requireCredential<Credential>(
  request: Promise<Credential | null>,
): Promise<Credential> {
  const credential = await request.catch((cause: unknown) => {
    const failure = FAILURE_PATTERNS.find(([pattern]) => pattern.test(String(cause)));
    throw new PasskeyError(failure?.[1] ?? 'unavailable', { cause });
  });
  if (!credential) throw new PasskeyError('cancelled');
  return credential;
}

export const nativePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => requireCredential(create(options)),
  getAssertion: (options) => requireCredential(get(options)),
};
