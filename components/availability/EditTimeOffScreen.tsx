import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconButton } from '@/components/common/IconButton';
import { QueryScreen } from '@/components/common/QueryContent';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  deleteTimeOffMutation,
  getTimeOffOptions,
  updateTimeOffMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { closeScreen } from '@/services/navigation';
import { showToast } from '@/services/toast';

import { TimeOffForm } from './TimeOffForm';
import { buildTimeOffValues } from './timeOffValues';

export function EditTimeOffScreen(): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const { timeZone } = useWorkspace();
  const path = { time_off_id: useLocalSearchParams<{ id: string }>().id };
  const query = useQuery(getTimeOffOptions({ path }));
  const deleteSheet = useDisclosure();
  const updateTimeOff = useMutation(updateTimeOffMutation());
  const deleteTimeOff = useMutation({
    ...deleteTimeOffMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('timeOff.removed') });
      closeScreen();
    },
  });
  return (
    <QueryScreen query={query} title={t('timeOff.title')} subject={t('timeOff.subject')}>
      {(timeOff) => (
        <>
          <TimeOffForm
            title={t('timeOff.edit')}
            initialValues={{ ...buildTimeOffValues(timeOff, timeZone), label: timeOff.label }}
            isDeleting={deleteTimeOff.isPending || deleteTimeOff.isSuccess}
            headerActions={
              <IconButton
                icon="trash-outline"
                label={t('timeOff.remove')}
                variant="outlined"
                onPress={deleteSheet.onOpen}
              />
            }
            onSave={(body) => updateTimeOff.mutateAsync({ path, body })}
          />
          <ConfirmSheet
            {...deleteSheet}
            icon="trash-outline"
            title={t('timeOff.removeTitle')}
            message={t('timeOff.removeMessage')}
            confirmLabel={t('common:actions.remove')}
            isLoading={deleteTimeOff.isPending}
            onConfirm={() => deleteTimeOff.mutate({ path })}
          />
        </>
      )}
    </QueryScreen>
  );
}
