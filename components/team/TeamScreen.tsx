import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Header';
import { Notice } from '@/components/common/Notice';
import { PagedList } from '@/components/common/PagedList';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listMembershipsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

import { MemberCard } from './MemberCard';
import { useMemberSheets } from './useMemberSheets';

export function TeamScreen(): ReactNode {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const isOwner = workspace.role === 'owner';
  const query = usePagedQuery(listMembershipsOptions());
  const memberships = flattenPages(query.data);
  const firstInvitation = memberships.find(({ status }) => status !== 'accepted');
  const { openMember, memberSheets } = useMemberSheets();

  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={workspace.name} />
      <PagedList
        query={query}
        subject={t('subject')}
        empty={null}
        header={
          <Notice
            tone={isOwner ? 'blue' : 'amber'}
            icon={isOwner ? 'people-outline' : 'lock-closed-outline'}
            message={t(isOwner ? 'ownerNotice' : 'teamNotice')}
          />
        }
        renderItem={(membership) => {
          const card = (
            <MemberCard
              membership={membership}
              onPress={isOwner ? () => openMember(membership) : undefined}
            />
          );
          return membership === firstInvitation ? (
            <Section title={t('invitations')}>{card}</Section>
          ) : (
            card
          );
        }}
      />
      {isOwner && (
        <ScreenFooter>
          <Button
            label={t('invite.title')}
            icon="person-add"
            onPress={() => router.push('/settings/users/invite')}
          />
        </ScreenFooter>
      )}
      {memberSheets}
    </Screen>
  );
}
