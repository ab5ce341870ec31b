import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@/services/api/generated';

export type PasskeyFailure = 'cancelled' | 'duplicate' | 'missing' | 'unavailable';

export class PasskeyError extends Error {
  constructor(
    readonly reason: PasskeyFailure,
    options?: ErrorOptions,
  ) {
    super(`The authenticator failed with reason=${reason}`, options);
  }
}

/** The asynchronous methods reject with PasskeyError. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion>;
}
