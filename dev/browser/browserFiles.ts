import { getDocumentAsync } from 'expo-document-picker';

import { copyText } from '@/services/clipboard';
import type { Files, PickedFile } from '@/services/device/files';

async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, byteCount: file.size, formPart: file } : null;
}

export const browserFiles: Files = {
  pickDocument,
  pickMedia: (mediaType) => pickDocument([`${mediaType}/*`]),
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  shareUrl: copyText,
};
