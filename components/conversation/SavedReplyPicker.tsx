import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/AddButton';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { SheetRows } from '@/components/common/SheetRows';
import { NoSavedReplies } from '@/components/inbox/NoSavedReplies';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listSavedRepliesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';

export function SavedReplyPicker({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'savedReplies' });
  const sheet = useDisclosure();
  const query = usePagedQuery(listSavedRepliesOptions());

  function selectReply(body: string): void {
    sheet.onClose();
    onSelect(body);
  }

  function openForm(): void {
    sheet.onClose();
    router.push('/settings/saved-replies/new');
  }

  return (
    <>
      <IconButton icon="flash-outline" label={t('insert')} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={t('title')}>
        <SheetRows
          query={query}
          subject={t('subject')}
          empty={<NoSavedReplies onCreate={openForm} />}
          renderRow={({ id, title, body }) => (
            <Row
              key={id}
              title={title}
              subtitle={body}
              trailing={null}
              onPress={() => selectReply(body)}
            />
          )}
        />
        {flattenPages(query.data).length > 0 && <AddButton label={t('new')} onPress={openForm} />}
      </Sheet>
    </>
  );
}
