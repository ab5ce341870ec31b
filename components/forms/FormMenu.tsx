import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { MoreMenu } from '@/components/common/MoreMenu';
import { Notice } from '@/components/common/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FormResponse } from '@/services/api/generated';
import {
  createFormMutation,
  deleteFormMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { MAX_SHORT_TEXT_LENGTH } from '@/utils/limits';

export function FormMenu({ form }: { form: FormResponse }): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const confirmation = useDisclosure();
  const createCopy = useMutation({
    ...createFormMutation(),
    onSuccess: (copy) => {
      showToast({ message: t('detail.duplicated') });
      router.replace(`/forms/${copy.id}`);
    },
  });
  const deleteForm = useMutation({
    ...deleteFormMutation(),
    onSuccess: () => {
      confirmation.onClose();
      showToast({ message: t('detail.deleted') });
      closeScreen();
    },
  });

  function duplicateForm(): void {
    const name = t('detail.copyName', { name: form.name }).slice(0, MAX_SHORT_TEXT_LENGTH);
    createCopy.mutate({ body: { name, fields: form.fields } });
  }

  return (
    <>
      <MoreMenu
        title={form.name}
        actions={[
          {
            label: t('detail.duplicate'),
            icon: 'copy-outline',
            tone: 'blue',
            onPress: duplicateForm,
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            tone: 'red',
            onPress: confirmation.onOpen,
          },
        ]}
      />
      <ConfirmSheet
        {...confirmation}
        icon="trash-outline"
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage')}
        confirmLabel={t('detail.delete')}
        isLoading={deleteForm.isPending}
        onConfirm={() => deleteForm.mutate({ path: { form_id: form.id } })}
      >
        {form.bookingTypeNames.length > 0 && (
          <Notice
            tone="amber"
            icon="calendar-outline"
            message={t('detail.usedBy', { names: form.bookingTypeNames.join(', ') })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
