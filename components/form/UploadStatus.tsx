import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { MediaUpload } from '@/hooks/useMediaUpload';

/** The progress of an upload, or its failure with a retry. */
export function UploadStatus({ upload }: { upload: MediaUpload }): ReactNode {
  const { t } = useTranslation();
  if (upload.isUploading)
    return <ProgressBar label={t('upload.uploading')} fraction={upload.progress} />;
  if (!upload.errorMessage) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      message={upload.errorMessage}
      action={{ label: t('actions.retry'), onPress: upload.retryUpload }}
    />
  );
}
