import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { SheetRows } from '@/components/common/SheetRows';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ConversationDetail } from '@/services/api/generated';
import {
  listAssigneesOptions,
  updateConversationMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';

interface AssigneeChoicesProps {
  conversation: ConversationDetail;
  onAssigned: () => void;
}

export function AssigneeChoices({ conversation, onAssigned }: AssigneeChoicesProps): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'assign' });
  const query = usePagedQuery(listAssigneesOptions());
  const update = useMutation({ ...updateConversationMutation(), onSuccess: onAssigned });

  function assignTo(assigneeId: string | null): void {
    update.mutate({ path: { conversation_id: conversation.id }, body: { assigneeId } });
  }

  return (
    <>
      <SheetRows
        query={query}
        subject={t('subject')}
        renderRow={({ id, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            isSelected={id === conversation.assignee?.id}
            trailing={<Avatar name={name} size={32} />}
            onPress={() => assignTo(id)}
          />
        )}
      />
      {conversation.assignee && (
        <Button label={t('unassign')} variant="secondary" onPress={() => assignTo(null)} />
      )}
    </>
  );
}
