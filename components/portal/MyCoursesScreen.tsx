import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { useMemberSession, useMemberSessionStore } from '@/context/MemberSessionContext';
import { useSession } from '@/context/SessionContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { PortalSession } from '@/services/api/generated';
import { listPortalCoursesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { CourseListSkeleton } from './CourseCard';
import { MemberCourseCard } from './MemberCourseCard';

export function MyCoursesScreen(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.myCourses' });
  const { client } = useMemberSessionStore();
  const { session } = useMemberSession();
  const accountSheet = useDisclosure();
  const query = usePagedQuery(listPortalCoursesOptions({ client }));
  return (
    <Screen>
      <TabHeader
        title={t('title')}
        subtitle={session?.workspaceName}
        actions={
          <IconButton
            icon="person-outline"
            label={t('account')}
            variant="outlined"
            onPress={accountSheet.onOpen}
          />
        }
      />
      <PagedList
        query={query}
        subject={t('subject')}
        skeleton={<CourseListSkeleton />}
        renderItem={(course) => (
          <MemberCourseCard
            course={course}
            onPress={() => router.push(`/portal/course/${course.id}`)}
          />
        )}
        empty={
          <EmptyState icon="school-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
      <Sheet {...accountSheet} title={t('account')}>
        {session && <MemberAccount session={session} />}
      </Sheet>
    </Screen>
  );
}

function MemberAccount({ session }: { session: PortalSession }): ReactNode {
  const { t } = useTranslation(['courses', 'auth']);
  const store = useMemberSessionStore();
  const hasWorkspace = useSession().workspaceId !== null;
  return (
    <>
      <Card>
        <Row
          title={session.email}
          subtitle={session.workspaceName}
          leading={<IconTile icon="person" tone="violet" />}
        />
      </Card>
      {hasWorkspace && (
        <Button
          label={t('portal.myCourses.openWorkspace')}
          variant="tinted"
          onPress={() => router.dismissTo('/')}
        />
      )}
      <Button
        label={t('auth:signOut')}
        icon="log-out-outline"
        variant="secondary"
        onPress={() => void store.signOut()}
      />
    </>
  );
}
