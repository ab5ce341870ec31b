import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { type MediaResponse, uploadMedia } from '@/services/api/generated';
import { buildUploadOptions } from '@/services/api/uploads';
import type { PickedFile } from '@/services/device/files';

export interface MediaUpload {
  /** Does nothing for null, which is a cancelled picker. */
  startUpload: (file: PickedFile | null) => void;
  retryUpload: () => void;
  isUploading: boolean;
  progress: number;
  errorMessage: string | undefined;
}

export function useMediaUpload(
  onUploaded: (media: MediaResponse) => void,
  { isPrivate = false } = {},
): MediaUpload {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadMedia({ ...buildUploadOptions(file, setProgress), query: { isPrivate } }),
    onMutate: () => setProgress(0),
    onSuccess: (response) => onUploaded(response.data),
    meta: { showsErrorInline: true, skipsRefetch: true },
  });

  function startUpload(file: PickedFile | null): void {
    if (file) mutation.mutate(file);
  }

  return {
    startUpload,
    retryUpload: () => startUpload(mutation.variables ?? null),
    isUploading: mutation.isPending,
    progress,
    errorMessage: mutation.error ? describeFailure(mutation.error) : undefined,
  };
}

function describeFailure(error: Error): string {
  return getErrorCode(error) === 'unknown' ? t('upload.failed') : getErrorMessage(error);
}
