import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { WorkspaceExportResponse } from '@/services/api/generated';
import { createExportLinkMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/utils/dates';
import { formatFileSize } from '@/utils/fileSize';

export function ExportStatusCard({
  workspaceExport,
}: {
  workspaceExport: WorkspaceExportResponse;
}): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'export' });
  const { timeZone } = useWorkspace();
  const { id, status, progressPercent, byteCount, expiresAt } = workspaceExport;
  // The system browser downloads the archive, which can be larger than the app's memory.
  const download = useMutation({
    ...createExportLinkMutation(),
    onSuccess: ({ url }) => openURL(url),
  });

  if (status === 'failed')
    return (
      <Notice
        tone="red"
        icon="alert-circle-outline"
        title={t('failedTitle')}
        message={t('failed')}
      />
    );
  if (status === 'building')
    return (
      <Card>
        <Row
          title={t('buildingTitle')}
          subtitle={t('building')}
          leading={<IconTile icon="hourglass" tone="blue" />}
        />
        <View className="px-3.5 pb-3.5">
          <ProgressBar label={t('buildingTitle')} fraction={progressPercent / 100} />
        </View>
      </Card>
    );
  return (
    <Card>
      <Row
        title={t('readyTitle')}
        subtitle={t('ready', { time: formatDateTime(expiresAt, timeZone) })}
        leading={<IconTile icon="checkmark-circle" tone="green" />}
      />
      <Button
        label={t('download', { size: formatFileSize(byteCount) })}
        icon="download-outline"
        isLoading={download.isPending}
        onPress={() => download.mutate({ path: { export_id: id } })}
        className="mx-3.5 mb-3.5"
      />
    </Card>
  );
}
