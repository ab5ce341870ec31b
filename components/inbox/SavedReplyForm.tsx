import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { IconButton } from '@/components/common/IconButton';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/hooks/useForm';
import type { SavedReplyResponse } from '@/services/api/generated';
import {
  createSavedReplyMutation,
  deleteSavedReplyMutation,
  updateSavedReplyMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { createId } from '@/utils/ids';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

export function SavedReplyForm({ reply }: { reply?: SavedReplyResponse }): ReactNode {
  const { t } = useTranslation('inbox', { keyPrefix: 'savedReplies' });
  const [id] = useState(() => reply?.id ?? createId());
  const creation = useMutation(createSavedReplyMutation());
  const update = useMutation(updateSavedReplyMutation());
  const deletion = useMutation(deleteSavedReplyMutation());
  const form = useForm({
    initialValues: { title: reply?.title ?? '', body: reply?.body ?? '' },
    validationSchema: object({
      title: string().trim().required(t('nameRequired')),
      body: string().trim().required(t('bodyRequired')),
    }),
    onSubmit: async (body) => {
      if (reply) await update.mutateAsync({ path: { reply_id: id }, body });
      else await creation.mutateAsync({ body: { id, ...body } });
      showToast({ message: t('saved') });
      closeScreen();
    },
  });

  function deleteReply(deleted: SavedReplyResponse): void {
    form.resetForm({ values: form.values });
    deletion.mutate(
      { path: { reply_id: id } },
      {
        onSuccess: () => {
          showToast({
            message: t('deleted'),
            action: { label: t('undo'), onPress: () => creation.mutate({ body: deleted }) },
          });
          closeScreen();
        },
      },
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(reply ? 'edit' : 'new')}
      submitLabel={t('save')}
      headerActions={
        reply && (
          <IconButton
            icon="trash-outline"
            label={t('delete')}
            variant="outlined"
            isDisabled={deletion.isPending}
            onPress={() => deleteReply(reply)}
          />
        )
      }
    >
      <FormSection title={t('section')}>
        <TextField
          {...form.bindField('title')}
          label={t('name')}
          hint={t('nameHint')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
        <TextField {...form.bindField('body')} label={t('body')} multiline />
      </FormSection>
    </FormScreen>
  );
}
