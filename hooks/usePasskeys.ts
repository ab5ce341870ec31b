import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import { useSessionStore } from '@/context/SessionContext';
import {
  startPasskeyRegistration,
  startPasskeySignIn,
  verifyPasskeyRegistration,
  verifyPasskeySignIn,
} from '@/services/api/generated';

/** The mutation's variable is the name of the new passkey. */
export function usePasskeyRegistration(): UseMutationResult<void, Error, string> {
  const { passkeys } = useAdapters();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async (name) => {
      const { challengeId, options } = (await startPasskeyRegistration()).data;
      const credential = await passkeys.createCredential(options);
      await verifyPasskeyRegistration({ body: { challengeId, name, credential } });
    },
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { passkeys } = useAdapters();
  const sessionStore = useSessionStore();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: async () => {
      const { challengeId, options } = (await startPasskeySignIn()).data;
      const credential = await passkeys.getAssertion(options);
      const { data: tokens } = await verifyPasskeySignIn({ body: { challengeId, credential } });
      await sessionStore.saveTokens(tokens);
    },
  });
}
