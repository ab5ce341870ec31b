import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BULK_REQUEST_OPTIONS } from '@/services/api/createRetryingInstance';
import { restoreContactsMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

interface ContactRestoration {
  /** Undoes the deletion made at `deletedAt`, or every deletion if it is null. */
  restoreContacts: (deletedAt: string | null) => void;
  isRestoring: boolean;
}

export function useRestoreContacts(): ContactRestoration {
  const { t } = useTranslation('contacts');
  const { mutate, isPending } = useMutation({
    ...restoreContactsMutation(BULK_REQUEST_OPTIONS),
    onSuccess: ({ count }) => showToast({ message: t('deleted.restored', { count }) }),
  });
  return {
    restoreContacts: (deletedAt) => mutate({ body: { deletedAt } }),
    isRestoring: isPending,
  };
}
