import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { QueryScreen } from '@/components/common/QueryContent';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { useMemberSession } from '@/context/MemberSessionContext';
import { getErrorCode } from '@/services/api/errors';
import type { QueryState } from '@/services/api/queryState';

import { openMyCourses } from './openMyCourses';

interface PortalQueryScreenProps<Data> {
  query: QueryState<Data>;
  resource: 'course' | 'lesson';
  children: (data: Data) => ReactNode;
}

/** A QueryScreen that also replaces cached data once the member's access has ended. */
export function PortalQueryScreen<Data>({
  query,
  resource,
  children,
}: PortalQueryScreenProps<Data>): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal' });
  const { session } = useMemberSession();
  const title = t(`${resource}.title`);
  if (getErrorCode(query.error) !== 'course_access_ended')
    return (
      <QueryScreen query={query} title={title} subject={t(`${resource}.subject`)}>
        {children}
      </QueryScreen>
    );
  return (
    <Screen>
      <StackHeader title={title} subtitle={session?.workspaceName} onBack={openMyCourses} />
      <ScreenScroll>
        <EmptyState
          icon="lock-closed-outline"
          tone="amber"
          title={t('accessEnded.title')}
          message={t('accessEnded.message', { name: session?.workspaceName })}
          action={{ label: t('myCourses.title'), onPress: openMyCourses }}
        />
      </ScreenScroll>
    </Screen>
  );
}
