import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCodeFlow } from '@/components/auth/EmailCodeFlow';
import { Avatar } from '@/components/common/Avatar';
import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/Header';
import { Row } from '@/components/common/Row';
import { Screen, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useMemberSession, useMemberSessionStore } from '@/context/MemberSessionContext';
import type { PortalSession } from '@/services/api/generated';
import { startMemberSignIn, verifyMemberSignIn } from '@/services/api/generated';

export function MemberSignInScreen(): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.signIn' });
  const store = useMemberSessionStore();
  const { hasExpired } = useMemberSession();
  const [sessions, setSessions] = useState<PortalSession[] | null>(null);
  const { client } = store;

  async function verifyCode(email: string, code: string): Promise<void> {
    const { items } = (await verifyMemberSignIn({ client, body: { email, code } })).data;
    const [firstSession] = items;
    if (firstSession && items.length === 1) await store.saveSession(firstSession);
    else setSessions(items);
  }

  return (
    <Screen>
      <StackHeader title={t('header')} subtitle={t('subtitle')} />
      {sessions ? (
        <ScreenScroll>
          <SessionChoices sessions={sessions} onChangeEmail={() => setSessions(null)} />
        </ScreenScroll>
      ) : (
        <EmailCodeFlow
          title={t('title')}
          message={t('message')}
          placeholder={t('placeholder')}
          expiryMessage={hasExpired ? t('expired') : undefined}
          sendCode={(email) => startMemberSignIn({ client, body: { email } })}
          verifyCode={verifyCode}
        />
      )}
    </Screen>
  );
}

interface SessionChoicesProps {
  sessions: PortalSession[];
  onChangeEmail: () => void;
}

function SessionChoices({ sessions, onChangeEmail }: SessionChoicesProps): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'portal.signIn' });
  const store = useMemberSessionStore();
  if (sessions.length === 0)
    return (
      <EmptyState
        icon="mail-outline"
        tone="amber"
        title={t('noCoursesTitle')}
        message={t('noCoursesMessage')}
        action={{ label: t('changeEmail'), onPress: onChangeEmail }}
      />
    );
  return (
    <Section title={t('chooseWorkspace')}>
      <RowGroup>
        {sessions.map((session) => (
          <Row
            key={session.contactId}
            title={session.workspaceName}
            leading={<Avatar name={session.workspaceName} />}
            onPress={() => void store.saveSession(session)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
