import { useQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { QueryContent } from '@/components/common/QueryContent';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { useSession, useSessionStore } from '@/context/SessionContext';
import type { AccountDeletionPreview } from '@/services/api/generated';
import {
  deleteAccountMutation,
  previewAccountDeletionOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { DeletionForm } from './DeletionForm';

const EFFECT_TONES = { leave: 'slate', delete: 'red', needs_owner: 'amber' } as const;
const EFFECT_ICONS = { leave: 'exit', delete: 'trash', needs_owner: 'key' } as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deleteAccount' });
  const query = useQuery({ ...previewAccountDeletionOptions(), staleTime: 0 });
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={query.data?.email} />
      <QueryContent query={query} subject={t('subject')}>
        {(preview) => <AccountDeletion {...preview} />}
      </QueryContent>
    </Screen>
  );
}

function AccountDeletion({ email, workspaces }: AccountDeletionPreview): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deleteAccount' });
  const sessionStore = useSessionStore();
  const deletion = useMutation({
    ...deleteAccountMutation({ timeout: 0 }),
    meta: { skipsRefetch: true },
  });
  const { workspaceId } = useSession();
  const blockingIds = workspaces
    .filter(({ effect }) => effect === 'needs_owner')
    .map(({ id }) => id);
  const consequences = (
    <Section title={t('consequences')}>
      <RowGroup>
        {workspaces.map(({ id, name, effect }) => (
          <Row
            key={id}
            title={name}
            subtitle={t(`effects.${effect}`)}
            leading={<IconTile icon={EFFECT_ICONS[effect]} tone={EFFECT_TONES[effect]} />}
          />
        ))}
        <Row
          title={t('profileTitle')}
          subtitle={t('profile')}
          leading={<IconTile icon="person" tone="blue" />}
        />
      </RowGroup>
    </Section>
  );

  if (blockingIds.length > 0)
    return (
      <>
        <ScreenScroll>
          <Notice
            tone="amber"
            icon="people-outline"
            title={t('blockedTitle')}
            message={t('blocked')}
          />
          {consequences}
        </ScreenScroll>
        {workspaceId !== null && blockingIds.includes(workspaceId) && (
          <ScreenFooter>
            <Button label={t('chooseOwner')} onPress={() => router.push('/settings/users')} />
          </ScreenFooter>
        )}
      </>
    );
  return (
    <DeletionForm
      expectedText={email}
      inputMode="email"
      submitLabel={t('submit')}
      onSubmit={async (body) => {
        await deletion.mutateAsync({ body });
        await sessionStore.signOut();
        showToast({ message: t('done') });
      }}
    >
      {consequences}
    </DeletionForm>
  );
}
