import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Files, PickedFile } from '@/services/device/files';

function createPickedFile(
  uri: string,
  name: string,
  byteCount = 0,
  type = 'application/octet-stream',
): PickedFile {
  // React Native's FormData streams this object from disk. Its type declarations know only Blob.
  return { name, byteCount, formPart: { uri, name, type } as unknown as Blob };
}

async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
  return asset ? createPickedFile(asset.uri, asset.name, asset.size, asset.mimeType) : null;
}

async function pickFromLibrary(mediaType: 'image' | 'video'): Promise<PickedFile | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: `${mediaType}s`,
    // iOS then converts HEIC and HEVC, which browsers cannot all show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = result.assets?.[0];
  return asset
    ? createPickedFile(asset.uri, asset.fileName ?? mediaType, asset.fileSize, asset.mimeType)
    : null;
}

export const nativeFiles: Files = {
  pickDocument,
  pickMedia: (mediaType) =>
    pickFromLibrary(mediaType).catch(() => pickDocument([`${mediaType}/*`])),
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
  async shareUrl(url) {
    // expo-sharing accepts only file URLs on Android, where a link is shared as `message`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
};
