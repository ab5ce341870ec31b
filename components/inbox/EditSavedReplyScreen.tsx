import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryContent';
import { getSavedReplyOptions } from '@/services/api/generated/@tanstack/react-query.gen';

import { SavedReplyForm } from './SavedReplyForm';

export function EditSavedReplyScreen(): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'savedReplies' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getSavedReplyOptions({ path: { reply_id: id } }));
  return (
    <QueryScreen query={query} title={t('edit')} subject={t('subject')}>
      {/* The key replaces a cached version with the fetched one. */}
      {(reply) => <SavedReplyForm key={reply.title + reply.body} reply={reply} />}
    </QueryScreen>
  );
}
