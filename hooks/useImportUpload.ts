import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { getErrorCode, getErrorMessage, getFieldErrors } from '@/services/api/errors';
import { type ContactImportResponse, createContactImport } from '@/services/api/generated';
import { buildUploadOptions } from '@/services/api/uploads';
import type { PickedFile } from '@/services/device/files';

const MAX_FILE_BYTE_COUNT = 100 * 1024 ** 2;
// Mail and storage apps label CSV files with many types, so the server judges the content.
const PICKER_MIME_TYPES = ['*/*'];

interface ImportUpload {
  chooseFile: () => Promise<void>;
  fileName: string;
  isUploading: boolean;
  progress: number;
  errorMessage: string | undefined;
}

function describeUploadError(error: unknown, t: TFunction<'imports'>): string | undefined {
  if (!error) return undefined;
  if (getErrorCode(error) !== 'import_malformed') return getErrorMessage(error);
  const [fieldPath = ''] = Object.keys(getFieldErrors(error));
  return t('choose.malformedRow', { rowNumber: fieldPath.replace('rows.', '') });
}

export function useImportUpload(onUploaded: (draft: ContactImportResponse) => void): ImportUpload {
  const { t } = useTranslation('imports');
  const { files } = useAdapters();
  const [chosenFile, setChosenFile] = useState<PickedFile>();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (file: PickedFile) => createContactImport(buildUploadOptions(file, setProgress)),
    meta: { showsErrorInline: true },
  });

  async function chooseFile(): Promise<void> {
    const file = await files.pickDocument(PICKER_MIME_TYPES);
    if (!file) return;
    setChosenFile(file);
    setProgress(0);
    if (file.byteCount <= MAX_FILE_BYTE_COUNT)
      upload.mutate(file, { onSuccess: ({ data }) => onUploaded(data) });
  }

  const isTooLarge = (chosenFile?.byteCount ?? 0) > MAX_FILE_BYTE_COUNT;
  return {
    chooseFile,
    fileName: chosenFile?.name ?? '',
    isUploading: upload.isPending,
    progress,
    errorMessage: isTooLarge ? t('errors.import_too_large') : describeUploadError(upload.error, t),
  };
}
