import { useSessionStore } from '@/context/SessionContext';
import { startSignIn, verifySignIn } from '@/services/api/generated';

import type { CodeRequests } from './CodeStep';

/** The requests that sign in a workspace user. */
export function useUserCodeRequests(): CodeRequests {
  const sessionStore = useSessionStore();
  return {
    sendCode: (email) => startSignIn({ body: { email } }),
    verifyCode: async (email, code) => {
      const { data: tokens } = await verifySignIn({ body: { email, code } });
      await sessionStore.saveTokens(tokens);
    },
  };
}
