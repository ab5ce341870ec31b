import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { StackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listSavedRepliesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { NoSavedReplies } from './NoSavedReplies';

export function SavedRepliesScreen(): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'savedReplies' });
  const query = usePagedQuery(listSavedRepliesOptions());
  const openForm = (): void => router.push('/settings/saved-replies/new');
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={<IconButton icon="add" label={t('new')} variant="primary" onPress={openForm} />}
      />
      <PagedList
        query={query}
        subject={t('subject')}
        empty={<NoSavedReplies onCreate={openForm} />}
        renderItem={({ id, title, body }) => (
          <Card>
            <Row
              title={title}
              subtitle={body}
              leading={<IconTile icon="flash" tone="amber" />}
              onPress={() => router.push(`/settings/saved-replies/${id}`)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
