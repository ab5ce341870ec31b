import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisclosure } from '@/hooks/useDisclosure';
import { findErrorText } from '@/services/api/errors';
import type { ExternalCalendarResponse } from '@/services/api/generated';
import {
  deleteExternalCalendarMutation,
  syncExternalCalendarMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';
import { formatDateTime } from '@/utils/dates';

export function ExternalCalendarCard({
  calendar,
}: {
  calendar: ExternalCalendarResponse;
}): ReactNode {
  const { t } = useTranslation(['availability', 'common']);
  const { timeZone } = useWorkspace();
  const { name, hostname, syncedAt, errorCode } = calendar;
  const path = { calendar_id: calendar.id };
  const deleteSheet = useDisclosure();
  const syncCalendar = useMutation({
    ...syncExternalCalendarMutation(),
    onSuccess: (result) => {
      const isError = result.errorCode !== null;
      showToast({ message: t(isError ? 'calendars.syncFailed' : 'calendars.synced'), isError });
    },
  });
  const deleteCalendar = useMutation({
    ...deleteExternalCalendarMutation(),
    onSuccess: () => {
      deleteSheet.onClose();
      showToast({ message: t('calendars.removed') });
    },
  });
  return (
    <Card>
      <Row
        title={name}
        subtitle={`${hostname}\n${t('calendars.syncedAt', { time: formatDateTime(syncedAt, timeZone) })}`}
        leading={<IconTile icon="calendar-outline" tone={errorCode ? 'red' : 'green'} />}
      />
      <View className="gap-2 px-3.5 pb-3.5">
        {errorCode ? (
          <Notice
            tone="red"
            icon="alert-circle"
            title={t('calendars.failing')}
            message={t('calendars.failure', { reason: findErrorText(errorCode) })}
          />
        ) : null}
        <ButtonRow>
          <Button
            label={t('calendars.sync')}
            icon="sync-outline"
            variant="tinted"
            size="small"
            isLoading={syncCalendar.isPending}
            onPress={() => syncCalendar.mutate({ path })}
          />
          <Button
            label={t('common:actions.remove')}
            variant="secondary"
            size="small"
            onPress={deleteSheet.onOpen}
          />
        </ButtonRow>
      </View>
      <ConfirmSheet
        {...deleteSheet}
        icon="calendar-outline"
        title={t('calendars.removeTitle', { name })}
        message={t('calendars.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isLoading={deleteCalendar.isPending}
        onConfirm={() => deleteCalendar.mutate({ path })}
      />
    </Card>
  );
}
