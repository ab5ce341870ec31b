import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/common/ProgressBar';
import { RetryNotice } from '@/components/common/RetryNotice';
import type { MediaUpload } from '@/hooks/useMediaUpload';

/** The progress of an upload, or its failure with a retry. */
export function UploadStatus({ upload }: { upload: MediaUpload }): ReactNode {
  const { t } = useTranslation();
  if (upload.isUploading)
    return <ProgressBar label={t('upload.uploading')} fraction={upload.progress} />;
  if (!upload.errorMessage) return null;
  return <RetryNotice message={upload.errorMessage} onRetry={upload.retryUpload} />;
}
