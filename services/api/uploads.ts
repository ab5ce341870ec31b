import type { AxiosProgressEvent } from 'axios';

import type { PickedFile } from '@/services/device/files';

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/** Returns the options that make a generated multipart call send `file` as its `file` field. */
export function buildUploadOptions(
  file: PickedFile,
  onProgress: (fraction: number) => void,
): UploadOptions {
  const formData = new FormData();
  formData.append('file', file.formPart);
  return {
    body: { file: file.formPart },
    // The generated serializer would JSON-encode React Native's { uri, name, type } part.
    bodySerializer: () => formData,
    // Without it, axios labels a React Native FormData body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  };
}
