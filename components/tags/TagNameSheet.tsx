import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { NameForm } from '@/components/form/NameForm';
import type { TagResponse } from '@/services/api/generated';
import {
  createTagMutation,
  renameTagMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

interface TagNameSheetProps extends SheetControl {
  /** The tag to rename. Without it, the sheet creates a tag. */
  tag?: TagResponse;
}

export function TagNameSheet({ isOpen, onClose, tag }: TagNameSheetProps): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(tag ? 'tags.renameTitle' : 'tags.new')}>
      <TagNameForm tag={tag} onClose={onClose} />
    </Sheet>
  );
}

function TagNameForm({ tag, onClose }: Omit<TagNameSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation('contacts');
  const creation = useMutation(createTagMutation());
  const renaming = useMutation(renameTagMutation());

  async function saveTag(name: string): Promise<void> {
    if (tag) await renaming.mutateAsync({ path: { tag_id: tag.id }, body: { name } });
    else await creation.mutateAsync({ body: { name } });
    onClose();
    showToast({ message: t('tags.saved') });
  }

  return (
    <NameForm
      label={t('tags.name')}
      hint={tag && t('tags.renameHint')}
      autoCapitalize="none"
      initialName={tag?.name}
      requiredMessage={t('tags.nameRequired')}
      onSubmit={saveTag}
    />
  );
}
