import { useQuery, useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '@/components/auth/CodeStep';
import { useUserCodeRequests } from '@/components/auth/useUserCodeRequests';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { useSignOut } from '@/components/settings/useSignOut';
import { useSession, useSessionStore } from '@/context/SessionContext';
import { getErrorCode } from '@/services/api/errors';
import type { TeamInvitation } from '@/services/api/generated';
import {
  getCurrentUserOptions,
  getTeamInvitationOptions,
  startSignInMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

import { InvitationButtons } from './InvitationButtons';
import { InvitationCard } from './InvitationCard';

/** The target of an invitation link. No route guard covers it, so it stays open during sign-in. */
export function InvitationScreen(): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invitation' });
  const { token } = useLocalSearchParams<{ token: string }>();
  const sessionStore = useSessionStore();
  const isSignedIn = useSession().tokens !== null;
  const query = useQuery(getTeamInvitationOptions({ path: { token } }));
  const isUnavailable =
    query.data?.status === 'expired' || getErrorCode(query.error) === 'not_found';

  function closeInvitation(): void {
    const { tokens, workspaceId } = sessionStore.getState();
    if (!tokens) router.dismissTo('/sign-in');
    else router.dismissTo(workspaceId ? '/' : '/workspaces');
  }

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={query.data?.email} onBack={closeInvitation} />
      {isUnavailable ? (
        <EmptyState
          icon="time-outline"
          tone="amber"
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
          action={{ label: t('continue'), onPress: closeInvitation }}
        />
      ) : (
        <QueryContent query={query} subject={t('subject')}>
          {(invitation) =>
            isSignedIn ? (
              <AnswerStep invitation={invitation} onAnswered={closeInvitation} />
            ) : (
              <SignInStep invitation={invitation} />
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}

function SignInStep({ invitation }: { invitation: TeamInvitation }): ReactNode {
  const { t } = useTranslation(['team', 'auth']);
  const { email } = invitation;
  const userCodeRequests = useUserCodeRequests();
  const codeRequest = useMutation(startSignInMutation());

  if (codeRequest.isSuccess)
    return (
      <CodeStep
        {...userCodeRequests}
        email={email}
        onChangeEmail={() => router.dismissTo('/sign-in')}
      />
    );
  return (
    <ScreenScroll>
      <InvitationCard invitation={invitation}>
        <AppText variant="secondary" className="text-center">
          {t('invitation.signIn', { email })}
        </AppText>
        <Button
          label={t('auth:email.submit')}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate({ body: { email } })}
        />
      </InvitationCard>
    </ScreenScroll>
  );
}

function AnswerStep({
  invitation,
  onAnswered,
}: {
  invitation: TeamInvitation;
  onAnswered: () => void;
}): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'invitation' });
  // This screen's cache outlives a sign-out, and must not keep the previous user.
  const userQuery = useQuery({ ...getCurrentUserOptions(), gcTime: 0 });
  const { requestSignOut, signOutSheet } = useSignOut();
  return (
    <QueryContent query={userQuery} subject={t('subject')}>
      {(user) => (
        <ScreenScroll>
          <InvitationCard invitation={invitation}>
            {user.email === invitation.email ? (
              <InvitationButtons invitation={invitation} user={user} onAnswered={onAnswered} />
            ) : (
              <>
                <Notice
                  tone="amber"
                  icon="person-circle-outline"
                  message={t('otherAccount', { email: invitation.email, currentEmail: user.email })}
                />
                <Button label={t('switchAccount')} onPress={requestSignOut} />
              </>
            )}
          </InvitationCard>
          {signOutSheet}
        </ScreenScroll>
      )}
    </QueryContent>
  );
}
