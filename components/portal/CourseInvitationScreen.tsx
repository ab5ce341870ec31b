import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { TabHeader } from '@/components/common/Header';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { ScreenSkeleton } from '@/components/common/Skeleton';
import { useMemberSession, useMemberSessionStore } from '@/context/MemberSessionContext';
import { getErrorCode } from '@/services/api/errors';
import { acceptCourseInvitationMutation } from '@/services/api/generated/@tanstack/react-query.gen';

import { openMyCourses } from './openMyCourses';

export function CourseInvitationScreen(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.invitation' });
  const { token } = useLocalSearchParams<{ token: string }>();
  const store = useMemberSessionStore();
  const {
    mutate: acceptInvitation,
    data,
    error,
  } = useMutation({
    ...acceptCourseInvitationMutation({ client: store.client }),
    meta: { showsErrorInline: true },
    onSuccess: ({ session }) => store.saveSession(session),
  });

  useEffect(() => acceptInvitation({ body: { token } }), [acceptInvitation, token]);
  // An effect, because the member routes exist only after the layout has rendered the session.
  useEffect(() => {
    if (!data) return;
    openMyCourses();
    router.push(`/portal/course/${data.courseId}`);
  }, [data]);

  return (
    <Screen>
      <TabHeader title={t('title')} />
      {error ? (
        <ScreenScroll>
          {getErrorCode(error) === 'course_invitation_expired' ? (
            <ExpiredInvitation />
          ) : (
            <ErrorState
              error={error}
              subject={t('subject')}
              onRetry={() => acceptInvitation({ body: { token } })}
            />
          )}
        </ScreenScroll>
      ) : (
        <ScreenSkeleton />
      )}
    </Screen>
  );
}

function ExpiredInvitation(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal' });
  const { session } = useMemberSession();
  return (
    <EmptyState
      icon="time-outline"
      tone="amber"
      title={t('invitation.expiredTitle')}
      message={t('invitation.expiredMessage')}
      action={
        session
          ? { label: t('myCourses.title'), onPress: openMyCourses }
          : { label: t('invitation.signIn'), onPress: () => router.replace('/portal/sign-in') }
      }
    />
  );
}
