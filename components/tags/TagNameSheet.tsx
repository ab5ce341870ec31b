import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControl } from '@/components/common/Sheet';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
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
  const { t } = useTranslation(['contacts', 'common']);
  const creation = useMutation(createTagMutation());
  const renaming = useMutation(renameTagMutation());
  const form = useForm({
    initialValues: { name: tag?.name ?? '' },
    validationSchema: object({ name: string().trim().required(t('tags.nameRequired')) }),
    onSubmit: async (body) => {
      if (tag) await renaming.mutateAsync({ path: { tag_id: tag.id }, body });
      else await creation.mutateAsync({ body });
      onClose();
      showToast({ message: t('tags.saved') });
    },
  });
  return (
    <>
      <TextField
        {...form.bindField('name')}
        label={t('tags.name')}
        hint={tag && t('tags.renameHint')}
        autoFocus
        autoCapitalize="none"
        maxLength={200}
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('common:actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
